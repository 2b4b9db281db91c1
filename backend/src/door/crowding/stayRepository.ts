import { LONGEST_VISIT } from "@gym/contract/door/entry/visit";
import { HOUR } from "@gym/contract/platform/durations";
import { sql } from "kysely";
import { stateOrInitial } from "#platform/db/serverState";
import type { Db } from "#platform/db/tables";
import { after } from "#platform/time/clock";
import {
  emptyTally,
  SHORTEST_STAY,
  STEP,
  STEPS,
  type Habit,
  type Tally,
  type VisitSpan,
} from "./stayPattern";

declare module "#platform/db/tables" {
  interface Tables {
    stayTally: { locationId: string; tally: Tally };
  }
}

export const LEARNT_UNTIL = "stays learnt until";
const VISITS_IN_A_HABIT = 12;

/** Joins each `visit` to its member's `habit` at the time. */
const WITH_HABIT = sql`cross join lateral (
  select count(*)::int as visits, count(*) filter (where closed_by <> 'gate')::int as missed
  from (
    select closed_by from visit earlier
    where earlier.member_id = visit.member_id and earlier.entry_at < visit.entry_at
    order by earlier.entry_at desc limit ${sql.lit(VISITS_IN_A_HABIT)}
  ) latest
) habit`;

export async function readHabits(db: Db, visitIds: string[]) {
  if (visitIds.length === 0) return [];
  const { rows } = await sql<Habit & { id: string; locationId: string }>`
    select id, location_id, visits, missed from visit ${WITH_HABIT} where id = any(${visitIds})`.execute(
    db,
  );
  return rows;
}

/** By gym, the visits that were open at some time in one hour, each with its member's habit. */
export async function visitsDuring(
  db: Db,
  locationIds: string[],
  start: Date,
): Promise<Map<string, VisitSpan[]>> {
  const end = after(start, HOUR);
  const { rows } = await sql<{ locationId: string; spans: VisitSpan[] }>`
    select location_id, json_agg(array[
      extract(epoch from entry_at) * 1000, extract(epoch from coalesce(exit_at, ${end})) * 1000, visits, missed
    ]::bigint[]) as spans
    from visit ${WITH_HABIT}
    where (exit_at > ${start} and exit_at <= ${after(end, LONGEST_VISIT)} or exit_at is null)
      and entry_at < ${end} and location_id = any(${locationIds})
    group by location_id`.execute(db);
  return new Map(rows.map(({ locationId, spans }) => [locationId, spans]));
}

/** The first exit that has not been learnt from. */
export async function nextExit(db: Db): Promise<Date | null> {
  const { rows } = await sql<{ at: Date | null }>`
    select min(exit_at) as at from visit
    where exit_at > coalesce((select value::timestamptz from server_state where name = ${LEARNT_UNTIL}), '-infinity')`.execute(
    db,
  );
  return rows[0]!.at;
}

/** Holds off other processes' learning. The first time, it starts `span` before the latest exit. */
export async function takeLearntUntil(tx: Db, span: number): Promise<Date> {
  const { rows } = await sql<{ latest: Date | null }>`
    select pg_advisory_xact_lock(hashtext(${LEARNT_UNTIL})), (select max(exit_at) from visit) as latest`.execute(
    tx,
  );
  const start = after(rows[0]!.latest ?? new Date(span), -span).toISOString();
  return new Date(await stateOrInitial(tx, LEARNT_UNTIL, start));
}

/** By gym, the visits that began after `from` and by `until`, which is at least four hours ago. */
export async function tallyVisits(db: Db, from: Date, until: Date) {
  const { rows } = await sql<
    Habit & {
      locationId: string;
      scanned: boolean;
      step: number;
      count: number;
    }
  >`
    select location_id, closed_by is not distinct from 'gate' as scanned,
      least(floor(extract(epoch from exit_at - entry_at) * 1000 / ${sql.lit(STEP)}), ${sql.lit(STEPS - 1)})::int as step,
      count(*), sum(visits) as visits, sum(missed) as missed
    from visit ${WITH_HABIT}
    where entry_at > ${from} and entry_at <= ${until}
      and (exit_at is null or exit_at > ${from} and exit_at <= ${after(until, LONGEST_VISIT)})
    group by 1, 2, 3`.execute(db);
  const tallies = new Map<string, Tally>();
  for (const { locationId, scanned, step, count, visits, missed } of rows) {
    if (step * STEP < SHORTEST_STAY) continue;
    const tally = tallies.get(locationId) ?? emptyTally();
    tallies.set(locationId, tally);
    tally[scanned ? "scanned" : "unscanned"][step]! += count;
    tally.pairs.all += visits;
    tally.pairs.earlier += missed;
    if (scanned) continue;
    tally.pairs.later += visits;
    tally.pairs.both += missed;
  }
  return tallies;
}

export async function readTallies(db: Db, locationIds?: string[]) {
  const all = db
    .selectFrom("stayTally")
    .select(["locationId", "tally"])
    .orderBy("locationId");
  const rows = await (
    locationIds
      ? all.where(sql<boolean>`location_id = any(${locationIds})`)
      : all
  ).execute();
  return new Map(rows.map(({ locationId, tally }) => [locationId, tally]));
}

export async function saveTallies(db: Db, tallies: [string, Tally][]) {
  await sql`
    insert into stay_tally (location_id, tally)
    select key::uuid, value from jsonb_each(${JSON.stringify(Object.fromEntries(tallies))})
    on conflict (location_id) do update set tally = excluded.tally`.execute(db);
}
