import type { ReminderSettings } from "@gym/contract/habits/reminders";
import type { Db } from "#platform/db/tables";

export const findSettings = (db: Db, memberId: string) =>
  db
    .selectFrom("reminderSetting")
    .select(["weekdays", "time", "bookingReminder"])
    .where("memberId", "=", memberId)
    .executeTakeFirst();

/** Locks the member's settings, which become `initial` if there are none. */
export const lockSettings = (
  tx: Db,
  memberId: string,
  initial: ReminderSettings,
) =>
  tx
    .insertInto("reminderSetting")
    .values({ ...initial, memberId })
    .onConflict((conflict) =>
      conflict.column("memberId").doUpdateSet({ memberId }),
    )
    .returning(["weekdays", "time", "bookingReminder"])
    .executeTakeFirstOrThrow();

export async function saveSettings(
  db: Db,
  memberId: string,
  settings: ReminderSettings,
): Promise<void> {
  await db
    .insertInto("reminderSetting")
    .values({ ...settings, memberId })
    .onConflict((conflict) => conflict.column("memberId").doUpdateSet(settings))
    .execute();
}

export async function eraseSettings(db: Db, memberId: string): Promise<void> {
  await db
    .deleteFrom("reminderSetting")
    .where("memberId", "=", memberId)
    .execute();
}
