import type { Insertable } from "kysely";
import type { Db, Tables } from "#platform/db/tables";

export function outagesAt(db: Db, locationId: string, now: Date) {
  return db
    .selectFrom("facilityOutage")
    .innerJoin("facility", "facility.id", "facilityId")
    .selectAll("facilityOutage")
    .where("locationId", "=", locationId)
    .where("endAt", ">", now)
    .orderBy("startAt")
    .execute();
}

export async function insertOutage(
  db: Db,
  outage: Insertable<Tables["facilityOutage"]>,
): Promise<void> {
  await db.insertInto("facilityOutage").values(outage).execute();
}

export function gymOfOutage(db: Db, id: string) {
  return db
    .selectFrom("facilityOutage")
    .innerJoin("facility", "facility.id", "facilityId")
    .select("locationId")
    .where("facilityOutage.id", "=", id)
    .executeTakeFirst();
}

export async function deleteOutage(db: Db, id: string): Promise<void> {
  await db.deleteFrom("facilityOutage").where("id", "=", id).execute();
}
