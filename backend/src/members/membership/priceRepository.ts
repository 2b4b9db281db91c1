import type { Db } from "#platform/db/tables";
import type { PriceChangeRow } from "./tables";

export const listChanges = (db: Db): Promise<PriceChangeRow[]> =>
  db.selectFrom("priceChange").selectAll().orderBy("startsAt").execute();

/** Replaces the change of the same date. Returns nothing for a repeat. */
export function saveChange(db: Db, change: Omit<PriceChangeRow, "id">) {
  return db
    .insertInto("priceChange")
    .values(change)
    .onConflict((conflict) =>
      conflict
        .column("startsAt")
        .doUpdateSet(change)
        .where("priceChange.price", "<>", change.price),
    )
    .returningAll()
    .executeTakeFirst();
}

export function deleteChange(db: Db, id: string) {
  return db
    .deleteFrom("priceChange")
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirst();
}
