import type { Caution } from "@gym/contract/booking/cautions";
import type { Insertable } from "kysely";
import type { Db, Tables } from "#platform/db/tables";

export const editedCautions = (db: Db) =>
  db.selectFrom("boothCaution").select(["type", "texts", "version"]).execute();

/** False if that version or a later one is already stored. */
export async function saveCaution(
  db: Db,
  { type, texts, version }: Caution,
): Promise<boolean> {
  const wording = { texts: JSON.stringify(texts), version };
  const saved = await db
    .insertInto("boothCaution")
    .values({ type, ...wording })
    .onConflict((conflict) =>
      conflict
        .column("type")
        .doUpdateSet(wording)
        .where("boothCaution.version", "<", version),
    )
    .returning("type")
    .executeTakeFirst();
  return saved !== undefined;
}

export const readingsOf = (db: Db, memberIds: string[]) =>
  db
    .selectFrom("cautionReading")
    .selectAll()
    .where("memberId", "in", memberIds)
    .orderBy("readAt")
    .execute();

/** A repeat keeps the time of the first reading. */
export async function saveReading(
  db: Db,
  reading: Insertable<Tables["cautionReading"]>,
): Promise<void> {
  const { version, readAt } = reading;
  await db
    .insertInto("cautionReading")
    .values(reading)
    .onConflict((conflict) =>
      conflict
        .columns(["memberId", "type"])
        .doUpdateSet({ version, readAt })
        .where("cautionReading.version", "<", version),
    )
    .execute();
}

export async function deleteReadingsOf(
  db: Db,
  memberId: string,
): Promise<void> {
  await db
    .deleteFrom("cautionReading")
    .where("memberId", "=", memberId)
    .execute();
}
