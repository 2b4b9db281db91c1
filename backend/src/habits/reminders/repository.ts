import type { ReminderSettings } from "@gym/contract/habits/reminders";
import type { Db } from "#platform/db/tables";

export const findSettings = (db: Db, memberId: string) =>
  db
    .selectFrom("reminderSetting")
    .select(["weekdays", "time", "bookingReminder"])
    .where("memberId", "=", memberId)
    .executeTakeFirst();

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
