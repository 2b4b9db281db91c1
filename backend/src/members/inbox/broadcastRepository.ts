import { sqlStatesWith } from "@gym/contract/members/membership/state";
import { sql, type Insertable } from "kysely";
import type { Db, Tables } from "#platform/db/tables";

export async function insertBroadcast(
  db: Db,
  broadcast: Insertable<Tables["broadcast"]>,
): Promise<string> {
  const row = await db
    .insertInto("broadcast")
    .values(broadcast)
    .returning("id")
    .executeTakeFirstOrThrow();
  return row.id;
}

/** Copies the notice to the next members who have joined and not left. Answers with the last of them, and how many. */
export async function tellNext(db: Db, id: string, limit: number, now: Date) {
  const { rows } = await sql<{ last: string | null; count: number }>`
    with told as (
      insert into notice (member_id, kind, texts, link, urgent, created_at, deliver_at)
      select next.id, kind, texts, link, false, ${now}, case when by_mail then ${now}::timestamptz end
      from broadcast, lateral (
        select member.id from member join membership on member_id = member.id
        where member.id > told_up_to and deleted_at is null and not simulated
          and started_at is not null and state not in (${sql.raw(sqlStatesWith("isOver"))})
          and (broadcast.home_location_id is null or member.home_location_id = broadcast.home_location_id)
        order by member.id limit ${limit}
      ) next
      where broadcast.id = ${id}
      returning member_id
    )
    select max(member_id::text collate "C") as last, count(*) from told`.execute(
    db,
  );
  return rows[0]!;
}

export async function pauseBroadcast(
  db: Db,
  id: string,
  toldUpTo: string,
  dueAt: { byMail: Date; inboxOnly: Date },
): Promise<void> {
  await db
    .updateTable("broadcast")
    .set({
      toldUpTo,
      dueAt: sql`case when by_mail then ${dueAt.byMail}::timestamptz else ${dueAt.inboxOnly} end`,
    })
    .where("id", "=", id)
    .execute();
}

export async function deleteBroadcast(db: Db, id: string): Promise<void> {
  await db.deleteFrom("broadcast").where("id", "=", id).execute();
}
