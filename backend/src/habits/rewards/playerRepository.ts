import type { ChallengeKind } from "@gym/contract/habits/rewards/rewards";
import { sqlStatesWith } from "@gym/contract/members/membership/state";
import type { Selectable, Updateable } from "kysely";
import { prepared } from "#platform/db/prepared";
import type { Db, Tables } from "#platform/db/tables";

export type PlayerRow = Selectable<Tables["player"]>;

export const findPlayer = (db: Db, memberId: string) =>
  db
    .selectFrom("player")
    .selectAll()
    .where("memberId", "=", memberId)
    .executeTakeFirst();

/** Makes one member's awards, draws and rolls take turns until the transaction ends. */
export const lockPlayer = (tx: Db, memberId: string) =>
  tx
    .insertInto("player")
    .values({ memberId })
    .onConflict((conflict) =>
      conflict.column("memberId").doUpdateSet({ memberId }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();

export const updatePlayer = (
  db: Db,
  memberId: string,
  changes: Updateable<Tables["player"]>,
) =>
  db
    .updateTable("player")
    .set(changes)
    .where("memberId", "=", memberId)
    .returningAll()
    .executeTakeFirstOrThrow();

export async function erasePlayer(db: Db, memberId: string): Promise<void> {
  await db.deleteFrom("player").where("memberId", "=", memberId).execute();
  await db.deleteFrom("ticket").where("memberId", "=", memberId).execute();
}

/** One record that a challenge could count. */
export interface Deed {
  kind: ChallengeKind;
  date: string;
  amount: number;
  logId: string | null;
}

const mayPlayAt = (instant: string) => `coalesce(
     (select to_state from membership_event where member_id = $1 and at <= ${instant} order by id desc limit 1),
     (select from_state from membership_event where member_id = $1 order by id limit 1),
     (select state from membership where member_id = $1)
   ) in (${sqlStatesWith("mayPlay")})`;

/**
 * A member's deeds from day $2 to day $3 in zone $4. A log counts if it arrived between the day before its date (a phone
 * may be ahead of the chain) and the end of the day after, while the membership was running, and if it also ran
 * on that date.
 */
export const deedsOf = prepared<
  [memberId: string, from: string, to: string, zone: string],
  Deed
>(
  "deeds",
  `with log as (
     select 'workout' as kind, date, id, received_at,
            (select sum((entry ->> 'minutes')::int) from jsonb_array_elements(entries) entry) as amount
     from workout where member_id = $1 and date between $2 and $3 and deleted_at is null
     union all
     select 'meal', date, id, received_at, 1
     from meal where member_id = $1 and date between $2 and $3 and deleted_at is null
   ), deed as (
     select * from log where (received_at at time zone $4)::date between date - 1 and date + 1
     union all
     select 'visit', (entry_at at time zone $4)::date, null, entry_at, 1
     from visit where member_id = $1 and entry_at >= $2::date::timestamp at time zone $4
     union all
     (select distinct on (date) 'steps', date, null::uuid, received_at, timely_steps
      from step_day
      where member_id = $1 and date between $2 and $3 and source <> 'manual' and timely_steps > 0
        and (received_at at time zone $4)::date >= date - 1
      order by date, source = 'watch')
   )
   select kind, date, amount, id as log_id from deed
   where ${mayPlayAt("deed.received_at")}
     and (${mayPlayAt("deed.date::timestamp at time zone $4")} or exists (
       select from membership_event
       where member_id = $1 and to_state in (${sqlStatesWith("mayPlay")}) and (at at time zone $4)::date = deed.date))`,
);
