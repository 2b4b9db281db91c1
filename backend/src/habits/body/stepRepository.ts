import { STEP_SOURCES, type StepDay } from "@gym/contract/habits/body/steps";
import { sql } from "kysely";
import type { Db, Tables } from "#platform/db/tables";

export async function replaceSteps(
  db: Db,
  row: Tables["stepDay"],
): Promise<void> {
  const { steps, receivedAt, timelySteps } = row;
  await db
    .insertInto("stepDay")
    .values(row)
    .onConflict((conflict) =>
      conflict
        .columns(["memberId", "date", "source"])
        .doUpdateSet({
          steps,
          receivedAt,
          timelySteps: timelySteps ?? undefined,
        })
        .where("stepDay.steps", "!=", steps),
    )
    .execute();
}

const latestFirst = (db: Db, memberId: string) =>
  db
    .selectFrom("stepDay")
    .select(["date", "steps", "source"])
    .where("memberId", "=", memberId)
    .orderBy("date", "desc");

export const listEveryValue = (db: Db, memberId: string): Promise<StepDay[]> =>
  latestFirst(db, memberId).execute();

/** The contract's `shownSteps`, as a query that can be paged. */
export function listShown(
  db: Db,
  memberId: string,
  range: { from?: string; to?: string; before?: string; limit: number },
): Promise<StepDay[]> {
  let query = latestFirst(db, memberId)
    .distinctOn("date")
    .where((row) =>
      row.or([row("steps", ">", 0), row("source", "!=", "health_store")]),
    )
    .orderBy(sql`array_position(${[...STEP_SOURCES]}::text[], source)`)
    .limit(range.limit);
  if (range.from) query = query.where("date", ">=", range.from);
  if (range.to) query = query.where("date", "<=", range.to);
  if (range.before) query = query.where("date", "<", range.before);
  return query.execute();
}

export async function deleteTypedSteps(
  db: Db,
  memberId: string,
  date: string,
): Promise<void> {
  await db
    .deleteFrom("stepDay")
    .where("memberId", "=", memberId)
    .where("date", "=", date)
    .where("source", "=", "manual")
    .execute();
}

export async function eraseSteps(db: Db, memberId: string): Promise<void> {
  await db.deleteFrom("stepDay").where("memberId", "=", memberId).execute();
}
