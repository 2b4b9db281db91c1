import {
  DUPLICATE_WITHIN,
  type BodyMetric,
} from "@gym/contract/habits/body/bodyMetric";
import { sql } from "kysely";
import type { Db } from "#platform/db/tables";

/** Makes a member's new readings wait for each other until the transaction ends. */
export async function lockReadings(tx: Db, memberId: string): Promise<void> {
  const key = `body readings ${memberId}`;
  await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(
    tx,
  );
}

/** Another reading from the same source, within a minute of this one. */
export function findTwin(db: Db, memberId: string, reading: BodyMetric) {
  const takenAt = Date.parse(reading.takenAt);
  return db
    .selectFrom("bodyMetric")
    .selectAll()
    .where("memberId", "=", memberId)
    .where("deletedAt", "is", null)
    .where("takenAt", ">=", new Date(takenAt - DUPLICATE_WITHIN))
    .where("takenAt", "<=", new Date(takenAt + DUPLICATE_WITHIN))
    .where("source", "=", reading.source)
    .where("id", "!=", reading.id)
    .executeTakeFirst();
}
