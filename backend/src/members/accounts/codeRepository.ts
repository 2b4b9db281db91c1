import { sql } from "kysely";
import type { Db } from "#platform/db/tables";

export interface HashedCode {
  key: string;
  hash: string;
}

/** Replaces any earlier code with the same key. */
export async function saveCode(
  db: Db,
  { key, hash }: HashedCode,
  askedBy: string,
  expiresAt: Date,
): Promise<void> {
  const code = { hash, askedBy, wrongTries: 0, expiresAt };
  await db
    .insertInto("oneTimeCode")
    .values({ key, ...code })
    .onConflict((conflict) => conflict.column("key").doUpdateSet(code))
    .execute();
}

export function findCode(db: Db, key: string) {
  return db
    .selectFrom("oneTimeCode")
    .select(["hash", "askedBy"])
    .where("key", "=", key)
    .executeTakeFirst();
}

/** Compares and counts in one statement, so that parallel guesses get no more tries than slow ones. */
export async function tryCode(
  db: Db,
  { key, hash }: HashedCode,
  mostWrongTries: number,
  now: Date,
): Promise<boolean> {
  const row = await db
    .updateTable("oneTimeCode")
    .set({ wrongTries: sql`wrong_tries + (hash <> ${hash})::int` })
    .where("key", "=", key)
    .where("wrongTries", "<", mostWrongTries)
    .where("expiresAt", ">", now)
    .returning("hash")
    .executeTakeFirst();
  return row?.hash === hash;
}

export async function deleteCode(
  db: Db,
  { key, hash }: HashedCode,
): Promise<boolean> {
  const result = await db
    .deleteFrom("oneTimeCode")
    .where("key", "=", key)
    .where("hash", "=", hash)
    .executeTakeFirstOrThrow();
  return result.numDeletedRows > 0;
}

export async function clearAlertsById(
  db: Db,
  ids: string[],
  now: Date,
): Promise<void> {
  await db
    .updateTable("alert")
    .set({ clearedAt: now })
    .where("id", "in", ids)
    .execute();
}
