import { sql, type Insertable } from "kysely";
import type { Db, Tables } from "#platform/db/tables";

// PostgreSQL takes 65,535 parameters in one statement.
const ROWS_PER_INSERT = 2000;
const MANY_IN_A_DAY = 20;

export async function insertNotices(
  db: Db,
  notices: Insertable<Tables["notice"]>[],
): Promise<void> {
  for (let from = 0; from < notices.length; from += ROWS_PER_INSERT) {
    await db
      .insertInto("notice")
      .values(notices.slice(from, from + ROWS_PER_INSERT))
      .execute();
  }
}

export function noticesOf(
  db: Db,
  memberId: string,
  page?: { before?: number; limit: number },
) {
  let query = db
    .selectFrom("notice")
    .selectAll()
    .where("memberId", "=", memberId)
    .orderBy("id", "desc");
  if (page?.before !== undefined) query = query.where("id", "<", page.before);
  return (page ? query.limit(page.limit) : query).execute();
}

export async function countUnread(db: Db, memberId: string): Promise<number> {
  const row = await db
    .selectFrom("notice")
    .select((query) => query.fn.countAll<number>().as("count"))
    .where("memberId", "=", memberId)
    .where("readAt", "is", null)
    .executeTakeFirstOrThrow();
  return row.count;
}

export async function markRead(
  db: Db,
  memberId: string,
  upTo: number,
  now: Date,
): Promise<void> {
  await db
    .updateTable("notice")
    .set({ readAt: now })
    .where("memberId", "=", memberId)
    .where("id", "<=", upTo)
    .where("readAt", "is", null)
    .execute();
}

export async function deleteNoticesOf(db: Db, memberId: string): Promise<void> {
  await db.deleteFrom("notice").where("memberId", "=", memberId).execute();
}

/** Takes due notices by setting their next try, which doubles from five minutes. A sender that dies loses nothing. */
export async function claimDeliveries(db: Db, ids: number[], now: Date) {
  const claimed = await db
    .updateTable("notice")
    .from("member")
    .set({
      deliverAt: sql`${now}::timestamptz + interval '5 minutes' * 2 ^ delivery_tries`,
      deliveryTries: sql`delivery_tries + 1`,
    })
    .where("notice.id", "in", ids)
    .whereRef("member.id", "=", "notice.memberId")
    .returning([
      "notice.id",
      "kind",
      "texts",
      "calendarFiles",
      "link",
      "urgent",
      "deliveryTries",
      "email",
      "emailVerified",
      "phone",
      "language",
      sql<boolean>`(
        select created_at from notice earlier where earlier.member_id = notice.member_id and earlier.id < notice.id
        order by earlier.id desc offset ${MANY_IN_A_DAY - 1} limit 1
      ) > notice.created_at - interval '24 hours' is true`.as("isOneOfMany"),
    ])
    .execute();
  return claimed.sort((a, b) => a.id - b.id);
}

export type Delivery = Awaited<ReturnType<typeof claimDeliveries>>[number];

export async function finishDeliveries(db: Db, ids: number[]): Promise<void> {
  await db
    .updateTable("notice")
    .set({ deliverAt: null })
    .where(sql<boolean>`id = any(${ids})`)
    .execute();
}
