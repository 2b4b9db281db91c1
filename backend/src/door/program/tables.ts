import type { Generated } from "kysely";

export type UnlockState = "asked" | "taken" | "worked" | "failed";

declare module "#platform/db/tables" {
  interface Tables {
    gateUnlock: {
      id: Generated<string>;
      gateId: string;
      state: UnlockState;
      expiresAt: Date;
    };
  }
}
