import type { Insertable } from "kysely";
import type { Db, Tables } from "../db/tables";

export async function insertGate(
  db: Db,
  gate: Insertable<Tables["gate"]>,
): Promise<string> {
  return (
    await db
      .insertInto("gate")
      .values(gate)
      .returning("id")
      .executeTakeFirstOrThrow()
  ).id;
}

export function findLiveGate(db: Db, keyHash: string) {
  return db
    .selectFrom("gate")
    .select(["id as gateId", "locationId"])
    .where("keyHash", "=", keyHash)
    .where("revokedAt", "is", null)
    .executeTakeFirst();
}
