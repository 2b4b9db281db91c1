import type { MembershipState } from "@gym/contract/membership/state";
import type { Generated } from "kysely";

declare module "../db/tables" {
  interface Tables {
    membership: {
      id: Generated<string>;
      memberId: string;
      state: MembershipState;
      startedAt: Date | null;
      currentPeriodEnd: Date | null;
      endsAt: Date | null;
      version: Generated<number>;
    };
  }
}
