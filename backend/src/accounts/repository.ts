import type { Insertable, Selectable, Updateable } from "kysely";
import type { Db, Tables } from "../db/tables";

export type MemberRow = Selectable<Tables["member"]>;
export type NewMemberRow = Insertable<Tables["member"]>;

export function findMember(
  db: Db,
  by: "id" | "email" | "phone" | "referralCode",
  value: string,
): Promise<MemberRow | undefined> {
  return db
    .selectFrom("member")
    .selectAll()
    .where(by, "=", value)
    .where("deletedAt", "is", null)
    .executeTakeFirst();
}

export function insertMembers(
  db: Db,
  members: NewMemberRow[],
): Promise<MemberRow[]> {
  return db.insertInto("member").values(members).returningAll().execute();
}

export function updateMember(
  db: Db,
  id: string,
  changes: Updateable<Tables["member"]>,
): Promise<MemberRow | undefined> {
  return db
    .updateTable("member")
    .set({ ...changes, id })
    .where("id", "=", id)
    .where("deletedAt", "is", null)
    .returningAll()
    .executeTakeFirst();
}
