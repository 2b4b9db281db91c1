import type { Insertable } from "kysely";
import type { Db, Tables } from "../db/tables";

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
