import { sql } from "kysely";
import type { Db } from "#platform/db/tables";
import type { PaymentRow } from "./tables";

export async function findPayments(
  db: Db,
  ids: string[],
): Promise<PaymentRow[]> {
  if (ids.length === 0) return [];
  return db
    .selectFrom("payment")
    .selectAll()
    .where("id", "=", sql<string>`any(${ids})`)
    .execute();
}

export function listPayments(
  db: Db,
  memberId: string,
  { limit, before }: { limit?: number; before?: number } = {},
) {
  let query = db
    .selectFrom("payment")
    .selectAll()
    .where("memberId", "=", memberId)
    .orderBy("attempt", "desc");
  if (before !== undefined) query = query.where("attempt", "<", before);
  return (limit === undefined ? query : query.limit(limit)).execute();
}

export async function countFailuresSince(
  db: Db,
  memberId: string,
  since: Date,
): Promise<number> {
  const { count } = await db
    .selectFrom("payment")
    .select((row) => row.fn.countAll<number>().as("count"))
    .where("memberId", "=", memberId)
    .where("state", "=", "failed")
    .where("createdAt", ">", since)
    .executeTakeFirstOrThrow();
  return count;
}

/** Puts the next check off by half of a payment's age: 30 seconds to an hour. */
export async function putOffChecks(db: Db, ids: string[], now: Date) {
  const { rows } = await sql<PaymentRow>`
    update payment
    set check_at = ${now}::timestamptz + least(interval '1 hour', greatest(interval '30 seconds',
      (${now}::timestamptz - coalesce(refund_requested_at, created_at)) / 2))
    where id = any(${ids}) returning *`.execute(db);
  return rows;
}

export async function requestRefund(db: Db, id: string, now: Date) {
  await db
    .updateTable("payment")
    .set({ refundRequestedAt: now, checkAt: now })
    .where("id", "=", id)
    .where("state", "=", "paid")
    .where("refundRequestedAt", "is", null)
    .execute();
}

/** Whether the gateway has left a charge or a refund unanswered since before `since`. */
export async function hasStuckPayments(db: Db, since: Date): Promise<boolean> {
  const row = await db
    .selectFrom("payment")
    .select("id")
    .where("checkAt", "is not", null)
    .where(sql<Date>`coalesce(refund_requested_at, created_at)`, "<=", since)
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}

export async function eraseCards(db: Db, memberId: string) {
  await db
    .updateTable("payment")
    .set({ card: null })
    .where("memberId", "=", memberId)
    .execute();
}

/** Empty once the account has been deleted. */
export async function payerName(db: Db, memberId: string): Promise<string> {
  const { name } = await db
    .selectFrom("member")
    .select("name")
    .where("id", "=", memberId)
    .executeTakeFirstOrThrow();
  return name;
}
