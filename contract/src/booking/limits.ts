import { HOUR, MINUTE } from "../platform/durations";
import type { Booking } from "./bookings";

export const MOST_UPCOMING = 2;
export const MOST_WAITS = 2;
export const USUAL_NOTICE_MINUTES = 180;
/** A member who is not inside by this long after the start is a no-show. */
export const ARRIVAL_GRACE = 15 * MINUTE;
/** How long before its start a suspended member's booking is released. */
export const SUSPENDED_RELEASE = 2 * HOUR;

/** A running slot with less than this left is not handed out. */
export const SHORTEST_WALK_IN = 5 * MINUTE;

type Claim = Pick<Booking, "type" | "date" | "startAt" | "endAt">;

export type Limit =
  | { code: "past_membership_end" }
  | { code: "daily_limit" | "time_clash" | "booking_limit"; booking: Booking };

export const hasStarted = (
  { startAt }: { startAt: string },
  now: number,
): boolean => Date.parse(startAt) <= now;

/** Upcoming bookings can be moved and cancelled. */
export const isUpcoming = (booking: Booking, now: number): boolean =>
  booking.state === "booked" && !hasStarted(booking, now);

export const countsTowardsLimits = ({
  state,
}: Pick<Booking, "state">): boolean =>
  state === "booked" || state === "attended";

export const outlastsMembership = (
  { startAt }: { startAt: string },
  membershipEndsAt: string | Date | null,
): boolean =>
  membershipEndsAt !== null &&
  Date.parse(startAt) >= new Date(membershipEndsAt).getTime();

/** Whether a slot that freed now would still give a waiting member their notice. */
export const leavesNotice = (
  { startAt }: { startAt: string },
  noticeMinutes: number,
  now: number,
): boolean => Date.parse(startAt) - noticeMinutes * MINUTE > now;

const overlap = (a: Claim, b: Claim) =>
  Date.parse(a.startAt) < Date.parse(b.endAt) &&
  Date.parse(b.startAt) < Date.parse(a.endAt);

interface Standing {
  bookings: Booking[];
  membershipEndsAt: string | Date | null;
  now: number;
  /** The booking being moved, which counts towards nothing. */
  movingId?: string;
}

/** The limit that keeps a member from a slot, with the booking behind it. The server enforces this and the app explains it. */
export function limitOn(
  wanted: Claim,
  { bookings, membershipEndsAt, now, movingId }: Standing,
): Limit | null {
  if (outlastsMembership(wanted, membershipEndsAt))
    return { code: "past_membership_end" };
  const counted = bookings.filter(
    (booking) => booking.id !== movingId && countsTowardsLimits(booking),
  );
  const sameDay = counted.find(
    ({ type, date }) => type === wanted.type && date === wanted.date,
  );
  if (sameDay) return { code: "daily_limit", booking: sameDay };
  const upcoming = counted.filter((booking) => isUpcoming(booking, now));
  const [first] = upcoming;
  // A booth taken for the running slot is never upcoming.
  if (first && upcoming.length >= MOST_UPCOMING && !hasStarted(wanted, now)) {
    const sameKind = upcoming.find(({ type }) => type === wanted.type);
    return { code: "booking_limit", booking: sameKind ?? first };
  }
  const clashing = counted.find((booking) => overlap(booking, wanted));
  return clashing ? { code: "time_clash", booking: clashing } : null;
}
