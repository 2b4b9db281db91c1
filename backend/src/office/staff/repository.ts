import type { Insertable, Selectable, Updateable } from "kysely";
import type { Db, Tables } from "#platform/db/tables";

export type StaffRow = Selectable<Tables["staffUser"]>;

export function findActiveStaff(db: Db, by: "id" | "email", value: string) {
  return db
    .selectFrom("staffUser")
    .selectAll()
    .where(by, "=", value)
    .where("active", "=", true)
    .executeTakeFirst();
}

export async function hasStaff(db: Db): Promise<boolean> {
  return (
    (await db
      .selectFrom("staffUser")
      .select("id")
      .limit(1)
      .executeTakeFirst()) !== undefined
  );
}

/** Returns nothing when the e-mail address is taken. */
export function insertStaff(db: Db, staff: Insertable<Tables["staffUser"]>) {
  return db
    .insertInto("staffUser")
    .values(staff)
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
}

export function listStaff(db: Db) {
  return db
    .selectFrom("staffUser")
    .selectAll()
    .orderBy("name")
    .orderBy("id")
    .execute();
}

/** The account and every active admin, always locked in the same order. */
export function lockWithAdmins(tx: Db, id: string) {
  return tx
    .selectFrom("staffUser")
    .selectAll()
    .where((row) =>
      row.or([row("id", "=", id), row.and({ role: "admin", active: true })]),
    )
    .orderBy("id")
    .forNoKeyUpdate()
    .execute();
}

export function updateStaff(
  db: Db,
  id: string,
  changes: Updateable<Tables["staffUser"]>,
) {
  return db
    .updateTable("staffUser")
    .set(changes)
    .set((row) => ({ version: row("version", "+", 1) }))
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
