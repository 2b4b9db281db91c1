import type { AlertKind } from "@gym/contract/office/alertKinds";
import type { Wording } from "@gym/contract/platform/language";
import type { Generated } from "kysely";
import type { Json } from "#platform/db/tables";

declare module "#platform/db/tables" {
  interface Tables {
    alert: {
      id: Generated<string>;
      kind: AlertKind;
      subject: string;
      locationId: string | null;
      memberId: string | null;
      facilityId: string | null;
      note: string | null;
      takenBy: string | null;
      announced: Generated<boolean>;
      closedAt: Date | null;
      texts: Json<Wording>;
      createdAt: Date;
      clearedAt: Date | null;
    };
  }
}
