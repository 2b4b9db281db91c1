import type { Generated } from "kysely";

declare module "../db/tables" {
  interface Tables {
    gate: {
      id: Generated<string>;
      locationId: string;
      name: string;
      keyHash: string;
      createdAt: Date;
      lastHeardAt: Date | null;
      revokedAt: Date | null;
    };
    visit: {
      id: Generated<string>;
      memberId: string;
      locationId: string;
      entryAt: Date;
      exitAt: Date | null;
    };
  }
}
