import {
  USUAL_REMINDERS,
  type ReminderSettings,
} from "@gym/contract/reminders/reminders";
import type { MemberService } from "../accounts/memberService";
import type { Platform } from "../app/platform";
import { eraseSettings, findSettings, saveSettings } from "./repository";

export class ReminderService {
  constructor(
    private readonly platform: Platform,
    members: MemberService,
  ) {
    members.exporting.listen(async (memberId) => ({
      reminders: await this.get(memberId),
    }));
    members.erasing.listen(eraseSettings);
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
