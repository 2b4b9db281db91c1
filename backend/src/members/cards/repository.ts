import { sql, type Insertable } from "kysely";
import type { Db, Tables } from "#platform/db/tables";

export async function insertPage(db: Db, page: Insertable<Tables["cardPage"]>) {
  await db.insertInto("cardPage").values(page).execute();
}

export async function countPagesExpiringAfter(
  db: Db,
  memberId: string,
  time: Date,
): Promise<number> {
  const { count } = await db
    .selectFrom("cardPage")
    .select((row) => row.fn.countAll<number>().as("count"))
    .where("memberId", "=", memberId)
    .where("expiresAt", ">", time)
    .executeTakeFirstOrThrow();
  return count;
}

export function findPage(db: Db, memberId: string, key: string, now: Date) {
  return db
    .selectFrom("cardPage")
    .select(["isOpen", "cardToken"])
    .where("key", "=", key)
    .where("memberId", "=", memberId)
    .where("expiresAt", ">", now)
    .executeTakeFirst();
}

/** The first token stays, whatever the browser's Back button replays. */
export function closePage(
  db: Db,
  key: string,
  cardToken: string | null,
  now: Date,
) {
  return db
    .updateTable("cardPage")
    .set({ isOpen: false, cardToken: sql`coalesce(card_token, ${cardToken})` })
    .where("key", "=", key)
    .where("expiresAt", ">", now)
    .returning("appScheme")
    .executeTakeFirst();
}

export async function deletePages(db: Db, memberId: string) {
  await db.deleteFrom("cardPage").where("memberId", "=", memberId).execute();
}

export async function queueForgetting(db: Db, memberId: string, now: Date) {
  await sql`
    insert into card_to_forget (member_id, card_ref, due_at)
    select member_id, card ->> 'ref', ${now} from membership where member_id = ${memberId}
    on conflict do nothing`.execute(db);
}

export function putOffForgetting(db: Db, memberIds: string[], dueAt: Date) {
  return db
    .updateTable("cardToForget")
    .set({ dueAt })
    .where("memberId", "in", memberIds)
    .returning(["memberId", "cardRef"])
    .execute();
}

export async function markForgotten(db: Db, memberId: string) {
  await db
    .deleteFrom("cardToForget")
    .where("memberId", "=", memberId)
    .execute();
}
