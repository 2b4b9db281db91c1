import type { StepDay } from "@gym/contract/body/steps";
import { calendarDate } from "@gym/contract/core/fields";
import type { Page } from "@gym/contract/core/paging";
import type { LogRange } from "@gym/contract/memberLogs/logRoutes";
import type { MemberService } from "../accounts/memberService";
import type { Platform } from "../app/platform";
import { readCursor, toPage } from "../http/paging";
import { addDays, localDayAt } from "../time/localDay";
import * as repository from "./stepRepository";

export class StepService {
  constructor(
    private readonly platform: Platform,
    members: MemberService,
  ) {
    members.exporting.listen(async (memberId) => ({
      steps: await repository.listEveryValue(platform.db, memberId),
    }));
    members.erasing.listen((tx, memberId) =>
      repository.eraseSteps(tx, memberId),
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
