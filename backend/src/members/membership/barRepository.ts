import { sql } from "kysely";
import type { Db } from "#platform/db/tables";

export function contactsOf(db: Db, memberIds: string[]) {
  return db
    .selectFrom("member")
    .innerJoin("membership", "membership.memberId", "member.id")
    .select(["memberId", "email", "emailVerified", "phone", "barredAt"])
    .where("member.id", "=", sql<string>`any(${memberIds})`)
    .execute();
}

export function findBarredKeys(db: Db, keys: string[]) {
  return db
    .selectFrom("barredContact")
    .select(["key", "memberId"])
    .where("key", "=", sql<string>`any(${keys})`)
    .execute();
}

export async function insertKeys(db: Db, memberId: string, keys: string[]) {
  if (keys.length === 0) return;
  await db
    .insertInto("barredContact")
    .values(keys.map((key) => ({ key, memberId })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteKeys(db: Db, memberIds: string[]) {
  await db
    .deleteFrom("barredContact")
    .where("memberId", "=", sql<string>`any(${memberIds})`)
    .execute();
}
