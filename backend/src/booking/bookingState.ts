import type {
  Booking,
  BookingQuery,
  CancelCause,
} from "@gym/contract/booking/bookings";
import { SUSPENDED_RELEASE } from "@gym/contract/booking/limits";
import type { SlotTime } from "@gym/contract/booking/slots";
import type { Span } from "#gyms";
import { attendanceOf, type Stay } from "./attendance";

/** A booking as it stands at some moment. */
export type BookingRow = Omit<Booking, keyof SlotTime> &
  Span & { timeZone: string; moves: number };

/** A booking as it was last written. Its state stays `booked` until a sweep settles or releases it. */
export interface StoredBooking extends BookingRow {
  releaseAt: number | null;
  stays: Stay[] | null;
  /** A walk-in took its booth, since it looked like a no-show. */
  lostBooth: boolean;
  /** It had to change booths after its start. */
  excused: boolean;
}

/** Right whether or not the sweeps have caught up. */
export function bookingAt(stored: StoredBooking, now: number): BookingRow {
  const { releaseAt, stays, lostBooth, excused, ...booking } = stored;
  if (booking.state !== "booked") return booking;
  const cancelled = (cancelledFor: CancelCause): BookingRow => ({
    ...booking,
    state: "cancelled",
    cancelledFor,
  });
  if (releaseAt !== null && releaseAt <= now) return cancelled("membership");
  const state = attendanceOf(booking.start, stays ?? [], now);
  if (state === "attended" && lostBooth) return cancelled("booth_taken");
  if (state === "no_show" && excused) return cancelled("out_of_order");
  return { ...booking, state };
}

/** When a suspended member loses a booking, unless they pay first. */
export const releaseTime = ({ start }: Span, suspendedAt: number): number =>
  Math.max(start - SUSPENDED_RELEASE, suspendedAt);

/** Goes by the stored state, so a released booking holds its slot until the sweep has offered it to those who wait. */
export const holdsSlot = (stored: Pick<Booking, "state">): boolean =>
  stored.state !== "cancelled";

/** A booking that is under way is in neither the upcoming list nor the history. */
export function isListedIn(
  scope: BookingQuery["scope"],
  { state, start, end }: BookingRow,
  now: number,
): boolean {
  if (scope === "all") return true;
  if (scope === "upcoming") return state === "booked" && start > now;
  return state === "attended" ? end <= now : state !== "booked";
}
