import type { ReminderSettings } from "@gym/contract/habits/reminders";

declare module "#platform/db/tables" {
  interface Tables {
    reminderSetting: ReminderSettings & { memberId: string };
  }
}
