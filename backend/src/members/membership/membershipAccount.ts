import { DAY, HOUR, SECOND } from "@gym/contract/platform/durations";
import { billAfterCredit } from "@gym/contract/members/membership/money";
import type { DeclineReason } from "@gym/contract/members/membership/payments";
import {
  TRANSITIONS,
  type Trigger,
} from "@gym/contract/members/membership/transitions";
import { STATE_RULES } from "@gym/contract/members/membership/state";
import { v4 as randomUuid, v5 as derivedUuid } from "uuid";
import type {
  ChargeOutcome,
  SavedCard,
} from "#platform/providers/paymentGateway";
import { after } from "#platform/time/clock";
import {
  cardWarningTime,
  nextRetry,
  periodEnd,
  SUSPENSION_DAYS,
} from "./schedule";
import type { MembershipEvent, MembershipRow, PaymentRow } from "./tables";
import type { LegalService } from "../legal/service";

const FIRST_CHECK_AFTER = 30 * SECOND;

export interface Plan {
  legal: Pick<LegalService, "termsVersion" | "termsIn">;
  price: number;
  currency: string;
  zone: string;
}

export type Leaving = Pick<MembershipEvent, "reason" | "note" | "staffId">;

/** Something that the member is to be told. */
export type News = { at: Date } & (
  | { kind: "joined" | "paid" | "recovered"; payment: PaymentRow }
  | { kind: "failed"; reason: DeclineReason; endsAt: Date }
  | { kind: "cancelled" | "resumed"; periodEnd: Date }
  | { kind: "card_expiring"; card: SavedCard }
  | { kind: "refunded"; payment: PaymentRow }
  | { kind: "ended" }
);

export const isByMember = ({ kind }: Pick<PaymentRow, "kind">): boolean =>
  kind === "join" || kind === "recovery";

/** A running membership keeps its price; joining or rejoining takes today's. */
export function priceFor(row: MembershipRow, plan: Plan) {
  return !STATE_RULES[row.state].isOver && row.price !== null && row.currency
    ? { price: row.price, currency: row.currency }
    : { price: plan.price, currency: plan.currency };
}

/**
 * The rules for one membership at one instant, with no I/O.
 * It changes its own copy of the row and collects what else must be written with it.
 */
export class MembershipAccount {
  readonly row: MembershipRow;
  readonly payments = new Set<PaymentRow>();
  readonly events: MembershipEvent[] = [];
  readonly news: News[] = [];
  /** Neither the member nor other features hear of the change. */
  isQuiet = false;

  constructor(
    readonly before: MembershipRow,
    public pending: PaymentRow | null,
    private readonly plan: Plan,
    readonly now: Date,
  ) {
    this.row = { ...before };
    this.lapseIfOver();
  }

  allows(trigger: Trigger): boolean {
    return trigger in TRANSITIONS[this.row.state];
  }

  /** Warns of an expiring card and opens the renewal or retry, whichever is due. */
  doDueWork(): PaymentRow | null {
    const { card, cardWarningAt: warnAt, chargeAt } = this.row;
    const { autoCharge } = STATE_RULES[this.row.state];
    if (autoCharge === "renewal" && warnAt && warnAt <= this.now) {
      this.row.cardWarningAt = null;
      if (card) this.news.push({ kind: "card_expiring", card, at: this.now });
    }
    if (this.pending || !chargeAt || chargeAt > this.now) return null;
    return autoCharge && this.open(autoCharge, card, chargeAt);
  }

  openByMember(card: SavedCard): PaymentRow {
    const { paysTo } = STATE_RULES[this.row.state];
    const kind = paysTo === "recover" ? "recovery" : "join";
    return this.open(kind, card, this.now);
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
    if (card.ref === this.row.card?.ref) return;
    const warning = cardWarningTime(card, this.plan.zone);
    this.row.card = card;
    this.row.cardWarningAt = warning > this.now ? warning : this.now;
  }

  cancel(leaving: Leaving): void {
    const { row, now } = this;
    this.giveUpPending();
    if (!this.move("cancelled", "cancelled", now, leaving)) return;
    if (STATE_RULES[row.state].isOver) return this.end(now);
    const paidUntil = row.currentPeriodEnd ?? now;
    row.chargeAt = null;
    row.endsAt = paidUntil > now ? paidUntil : now;
    if (paidUntil > now)
      this.news.push({ kind: "cancelled", periodEnd: paidUntil, at: now });
    this.lapseIfOver();
  }

  resume(): void {
    const { row, now } = this;
    this.move("resumed", "resumed", now);
    this.news.push({ kind: "resumed", periodEnd: row.endsAt ?? now, at: now });
    row.chargeAt = row.endsAt;
    row.endsAt = null;
  }

  erase(): void {
    if (this.move("erased", "erased", this.now)) this.end(this.now);
    // An ended member may have been in the middle of rejoining.
    this.giveUpPending();
    this.row.erased = true;
    this.row.card = null;
    this.row.credit = 0;
  }

  private open(kind: PaymentRow["kind"], card: SavedCard | null, at: Date) {
    const { row } = this;
    const { price, currency } = priceFor(row, this.plan);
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
      card,
      termsVersion: kind === "join" ? this.plan.legal.termsVersion : null,
      verificationUrl: null,
      unwanted: false,
      failure: null,
      periodStart: null,
      periodEnd: null,
      createdAt: at,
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
    if (payment.unwanted) {
      if (payment.amount === 0) payment.state = "refunded";
      else payment.refundRequestedAt = payment.checkAt = now;
      return;
    }
    const isJoin = payment.kind === "join";
    const joining = row.startedAt ? "rejoined" : "joined";
    this.move("paid", isJoin ? joining : "recovered", now);
    if (isJoin) this.agreeTo(payment);
    if (isByMember(payment) && payment.card) this.setCard(payment.card);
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
    row.currentPeriodEnd = row.chargeAt = payment.periodEnd;
    row.periodsPaid = payment.period;
    row.credit -= payment.creditUsed;
    row.endsAt = row.suspendedAt = row.declineReason = null;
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
      this.news.push({ kind: "failed", reason, endsAt: row.endsAt, at: now });
  }

  private lapseIfOver(): void {
    const { endsAt } = this.row;
    if (!endsAt || endsAt > this.now || !this.allows("lapsed")) return;
    this.move("lapsed", "ended", endsAt);
    this.end(endsAt);
  }

  private end(at: Date): void {
    const { row } = this;
    row.endedAt = at;
    row.endsAt = row.chargeAt = row.suspendedAt = row.declineReason = null;
    this.giveUpPending();
    this.news.push({ kind: "ended", at });
  }

  private giveUpPending(): void {
    if (!this.pending) return;
    this.pending.unwanted = true;
    this.pending.checkAt = this.now;
    this.payments.add(this.pending);
  }

  /** Follows the transition table, and says whether the state changed. */
  private move(
    trigger: Trigger,
    event: MembershipEvent["event"],
    at: Date,
    leaving: Leaving = { reason: null, note: null, staffId: null },
  ): boolean {
    const { memberId, state: fromState } = this.row;
    const toState = TRANSITIONS[fromState][trigger];
    if (!toState)
      throw new Error(`A ${fromState} membership cannot be ${trigger}`);
    if (toState === fromState) return false;
    this.row.state = toState;
    this.events.push({ memberId, event, fromState, toState, at, ...leaving });
    return true;
  }
}
