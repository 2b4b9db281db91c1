import type { ReminderSettings } from "@gym/contract/reminders/reminders";

declare module "../db/tables" {
  interface Tables {
    reminderSetting: ReminderSettings & { memberId: string };
  }
}
