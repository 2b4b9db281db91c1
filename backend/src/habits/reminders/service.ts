import {
  changedReminders,
  USUAL_REMINDERS,
  type ReminderChange,
  type ReminderSettings,
} from "@gym/contract/habits/reminders";
import { transact } from "#platform/db/transaction";
import type { Platform } from "#platform/platform";
import {
  eraseSettings,
  findSettings,
  lockSettings,
  saveSettings,
} from "./repository";

export class ReminderService {
  constructor(private readonly platform: Platform) {
    platform.events.memberExporting.listen(
      "habits/reminders/service",
      async (memberId) => ({
        reminders: await this.get(memberId),
      }),
    );
    platform.events.memberErasing.listen(
      "habits/reminders/service",
      eraseSettings,
    );
  }

  async get(memberId: string): Promise<ReminderSettings> {
    return (await findSettings(this.platform.db, memberId)) ?? USUAL_REMINDERS;
  }

  change(memberId: string, change: ReminderChange): Promise<ReminderSettings> {
    return transact(this.platform.db, async (tx) => {
      const settings = changedReminders(
        await lockSettings(tx, memberId, USUAL_REMINDERS),
        change,
      );
      await saveSettings(tx, memberId, settings);
      return settings;
    });
  }

  async save(
    memberId: string,
    given: ReminderSettings,
  ): Promise<ReminderSettings> {
    const settings = {
      ...given,
      weekdays: [...new Set(given.weekdays)].sort(),
    };
    await saveSettings(this.platform.db, memberId, settings);
    return settings;
  }
}
