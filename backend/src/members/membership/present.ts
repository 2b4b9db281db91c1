import type { Language } from "@gym/contract/platform/language";
import type { CardSummary } from "@gym/contract/members/membership/card";
import type {
  Membership,
  Offer,
} from "@gym/contract/members/membership/membership";
import { billAfterCredit } from "@gym/contract/members/membership/money";
import type { Payment } from "@gym/contract/members/membership/payments";
import { STATE_RULES, stateAt } from "@gym/contract/members/membership/state";
import { isoOrNull } from "#platform/time/iso";
import { utcOffsetMinutes } from "#platform/time/localDay";
import { priceFor, type Plan } from "./membershipAccount";
import { cardWarningTime, periodEnd } from "./schedule";
import type { MembershipRow, PaymentRow } from "./tables";

// Leaves out the gateway's reference.
const summarise = ({ brand, last4, expMonth, expYear }: CardSummary) => ({
  brand,
  last4,
  expMonth,
  expYear,
});

const charge = (at: Date, price: number, credit: number) => ({
  at: at.toISOString(),
  ...billAfterCredit(price, credit),
});

export function presentMembership(
  row: MembershipRow,
  plan: Plan,
  now: Date,
): Membership {
  const state = stateAt(row, now);
  const { price, currency } = priceFor({ ...row, state }, plan);
  const { card, credit } = row;
  const { autoCharge } = STATE_RULES[state];
  const chargeAt = autoCharge && row.chargeAt;
  return {
    id: row.id,
    memberId: row.memberId,
    state,
    startedAt: isoOrNull(row.startedAt),
    currentPeriodEnd: isoOrNull(row.currentPeriodEnd),
    endsAt: isoOrNull(row.endsAt ?? row.endedAt),
    price,
    currency,
    credit,
    nextCharge: chargeAt && charge(chargeAt, price, credit),
    card: card && {
      ...summarise(card),
      expiresSoon: cardWarningTime(card, plan.zone) <= now,
    },
    declineReason: autoCharge === "retry" ? row.declineReason : null,
    termsVersion: row.termsVersion,
    termsAcceptedAt: isoOrNull(row.termsAcceptedAt),
    paymentCustomerRef: row.memberId,
    paymentSubscriptionRef: row.id,
    utcOffsetMinutes: utcOffsetMinutes(plan.zone, row.currentPeriodEnd ?? now),
  };
}

export function presentOffer(
  row: MembershipRow,
  plan: Plan,
  now: Date,
  language: Language,
): Offer {
  const state = stateAt(row, now);
  const { price, currency } = priceFor({ ...row, state }, plan);
  const today = charge(now, price, row.credit);
  const renewal = periodEnd(now, 1, plan.zone);
  return {
    price,
    currency,
    today,
    next: charge(renewal, price, row.credit - today.creditUsed),
    utcOffsetMinutes: utcOffsetMinutes(plan.zone, renewal),
    terms: plan.legal.termsIn(language),
  };
}

export const presentPayment = (row: PaymentRow, zone: string): Payment => ({
  id: row.id,
  kind: row.kind,
  state: row.state,
  amount: row.amount,
  price: row.price,
  creditUsed: row.creditUsed,
  currency: row.currency,
  card: row.card && summarise(row.card),
  failure: row.failure,
  periodStart: isoOrNull(row.periodStart),
  periodEnd: isoOrNull(row.periodEnd),
  refundPending: row.state === "paid" && row.refundRequestedAt !== null,
  refundedAt: isoOrNull(row.refundedAt),
  createdAt: row.createdAt.toISOString(),
  utcOffsetMinutes: utcOffsetMinutes(zone, row.createdAt),
});
