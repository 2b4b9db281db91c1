import { DAY } from "@gym/contract/platform/durations";
import type { GatewayEvent } from "@gym/contract/members/membership/gatewayEvents";
import { STATE_RULES } from "@gym/contract/members/membership/state";
import { TRANSITIONS } from "@gym/contract/members/membership/transitions";
import { after } from "#platform/time/clock";
import { giveCredit } from "./grants";
import {
  isByMember,
  lacksCard,
  type MembershipAccount,
} from "./membershipAccount";
import { SUSPENSION_DAYS } from "./schedule";
import type { PaymentRow } from "./tables";

type Rule = (account: MembershipAccount, payment: PaymentRow) => void;

/** Each fact is recorded once and never taken back, so a repeated or overtaken event changes nothing. */
const RULES: Record<GatewayEvent["type"], Rule> = {
  refunded(account, payment) {
    if (payment.refundedAt) return;
    payment.refundedAt = account.now;
    if (!payment.unwanted && !account.row.erased)
      account.row.credit += payment.creditUsed;
    account.news.push({ kind: "refunded", payment, at: account.now });
  },

  disputed(account, payment) {
    if (payment.disputedAt) return;
    noteDispute(account, payment);
    stopForDispute(account, payment);
  },

  dispute_lost(account, payment) {
    RULES.disputed(account, payment);
    payment.disputeOutcome ??= "lost";
  },

  // It overrides a loss, since a bank can reverse its decision in the chain's favour.
  dispute_won(account, payment) {
    if (payment.disputeOutcome === "won") return;
    payment.disputeOutcome = "won";
    if (payment.disputedAt) return giveBack(account, payment);
    noteDispute(account, payment);
    if (account.allows("pauseBegan")) carryOn(account);
  },
};

/** Records that money which the gateway took has gone back, or has been kept after all. */
export function applyReversal(
  account: MembershipAccount,
  payment: PaymentRow,
  type: GatewayEvent["type"],
): void {
  // The event may overtake the answer to the charge, and proves that it went through.
  account.settle(payment.id, { status: "succeeded" });
  if (payment.state === "failed" || payment.amount === 0) return;
  RULES[type](account, payment);
  const isDisputed = payment.disputedAt && payment.disputeOutcome !== "won";
  if (payment.refundedAt) payment.state = "refunded";
  else payment.state = isDisputed ? "disputed" : "paid";
  const owesRefund = payment.state === "paid" && payment.refundRequestedAt;
  payment.checkAt = owesRefund ? (payment.checkAt ?? account.now) : null;
}

function noteDispute(account: MembershipAccount, payment: PaymentRow): void {
  const { row, now } = account;
  payment.disputedAt = now;
  // The same card has a new reference each time that it is typed.
  if (!row.card || row.card.last4 !== payment.card?.last4) return;
  row.cardDisputed = true;
  if (STATE_RULES[row.state].autoCharge === "retry") row.chargeAt = null;
  if (account.pending && !isByMember(account.pending)) account.giveUpPending();
}

function stopForDispute(account: MembershipAccount, payment: PaymentRow): void {
  const { row, now: at } = account;
  const stops = account.allows("disputed") && !row.complimentary;
  if (stops || row.stoppedBy)
    row.stoppedBy = {
      isLeaving: row.stoppedBy?.isLeaving ?? STATE_RULES[row.state].isLeaving,
      paymentIds: [...(row.stoppedBy?.paymentIds ?? []), payment.id],
    };
  if (!stops || !account.move("disputed", "disputed", at)) {
    if (stops) row.chargeAt = null;
    return account.record("disputed");
  }
  const news = { kind: "disputed", payment, at } as const;
  if (STATE_RULES[row.state].isOver) return account.end(at, news);
  account.giveUpPending();
  row.suspendedAt = at;
  row.endsAt = after(at, SUSPENSION_DAYS * DAY);
  row.chargeAt = row.pauseUntil = row.reminderAt = null;
  account.news.push(news);
}

/** Reopens what is left of the period that was stopped, or credits those days if the member has paid for them again. */
function giveBack(account: MembershipAccount, payment: PaymentRow): void {
  const { row, now: at } = account;
  const { stoppedBy, currentPeriodEnd: until } = row;
  if (!stoppedBy?.paymentIds.includes(payment.id)) {
    account.record("dispute_won");
    return creditDaysPaidTwice(account, payment);
  }
  const paymentIds = stoppedBy.paymentIds.filter((id) => id !== payment.id);
  row.stoppedBy = paymentIds.length > 0 ? { ...stoppedBy, paymentIds } : null;
  if (row.stoppedBy || !until || until <= at)
    return account.record("dispute_won");
  account.giveUpPending();
  account.move("granted", "dispute_won", at);
  row.endedAt = null;
  account.news.push({ kind: "dispute_won", until, at });
  if (!stoppedBy.isLeaving) return carryOn(account);
  account.planRenewal();
  // The history has the member's cancellation already.
  row.state = TRANSITIONS[row.state].cancelled ?? row.state;
  row.chargeAt = row.reminderAt = null;
  row.endsAt = until;
}

function carryOn(account: MembershipAccount): void {
  const { row, now: at } = account;
  account.planRenewal();
  if (lacksCard(row) && row.endsAt)
    account.news.push({ kind: "card_needed", until: row.endsAt, at });
}

function creditDaysPaidTwice(account: MembershipAccount, payment: PaymentRow) {
  const { row, now } = account;
  const { periodStart: start, periodEnd: end, period } = payment;
  if (!start || !end || payment.refundedAt) return;
  if (row.periodsPaid === period || row.erased) return;
  const share = (Number(end) - Number(now)) / (Number(end) - Number(start));
  const amount = Math.floor(payment.price * share);
  if (amount > 0) giveCredit(account, amount);
}
