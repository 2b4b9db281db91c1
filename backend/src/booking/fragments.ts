import type { Booking } from "@gym/contract/booking/bookings";
import type { SlotTime } from "@gym/contract/booking/slots";
import {
  ARRIVAL_GRACE,
  countsTowardsLimits,
} from "@gym/contract/booking/limits";
import { HOUR } from "@gym/contract/platform/durations";
import { LONGEST_VISIT } from "@gym/contract/door/entry/visit";
import type { Span } from "#gyms";
import { LONGEST_SLOT, slotTime } from "./grid";

// Pieces of SQL that several statements share. Each argument is a column or a parameter's mark, such as `$2`, never a value.

// The same calendar day can have begun this long ago in another zone.
const DAY_ANYWHERE = 51 * HOUR;

export const interval = (milliseconds: number) =>
  `interval '${milliseconds} milliseconds'`;

const millisecondsOf = (column: string) =>
  `round(date_part('epoch', ${column}) * 1000)`;

/** The state of booking `b` as of `now`, whether or not the sweeps have caught up. */
export const stateAsOf = (now: string) => `case
  when b.state <> 'booked' then b.state
  when b.release_at <= ${now} then 'cancelled'
  when b.start_at > ${now} then 'booked'
  when exists (
    select from visit v
    where v.member_id = b.member_id
      and v.entry_at > b.start_at - ${interval(LONGEST_VISIT)} and v.entry_at <= b.start_at + ${interval(ARRIVAL_GRACE)}
      and (v.exit_at is null or v.exit_at > b.start_at)
      and v.location_id = (select location_id from facility where id = b.facility_id)
  ) then 'attended'
  when b.start_at + ${interval(ARRIVAL_GRACE)} < ${now} then 'no_show'
  else 'booked'
end`;

export const BOOKINGS = `booking b join facility f on f.id = b.facility_id join location l on l.id = f.location_id`;

export type BookingRow = Omit<Booking, keyof SlotTime> &
  Span & { timeZone: string };

/** A `BookingRow`, from `BOOKINGS`. */
export const bookingRow = (now: string) => `json_build_object(
  'id', b.id, 'memberId', b.member_id, 'facilityId', f.id, 'facilityName', f.name, 'type', f.type,
  'locationId', l.id, 'locationName', l.name, 'timeZone', l.time_zone,
  'start', ${millisecondsOf("b.start_at")}, 'end', ${millisecondsOf("b.end_at")},
  'state', ${stateAsOf(now)},
  'cancelledFor', case when b.state = 'booked' and b.release_at <= ${now} then 'membership' else b.cancelled_for end
)`;

export function toBooking(row: BookingRow): Booking {
  const { start, end, timeZone, ...rest } = row;
  return { ...rest, ...slotTime(timeZone, { start, end }) };
}

/** The `BookingRow`s that may count towards a member's limits; `toCounted` keeps those that do. */
export const recentBookings = (memberId: string, now: string) => `(
  select coalesce(json_agg(${bookingRow(now)} order by b.start_at), '[]') from ${BOOKINGS}
  where b.member_id = ${memberId} and b.start_at > ${now} - ${interval(DAY_ANYWHERE)}
    and b.state in ('booked', 'attended')
)`;

export const toCounted = (rows: BookingRow[]): Booking[] =>
  rows.filter(countsTowardsLimits).map(toBooking);

/** The `Busy` spans of a gym's booths of one kind. */
export const busySpans = (
  locationId: string,
  type: string,
  from: string,
  until: string,
) => `(
  select coalesce(json_agg(json_build_object(
    'facilityId', f.id, 'bookingId', s.id, 'start', ${millisecondsOf("s.start_at")}, 'end', ${millisecondsOf("s.end_at")}
  )), '[]')
  from facility f, lateral (
    select id, start_at, end_at from booking
    where facility_id = f.id and state <> 'cancelled' and start_at > ${from} - ${interval(LONGEST_SLOT)} and start_at < ${until}
    union all
    select null, start_at, end_at from facility_outage where facility_id = f.id and end_at > ${from} and start_at < ${until}
  ) s
  where f.location_id = ${locationId} and f.type = ${type}
)`;
