import type { Standing } from "@gym/contract/membership/state";
import { sql } from "kysely";
import { prepared } from "../db/prepared";
import type { Db } from "../db/tables";
import {
  busySpans,
  recentBookings,
  interval,
  type BookingRow,
} from "./fragments";
import { LONGEST_SLOT, type Busy } from "./grid";

interface Facts extends Standing {
  memberVersion: number;
  gymVersion: number;
  bookings: BookingRow[];
  busy: Busy[];
}

/** Everything that a decision needs, from one snapshot. */
export const readFacts = prepared<
  [
    memberId: string,
    locationId: string,
    type: string,
    startAt: string,
    now: string,
  ],
  { facts: Omit<Facts, "endsAt"> & { endsAt: string | null } }
>(
  "booking facts",
  `select json_build_object(
    'state', state, 'endsAt', ends_at,
    'memberVersion', coalesce((select version from booking_guard where member_id = $1), 0),
    'gymVersion', (select version from location where id = $2),
    'bookings', ${recentBookings("$1", "$5::timestamptz")},
    'busy', ${busySpans("$2", "$3", "$4::timestamptz", `$4 + ${interval(LONGEST_SLOT)}`)}
  ) as facts from membership where member_id = $1`,
);

export type GuardedWrite = [
  memberId: string,
  memberVersion: number,
  locationId: string,
  gymVersion: number,
  type: string,
  facilityId: string,
  startAt: string,
  endAt: string,
];

// An edit holds the gym's row FOR UPDATE, so it either sees this booking or makes this statement write nothing.
const guarded = (write: string) => `
  with gym as (select from location where id = $3 and version = $4 for key share),
  guard as (
    insert into booking_guard select $1, 1 from gym
    on conflict (member_id) do update set version = booking_guard.version + 1 where booking_guard.version = $2
    returning member_id
  ),
  placed as (${write} returning booking.id),
  wait as (
    delete from booking_wait
    where member_id = $1 and location_id = $3 and type = $5 and start_at = $7 and exists (select from placed)
  )
  select id from placed`;

/** Writes nothing if the slot is lost or either version has moved. */
export const insertBooking = prepared<
  [...GuardedWrite, now: string],
  { id: string }
>(
  "insert booking",
  guarded(`insert into booking (member_id, facility_id, start_at, end_at, state, created_at)
    select member_id, $6, $7, $8, 'booked', $9 from guard on conflict do nothing`),
);

/** Writes nothing if either version has moved or the booking is gone; a lost slot breaks a constraint. */
export const moveBooking = prepared<
  [...GuardedWrite, id: string],
  { id: string }
>(
  "move booking",
  guarded(`update booking set facility_id = $6, start_at = $7, end_at = $8, moves = moves + 1
    from guard where booking.id = $9 and booking.state = 'booked'`),
);

export const readBusy = prepared<
  [locationId: string, type: string, from: Date],
  { busy: Busy[] }
>(
  "busy spans",
  `select ${busySpans("$1", "$2", "$3::timestamptz", "'infinity'")} as busy`,
);

/** Made ahead of need: a plan cached while the table was empty would scan it at every booking. */
export async function insertGuards(db: Db, memberIds: string[]): Promise<void> {
  await sql`insert into booking_guard select unnest(${memberIds}::uuid[]), 0`.execute(
    db,
  );
}

/** Until the transaction ends, nobody else books for this member. */
export async function lockMember(tx: Db, memberId: string): Promise<void> {
  await tx
    .insertInto("bookingGuard")
    .values({ memberId, version: 1 })
    .onConflict((conflict) =>
      conflict
        .column("memberId")
        .doUpdateSet({ version: sql`booking_guard.version + 1` }),
    )
    .execute();
}

/** Keeps edits out. Taken before any booking's row, which is the order in which an edit locks them. */
export async function holdGyms(tx: Db, ids: string[]): Promise<void> {
  await sql`select from location where id = any(${ids}) order by id for key share`.execute(
    tx,
  );
}
