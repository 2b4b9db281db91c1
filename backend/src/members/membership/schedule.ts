import { DAY } from "@gym/contract/platform/durations";
import type { CardSummary } from "@gym/contract/members/membership/card";
import { STATE_RULES } from "@gym/contract/members/membership/state";
import { DateTime } from "luxon";
import { after } from "#platform/time/clock";
import { utcDate } from "#platform/time/iso";
import { localDay } from "#platform/time/localDay";
import type { MembershipRow } from "./tables";

const RETRY_DAYS = [1, 3, 5, 7, 10, 14];
export const SUSPENSION_DAYS = 30;
const CARD_WARNING_DAYS = 30;

/** Counted from the anchor each time, so that 31 January leads to 28 February and then to 31 March. */
export const periodEnd = (anchor: Date, months: number, zone: string): Date =>
  DateTime.fromJSDate(anchor, { zone }).plus({ months }).toJSDate();

export function nextRetry(suspendedAt: Date, now: Date): Date | null {
  const retries = RETRY_DAYS.map((days) => after(suspendedAt, days * DAY));
  return retries.find((retry) => retry > now) ?? null;
}

/** A card works until the end of the month printed on it. */
export function cardWarningTime(card: CardSummary, zone: string): Date {
  const nextMonth = new Date(Date.UTC(card.expYear, card.expMonth));
  const { start } = localDay(zone, utcDate(nextMonth));
  return new Date(start - CARD_WARNING_DAYS * DAY);
}

/** When the renewal sweep next has work on this membership. */
export function dueTime(row: MembershipRow): Date | null {
  const { autoCharge } = STATE_RULES[row.state];
  const times = [
    row.endsAt,
    autoCharge && !row.pendingPaymentId ? row.chargeAt : null,
    autoCharge === "renewal" ? row.cardWarningAt : null,
  ].filter((time) => time !== null);
  return times.sort((a, b) => Number(a) - Number(b))[0] ?? null;
}
