import type { StepDay } from "@gym/contract/habits/body/steps";
import { calendarDate } from "@gym/contract/platform/fields";
import type { Page } from "@gym/contract/platform/paging";
import type { LogRange } from "@gym/contract/habits/logs/logRoutes";
import type { Platform } from "#platform/platform";
import { readCursor, toPage } from "#platform/http/paging";
import { addDays, localDayAt } from "#platform/time/localDay";
import * as repository from "./stepRepository";

export class StepService {
  constructor(private readonly platform: Platform) {
    platform.events.memberExporting.listen(
      "habits/body/stepService",
      async (memberId) => ({
        steps: await repository.listEveryValue(platform.db, memberId),
      }),
    );
    platform.events.memberErasing.listen(
      "habits/body/stepService",
      (tx, memberId) => repository.eraseSteps(tx, memberId),
    );
  }

  async set(memberId: string, day: StepDay): Promise<StepDay> {
    const { db, clock, settings } = this.platform;
    const receivedAt = clock.now();
    const today = localDayAt(settings.CHAIN_TIME_ZONE, receivedAt).date;
    await repository.replaceSteps(db, {
      ...day,
      memberId,
      receivedAt,
      timelySteps: today <= addDays(day.date, 1) ? day.steps : null,
    });
    return day;
  }

  removeTyped(memberId: string, date: string): Promise<void> {
    return repository.deleteTypedSteps(this.platform.db, memberId, date);
  }

  async list(
    memberId: string,
    { from, to, cursor, limit }: LogRange,
  ): Promise<Page<StepDay>> {
    const days = await repository.listShown(this.platform.db, memberId, {
      from,
      to,
      before: readCursor(cursor, calendarDate),
      limit: limit + 1,
    });
    return toPage(
      days,
      limit,
      ({ date }) => date,
      (day) => day,
    );
  }
}
