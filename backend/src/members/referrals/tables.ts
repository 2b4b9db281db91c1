import type { Referral } from "@gym/contract/referrals/referral";
import type { Generated } from "kysely";

declare module "../db/tables" {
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
