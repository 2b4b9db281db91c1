import { bookingErrors } from "@gym/contract/booking/errors";
import { limitOn, SHORTEST_WALK_IN } from "@gym/contract/booking/limits";
import type { Booking } from "@gym/contract/booking/bookings";
import type { BookableType } from "@gym/contract/gyms/location";
import {
  rulesAt,
  standingErrors,
} from "@gym/contract/members/membership/state";
import { openSpansOn } from "#gyms";
import { localDayAt } from "#platform/time/localDay";
import type { BookingRow } from "../bookingState";
import type { Refusal, Seat, Situation } from "../decision";
import {
  boothState,
  gridOf,
  liesWithin,
  overlaps,
  slotTime,
  type Timetable,
} from "../grid";

export interface Scene extends Situation {
  isInside: boolean;
  /** The bookings under way whose booths can be handed out. */
  noShows: BookingRow[];
}

export interface RunningSeat extends Seat {
  /** The booking that it is taken from. */
  noShowId?: string;
}

/** The rest of each booth's running slot, or why there is none. */
function runningSeats({ gym, booths, now }: Timetable): Refusal | Seat[] {
  if (booths.length === 0) return { refusal: bookingErrors.not_bookable };
  const { date } = localDayAt(gym.timeZone, now);
  const hours = openSpansOn(gym, date);
  const open = booths.flatMap((booth) => {
    const whole = gridOf(gym.timeZone, date, booth.slotMinutes).find(
      ({ start, end }) => start <= now && now < end,
    );
    if (!whole || !liesWithin(hours, whole)) return [];
    const rest = { start: now, end: whole.end };
    return [{ booth, cell: { ...rest, time: slotTime(gym.timeZone, rest) } }];
  });
  if (open.length === 0) return { refusal: bookingErrors.gym_closed };
  const longEnough = open.filter(
    ({ cell }) => cell.end - now >= SHORTEST_WALK_IN,
  );
  return longEnough.length > 0
    ? longEnough
    : { refusal: bookingErrors.slot_ending };
}

/** The booths that a member can take this minute, best first: one that nobody booked before a no-show's, then the longest. */
export function decideNow(
  type: BookableType,
  { timetable, standing, bookings, isInside, noShows }: Scene,
): Refusal | { held: Booking } | { seats: [RunningSeat, ...RunningSeat[]] } {
  const { gym, now } = timetable;
  if (!rulesAt(standing, new Date(now)).mayBook)
    return { refusal: standingErrors.membership_inactive };
  if (!isInside) return { refusal: bookingErrors.not_inside };
  const held = bookings.find(
    (booking) =>
      booking.locationId === gym.id &&
      booking.type === type &&
      booking.state === "attended" &&
      Date.parse(booking.endAt) > now,
  );
  if (held) return { held };
  const running = runningSeats(timetable);
  if ("refusal" in running) return running;

  const states = running.map(({ booth, cell }) => {
    const noShowId = noShows.find(
      (row) => row.facilityId === booth.id && overlaps(row, cell),
    )?.id;
    const busy = timetable.busy.filter(
      (span) => span.facilityId === booth.id && span.bookingId !== noShowId,
    );
    return { booth, cell, noShowId, state: boothState(busy, cell) };
  });
  if (states.every(({ state }) => state === "out_of_order"))
    return { refusal: bookingErrors.out_of_order };
  const [best, ...others] = states
    .filter(({ state }) => state === "free")
    .sort(
      (a, b) =>
        Number(Boolean(a.noShowId)) - Number(Boolean(b.noShowId)) ||
        b.cell.end - a.cell.end,
    );
  if (!best) return { refusal: bookingErrors.slot_taken };
  const limit = limitOn(
    { ...best.cell.time, type },
    { bookings, membershipEndsAt: standing.endsAt, now },
  );
  return limit
    ? { refusal: bookingErrors[limit.code] }
    : { seats: [best, ...others] };
}
