import type { Booking, CancelCause } from "@gym/contract/booking/bookings";
import { ARRIVAL_GRACE } from "@gym/contract/booking/limits";
import { LONGEST_VISIT } from "@gym/contract/door/entry/visit";
import type { Standing } from "@gym/contract/members/membership/state";
import { HOUR } from "@gym/contract/platform/durations";
import { sql } from "kysely";
import { prepared } from "#platform/db/prepared";
import type { Db } from "#platform/db/tables";
import { bookingAt, type StoredBooking } from "./bookingState";
import { LONGEST_SLOT } from "./grid";

// The same calendar day can have begun this long ago in another zone.
const DAY_ANYWHERE = 51 * HOUR;

export const interval = (milliseconds: number) =>
  `interval '${milliseconds} milliseconds'`;

export const millisecondsOf = (column: string) =>
  `round(date_part('epoch', ${column}) * 1000)`;

const NOW = "$1::timestamptz";
const UPCOMING = `b.state = 'booked' and b.start_at > ${NOW}`;
const BOOKINGS = `booking b join facility f on f.id = b.facility_id join location l on l.id = f.location_id`;
const VISITS_AROUND = `visit v where v.member_id = b.member_id and v.location_id = f.location_id
  and v.entry_at > b.start_at - ${interval(LONGEST_VISIT)} and v.entry_at < b.start_at + ${interval(LONGEST_VISIT)}`;

/** A `StoredBooking`, from `BOOKINGS`. Visits are fetched only for one that has started and is not yet settled. */
const stored = (now: string) => `json_build_object(
  'id', b.id, 'memberId', b.member_id, 'facilityId', f.id, 'facilityName', f.name, 'type', f.type,
  'locationId', l.id, 'locationName', l.name, 'timeZone', l.time_zone,
  'start', ${millisecondsOf("b.start_at")}, 'end', ${millisecondsOf("coalesce(b.planned_end_at, b.end_at)")},
  'moves', b.moves, 'lostBooth', b.planned_end_at is not null, 'excused', b.excused,
  'state', b.state, 'cancelledFor', b.cancelled_for, 'releaseAt', ${millisecondsOf("b.release_at")},
  'stays', case when b.state = 'booked' and b.start_at <= ${now} then (
    select json_agg(json_build_object('entry', ${millisecondsOf("v.entry_at")}, 'exit', ${millisecondsOf("v.exit_at")}))
    from ${VISITS_AROUND}
  ) end
)`;

/** The `StoredBooking`s that may count towards a member's limits. Each argument is a column or a parameter's mark. */
export const recentBookings = (memberId: string, now: string) => `(
  select coalesce(json_agg(${stored(now)} order by b.start_at), '[]') from ${BOOKINGS}
  where b.member_id = ${memberId} and b.start_at > ${now} - ${interval(DAY_ANYWHERE)}
    and b.state in ('booked', 'attended')
)`;

/** A statement whose first parameter is the time and whose rows are bookings, as they stand at that time. */
function bookingsFrom<Params extends unknown[]>(name: string, text: string) {
  const run = prepared<[Date, ...Params], { booking: StoredBooking }>(
    name,
    text,
  );
  return async (db: Db, now: Date, ...params: Params) =>
    (await run(db, now, ...params)).map((row) => bookingAt(row.booking, +now));
}

const bookingsWhere = <Params extends unknown[]>(name: string, rest: string) =>
  bookingsFrom<Params>(
    name,
    `select ${stored(NOW)} as booking from ${BOOKINGS} where ${rest}`,
  );

export const findBooking = bookingsWhere<[memberId: string, id: string]>(
  "one booking",
  "b.member_id = $2 and b.id = $3",
);

export const allBookings = bookingsWhere<[memberId: string]>(
  "all bookings",
  "b.member_id = $2 order by b.start_at desc, b.id desc",
);

type Cursor = [afterStart: Date | null, afterId: string | null];

const page = (name: string, filter: string, order: "asc" | "desc") =>
  bookingsWhere<[memberId: string, ...Cursor, limit: number | null]>(
    `${name} bookings`,
    `b.member_id = $2 and ${filter}
    and ($3::timestamptz is null or (b.start_at, b.id) ${order === "asc" ? ">" : "<"} ($3, $4::uuid))
    order by b.start_at ${order}, b.id ${order} limit $5`,
  );

export const upcomingPage = page("upcoming", UPCOMING, "asc");
export const latestPage = page("latest", "true", "desc");

export const readHoldings = prepared<
  [now: Date, memberId: string],
  Standing & { bookings: StoredBooking[] }
>(
  "held bookings",
  `select ${recentBookings("$2", NOW)} as bookings, state, ends_at from membership where member_id = $2`,
);

export const upcomingOfMembers = bookingsWhere<[memberIds: string[]]>(
  "members' unreleased bookings",
  `b.member_id = any($2) and ${UPCOMING}`,
);

const UNFINISHED = `b.state = 'booked' and b.end_at > ${NOW} and b.start_at > ${NOW} - ${interval(LONGEST_SLOT)}`;

/** Those that have their booth now or later, earliest first. */
export const unfinishedAtGym = bookingsWhere<[locationId: string]>(
  "gym's unfinished bookings",
  `l.id = $2 and ${UNFINISHED} order by b.start_at, b.created_at`,
);

export const runningAtGym = bookingsWhere<[locationId: string]>(
  "gym's running bookings",
  `l.id = $2 and ${UNFINISHED} and b.start_at <= ${NOW}`,
);

/** Leaves out those that are being deleted, and keeps the rest from it until the commit. */
export const findKeptBookings = bookingsWhere<[ids: string[]]>(
  "kept bookings",
  "b.id = any($2) for key share of b skip locked",
);

/** Puts a booking, even one that this transaction has cancelled, in another booth or at another time. */
export const reseat = bookingsFrom<
  [id: string, facilityId: string, start: Date, end: Date]
>(
  "reseat booking",
  `update booking b set facility_id = f.id, start_at = $4, end_at = $5, release_at = b.release_at + ($4::timestamptz - b.start_at),
    state = 'booked', cancelled_for = null, moves = b.moves + 1, excused = $4 <= ${NOW}
  from facility f join location l on l.id = f.location_id
  where b.id = $2 and f.id = $3
  returning ${stored(NOW)} as booking`,
);

/** Opens the attendance of a member's bookings that a scan at this time bears on. It waits for a sweep that is settling one. */
export const reopenAround = bookingsFrom<[memberId: string, scannedAt: Date]>(
  "reopen attendance",
  `update booking b set state = 'booked'
  from facility f join location l on l.id = f.location_id
  where f.id = b.facility_id and b.member_id = $2 and b.state <> 'cancelled' and b.start_at <= ${NOW}
    and b.start_at between $3::timestamptz - ${interval(ARRIVAL_GRACE)} and $3::timestamptz + ${interval(LONGEST_VISIT)}
  returning ${stored(NOW)} as booking`,
);

export const namesOf = prepared<
  [memberIds: string[]],
  { id: string; name: string }
>("names of members", "select id, name from member where id = any($1)");

export const findBookings = bookingsWhere<[ids: string[]]>(
  "bookings by id",
  "b.id = any($2)",
);

/** Returns those that were still booked, as they now are. */
export const cancelBookings = bookingsFrom<[ids: string[], cause: CancelCause]>(
  "cancel bookings",
  `update booking b set state = 'cancelled', cancelled_for = $3
  from facility f join location l on l.id = f.location_id
  where f.id = b.facility_id and b.id = any($2) and b.state = 'booked'
  returning ${stored(NOW)} as booking`,
);

export const saveReleaseTime = prepared<[id: string, releaseAt: Date | null]>(
  "save release time",
  "update booking set release_at = $2 where id = $1",
);

export const IS_UNSETTLED = sql`state = 'booked'`;

export const saveStates = prepared<[bookingsAsJson: string]>(
  "save booking states",
  `update booking set state = given.state, cancelled_for = "cancelledFor"
  from json_to_recordset($1) as given(id uuid, state text, "cancelledFor" text) where booking.id = given.id`,
);

/** One for each, which a sweep writes and sends. */
export const queueConfirmations = prepared<
  [bookingIds: string[], byStaff: boolean, now: Date]
>(
  "queue confirmations",
  "insert into booking_confirmation (booking_id, by_staff, due_at) select unnest($1::uuid[]), $2, $3",
);

export const takeConfirmations = prepared<
  [ids: number[]],
  { bookingId: string; byStaff: boolean }
>(
  "take confirmations",
  "delete from booking_confirmation where id = any($1) returning booking_id, by_staff",
);

export async function deleteBookingsOf(db: Db, memberId: string) {
  await db.deleteFrom("booking").where("memberId", "=", memberId).execute();
}

// Live and cancelled bookings have an index each.
export const readDaySheet = prepared<
  [now: Date, locationId: string, from: Date, until: Date],
  { booking: StoredBooking; memberName: string }
>(
  "day sheet",
  `select ${stored(NOW)} as booking, m.name as member_name
  from ${BOOKINGS} join member m on m.id = b.member_id
  where b.id = any(array(
    select s.id from facility own, lateral (
      select id from booking where facility_id = own.id and start_at >= $3 and start_at < $4 and state <> 'cancelled'
      union all
      select id from booking where facility_id = own.id and start_at >= $3 and start_at < $4 and state = 'cancelled'
    ) s where own.location_id = $2
  )) order by b.start_at, f.position, b.created_at`,
);

/**
 * Each gym's bookings within the span given for its zone. The chain's day is too large to fetch,
 * so this query repeats `bookingAt`, and `bookingState.test.ts` holds the two together.
 */
export const countBookings = prepared<
  [now: Date, zones: string[], starts: Date[], ends: Date[]],
  Pick<Booking, "type" | "state"> & { count: number }
>(
  "count_bookings_of_day",
  `select f.type, b.state, count(*)
   from unnest($2::text[], $3::timestamptz[], $4::timestamptz[]) as day (zone, start_at, end_at)
   join location l on l.time_zone = day.zone
   join facility f on f.location_id = l.id and f.type <> 'machines',
   lateral (
     select case
       when b.state <> 'booked' then b.state
       when b.release_at <= ${NOW} then 'cancelled'
       when b.start_at > ${NOW} then 'booked'
       when exists (
         select from ${VISITS_AROUND}
         and v.entry_at <= b.start_at + ${interval(ARRIVAL_GRACE)} and (v.exit_at is null or v.exit_at > b.start_at)
       ) then case when b.planned_end_at is null then 'attended' else 'cancelled' end
       when b.start_at + ${interval(ARRIVAL_GRACE)} < ${NOW} then case when b.excused then 'cancelled' else 'no_show' end
       else 'booked'
     end as state from booking b
     where b.facility_id = f.id and b.state <> 'cancelled' and b.start_at >= day.start_at and b.start_at < day.end_at
     -- Keeps this one index probe a facility, however many bookings the table holds.
     offset 0
   ) b
   group by f.type, b.state`,
);
