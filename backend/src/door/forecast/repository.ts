import { HOUR } from "@gym/contract/platform/durations";
import type { GymLocation } from "@gym/contract/gyms/location";
import { sql } from "kysely";
import type { Db } from "#platform/db/tables";
import { utcDate } from "#platform/time/iso";
import type { Bookings } from "./forecaster";
import type { Coverage } from "./tables";

export interface HourlyCount {
  locationId: string;
  /** The start of a UTC hour. */
  at: Date;
  count: number;
}

export interface Reading {
  at: number;
  count: number;
}

/** Oldest first, from the start of `from`'s UTC day. */
export async function readHours(
  db: Db,
  locationId: string,
  from: Date,
): Promise<Reading[]> {
  const days = await db
    .selectFrom("crowdDay")
    .select(["day", "counts"])
    .where("locationId", "=", locationId)
    .where("day", ">=", utcDate(from))
    .orderBy("day")
    .execute();
  return days.flatMap(({ day, counts }) => {
    const midnight = Date.parse(day);
    return counts.flatMap((count, hour) =>
      count === null ? [] : { at: midnight + hour * HOUR, count },
    );
  });
}

/** Leaves the days' other hours as they are. */
export async function saveHours(db: Db, hours: HourlyCount[]): Promise<void> {
  const days = new Map<
    string,
    { id: string; day: string; counts: unknown[] }
  >();
  for (const { locationId: id, at, count } of hours) {
    const day = utcDate(at);
    const row = days.get(id + day) ?? { id, day, counts: new Array(24) };
    row.counts[at.getUTCHours()] = count;
    days.set(id + day, row);
  }
  await sql`
    insert into crowd_day (location_id, day, counts)
    select id, day, counts
    from jsonb_to_recordset(${JSON.stringify([...days.values()])}) as given (id uuid, day date, counts real[])
    order by id, day
    on conflict (location_id, day) do update set counts = array(
      select coalesce(fresh, kept)
      from unnest(excluded.counts, crowd_day.counts) with ordinality as pair (fresh, kept, position)
      order by position
    )`.execute(db);
}

export async function deleteDaysBefore(
  db: Db,
  locationIds: string[],
  before: Date,
): Promise<void> {
  await db
    .deleteFrom("crowdDay")
    .where(sql<boolean>`location_id = any(${locationIds})`)
    .where("day", "<", utcDate(before))
    .execute();
}

export async function gymsRecordedAt(db: Db, hour: Date): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from location
    where not simulated and exists (
      select from crowd_day where location_id = location.id and day = ${utcDate(hour)}
        and counts[${hour.getUTCHours() + 1}] is not null
    )`.execute(db);
  return rows.map(({ id }) => id);
}

export async function addRework(db: Db, hours: Date[], dueAt: Date) {
  if (hours.length === 0) return;
  await db
    .insertInto("crowdRework")
    .values(hours.map((hour) => ({ hour, dueAt })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function takeRework(tx: Db, ids: number[]): Promise<Date[]> {
  const rows = await tx
    .deleteFrom("crowdRework")
    .where("id", "in", ids)
    .returning("hour")
    .execute();
  return rows.map(({ hour }) => hour);
}

/** The oldest gyms of a time zone that have been counted since `from`. */
export async function countedGyms(
  db: Db,
  { timeZone, simulated }: Pick<GymLocation, "timeZone" | "simulated">,
  from: Date,
  most: number,
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from location
    where time_zone = ${timeZone} and simulated = ${simulated}
      and exists (select from crowd_day where location_id = location.id and day >= ${utcDate(from)})
    order by position limit ${most}`.execute(db);
  return rows.map(({ id }) => id);
}

export async function readBookings(
  db: Db,
  locationId: string,
  from: Date,
): Promise<Bookings> {
  const { rows } = await sql<{ hour: Date; notices: number[] }>`
    select hour, json_agg(floor(extract(epoch from hour - made_at) / 3600)) as notices
    from (
      select date_trunc('hour', start_at, 'UTC') as hour, min(booking.created_at) as made_at
      from facility join booking on facility_id = facility.id
      where facility.location_id = ${locationId} and state <> 'cancelled' and start_at >= ${from}
      group by 1, member_id
    ) people group by hour`.execute(db);
  return new Map(rows.map(({ hour, notices }) => [Number(hour), notices]));
}

export async function lastCheck(db: Db): Promise<Date | null> {
  const row = await db
    .selectFrom("crowdCoverage")
    .select("checkedAt")
    .orderBy("checkedAt", "desc")
    .limit(1)
    .executeTakeFirst();
  return row?.checkedAt ?? null;
}

const CHECKED_HOUR = sql<Date>`date_trunc('hour', checked_at, 'UTC')`;
export const COVERS_AN_HOUR = sql`since <= ${CHECKED_HOUR} - interval '1 hour'`;

/** Returns the start of the hour of the last check, which is the same for every gym. */
export async function restartCoverage(tx: Db, locationIds: string[]) {
  const { since } = await tx
    .updateTable("crowdCoverage")
    .set({ since: CHECKED_HOUR })
    .where("locationId", "in", locationIds)
    .returning("since")
    .executeTakeFirstOrThrow();
  return since;
}

/** Empties the table and holds it for this transaction, which then writes it anew. */
export async function takeCoverage(tx: Db): Promise<Coverage[]> {
  await sql`select pg_advisory_xact_lock(hashtext('crowd coverage'))`.execute(
    tx,
  );
  return tx.deleteFrom("crowdCoverage").returningAll().execute();
}

export async function insertCoverage(tx: Db, rows: Coverage[]): Promise<void> {
  await sql`
    insert into crowd_coverage (location_id, since, checked_at)
    select * from jsonb_to_recordset(${JSON.stringify(rows)})
      as given ("locationId" uuid, since timestamptz, "checkedAt" timestamptz)`.execute(
    tx,
  );
}
