import { membershipErrors } from "@gym/contract/members/membership/membership";
import { STATE_RULES } from "@gym/contract/members/membership/state";
import { ApiError } from "#platform/http/apiError";
import {
  lacksCard,
  type Cause,
  type MembershipAccount,
} from "./membershipAccount";
import { periodEnd } from "./schedule";

export function cancel(account: MembershipAccount, cause: Cause): void {
  const { row, now } = account;
  account.giveUpPending();
  // Winning a dispute must not bring back a renewal that the member has since refused.
  if (row.stoppedBy) row.stoppedBy = { ...row.stoppedBy, isLeaving: true };
  if (!account.move("cancelled", "cancelled", now, cause)) return;
  if (STATE_RULES[row.state].isOver) return account.end(now);
  const until = row.currentPeriodEnd ?? now;
  row.chargeAt = row.pauseUntil = row.reminderAt = null;
  row.endsAt = until > now ? until : now;
  if (until > now) account.news.push({ kind: "cancelled", until, at: now });
  account.lapseIfOver();
}

/** A pause runs from the period's end to an anchor day. Refuses a membership that cannot pause. */
export function pauseSpan(account: MembershipAccount, months: number) {
  const { row, plan } = account;
  const { anchorAt, currentPeriodEnd: from } = row;
  if (!account.allows("pauseBegan") || lacksCard(row) || !anchorAt || !from)
    throw new ApiError(membershipErrors.not_pausable);
  const until = periodEnd(anchorAt, row.monthsFromAnchor + months, plan.zone);
  return { from, until };
}

/** Asking again changes the length of a pause that has not begun. */
export function pause(account: MembershipAccount, months: number): void {
  const { row, now } = account;
  const { from, until } = pauseSpan(account, months);
  if (Number(until) === Number(row.pauseUntil)) return;
  account.giveUpPending();
  row.pauseUntil = until;
  account.planRenewal();
  account.record("pause_planned");
  account.news.push({ kind: "pause_planned", from, until, at: now });
  account.lapseIfOver();
}

/** Undoes a cancellation or a coming pause. A repeat changes nothing. */
export function resume(account: MembershipAccount, cause: Cause): void {
  const { row, now: at } = account;
  const until = row.currentPeriodEnd ?? at;
  if (account.allows("resumed")) {
    account.move("resumed", "resumed", at, cause);
    const kind = lacksCard(row) ? "card_needed" : "resumed";
    account.news.push({ kind, until, at });
  } else if (row.pauseUntil && account.allows("pauseBegan")) {
    row.pauseUntil = null;
    account.record("pause_undone", cause);
    account.news.push({ kind: "pause_undone", until, at });
  } else if (STATE_RULES[row.state].autoCharge === "renewal") return;
  else throw new ApiError(membershipErrors.not_cancelled);
  account.planRenewal();
}

/** Ends it at once, whatever is left of the period. Nothing brings it back but joining again. */
export function stop(
  account: MembershipAccount,
  event: "stopped" | "barred" | "erased",
  cause?: Cause,
): boolean {
  const { now: at } = account;
  const hasEnded = account.move("stopped", event, at, cause);
  if (hasEnded)
    account.end(at, { kind: event === "barred" ? event : "ended", at });
  // An ended member may have been in the middle of rejoining.
  account.giveUpPending();
  account.row.stoppedBy = null;
  return hasEnded;
}

export function bar(account: MembershipAccount, cause: Cause): void {
  if (account.row.barredAt) return;
  account.row.barredAt = account.now;
  if (!stop(account, "barred", cause)) account.record("barred", cause);
}

export function unbar(account: MembershipAccount, cause: Cause): void {
  if (!account.row.barredAt) return;
  account.row.barredAt = null;
  account.record("unbarred", cause);
}

export function erase(account: MembershipAccount): void {
  stop(account, "erased");
  Object.assign(account.row, { erased: true, card: null, credit: 0 });
}
