import type { Generated } from "kysely";
import type { Json } from "#platform/db/tables";

declare module "#platform/db/tables" {
  interface Tables {
    auditEntry: {
      id: Generated<number>;
      staffId: string;
      at: Date;
      action: string;
      summary: string;
      recordId: string | null;
      recordName: string | null;
      locationId: string | null;
      change: Json<Record<string, unknown>>;
      writeId: string | null;
      requestKey: string | null;
    };
    auditEdit: {
      id: Generated<number>;
      writeId: string;
      recordKind: string;
      recordId: string | null;
      recordName: unknown;
      memberId: string | null;
      fields: Record<string, [from: unknown, to: unknown]>;
    };
  }
}
