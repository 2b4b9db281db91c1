import type { Language } from "@gym/contract/platform/language";
import type { Generated } from "kysely";

declare module "#platform/db/tables" {
  interface Tables {
    member: {
      id: Generated<string>;
      email: string | null;
      emailVerified: Generated<boolean>;
      phone: string | null;
      passwordHash: string | null;
      name: string;
      birthDate: string;
      birthDateTries: Generated<number>;
      language: Language;
      homeLocationId: string | null;
      referralCode: string;
      referredBy: string | null;
      dailyKcalTarget: Generated<number>;
      simulated: Generated<boolean>;
      createdAt: Date;
      deletedAt: Date | null;
    };
    oneTimeCode: {
      key: string;
      hash: string;
      askedBy: string;
      wrongTries: number;
      expiresAt: Date;
    };
  }
}
