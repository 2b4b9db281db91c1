import type { Booking } from "@gym/contract/booking/bookings";
import { bookingErrors } from "@gym/contract/booking/errors";
import { countsTowardsLimits, limitOn } from "@gym/contract/booking/limits";
import type { ErrorKind } from "@gym/contract/platform/errors";
import type {
  BookableType,
  Facility,
  FacilityType,
} from "@gym/contract/gyms/location";
import {
  rulesAt,
  standingErrors,
  type Standing,
} from "@gym/contract/members/membership/state";
import { openSpansOn } from "#gyms";
import { localDayAt } from "#platform/time/localDay";
import { bookingAt, type StoredBooking } from "./bookingState";
import {
  boothState,
  gridOf,
  isTooFarAhead,
  liesWithin,
  toBooking,
  type Cell,
  type Timetable,
} from "./grid";

export type Actor = "member" | "staff";

/** The slot that a member asks for. */
export interface Wish {
  memberId: string;
  locationId: string;
  type: FacilityType;
  start: number;
  /** This booth and no other. */
  facilityId?: string;
  /** The booking that is to move there. */
  movingId?: string;
  /** Who asks. The member is sent a confirmation unless it is their wait. */
  by: Actor | "wait";
}

export interface Seat {
  booth: Facility;
  cell: Cell;
}

export type Refusal = { refusal: ErrorKind };
export type Decision = Refusal | { held: Booking } | { seat: Seat };

/** The booths in service that have a slot starting then, free or taken, or why there is none. */
export function seatsAt(
  timetable: Timetable,
  start: number,
): Refusal | { free: Seat[]; taken: Seat[] } {
  const { gym, booths, busy, now } = timetable;
  if (booths.length === 0) return { refusal: bookingErrors.not_bookable };
  if (start <= now) return { refusal: bookingErrors.slot_past };
  const { date } = localDayAt(gym.timeZone, start);
  if (isTooFarAhead(timetable, date))
    return { refusal: bookingErrors.too_far_ahead };
  const onGrid = booths.flatMap((booth) => {
    const cells = gridOf(gym.timeZone, date, booth.slotMinutes);
    const cell = cells.find((each) => each.start === start);
    return cell ? [{ booth, cell }] : [];
  });
  if (onGrid.length === 0) return { refusal: bookingErrors.not_a_slot };
  const hours = openSpansOn(gym, date);
  const open = onGrid.filter(({ cell }) => liesWithin(hours, cell));
  if (open.length === 0) return { refusal: bookingErrors.gym_closed };
  const seats = { free: [] as Seat[], taken: [] as Seat[] };
  for (const seat of open) {
    const own = busy.filter((span) => span.facilityId === seat.booth.id);
    const state = boothState(own, seat.cell);
    if (state !== "out_of_order") seats[state].push(seat);
  }
  return seats.free.length + seats.taken.length > 0
    ? seats
    : { refusal: bookingErrors.out_of_order };
}

export const countedAt = (bookings: StoredBooking[], now: Date): Booking[] =>
  bookings
    .map((stored) => bookingAt(stored, +now))
    .filter(countsTowardsLimits)
    .map(toBooking);

export interface Situation {
  timetable: Timetable;
  standing: Standing;
  bookings: Booking[];
}

/** `spread`, from 0 up to 1, picks among equal booths, so that racers who all lost the first do not all try the second. */
export function decide(
  wish: Wish,
  { timetable, standing, bookings }: Situation,
  spread = 0,
): Decision {
  const { now } = timetable;
  if (!rulesAt(standing, new Date(now)).mayBook)
    return { refusal: standingErrors.membership_inactive };
  const held = bookings.find(
    ({ locationId, type, startAt }) =>
      locationId === wish.locationId &&
      type === wish.type &&
      Date.parse(startAt) === wish.start,
  );
  // Moving one booking onto another of the member's is a clash, not a repeat.
  if (held && (wish.movingId ?? held.id) === held.id) return { held };
  if (held) return { refusal: bookingErrors.already_booked };
  const seats = seatsAt(timetable, wish.start);
  if ("refusal" in seats) return seats;
  const equal = seats.free.filter(
    ({ cell }) => cell.end === seats.free[0]?.cell.end,
  );
  const seat = equal[Math.floor(spread * equal.length)];
  if (!seat) return { refusal: bookingErrors.slot_taken };
  const limit = limitOn(
    { ...seat.cell.time, type: wish.type as BookableType },
    {
      bookings,
      membershipEndsAt: standing.endsAt,
      now,
      movingId: wish.movingId,
    },
  );
  return limit ? { refusal: bookingErrors[limit.code] } : { seat };
}
