import type { BookableType } from "@gym/contract/gyms/location";
import { sql, type Insertable, type Updateable } from "kysely";
import { prepared } from "#platform/db/prepared";
import type { Db, Tables } from "#platform/db/tables";
import type { Span } from "#gyms";
import { LONGEST_SLOT } from "./grid";
import { millisecondsOf } from "./repository";
import type { Subject } from "./wording";

const placeAt = (now: Date) => sql<number>`(
  select count(*) from booking_wait ahead
  where (ahead.location_id, ahead.type, ahead.start_at) = (w.location_id, w.type, w.start_at) and ahead.position <= w.position
    and ahead.lapses_at > ${now}
)`;

export function liveWaitsOf(db: Db, memberId: string, now: Date) {
  return db
    .selectFrom("bookingWait as w")
    .innerJoin("location", "location.id", "w.locationId")
    .selectAll("w")
    .select([
      "location.name as locationName",
      "timeZone",
      placeAt(now).as("place"),
    ])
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
        .doUpdateSet({ lapsesAt: wait.lapsesAt, passedOver: null }),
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

const deleting = <Params extends unknown[]>(name: string, where: string) =>
  prepared<Params, Subject>(
    name,
    `delete from booking_wait w using location l where l.id = w.location_id and ${where}
    returning member_id, location_id, l.name as location_name, time_zone, type, ${millisecondsOf("start_at")} as start`,
  );

export const deleteWait = deleting<[memberId: string, id: string]>(
  "delete wait",
  "member_id = $1 and w.id = $2",
);

export const deleteWaitsFrom = deleting<[memberId: string, from: Date]>(
  "delete later waits",
  "member_id = $1 and start_at >= $2",
);

export const deleteWaits = deleting<[ids: string[]]>(
  "delete waits",
  "w.id = any($1)",
);

export async function savePassing(
  db: Db,
  id: string,
  passing: Pick<Updateable<Tables["bookingWait"]>, "passedOver" | "retryAt">,
): Promise<void> {
  await db
    .updateTable("bookingWait")
    .set(passing)
    .where("id", "=", id)
    .execute();
}

/** The caller holds these members' guards. */
export const retryPassedOver = prepared<
  [memberIds: string[], now: Date],
  { id: string }
>(
  "retry passed-over waits",
  "update booking_wait set retry_at = $2 where member_id = any($1) and passed_over is not null returning id",
);

export const findWaits = (db: Db, ids: string[]) =>
  db.selectFrom("bookingWait").selectAll().where("id", "in", ids).execute();
