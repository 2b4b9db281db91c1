import type { AuditQuery } from "@gym/contract/office/audit";
import { sql, type Insertable } from "kysely";
import type { Db, Tables } from "#platform/db/tables";

/** An entry belongs to a gym when its record is that gym, or one of its facilities. */
export async function insertEntry(
  db: Db,
  entry: Insertable<Tables["auditEntry"]>,
): Promise<void> {
  const locationId = sql<string>`coalesce(
    ${entry.locationId}::uuid,
    (select id from location where id = ${entry.recordId}),
    (select location_id from facility where id = ${entry.recordId})
  )`;
  await db
    .insertInto("auditEntry")
    .values({ ...entry, locationId })
    .execute();
}

export function listEntries(db: Db, { limit, cursor, ...filters }: AuditQuery) {
  return db
    .selectFrom((query) =>
      query
        .selectFrom("auditEntry")
        .selectAll()
        .where((entry) => entry.and(filters))
        .orderBy("id", "desc")
        .offset(cursor)
        .limit(limit + 1)
        .as("entry"),
    )
    .innerJoin("staffUser", "staffUser.id", "entry.staffId")
    .leftJoin("location", "location.id", "entry.locationId")
    .selectAll("entry")
    .select(["staffUser.name as staffName", "location.name as locationName"])
    .orderBy("entry.id", "desc")
    .execute();
}

/** Who acted stays; what they wrote about the member goes. */
export async function eraseChanges(tx: Db, memberId: string): Promise<void> {
  await tx
    .updateTable("auditEntry")
    .set({ change: "{}", recordName: null })
    .where("recordId", "=", memberId)
    .execute();
}
