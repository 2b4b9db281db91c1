import { billingErrors } from "@gym/contract/office/billing";
import { ApiError } from "#platform/http/apiError";
import type { BarService } from "./barService";
import { giveCredit, makeComplimentary } from "./grants";
import { stop } from "./leaving";
import type { LedgerService } from "./ledgerService";
import type { Cause, MembershipAccount } from "./membershipAccount";
import { assertRunning } from "./service";

/** What only staff can do to a membership. */
export class StaffMembershipService {
  constructor(
    private readonly ledger: LedgerService,
    private readonly bars: BarService,
  ) {}

  /** Refunds nothing. Unlike a bar, it leaves the member free to rejoin. */
  end(memberId: string, cause: Cause): Promise<void> {
    return this.change(memberId, (account) => {
      if (!account.row.startedAt) assertRunning(account.row.state);
      stop(account, "stopped", cause);
    });
  }

  async makeComplimentary(memberId: string, cause: Cause): Promise<void> {
    const isBarred = await this.bars.isBarred(memberId);
    await this.change(memberId, (account) => {
      if (isBarred || account.row.barredAt)
        throw new ApiError(billingErrors.member_barred);
      makeComplimentary(account, cause);
    });
  }

  credit(memberId: string, amount: number, cause: Cause): Promise<void> {
    return this.change(memberId, (account) =>
      giveCredit(account, amount, cause),
    );
  }

  private async change(
    memberId: string,
    decide: (account: MembershipAccount) => void,
  ): Promise<void> {
    await this.ledger.change(memberId, (account) => {
      if (account.row.erased) throw new ApiError(billingErrors.member_deleted);
      decide(account);
    });
  }
}
