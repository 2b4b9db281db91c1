import { sql } from "kysely";
import type { Db } from "#platform/db/tables";
import type { MembershipEvent, MembershipRow, PaymentRow } from "./tables";

const IDENTITY = ["id", "member_id", "attempt"];

const snakeCase = (name: string) =>
  name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

/** Writes whole rows in one statement with one parameter, which keeps a batch of renewals cheap. */
async function saveRows(db: Db, table: string, rows: object[]): Promise<void> {
  if (!rows[0]) return;
  const fields = Object.keys(rows[0]);
  const changes = fields
    .map(snakeCase)
    .filter((column) => !IDENTITY.includes(column))
    .map((column) => `${column} = excluded.${column}`);
  const columns = new Map(fields.map((field) => [field, snakeCase(field)]));
  const records = rows.map((row) =>
    Object.fromEntries(
      Object.entries(row).map(([field, value]) => [columns.get(field), value]),
    ),
  );
  await sql`
    insert into ${sql.raw(table)}
    select * from json_populate_recordset(null::${sql.raw(table)}, ${JSON.stringify(records)})
    on conflict (id) do update set ${sql.raw(changes.join(", "))}`.execute(db);
}

export const saveMemberships = (db: Db, rows: MembershipRow[]) =>
  saveRows(db, "membership", rows);

export const savePayments = (db: Db, rows: PaymentRow[]) =>
  saveRows(db, "payment", rows);

export async function insertPending(
  db: Db,
  memberIds: string[],
): Promise<void> {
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

export async function addCredit(
  db: Db,
  memberId: string,
  amount: number,
): Promise<void> {
  await db
    .updateTable("membership")
    .set((row) => ({ credit: row("credit", "+", amount) }))
    .where("memberId", "=", memberId)
    .where("erased", "=", false)
    .execute();
}

export async function activateUnbilled(
  db: Db,
  memberIds: string[],
  startedAt: Date,
): Promise<void> {
  await db
    .updateTable("membership")
    .set({ state: "active", startedAt })
    .where("memberId", "=", sql<string>`any(${memberIds})`)
    .execute();
}

export async function insertEvents(
  db: Db,
  events: MembershipEvent[],
): Promise<void> {
  if (events.length > 0)
    await db.insertInto("membershipEvent").values(events).execute();
}

export function listEvents(db: Db, memberId: string) {
  return db
    .selectFrom("membershipEvent")
    .select(["event", "fromState", "toState", "reason", "note", "at"])
    .where("memberId", "=", memberId)
    .orderBy("id")
    .execute();
}

export async function eraseNotes(db: Db, memberId: string): Promise<void> {
  await db
    .updateTable("membershipEvent")
    .set({ note: null })
    .where("memberId", "=", memberId)
    .execute();
}
