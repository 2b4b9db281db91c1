import type { LegalKind } from "@gym/contract/members/legal";
import type { Wording } from "@gym/contract/platform/language";
import type { Json } from "#platform/db/tables";

declare module "#platform/db/tables" {
  interface Tables {
    legalPage: {
      kind: LegalKind;
      version: number;
      text: Json<Wording>;
      reviewedAt: Date | null;
    };
  }
}
