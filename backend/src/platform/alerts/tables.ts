import type { Wording } from "@gym/contract/platform/language";
import type { Generated } from "kysely";
import type { Json } from "#platform/db/tables";

declare module "#platform/db/tables" {
  interface Tables {
    alert: {
      id: Generated<string>;
      kind: string;
      subject: string;
      locationId: string | null;
      memberId: string | null;
      texts: Json<Wording>;
      createdAt: Date;
      clearedAt: Date | null;
    };
  }
}
