import type { BookableType } from "@gym/contract/gyms/location";
import { sql, type Insertable } from "kysely";
import { prepared } from "#platform/db/prepared";
import type { Db, Tables } from "#platform/db/tables";
import type { Span } from "#gyms";
import { LONGEST_SLOT } from "./grid";

const PLACE = sql<number>`(
  select count(*) from booking_wait ahead
  where (ahead.location_id, ahead.type, ahead.start_at) = (w.location_id, w.type, w.start_at) and ahead.position <= w.position
)`;

export function liveWaitsOf(db: Db, memberId: string, now: Date) {
  return db
    .selectFrom("bookingWait as w")
    .innerJoin("location", "location.id", "w.locationId")
    .selectAll("w")
    .select(["location.name as locationName", "timeZone", PLACE.as("place")])
    .where("memberId", "=", memberId)
    .where("lapsesAt", ">", now)
    .orderBy("startAt")
    .execute();
}
export type WaitRow = Awaited<ReturnType<typeof liveWaitsOf>>[number];

/** Asking again changes the notice and keeps the place in line. */
export async function saveWait(
  db: Db,
  wait: Insertable<Tables["bookingWait"]>,
): Promise<string> {
  const row = await db
    .insertInto("bookingWait")
    .values(wait)
    .onConflict((conflict) =>
      conflict
        .constraint("uq_booking_wait")
        .doUpdateSet({ lapsesAt: wait.lapsesAt }),
    )
    .returning("id")
    .executeTakeFirstOrThrow();
  return row.id;
}

export interface FreedSpan extends Span {
  type: BookableType;
}

/** The line for a span that has freed, or every line at the gym, first come first. */
export function lineAt(
  tx: Db,
  locationId: string,
  now: Date,
  freed?: FreedSpan,
) {
  const line = tx
    .selectFrom("bookingWait")
    .selectAll()
    .where("locationId", "=", locationId)
    .where("lapsesAt", ">", now)
    .orderBy("position");
  if (!freed) return line.execute();
  return line
    .where("type", "=", freed.type)
    .where("startAt", ">", new Date(freed.start - LONGEST_SLOT))
    .where("startAt", "<", new Date(freed.end))
    .execute();
}

export const deleteWait = prepared<[memberId: string, id: string], object>(
  "delete wait",
  "delete from booking_wait where member_id = $1 and id = $2 returning id",
);

export const deleteWaitsFrom = prepared<[memberId: string, from: Date]>(
  "delete later waits",
  "delete from booking_wait where member_id = $1 and start_at >= $2",
);

export async function deleteWaits(db: Db, ids: string[]): Promise<void> {
  await db.deleteFrom("bookingWait").where("id", "in", ids).execute();
}
