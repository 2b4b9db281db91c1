import { sql, type Insertable } from "kysely";
import type { Db, Tables } from "#platform/db/tables";

export const activeStaff = (tx: Db) =>
  tx
    .selectFrom("staffUser")
    .select(["email", "role", "alertsByEmail", "alertPhone"])
    .where("active", "=", true)
    .execute();

export const markAnnounced = (tx: Db, ids: string[]) =>
  tx
    .updateTable("alert")
    .set({ announced: true })
    .where("id", "in", ids)
    .execute();

export async function insertMessages(
  tx: Db,
  messages: Insertable<Tables["alertMessage"]>[],
): Promise<void> {
  if (messages.length > 0)
    await tx.insertInto("alertMessage").values(messages).execute();
}

/** Sets each message's next try, in case this one fails: after a minute, then twice as long each time, up to about an hour. */
export const claimMessages = (tx: Db, ids: string[], now: Date) =>
  tx
    .updateTable("alertMessage")
    .from("alert")
    .set({
      tries: sql`tries + 1`,
      sendAt: sql`${now}::timestamptz + interval '1 minute' * 2 ^ least(tries, 6)`,
    })
    .whereRef("alert.id", "=", "alertMessage.alertId")
    .where("alertMessage.id", "in", ids)
    .returning([
      "alertMessage.id",
      "channel",
      "recipient",
      "tries",
      "texts",
      "locationId",
      sql<boolean>`cleared_at is null and closed_at is null`.as("isOpen"),
    ])
    .execute();

export type Message = Awaited<ReturnType<typeof claimMessages>>[number];

export const deleteMessage = (db: Db, id: string) =>
  db.deleteFrom("alertMessage").where("id", "=", id).execute();
