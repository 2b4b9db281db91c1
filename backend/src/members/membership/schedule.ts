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
const REMINDER_DAYS = 7;

/** Counted from the anchor each time, so that 31 January leads to 28 February and then to 31 March. */
export const periodEnd = (anchor: Date, months: number, zone: string): Date =>
  DateTime.fromJSDate(anchor, { zone }).plus({ months }).toJSDate();

/** A week before a pause or a membership with no card ends, if that is still to come. */
export function reminderTime(end: Date | null, now: Date): Date | null {
  const time = end && after(end, -REMINDER_DAYS * DAY);
  return time && time > now ? time : null;
}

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

/** When the renewal sweep next has work on this membership. A held charge waits for the hold to be lifted. */
export function dueTime(row: MembershipRow, isHeld: boolean): Date | null {
  const { autoCharge } = STATE_RULES[row.state];
  const times = [
    row.endsAt,
    row.reminderAt,
    autoCharge && !row.pendingPaymentId && !isHeld ? row.chargeAt : null,
    autoCharge === "renewal" ? row.cardWarningAt : null,
  ].filter((time) => time !== null);
  return times.sort((a, b) => Number(a) - Number(b))[0] ?? null;
}
