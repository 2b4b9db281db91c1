import type { CrowdLevel } from "@gym/contract/door/crowding/occupancy";
import type { CrowdOutlook } from "@gym/contract/door/crowding/outlook";
import type { GymLocation } from "@gym/contract/gyms/location";
import { DAY } from "@gym/contract/platform/durations";
import type { Platform } from "#platform/platform";
import type { LocationDirectory } from "#gyms";
import { after } from "#platform/time/clock";
import { calendarOf, weekdayLike } from "./calendar";
import { chainCount, CrowdRecord } from "./crowdRecord";
import { HISTORY_KEPT_FOR, type CrowdHistoryService } from "./historyService";
import { startOfHour } from "./hours";
import { banded, crowdPoint, learn, outlookFrom } from "./outlook";
import * as repository from "./repository";
import { USUAL_SPAN, usualWeek } from "./usualWeek";

const MOST_GYMS_KEPT = 20_000;
const MOST_ZONES_KEPT = 50;
/** So many gyms stand for the chain: more would add little but reading. */
const GYMS_BORROWED_FROM = 30;
/** The counted hours that a forecast needs: a few to tell a gym's size, and two days of the chain's for the shape. */
const FEWEST_HOURS = { own: 6, chain: 48 };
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
  private readonly chains;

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
    this.chains = history.topic.cache<CrowdRecord>(MOST_ZONES_KEPT);
    this.outlookOf = this.hourly((gym) => this.workOutOutlook(gym));
  }

  /** Loading the holidays holds the process up, so it is done before the first request. */
  async start(): Promise<void> {
    const zones = new Set(this.directory.all().map((gym) => gym.timeZone));
    const now = this.platform.clock.now().getTime();
    for (const zone of zones) {
      const calendar = await calendarOf(zone);
      // They are worked out a year at a time, and the history may begin in last year.
      calendar(now - HISTORY_KEPT_FOR);
      calendar(now);
    }
  }

  async outlook(locationId: string): Promise<CrowdOutlook> {
    return this.outlookOf(await this.directory.require(locationId));
  }

  /** The gym's own usual level at that hour of the week, or null when it is not known. */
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
    const { db, clock } = this.platform;
    const thisHour = startOfHour(clock.now());
    const readings = await this.readings(gym, HISTORY_KEPT_FOR);
    if (readings.length < FEWEST_HOURS.own) return TOO_LITTLE_HISTORY;
    const chain = await this.chains(
      `${gym.timeZone} ${gym.simulated}`,
      () => this.workOutChain(gym),
      thisHour,
    );
    if (chain.past.length < FEWEST_HOURS.chain) return TOO_LITTLE_HISTORY;
    const calendar = await calendarOf(gym.timeZone);
    return outlookFrom({
      gym,
      calendar,
      readings,
      thisHour,
      usual: await this.usualOf(gym),
      record: await learn(
        new CrowdRecord(calendar, chain, gym.capacity),
        readings,
      ),
      bookings: await repository.readBookings(
        db,
        gym.id,
        new Date(readings[0]!.at),
      ),
    });
  }

  /** The gyms that share this one's time zone, taken together. Demo gyms and real ones are kept apart. */
  private async workOutChain(gym: GymLocation): Promise<CrowdRecord> {
    const { db, clock } = this.platform;
    const lately = after(clock.now(), -14 * DAY);
    const hours = new Map<number, { count: number; capacity: number }[]>();
    for (const id of await repository.countedGyms(
      db,
      gym,
      lately,
      GYMS_BORROWED_FROM,
    )) {
      const other = await this.directory.require(id);
      for (const { at, count } of await this.readings(
        other,
        HISTORY_KEPT_FOR,
      )) {
        if (!hours.has(at)) hours.set(at, []);
        hours.get(at)!.push({ count, capacity: other.capacity });
      }
    }
    return learn(
      new CrowdRecord(await calendarOf(gym.timeZone)),
      [...hours]
        .map(([at, gyms]) => ({ at, count: chainCount(gyms) }))
        .sort((a, b) => a.at - b.at),
    );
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
