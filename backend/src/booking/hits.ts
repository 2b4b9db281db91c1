import type { Facility, GymLocation } from "@gym/contract/gyms/location";
import { DateTime } from "luxon";
import { openStateAt } from "#gyms";
import type { BookingRow } from "./bookingState";
import { boothsOf, boothState, type Busy } from "./grid";

/** A booking, in the time zone that it was made in, and what an edit of its gym does to it. */
export interface Hit {
  booking: BookingRow;
  cause: "closure" | "out_of_order" | "time_zone";
}

const stateOf = (booth: Facility, booking: BookingRow, busy: Busy[]) =>
  boothState(
    busy.filter(({ facilityId }) => facilityId === booth.id),
    booking,
  );

/** Only what is left of a booking can be hit. A new slot length hits nothing: a booking keeps the span that it was made for. */
export function whatHits(
  booking: BookingRow,
  gym: GymLocation,
  busy: Busy[],
  now: number,
): Hit["cause"] | null {
  const { open, changesAt } = openStateAt(gym, Math.max(booking.start, now));
  if (!open || (changesAt ?? Infinity) < booking.end) return "closure";
  const booth = boothsOf(gym, booking.type).find(
    ({ id }) => id === booking.facilityId,
  );
  return booth && stateOf(booth, booking, busy) !== "out_of_order"
    ? null
    : "out_of_order";
}

/** A booth of the same kind that is free for the whole of a booking, whatever its slot length. */
export const twinFor = (booking: BookingRow, gym: GymLocation, busy: Busy[]) =>
  boothsOf(gym, booking.type).find(
    (booth) => stateOf(booth, booking, busy) === "free",
  );

/** When another zone's clocks show the date and time of this booking's start. */
export const sameTimeIn = (zone: string, { start, timeZone }: BookingRow) =>
  DateTime.fromMillis(start, { zone: timeZone })
    .setZone(zone, { keepLocalTime: true })
    .toMillis();
