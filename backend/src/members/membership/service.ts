import type { Language } from "@gym/contract/platform/language";
import {
  membershipErrors,
  CANCEL_REASONS,
  type Cancellation,
  type Membership,
  type Offer,
} from "@gym/contract/members/membership/membership";
import {
  rulesAt,
  standingErrors,
  STATE_RULES,
  type MembershipState,
} from "@gym/contract/members/membership/state";
import type { Platform } from "#platform/platform";
import type { Db } from "#platform/db/tables";
import { ApiError, found } from "#platform/http/apiError";
import type { SavedCard } from "#platform/providers/paymentGateway";
import type { MembershipAccount, Leaving } from "./membershipAccount";
import type { ChargeService } from "./chargeService";
import type { LedgerService } from "./ledgerService";
import { eraseCards } from "./paymentRepository";
import { presentMembership, presentOffer } from "./present";
import * as repository from "./repository";
import type { MembershipRow, PaymentRow } from "./tables";

export function assertRunning(state: MembershipState): void {
  const { paysTo, isOver } = STATE_RULES[state];
  if (paysTo === "join") throw new ApiError(membershipErrors.not_joined);
  if (isOver) throw new ApiError(membershipErrors.membership_ended);
}

function leavingOf({ reason, note }: Cancellation, staffId?: string): Leaving {
  const listed = CANCEL_REASONS.find((known) => known === reason);
  const words = listed ? [note] : [reason, note];
  return {
    reason: listed ?? (reason ? "other" : null),
    note: words.filter(Boolean).join("\n") || null,
    staffId: staffId ?? null,
  };
}

export class MembershipService {
  constructor(
    private readonly platform: Platform,
    private readonly ledger: LedgerService,
    private readonly charges: ChargeService,
  ) {
    platform.events.membersCreated.listen(
      "members/membership/service",
      repository.insertPending,
    );
    platform.events.memberExporting.listen(
      "members/membership/service",
      async (memberId) => ({
        membership: await this.get(memberId),
        membershipHistory: await this.history(memberId),
      }),
    );
    platform.events.memberErasing.listen(
      "members/membership/service",
      (tx, memberId) => this.erase(tx, memberId),
    );
  }

  async get(memberId: string, db = this.platform.db): Promise<Membership> {
    return this.present(found(await repository.findMembership(db, memberId)));
  }

  async offer(memberId: string, language: Language): Promise<Offer> {
    const { db, clock } = this.platform;
    const row = found(await repository.findMembership(db, memberId));
    return presentOffer(row, this.ledger.plan, clock.now(), language);
  }

  /** Every change of state, oldest first. */
  history(memberId: string) {
    return repository.listEvents(this.platform.db, memberId);
  }

  /** Refuses with 403 unless the member may play. */
  async assertAccess(memberId: string, db = this.platform.db): Promise<void> {
    const row = await repository.findMembership(db, memberId);
    if (!row || !rulesAt(row, this.platform.clock.now()).mayPlay)
      throw new ApiError(standingErrors.membership_inactive);
  }

  /** `staffId` is given when staff cancel for the member. */
  async cancel(
    memberId: string,
    cancellation: Cancellation = {},
    staffId?: string,
  ): Promise<Membership> {
    const cancel = (account: MembershipAccount) => {
      if (!account.allows("cancelled")) assertRunning(account.row.state);
      account.cancel(leavingOf(cancellation, staffId));
    };
    const { result: renewal, row } = await this.ledger.change(
      memberId,
      (account): PaymentRow | void => {
        const { pending } = account;
        if (pending?.kind === "renewal" && !pending.unwanted) return pending;
        cancel(account);
      },
    );
    if (!renewal) return this.present(row);
    // Either the renewal is stopped, or its month is kept. With no answer, it is refunded if it lands.
    await this.charges.withdraw(renewal);
    return this.present((await this.ledger.change(memberId, cancel)).row);
  }

  async resume(memberId: string): Promise<Membership> {
    const { row } = await this.ledger.change(memberId, (account) => {
      const { state } = account.row;
      assertRunning(state);
      if (account.allows("resumed")) account.resume();
      else if (STATE_RULES[state].autoCharge !== "renewal")
        throw new ApiError(membershipErrors.not_cancelled);
    });
    return this.present(row);
  }

  /** The credit comes off the member's next bills. */
  addCredit(tx: Db, memberId: string, amount: number): Promise<void> {
    return repository.addCredit(tx, memberId, amount);
  }

  /** For the sandbox: records new members' first period as paid now, with no notice or hook. Returns those payments. */
  startFirstPeriods(
    tx: Db,
    memberIds: string[],
    card: SavedCard,
  ): Promise<PaymentRow[]> {
    return this.ledger.changeEach(
      memberIds,
      (account) => {
        const payment = account.openByMember(card);
        account.settle(payment.id, { status: "succeeded" });
        account.isQuiet = true;
        return payment;
      },
      tx,
    );
  }

  /** For the demo chain's visitors: active for ever, with no bills and no notices. */
  startUnbilled(tx: Db, memberIds: string[]): Promise<void> {
    const now = this.platform.clock.now();
    return repository.activateUnbilled(tx, memberIds, now);
  }

  private async erase(tx: Db, memberId: string): Promise<void> {
    await this.ledger.change(memberId, (account) => account.erase(), tx);
    await eraseCards(tx, memberId);
    await repository.eraseNotes(tx, memberId);
  }

  private present(row: MembershipRow): Membership {
    return presentMembership(row, this.ledger.plan, this.platform.clock.now());
  }
}
