import { sql } from "kysely";
import type { Db } from "../db/tables";

export async function triesSoFar(
  db: Db,
  key: string,
  now: Date,
): Promise<number> {
  const row = await db
    .selectFrom("tryCounter")
    .select("count")
    .where("key", "=", key)
    .where("expiresAt", ">", now)
    .executeTakeFirst();
  return row?.count ?? 0;
}

/** Adds one try, starting a new window if the last has passed, and returns the count. */
export async function addTry(
  db: Db,
  key: string,
  now: Date,
  expiresAt: Date,
): Promise<number> {
  const row = await db
    .insertInto("tryCounter")
    .values({ key, count: 1, expiresAt })
    .onConflict((conflict) =>
      conflict.column("key").doUpdateSet({
        count: sql`case when try_counter.expires_at > ${now} then try_counter.count + 1 else 1 end`,
        expiresAt: sql`case when try_counter.expires_at > ${now} then try_counter.expires_at else excluded.expires_at end`,
      }),
    )
    .returning("count")
    .executeTakeFirstOrThrow();
  return row.count;
}

export async function removeTry(db: Db, key: string): Promise<void> {
  await db
    .updateTable("tryCounter")
    .set({ count: sql`greatest(count - 1, 0)` })
    .where("key", "=", key)
    .execute();
}

export async function forgetTries(db: Db, key: string): Promise<void> {
  await db.deleteFrom("tryCounter").where("key", "=", key).execute();
}
