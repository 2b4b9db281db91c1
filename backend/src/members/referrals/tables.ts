import type { Referral } from "@gym/contract/members/referral";
import type { Generated } from "kysely";

declare module "#platform/db/tables" {
  interface Tables {
    referral: {
      id: Generated<string>;
      referrerId: string;
      referredId: string;
      state: Referral["state"];
      createdAt: Date;
      rewardedAt: Date | null;
      credit: number | null;
    };
    formerMember: { key: string; expiresAt: Date };
  }
}
