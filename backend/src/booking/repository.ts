import type { BookingQuery, CancelCause } from "@gym/contract/booking/bookings";
import { SUSPENDED_RELEASE } from "@gym/contract/booking/limits";
import { prepared } from "#platform/db/prepared";
import type { Db } from "#platform/db/tables";
import {
  BOOKINGS,
  bookingRow,
  recentBookings,
  interval,
  stateAsOf,
  type BookingRow,
} from "./fragments";

const NOW = "$1::timestamptz";
const UPCOMING = `b.state = 'booked' and b.start_at > ${NOW}`;

/** A statement whose first parameter is the time and whose rows are bookings. */
function bookingsFrom<Params extends unknown[]>(name: string, text: string) {
  const run = prepared<[Date, ...Params], { booking: BookingRow }>(name, text);
  return async (db: Db, now: Date, ...params: Params) =>
    (await run(db, now, ...params)).map((row) => row.booking);
}

const bookingsWhere = <Params extends unknown[]>(name: string, rest: string) =>
  bookingsFrom<Params>(
    name,
    `select ${bookingRow(NOW)} as booking from ${BOOKINGS} where ${rest}`,
  );

export const findBooking = bookingsWhere<[memberId: string, id: string]>(
  "one booking",
  "b.member_id = $2 and b.id = $3",
);

type PageParams = [
  memberId: string,
  afterStart: Date | null,
  afterId: string | null,
  limit: number | null,
];

const page = (name: string, filter: string, order: "asc" | "desc") =>
  bookingsWhere<PageParams>(
    `${name} bookings`,
    `b.member_id = $2 and ${filter}
    and ($3::timestamptz is null or (b.start_at, b.id) ${order === "asc" ? ">" : "<"} ($3, $4::uuid))
    order by b.start_at ${order}, b.id ${order} limit $5`,
  );

export const listBookings: Record<
  BookingQuery["scope"],
  ReturnType<typeof page>
> = {
  upcoming: page(
    "upcoming",
    `b.start_at > ${NOW} and ${stateAsOf(NOW)} = 'booked'`,
    "asc",
  ),
  history: page(
    "past",
    `case ${stateAsOf(NOW)} when 'booked' then false when 'attended' then b.end_at <= ${NOW} else true end`,
    "desc",
  ),
  all: page("all", "true", "desc"),
};

export const readHoldings = prepared<
  [now: Date, memberId: string],
  { bookings: BookingRow[]; endsAt: Date | null }
>(
  "held bookings",
  `select ${recentBookings("$2", NOW)} as bookings, ends_at from membership where member_id = $2`,
);

export const upcomingOfMember = bookingsWhere<[memberId: string]>(
  "member's unreleased bookings",
  `b.member_id = $2 and ${UPCOMING}`,
);

export const upcomingAtGym = bookingsWhere<[locationId: string]>(
  "gym's upcoming bookings",
  `l.id = $2 and ${UPCOMING} order by b.start_at`,
);

export const dueForRelease = bookingsWhere<[]>(
  "bookings due for release",
  `b.state = 'booked' and b.release_at <= ${NOW} order by b.release_at limit 50`,
);

/** Returns those that were still booked, as they now are. */
export const cancelBookings = bookingsFrom<[ids: string[], cause: CancelCause]>(
  "cancel bookings",
  `update booking b set state = 'cancelled', cancelled_for = $3
  from facility f join location l on l.id = f.location_id
  where f.id = b.facility_id and b.id = any($2) and b.state = 'booked'
  returning ${bookingRow(NOW)} as booking`,
);

/** A release that has fallen due stands, even if the sweep has not reached it. */
export const planRelease = prepared<
  [now: Date, memberId: string, suspended: boolean]
>(
  "plan release",
  `update booking b set release_at = case when $3 then greatest(start_at - ${interval(SUSPENDED_RELEASE)}, ${NOW}) end
  where member_id = $2 and ${UPCOMING} and (release_at is null or release_at > ${NOW})`,
);

export const settleAttendance = prepared<
  [now: Date, startedBy: Date],
  { id: string }
>(
  "settle attendance",
  `update booking b set state = ${stateAsOf(NOW)}, cancelled_for = case when release_at <= ${NOW} then 'membership' end
  where id = any(array(
    select id from booking where state = 'booked' and start_at <= $2 order by start_at limit 500 for update skip locked
  )) returning id`,
);

export async function earliestBooked(
  db: Db,
  column: "startAt" | "releaseAt",
): Promise<Date | null> {
  const row = await db
    .selectFrom("booking")
    .select(({ fn }) => fn.min(column).as("at"))
    .where("state", "=", "booked")
    .executeTakeFirst();
  return row?.at ?? null;
}

export async function lockBooking(tx: Db, memberId: string, id: string) {
  await tx
    .selectFrom("booking")
    .select("id")
    .where("id", "=", id)
    .where("memberId", "=", memberId)
    .forUpdate()
    .execute();
}

export async function timesMoved(db: Db, id: string): Promise<number> {
  const row = await db
    .selectFrom("booking")
    .select("moves")
    .where("id", "=", id)
    .executeTakeFirst();
  return row?.moves ?? 0;
}

export async function deleteBookingsOf(db: Db, memberId: string) {
  await db.deleteFrom("booking").where("memberId", "=", memberId).execute();
}

// Live and cancelled bookings have an index each.
export const readDaySheet = prepared<
  [now: Date, locationId: string, from: Date, until: Date],
  { booking: BookingRow; memberName: string }
>(
  "day sheet",
  `select ${bookingRow(NOW)} as booking, m.name as member_name
  from ${BOOKINGS} join member m on m.id = b.member_id
  where b.id = any(array(
    select s.id from facility own, lateral (
      select id from booking where facility_id = own.id and start_at >= $3 and start_at < $4 and state <> 'cancelled'
      union all
      select id from booking where facility_id = own.id and start_at >= $3 and start_at < $4 and state = 'cancelled'
    ) s where own.location_id = $2
  )) order by b.start_at, f.position, b.created_at`,
);
