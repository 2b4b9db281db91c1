import type { Language } from "@gym/contract/platform/language";
import type { CardSummary } from "@gym/contract/members/membership/card";
import {
  PAUSE_MONTHS,
  type Membership,
  type Offer,
  type PauseOffer,
} from "@gym/contract/members/membership/membership";
import {
  billAfterCredit,
  taxWithin,
} from "@gym/contract/members/membership/money";
import type { Payment } from "@gym/contract/members/membership/payments";
import { STATE_RULES } from "@gym/contract/members/membership/state";
import { isoOrNull } from "#platform/time/iso";
import { utcOffsetMinutes } from "#platform/time/localDay";
import { pauseSpan } from "./leaving";
import { lacksCard, MembershipAccount } from "./membershipAccount";
import { changesFor, priceFor, type Plan } from "./pricing";
import { cardWarningTime, periodEnd } from "./schedule";
import type { MembershipRow, PaymentRow } from "./tables";

/** Leaves out the gateway's reference, which is all that is known of an imported card. */
function summarise(card: CardSummary | null): CardSummary | null {
  if (!card?.last4) return null;
  const { brand, last4, expMonth, expYear } = card;
  return { brand, last4, expMonth, expYear };
}

/** The bill for a period that starts `at`. */
const chargeFor = (
  row: MembershipRow,
  plan: Plan,
  at: Date,
  credit = row.credit,
) => ({
  at: at.toISOString(),
  ...billAfterCredit(priceFor(row, plan, at).price, credit),
});

function presentChange(row: MembershipRow, plan: Plan, now: Date) {
  const change = changesFor(row, plan).find(({ startsAt }) => startsAt > now);
  return change
    ? { price: change.price, from: change.startsAt.toISOString() }
    : null;
}

/** The row as the next sweep will leave it, so that a late job shows nothing stale. */
const rowAt = (stored: MembershipRow, plan: Plan, now: Date) =>
  new MembershipAccount(stored, null, plan, now).row;

export function presentMembership(
  stored: MembershipRow,
  plan: Plan,
  now: Date,
): Membership {
  const row = rowAt(stored, plan, now);
  const { state, credit, currentPeriodEnd, pauseUntil } = row;
  const { autoCharge } = STATE_RULES[state];
  const chargeAt = autoCharge && row.chargeAt;
  const card = summarise(row.card);
  return {
    id: row.id,
    memberId: row.memberId,
    state,
    startedAt: isoOrNull(row.startedAt),
    currentPeriodEnd: isoOrNull(currentPeriodEnd),
    endsAt: pauseUntil ? null : isoOrNull(row.endsAt ?? row.endedAt),
    pause: pauseUntil &&
      currentPeriodEnd && {
        from: currentPeriodEnd.toISOString(),
        until: pauseUntil.toISOString(),
      },
    ...priceFor(row, plan, now),
    priceChange: presentChange(row, plan, now),
    credit,
    nextCharge: chargeAt && chargeFor(row, plan, chargeAt),
    card: card && {
      ...card,
      expiresSoon: cardWarningTime(card, plan.zone) <= now,
    },
    needsCard: autoCharge === "renewal" && lacksCard(row),
    complimentary: row.complimentary,
    disputed: row.stoppedBy !== null,
    barred: row.barredAt !== null,
    declineReason: autoCharge === "retry" ? row.declineReason : null,
    termsVersion: row.termsVersion,
    termsAcceptedAt: isoOrNull(row.termsAcceptedAt),
    paymentCustomerRef: row.memberId,
    paymentSubscriptionRef: row.id,
    utcOffsetMinutes: utcOffsetMinutes(plan.zone, currentPeriodEnd ?? now),
  };
}

export function presentOffer(
  stored: MembershipRow,
  plan: Plan,
  now: Date,
  language: Language,
): Offer {
  const row = rowAt(stored, plan, now);
  const today = chargeFor(row, plan, now);
  const renewal = periodEnd(now, 1, plan.zone);
  const creditLeft = row.credit - today.creditUsed;
  return {
    ...priceFor(row, plan, now),
    today,
    next: chargeFor(row, plan, renewal, creditLeft),
    priceChange: presentChange(row, plan, now),
    utcOffsetMinutes: utcOffsetMinutes(plan.zone, renewal),
    terms: plan.legal.termsIn(language),
  };
}

export function presentPauseOffer(
  stored: MembershipRow,
  plan: Plan,
  now: Date,
): PauseOffer {
  const account = new MembershipAccount(stored, null, plan, now);
  return {
    from: pauseSpan(account, 1).from.toISOString(),
    choices: PAUSE_MONTHS.map((months) => ({
      months,
      nextCharge: chargeFor(
        account.row,
        plan,
        pauseSpan(account, months).until,
      ),
    })),
  };
}

/** When the gateway took the money, if it did. */
const paidAtOf = ({ state, paidAt, createdAt }: PaymentRow): Date | null =>
  state === "pending" || state === "failed" ? null : (paidAt ?? createdAt);

export const presentPayment = (row: PaymentRow, zone: string): Payment => ({
  id: row.id,
  kind: row.kind,
  state: row.state,
  period: row.period,
  amount: row.amount,
  tax: taxWithin(row.amount, row.taxPercent),
  taxPercent: row.taxPercent,
  price: row.price,
  creditUsed: row.creditUsed,
  currency: row.currency,
  card: summarise(row.card),
  failure: row.failure,
  periodStart: isoOrNull(row.periodStart),
  periodEnd: isoOrNull(row.periodEnd),
  paidAt: isoOrNull(paidAtOf(row)),
  disputeOutcome: row.disputeOutcome,
  refundPending: row.state === "paid" && row.refundRequestedAt !== null,
  refundedAt: isoOrNull(row.refundedAt),
  createdAt: row.createdAt.toISOString(),
  utcOffsetMinutes: utcOffsetMinutes(zone, row.createdAt),
});
