import type { Generated } from "kysely";

export type SignInKind = "member" | "staff";

declare module "#platform/db/tables" {
  interface Tables {
    signIn: {
      id: Generated<string>;
      kind: SignInKind;
      ownerId: string;
      device: string;
      createdAt: Date;
      lastUsedAt: Date;
      revokedAt: Date | null;
    };
    refreshToken: {
      hash: string;
      signInId: string;
      generation: number;
      firstUsedAt: Date | null;
    };
    tryCounter: { key: string; count: number; expiresAt: Date };
  }
}
