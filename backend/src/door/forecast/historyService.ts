import { DAY, HOUR, MINUTE } from "@gym/contract/platform/durations";
import { FRESH_FOR } from "@gym/contract/door/crowding/occupancy";
import { LONGEST_VISIT } from "@gym/contract/door/entry/visit";
import type { GymLocation } from "@gym/contract/gyms/location";
import type { Platform } from "#platform/platform";
import type { CrowdingService } from "../crowding/crowdingService";
import type { Db } from "#platform/db/tables";
import { transact } from "#platform/db/transaction";
import { found } from "#platform/http/apiError";
import { rowSweep } from "#platform/jobs/rowSweep";
import type { Sweep } from "#platform/jobs/sweeper";
import type { LocationDirectory } from "#gyms";
import { after } from "#platform/time/clock";
import type { StayService } from "../crowding/stayService";
import { hoursFrom, openShare, startOfHour } from "./hours";
import * as repository from "./repository";
import type { HourlyCount, Reading } from "./repository";

export const HISTORY_KEPT_FOR = 26 * 7 * DAY;
const CHECK_EVERY = 5 * MINUTE;
/** Each gym's hourly mean count, for the open hours throughout which its gates were live. */
export class CrowdHistoryService {
  readonly topic;
  readonly sweeps: Sweep[];

  constructor(
    private readonly platform: Platform,
    private readonly directory: LocationDirectory,
    private readonly crowding: CrowdingService,
    private readonly stays: StayService,
  ) {
    this.topic = platform.memory.topic("crowd history", { recheckEvery: HOUR });
    this.sweeps = [
      // Due only while some gym is live, so a clock jump steps through ten minutes of it at most.
      {
        name: "crowd coverage",
        nextDue: () => this.nextCheck(),
        run: (now) => transact(platform.db, (tx) => this.check(tx, now)),
      },
      rowSweep(platform, {
        name: "crowd history",
        table: "crowdCoverage",
        key: "locationId",
        dueAt: "checkedAt",
        where: repository.COVERS_AN_HOUR,
        batch: 5000,
        work: (tx, ids) => this.record(tx, ids),
      }),
      this.reworkSweep(),
    ];
    platform.events.scannedLate.listen(
      "door/forecast/historyService",
      (tx, { at }) => {
        const now = platform.clock.now();
        const hours = hoursFrom(startOfHour(at), LONGEST_VISIT / HOUR + 1)
          .filter((hour) => hour < startOfHour(now))
          .map((hour) => new Date(hour));
        return repository.addRework(tx, hours, after(now, MINUTE));
      },
    );
  }

  /** The finished hours of about the last `span` milliseconds, oldest first. */
  async read(locationId: string, span: number): Promise<Reading[]> {
    const { db, clock } = this.platform;
    const now = clock.now();
    const hours = await repository.readHours(db, locationId, after(now, -span));
    return hours.filter(({ at }) => at < startOfHour(now));
  }

  async latestHour(locationId: string): Promise<Date | null> {
    const latest = (await this.read(locationId, HISTORY_KEPT_FOR)).at(-1);
    return latest ? new Date(latest.at) : null;
  }

  /** Replaces whatever was stored for these hours. */
  async store(hours: HourlyCount[], db = this.platform.db): Promise<void> {
    await repository.saveHours(db, hours);
    this.topic.changed(undefined, db);
  }

  /** As the public sees it, or an hour that appeared in the chart would betray a scan. */
  private readonly isLive = ({ id }: GymLocation) =>
    this.crowding.publicOccupancy(id).level !== null;

  private async nextCheck(): Promise<Date | null> {
    const last = await repository.lastCheck(this.platform.db);
    if (last) return after(last, CHECK_EVERY - (last.getTime() % CHECK_EVERY));
    return this.directory.all().some(this.isLive) ? new Date(0) : null;
  }

  /** A gym that is not live, or was not checked in time, starts its coverage again. */
  private async check(tx: Db, now: Date): Promise<number> {
    const before = await repository.takeCoverage(tx);
    const coveredSince = new Map(
      before
        .filter(({ checkedAt }) => after(checkedAt, FRESH_FOR) >= now)
        .map(({ locationId, since }) => [locationId, since]),
    );
    const live = this.directory.all().filter(this.isLive);
    await repository.insertCoverage(
      tx,
      live.map((gym) => ({
        locationId: gym.id,
        since: coveredSince.get(gym.id) ?? now,
        checkedAt: now,
      })),
    );
    return Math.max(before.length, live.length);
  }

  private async record(tx: Db, gymIds: string[]): Promise<void> {
    const at = after(await repository.restartCoverage(tx, gymIds), -HOUR);
    const ids = gymIds.filter(
      (id) => openShare(found(this.directory.get(id)), Number(at)) > 0,
    );
    await this.count(tx, ids, at);
    await repository.deleteDaysBefore(tx, ids, after(at, -HISTORY_KEPT_FOR));
  }

  private async count(tx: Db, gymIds: string[], at: Date): Promise<void> {
    if (gymIds.length === 0) return;
    await this.store(await this.stays.meanCounts(tx, gymIds, at), tx);
  }

  /** Counts stored hours again. After an upgrade it waits until the stays have been learnt. */
  private reworkSweep(): Sweep {
    const sweep = rowSweep(this.platform, {
      name: "crowd rework",
      table: "crowdRework",
      key: "id",
      dueAt: "dueAt",
      batch: 6,
      gentleBatch: 1,
      work: async (tx, ids) => {
        for (const hour of await repository.takeRework(tx, ids))
          await this.count(tx, await repository.gymsRecordedAt(tx, hour), hour);
      },
    });
    const firstDue = sweep.nextDue.bind(sweep);
    sweep.nextDue = async () => {
      const due = await firstDue();
      return due && !(await this.stays.isBehind()) ? due : null;
    };
    return sweep;
  }
}
