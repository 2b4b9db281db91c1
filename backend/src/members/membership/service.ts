import type { Language } from "@gym/contract/platform/language";
import {
  membershipErrors,
  CANCEL_REASONS,
  type Cancellation,
  type Membership,
  type Offer,
  type PauseOffer,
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
import { isoOrNull } from "#platform/time/iso";
import type { BarService } from "./barService";
import { startImported, type ImportedMember } from "./grants";
import * as leaving from "./leaving";
import type { Cause, MembershipAccount } from "./membershipAccount";
import type { ChargeService } from "./chargeService";
import type { LedgerService } from "./ledgerService";
import { eraseCards, listPayments } from "./paymentRepository";
import { presentMembership, presentOffer, presentPauseOffer } from "./present";
import * as repository from "./repository";
import type { MembershipRow, PaymentRow } from "./tables";

export function assertRunning(state: MembershipState): void {
  const { paysTo, isOver } = STATE_RULES[state];
  if (paysTo === "join") throw new ApiError(membershipErrors.not_joined);
  if (isOver) throw new ApiError(membershipErrors.membership_ended);
}

function causeOf({ reason, note }: Cancellation, staffId?: string): Cause {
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
    private readonly bars: BarService,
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

  /** What staff see beside the membership. */
  async standingForStaff(memberId: string) {
    const payments = await listPayments(this.platform.db, memberId);
    const declined = payments.find(
      ({ failure }) => failure && failure !== "cancelled",
    );
    return {
      barred: await this.bars.isBarred(memberId),
      periodStart: isoOrNull(
        payments.find(({ periodStart }) => periodStart)?.periodStart ?? null,
      ),
      lastDecline: declined?.failure
        ? { reason: declined.failure, at: declined.createdAt.toISOString() }
        : null,
    };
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

  /** Refuses with 403 the joining of someone whom staff have barred, on this account or an earlier one. */
  async assertNotBarred(memberId: string): Promise<void> {
    const { state } = await this.get(memberId);
    const { paysTo } = STATE_RULES[state];
    const wouldJoin = paysTo === "join" || paysTo === "rejoin";
    if (wouldJoin && (await this.bars.isBarred(memberId)))
      throw new ApiError(membershipErrors.barred);
  }

  /** `staffId` is given when staff cancel for the member. */
  cancel(
    memberId: string,
    cancellation: Cancellation = {},
    staffId?: string,
  ): Promise<Membership> {
    return this.insteadOfRenewing(memberId, (account) => {
      if (!account.allows("cancelled")) assertRunning(account.row.state);
      leaving.cancel(account, causeOf(cancellation, staffId));
    });
  }

  async pauseOffer(memberId: string): Promise<PauseOffer> {
    const { db, clock } = this.platform;
    const row = found(await repository.findMembership(db, memberId));
    return presentPauseOffer(row, this.ledger.plan, clock.now());
  }

  pause(memberId: string, months: number): Promise<Membership> {
    return this.insteadOfRenewing(memberId, (account) =>
      leaving.pause(account, months),
    );
  }

  /** Undoes a cancellation or a coming pause. A pause that has begun is left as it is, since only paying ends it. */
  async resume(memberId: string, staffId?: string): Promise<Membership> {
    const { row } = await this.ledger.change(memberId, (account) => {
      assertRunning(account.row.state);
      leaving.resume(account, { staffId: staffId ?? null });
    });
    return this.present(row);
  }

  /**
   * Makes new members active to the end of their last paid day, and asks those with no card for one.
   * Someone who is barred stays unjoined. Give it a thousand members at most.
   */
  async startImported(tx: Db, members: ImportedMember[]): Promise<void> {
    const byId = new Map(members.map((member) => [member.memberId, member]));
    for (const id of await this.bars.barredAmong([...byId.keys()], tx))
      byId.delete(id);
    await this.ledger.changeEach(
      [...byId.keys()],
      (account) => startImported(account, byId.get(account.row.memberId)!),
      tx,
    );
  }

  /** The credit comes off the member's next bills. */
  addCredit(tx: Db, memberId: string, amount: number): Promise<void> {
    return repository.addCredit(tx, memberId, amount);
  }

  /** Takes back what has not been spent of a credit. */
  takeBackCredit(tx: Db, memberId: string, amount: number, givenAt: Date) {
    return repository.takeBackCredit(tx, memberId, amount, givenAt);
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

  /** A renewal in flight is stopped first, or its month is kept. With no answer, it is refunded if it lands. */
  private async insteadOfRenewing(
    memberId: string,
    decide: (account: MembershipAccount) => void,
  ): Promise<Membership> {
    const { result: renewal, row } = await this.ledger.change(
      memberId,
      (account): PaymentRow | void => {
        const { pending } = account;
        if (pending?.kind === "renewal" && !pending.unwanted) return pending;
        decide(account);
      },
    );
    if (!renewal) return this.present(row);
    await this.charges.withdraw(renewal);
    return this.present((await this.ledger.change(memberId, decide)).row);
  }

  private async erase(tx: Db, memberId: string): Promise<void> {
    const { row } = await this.ledger.change(memberId, leaving.erase, tx);
    // They may have verified another address since.
    if (row.barredAt) await this.bars.rememberContacts(tx, memberId);
    await eraseCards(tx, memberId);
    await repository.eraseNotes(tx, memberId);
  }

  private present(row: MembershipRow): Membership {
    return presentMembership(row, this.ledger.plan, this.platform.clock.now());
  }
}
