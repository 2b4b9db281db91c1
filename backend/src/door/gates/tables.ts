import type { Generated } from "kysely";

declare module "#platform/db/tables" {
  interface Tables {
    gate: {
      id: Generated<string>;
      locationId: string;
      name: string;
      keyHash: string;
      createdAt: Date;
      lastHeardAt: Date | null;
      lastHeartbeatAt: Date | null;
      lastCountedAt: Date | null;
      revokedAt: Date | null;
    };
  }
}
