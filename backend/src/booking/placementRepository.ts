import type { Standing } from "@gym/contract/members/membership/state";
import { sql } from "kysely";
import { batched } from "#platform/db/batched";
import { prepared } from "#platform/db/prepared";
import type { Db } from "#platform/db/tables";
import type { StoredBooking } from "./bookingState";
import { LONGEST_SLOT, type Busy } from "./grid";
import { interval, millisecondsOf, recentBookings } from "./repository";

/** The `Busy` spans of a gym's booths of one kind. It must fetch every booking that `holdsSlot`. */
const busySpans = (
  locationId: string,
  type: string,
  from: string,
  until: string,
) => `(
  select coalesce(json_agg(json_build_object(
    'facilityId', f.id, 'bookingId', s.id, 'state', s.state,
    'start', ${millisecondsOf("s.start_at")}, 'end', ${millisecondsOf("s.end_at")}
  )), '[]')
  from facility f, lateral (
    select id, state, start_at, end_at from booking
    where facility_id = f.id and state <> 'cancelled' and start_at > ${from} - ${interval(LONGEST_SLOT)} and start_at < ${until}
    union all
    select null, null, start_at, end_at from facility_outage where facility_id = f.id and end_at > ${from} and start_at < ${until}
  ) s
  where f.location_id = ${locationId} and f.type = ${type}
)`;

interface Facts extends Standing {
  memberVersion: number;
  gymVersion: number;
  bookings: StoredBooking[];
  busy: Busy[];
}

interface Wanted {
  memberId: string;
  locationId: string;
  kind: string;
  startAt: string;
  at: string;
}

const WANTED = {
  memberId: "uuid",
  locationId: "uuid",
  kind: "text",
  startAt: "timestamptz",
  at: "timestamptz",
};

/** Everything that a decision needs, from one snapshot. */
export const readFacts = batched<
  Wanted,
  { facts: (Omit<Facts, "endsAt"> & { endsAt: string | null }) | null }
>(
  "booking facts",
  WANTED,
  `select n, (
    select json_build_object(
      'state', state, 'endsAt', ends_at,
      'memberVersion', coalesce((select version from booking_guard where member_id = "memberId"), 0),
      'gymVersion', (select version from location where id = "locationId"),
      'bookings', ${recentBookings('"memberId"', "at")},
      'busy', ${busySpans('"locationId"', "kind", '"startAt"', `"startAt" + ${interval(LONGEST_SLOT)}`)}
    ) from membership where member_id = "memberId"
  ) as facts from given`,
);

export interface GuardedWrite extends Wanted {
  memberVersion: number;
  gymVersion: number;
  facilityId: string;
  endAt: string;
  movingId?: string;
  /** Null when the caller tells the member in its own words. */
  byStaff: boolean | null;
}

// An edit holds the gym's row FOR UPDATE, so it either sees this booking or makes this statement write nothing.
// At most one of a member's writes is admitted: a second would change their guard twice, which fails the batch.
const guarded = (name: string, write: string) =>
  batched<GuardedWrite, { id: string }>(
    name,
    {
      ...WANTED,
      memberVersion: "integer",
      gymVersion: "integer",
      facilityId: "uuid",
      endAt: "timestamptz",
      movingId: "uuid",
      byStaff: "boolean",
    },
    `, unedited as (
      select * from given where exists (select from location where id = "locationId" and version = "gymVersion" for key share)
    ), guard as (
      insert into booking_guard (member_id, version) select "memberId", "memberVersion" + 1 from unedited
      on conflict (member_id) do update set version = excluded.version where booking_guard.version = excluded.version - 1
      returning member_id, version
    ), admitted as (
      select unedited.* from unedited join guard on member_id = "memberId" and version = "memberVersion" + 1
    ), written as (${write} returning booking.id, booking.member_id),
    placed as (select admitted.*, id from admitted join written on member_id = "memberId"),
    confirmation as (
      insert into booking_confirmation (booking_id, by_staff, due_at) select id, "byStaff", at from placed where "byStaff" is not null
    ), wait as (
      delete from booking_wait using placed
      where member_id = "memberId" and location_id = "locationId" and type = kind and start_at = "startAt"
    )
    select n, id from placed`,
  );

/** Writes nothing if the slot is lost or either version has moved. */
export const insertBooking = guarded(
  "insert booking",
  `insert into booking (member_id, facility_id, start_at, end_at, state, created_at)
   select "memberId", "facilityId", "startAt", "endAt", 'booked', at from admitted on conflict do nothing`,
);

/** Writes nothing if either version has moved or the booking is gone; a lost slot breaks a constraint. */
export const moveBooking = guarded(
  "move booking",
  `update booking set facility_id = "facilityId", start_at = "startAt", end_at = "endAt", moves = moves + 1
   from admitted where booking.id = "movingId" and booking.state = 'booked'`,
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
  await sql`insert into booking_guard (member_id, version) select unnest(${memberIds}::uuid[]), 0`.execute(
    db,
  );
}
