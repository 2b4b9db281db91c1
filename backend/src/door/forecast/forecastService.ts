import type { CrowdLevel } from "@gym/contract/door/crowding/occupancy";
import type { CrowdOutlook } from "@gym/contract/door/crowding/outlook";
import type { GymLocation } from "@gym/contract/gyms/location";
import type { Platform } from "#platform/platform";
import type { LocationDirectory } from "#gyms";
import { calendarOf, weekdayLike } from "./calendar";
import { HISTORY_KEPT_FOR, type CrowdHistoryService } from "./historyService";
import { startOfHour } from "./hours";
import { banded, crowdPoint, outlookFrom } from "./outlook";
import { USUAL_SPAN, usualWeek } from "./usualWeek";

const MOST_GYMS_KEPT = 20_000;
const TOO_LITTLE_HISTORY: CrowdOutlook = {
  usual: null,
  soFar: [],
  forecast: [],
  quietest: [],
};

/** When to go. A gym's answers are worked out when first asked for, and stand until the hour, the gym or the history changes. */
export class ForecastService {
  private readonly usualOf;
  private readonly outlookOf;

  constructor(
    private readonly platform: Platform,
    private readonly directory: LocationDirectory,
    private readonly history: CrowdHistoryService,
  ) {
    this.usualOf = this.hourly(async (gym) =>
      usualWeek(
        await this.readings(gym, USUAL_SPAN),
        await calendarOf(gym.timeZone),
      ),
    );
    this.outlookOf = this.hourly((gym) => this.workOutOutlook(gym));
  }

  /** Loading the holidays holds the process up, so it is done before the first request. */
  async start(): Promise<void> {
    const zones = new Set(this.directory.all().map((gym) => gym.timeZone));
    const now = this.platform.clock.now().getTime();
    for (const zone of zones) (await calendarOf(zone))(now);
  }

  async outlook(locationId: string): Promise<CrowdOutlook> {
    return this.outlookOf(await this.directory.require(locationId));
  }

  /** The usual level at that hour of the week, or null when it is not known. */
  async expectedLevel(
    locationId: string,
    at: Date | number,
  ): Promise<CrowdLevel | null> {
    const gym = await this.directory.require(locationId);
    const usual = await this.usualOf(gym);
    if (!usual) return null;
    const time = (await calendarOf(gym.timeZone))(startOfHour(at));
    const count = usual[weekdayLike(time) * 24 + time.hour];
    return count === undefined ? null : crowdPoint(count, gym.capacity).level;
  }

  private async workOutOutlook(gym: GymLocation): Promise<CrowdOutlook> {
    const usual = await this.usualOf(gym);
    if (!usual) return TOO_LITTLE_HISTORY;
    return outlookFrom({
      gym,
      usual,
      calendar: await calendarOf(gym.timeZone),
      readings: await this.readings(gym, HISTORY_KEPT_FOR),
      thisHour: startOfHour(this.platform.clock.now()),
    });
  }

  private async readings(gym: GymLocation, span: number) {
    const readings = await this.history.read(gym.id, span);
    return readings.map(({ at, count }) => ({ at, count: banded(count) }));
  }

  private hourly<Value>(workOut: (gym: GymLocation) => Promise<Value>) {
    const recall = this.history.topic.cache<Value>(MOST_GYMS_KEPT);
    return (gym: GymLocation): Promise<Value> => {
      const hour = startOfHour(this.platform.clock.now());
      return recall(gym.id, () => workOut(gym), `${hour} ${gym.version}`);
    };
  }
}
