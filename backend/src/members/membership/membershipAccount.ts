import { DAY, HOUR, SECOND } from "@gym/contract/platform/durations";
import { membershipErrors } from "@gym/contract/members/membership/membership";
import { billAfterCredit } from "@gym/contract/members/membership/money";
import type { DeclineReason } from "@gym/contract/members/membership/payments";
import {
  TRANSITIONS,
  type Trigger,
} from "@gym/contract/members/membership/transitions";
import { STATE_RULES } from "@gym/contract/members/membership/state";
import { v4 as randomUuid, v5 as derivedUuid } from "uuid";
import { ApiError } from "#platform/http/apiError";
import type {
  ChargeOutcome,
  SavedCard,
} from "#platform/providers/paymentGateway";
import { after } from "#platform/time/clock";
import type { News } from "./news";
import { priceFor, type Plan } from "./pricing";
import {
  cardWarningTime,
  nextRetry,
  periodEnd,
  reminderTime,
  SUSPENSION_DAYS,
} from "./schedule";
import type { MembershipEvent, MembershipRow, PaymentRow } from "./tables";

const FIRST_CHECK_AFTER = 30 * SECOND;

/** Who asked for a change, and why. */
export type Cause = Partial<
  Pick<MembershipEvent, "reason" | "note" | "staffId" | "amount">
>;

export const isByMember = ({ kind }: Pick<PaymentRow, "kind">): boolean =>
  kind === "join" || kind === "recovery";

/** There is no card that a renewal may be charged to. */
export const lacksCard = (row: MembershipRow): boolean =>
  !row.complimentary && (!row.card || row.cardDisputed);

/**
 * The rules for one membership at one instant, with no I/O.
 * It changes its own copy of the row and collects what else must be written with it.
 * `leaving.ts`, `grants.ts` and `reversals.ts` hold the rules that are not about paying.
 */
export class MembershipAccount {
  readonly row: MembershipRow;
  readonly payments = new Set<PaymentRow>();
  readonly events: MembershipEvent[] = [];
  readonly news: News[] = [];
  /** Neither the member nor other features hear of the change. */
  isQuiet = false;
  /** A charge is due, but billing is on hold. */
  isHeld = false;

  constructor(
    readonly before: MembershipRow,
    public pending: PaymentRow | null,
    readonly plan: Plan,
    readonly now: Date,
  ) {
    this.row = { ...before };
    this.lapseIfOver();
  }

  allows(trigger: Trigger): boolean {
    return trigger in TRANSITIONS[this.row.state];
  }

  /** What a period that starts now would cost. */
  priceNow() {
    return priceFor(this.row, this.plan, this.now);
  }

  /** Sends the warnings and opens the renewal or retry, whichever are due. */
  doDueWork(isBillingHeld: boolean): PaymentRow | null {
    const { card, cardWarningAt: warnAt, reminderAt, chargeAt } = this.row;
    const { autoCharge } = STATE_RULES[this.row.state];
    if (autoCharge === "renewal" && warnAt && warnAt <= this.now) {
      this.row.cardWarningAt = null;
      if (card) this.news.push({ kind: "card_expiring", card, at: this.now });
    }
    if (reminderAt && reminderAt <= this.now) this.remind();
    if (this.pending || !chargeAt || chargeAt > this.now) return null;
    this.isHeld = isBillingHeld;
    if (isBillingHeld) return null;
    return autoCharge && this.open(autoCharge, card, chargeAt);
  }

  openByMember(card: SavedCard): PaymentRow {
    const { paysTo } = STATE_RULES[this.row.state];
    if (this.row.barredAt) throw new ApiError(membershipErrors.barred);
    const isJoin = paysTo === "join" || paysTo === "rejoin";
    return this.open(isJoin ? "join" : "recovery", card, this.now);
  }

  /** Only the attempt in flight can be settled, so a repeated or late answer changes nothing. */
  settle(paymentId: string, outcome: ChargeOutcome): void {
    const payment = this.pending;
    if (payment?.id !== paymentId || outcome.status === "processing") return;
    this.payments.add(payment);
    if (outcome.status === "verifying") {
      payment.verificationUrl = outcome.verificationUrl;
      return;
    }
    this.pending = this.row.pendingPaymentId = null;
    payment.checkAt = payment.verificationUrl = null;
    if (outcome.status === "succeeded") return this.accept(payment);
    payment.state = "failed";
    payment.failure = "reason" in outcome ? outcome.reason : "cancelled";
    if (payment.unwanted || isByMember(payment)) return;
    // A charge that was called off says nothing about the card.
    if (payment.failure === "cancelled")
      this.row.chargeAt = after(this.now, HOUR);
    else this.suspend(payment, payment.failure);
  }

  setCard(card: SavedCard): void {
    const { row, now } = this;
    const wasEnding = lacksCard(row) && this.allows("pauseBegan");
    row.cardDisputed = false;
    if (card.ref !== row.card?.ref) {
      const warning = cardWarningTime(card, this.plan.zone);
      row.card = card;
      row.cardWarningAt = warning > now ? warning : now;
    }
    if (!wasEnding) return;
    this.planRenewal();
    this.record("card_added");
  }

  /** Says what follows an active membership's period: a renewal, a pause, its end, or nothing. */
  planRenewal(): void {
    const { row, now } = this;
    const { currentPeriodEnd: end } = row;
    if (lacksCard(row)) row.pauseUntil = null;
    row.chargeAt = lacksCard(row) ? null : (row.pauseUntil ?? end);
    row.endsAt = lacksCard(row) || row.pauseUntil ? end : null;
    row.reminderAt = reminderTime(row.pauseUntil ?? row.endsAt, now);
    row.suspendedAt = row.declineReason = null;
  }

  /** Does what the passing of `endsAt` does. */
  lapseIfOver(): void {
    const { row, now } = this;
    const { endsAt, pauseUntil } = row;
    if (!endsAt || endsAt > now || !this.allows("lapsed")) return;
    if (pauseUntil && this.allows("pauseBegan")) {
      this.move("pauseBegan", "paused", endsAt);
      row.endsAt = pauseUntil;
      return this.lapseIfOver();
    }
    if (STATE_RULES[row.state].paysTo === "resume") return this.unpause(endsAt);
    this.move("lapsed", "ended", endsAt);
    this.end(endsAt);
  }

  /** Clears what an ended membership no longer has. Call it after the move. */
  end(at: Date, news: News = { kind: "ended", at }): void {
    const { row } = this;
    row.endedAt = at;
    row.endsAt = row.chargeAt = row.suspendedAt = row.declineReason = null;
    row.pauseUntil = row.reminderAt = null;
    row.complimentary = false;
    this.giveUpPending();
    this.news.push(news);
  }

  giveUpPending(): void {
    if (!this.pending) return;
    this.pending.unwanted = true;
    this.pending.checkAt = this.now;
    this.payments.add(this.pending);
  }

  /** Follows the transition table, and says whether the state changed. */
  move(
    trigger: Trigger,
    event: MembershipEvent["event"],
    at: Date,
    cause?: Cause,
  ): boolean {
    const fromState = this.row.state;
    const toState = TRANSITIONS[fromState][trigger];
    if (!toState)
      throw new Error(`A ${fromState} membership cannot be ${trigger}`);
    if (toState === fromState) return false;
    this.row.state = toState;
    this.record(event, { ...cause, fromState, at });
    return true;
  }

  /** Adds a line to the membership's history. */
  record(
    event: MembershipEvent["event"],
    details?: Partial<MembershipEvent>,
  ): void {
    const { memberId, state } = this.row;
    this.events.push({
      memberId,
      event,
      fromState: state,
      toState: state,
      reason: null,
      note: null,
      staffId: null,
      amount: null,
      at: this.now,
      ...details,
    });
  }

  /** The paused months count as a period, so that the renewal which follows keeps the anchor day. */
  private unpause(at: Date): void {
    const { row } = this;
    const anchor = row.anchorAt ?? at;
    while (periodEnd(anchor, row.monthsFromAnchor, this.plan.zone) < at)
      row.monthsFromAnchor++;
    this.move("lapsed", "pause_ended", at);
    row.currentPeriodEnd = at;
    row.pauseUntil = null;
    this.planRenewal();
    this.lapseIfOver();
  }

  private remind(): void {
    const { row, plan, now: at } = this;
    const { pauseUntil: until, endsAt } = row;
    row.reminderAt = null;
    if (until) {
      const { price, currency } = priceFor(row, plan, until);
      const { amount } = billAfterCredit(price, row.credit);
      this.news.push({ kind: "pause_ending", until, amount, currency, at });
    } else if (endsAt)
      this.news.push({ kind: "card_needed", until: endsAt, at });
  }

  private open(kind: PaymentRow["kind"], card: SavedCard | null, at: Date) {
    const { row } = this;
    const start = (kind === "renewal" && row.currentPeriodEnd) || this.now;
    const { price, currency } = priceFor(row, this.plan, start);
    const attempt = ++row.attempts;
    const period = row.periodsPaid + 1;
    const payment: PaymentRow = {
      // A restored backup makes its renewals again; the same key keeps the gateway from taking them twice.
      id: isByMember({ kind })
        ? randomUuid()
        : derivedUuid(`${period} ${attempt}`, row.id),
      memberId: row.memberId,
      membershipId: row.id,
      attempt,
      kind,
      state: "pending",
      period,
      price,
      currency,
      ...billAfterCredit(price, row.credit),
      taxPercent: this.plan.taxPercent,
      card,
      termsVersion: kind === "join" ? this.plan.legal.termsVersion : null,
      verificationUrl: null,
      unwanted: false,
      failure: null,
      periodStart: null,
      periodEnd: null,
      createdAt: at,
      paidAt: null,
      disputedAt: null,
      disputeOutcome: null,
      refundRequestedAt: null,
      refundedAt: null,
      checkAt: after(this.now, FIRST_CHECK_AFTER),
    };
    row.pendingPaymentId = payment.id;
    this.payments.add(payment);
    return (this.pending = payment);
  }

  private accept(payment: PaymentRow): void {
    const { row, now } = this;
    payment.state = "paid";
    payment.paidAt = now;
    if (payment.unwanted) {
      if (payment.amount === 0) payment.state = "refunded";
      else payment.refundRequestedAt = payment.checkAt = now;
      return;
    }
    const isJoin = payment.kind === "join";
    const joining = row.startedAt ? "rejoined" : "joined";
    if (isByMember(payment) && payment.card) this.setCard(payment.card);
    this.move("paid", isJoin ? joining : "recovered", now);
    if (isJoin) this.agreeTo(payment);
    this.startPeriod(payment);
    const kind = isJoin ? "joined" : "recovered";
    if (payment.kind === "renewal")
      this.news.push({ kind: "paid", payment, at: payment.createdAt });
    else this.news.push({ kind, payment, at: now });
  }

  private agreeTo({ price, currency, termsVersion, createdAt }: PaymentRow) {
    Object.assign(this.row, {
      price,
      currency,
      termsVersion,
      termsAcceptedAt: createdAt,
      startedAt: this.now,
      endedAt: null,
    } satisfies Partial<MembershipRow>);
  }

  /** A renewal carries on from the last period. Anything else starts now, so locked-out days are never billed. */
  private startPeriod(payment: PaymentRow): void {
    const { row, now } = this;
    const kept = payment.kind === "renewal" ? row.anchorAt : null;
    row.anchorAt = kept ?? now;
    row.monthsFromAnchor = kept ? row.monthsFromAnchor + 1 : 1;
    payment.periodStart = kept ? row.currentPeriodEnd : now;
    payment.periodEnd = periodEnd(
      row.anchorAt,
      row.monthsFromAnchor,
      this.plan.zone,
    );
    row.currentPeriodEnd = payment.periodEnd;
    row.periodsPaid = payment.period;
    // A reward may have been taken back while the charge was in flight.
    row.credit = Math.max(0, row.credit - payment.creditUsed);
    row.pauseUntil = row.stoppedBy = null;
    this.planRenewal();
  }

  private suspend(payment: PaymentRow, reason: DeclineReason): void {
    const { row, now } = this;
    // Retries count from the time that the renewal fell due, unless it ran so late that the first would be lost.
    const isLate = after(payment.createdAt, DAY) <= now;
    row.suspendedAt ??= isLate ? now : payment.createdAt;
    const isFirst = this.move("declined", "suspended", row.suspendedAt);
    row.declineReason = reason;
    row.endsAt = after(row.suspendedAt, SUSPENSION_DAYS * DAY);
    row.chargeAt = nextRetry(row.suspendedAt, now);
    if (isFirst || !row.chargeAt)
      this.news.push({ kind: "failed", reason, until: row.endsAt, at: now });
  }
}
