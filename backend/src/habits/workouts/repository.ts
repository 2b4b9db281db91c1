import type { Streaks } from "@gym/contract/habits/workout";
import { sql } from "kysely";
import type { Db } from "#platform/db/tables";

export async function readStreaks(
  db: Db,
  memberId: string,
  to: string,
): Promise<Streaks> {
  // Days of one run share the same date minus rank.
  const { rows } = await sql<Streaks>`
    select coalesce(max(days) filter (where last = ${to}), 0) as current, coalesce(max(days), 0) as best
    from (
      select count(*) as days, max(date) as last
      from (
        select date, date - (row_number() over (order by date))::integer as run
        from workout
        where member_id = ${memberId} and deleted_at is null and date <= ${to}
        group by date
      ) days
      group by run
    ) runs`.execute(db);
  return rows[0] as Streaks;
}
