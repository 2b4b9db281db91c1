import { isDeepStrictEqual } from "node:util";
import { sql } from "kysely";
import type { Db } from "#platform/db/tables";
import type { MembershipEvent, MembershipRow, PaymentRow } from "./tables";

const snakeCase = (name: string) =>
  name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

/**
 * Writes rows in one statement, which keeps a batch of renewals cheap. It names only the columns that differ
 * from `stored`, so those that a later version adds keep their values and defaults.
 */
export async function saveRows<Row extends MembershipRow | PaymentRow>(
  db: Db,
  table: "membership" | "payment",
  rows: Row[],
  stored: Row[],
) {
  const before = new Map(stored.map((row) => [row.id, row]));
  const changedIn = (row: Row) =>
    (Object.keys(row) as (keyof Row & string)[]).filter(
      (field) => !isDeepStrictEqual(row[field], before.get(row.id)?.[field]),
    );
  const fields = [...new Set(rows.flatMap(changedIn))];
  if (fields.length === 0) return;
  const names = fields.map(snakeCase);
  const records = rows.map((row) => ({
    id: row.id,
    ...Object.fromEntries(fields.map((field, n) => [names[n]!, row[field]])),
  }));
  const columns = sql.raw(names.join());
  const values = sql.raw(names.map((name) => `given.${name}`).join());
  // Listing the ids keeps the planner on the index.
  await sql`
    merge into ${sql.raw(table)} t using json_populate_recordset(null::${sql.raw(table)}, ${JSON.stringify(records)}) given
    on t.id = given.id and t.id = any(${rows.map(({ id }) => id)})
    when matched then update set (${columns}) = row(${values})
    when not matched then insert (${columns}) values (${values})`.execute(db);
}

export async function insertPending(db: Db, memberIds: string[]) {
  await db
    .insertInto("membership")
    .values(
      memberIds.map((memberId) => ({ memberId, state: "pending_payment" })),
    )
    .execute();
}

export function findMembership(db: Db, memberId: string) {
  return db
    .selectFrom("membership")
    .selectAll()
    .where("memberId", "=", memberId)
    .executeTakeFirst();
}

/** Always in one order, so that two batches cannot deadlock. */
export function lockMemberships(tx: Db, memberIds: string[]) {
  return tx
    .selectFrom("membership")
    .selectAll()
    .where("memberId", "=", sql<string>`any(${memberIds})`)
    .orderBy("memberId")
    .forNoKeyUpdate()
    .execute();
}

export async function addCredit(db: Db, memberId: string, amount: number) {
  await db
    .updateTable("membership")
    .set((row) => ({ credit: row("credit", "+", amount) }))
    .where("memberId", "=", memberId)
    .where("erased", "=", false)
    .execute();
}

/** Takes back what is left of a credit given at `givenAt`, which is taken to have been spent first. */
export async function takeBackCredit(
  db: Db,
  memberId: string,
  amount: number,
  givenAt: Date,
) {
  await lockMemberships(db, [memberId]);
  await sql`
    update membership set credit = greatest(0, credit - greatest(0, ${amount} - (
      select coalesce(sum(credit_used), 0) from payment
      where member_id = ${memberId} and created_at > ${givenAt} and state not in ('failed', 'refunded') and not unwanted)))
    where member_id = ${memberId}`.execute(db);
}

export async function activateUnbilled(db: Db, memberIds: string[], at: Date) {
  await db
    .updateTable("membership")
    .set({ state: "active", startedAt: at, complimentary: true })
    .where("memberId", "=", sql<string>`any(${memberIds})`)
    .execute();
}

export async function insertEvents(db: Db, events: MembershipEvent[]) {
  if (events.length > 0)
    await db.insertInto("membershipEvent").values(events).execute();
}

export function listEvents(db: Db, memberId: string) {
  return db
    .selectFrom("membershipEvent")
    .select(["event", "fromState", "toState", "reason", "note", "amount", "at"])
    .where("memberId", "=", memberId)
    .orderBy("id")
    .execute();
}

export async function eraseNotes(db: Db, memberId: string) {
  await db
    .updateTable("membershipEvent")
    .set({ note: null })
    .where("memberId", "=", memberId)
    .execute();
}
