import {
  USUAL_REMINDERS,
  type ReminderSettings,
} from "@gym/contract/habits/reminders";
import type { Platform } from "#platform/platform";
import { eraseSettings, findSettings, saveSettings } from "./repository";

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
