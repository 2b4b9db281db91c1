import { sql } from "kysely";
import { prepared } from "#platform/db/prepared";
import type { Db } from "#platform/db/tables";
import type { BookingRow } from "./bookingState";

// Locks are taken in one order: member, memberships, gyms, guards, then bookings, waits and notices.
// Gyms and guards are each taken all at once, by id. Once they are held, nobody else changes the rows that follow.

// This keeps out edits and other callers, but not a plain booking, which only takes a key share.
const lockLocations = prepared<[gymIds: string[]]>(
  "lock gyms",
  "select from location where id = any($1) order by id for no key update",
);

const moveGuards = prepared<[gymIds: string[], memberIds: string[]]>(
  "lock guards",
  `insert into booking_guard (member_id, version)
  select unnest($2::uuid[]), 1 union select member_id, 1 from booking_wait where location_id = any($1) order by 1
  on conflict (member_id) do update set version = booking_guard.version + 1`,
);

/** Locks the gyms, then the guards of these members and of all who wait there, since any of them may be handed a slot. */
export async function lockGyms(tx: Db, gymIds: string[], memberIds: string[]) {
  if (gymIds.length > 0) await lockLocations(tx, gymIds);
  await moveGuards(tx, gymIds, memberIds);
}

/** Reads bookings under those locks. If one proves to be at another gym, it lets go and starts again, to keep the order. */
export async function lockBookings(
  tx: Db,
  gymIds: string[],
  memberIds: string[],
  read: () => Promise<BookingRow[]>,
): Promise<BookingRow[]> {
  await sql`savepoint booking_locks`.execute(tx);
  for (const gyms = new Set(gymIds); ;) {
    await lockGyms(tx, [...gyms], memberIds);
    const bookings = await read();
    if (bookings.every(({ locationId }) => gyms.has(locationId)))
      return bookings;
    for (const { locationId } of bookings) gyms.add(locationId);
    await sql`rollback to savepoint booking_locks`.execute(tx);
  }
}
