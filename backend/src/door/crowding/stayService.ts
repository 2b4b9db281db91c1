import { LONGEST_VISIT } from "@gym/contract/door/entry/visit";
import { DAY, HOUR } from "@gym/contract/platform/durations";
import type { LocationDirectory } from "#gyms";
import { saveState } from "#platform/db/serverState";
import type { Db } from "#platform/db/tables";
import { transact } from "#platform/db/transaction";
import type { Sweep } from "#platform/jobs/sweeper";
import type { Platform } from "#platform/platform";
import { startOfHour } from "../forecast/hours";
import {
  chainPattern,
  emptyTally,
  EVERYONE_SCANS,
  meanCount,
  patternOf,
  withFresh,
  type StayPattern,
  type Tally,
} from "./stayPattern";
import * as repository from "./stayRepository";

/** How much of the visits that were stored before any learning is read. */
const FIRST_LESSON = 7 * DAY;
const LONGEST_LESSON = 3 * HOUR;

/** Learns each hour how long each gym's members stay, and how often they do not scan out. */
export class StayService {
  readonly topic;
  readonly sweeps: Sweep[];
  private patterns = new Map<string, StayPattern>();
  private ofChain = EVERYONE_SCANS;

  constructor(
    private readonly platform: Platform,
    private readonly directory: LocationDirectory,
  ) {
    this.topic = platform.memory.topic("stays", {
      load: () => this.load(),
      recheckEvery: HOUR,
    });
    this.sweeps = [
      {
        name: "stays",
        nextDue: () => this.nextLesson(),
        run: (now) => this.learn(now),
      },
    ];
  }

  patternAt(locationId: string): StayPattern {
    return this.patterns.get(locationId) ?? this.ofChain;
  }

  /** Each gym's mean count in the hour from `at`, worked out from its visits. */
  async meanCounts(db: Db, locationIds: string[], at: Date) {
    const visits = await repository.visitsDuring(db, locationIds, at);
    return locationIds.map((id) => ({
      locationId: id,
      at,
      count: meanCount(visits.get(id) ?? [], this.patternAt(id), Number(at)),
    }));
  }

  hasLearnt(locationId: string): boolean {
    return this.patterns.has(locationId);
  }

  async isBehind(): Promise<boolean> {
    const due = await this.nextLesson();
    return due !== null && due <= this.platform.clock.now();
  }

  /** Adds visits that never were, for a demo gym. */
  async assume(tallies: Map<string, Tally>): Promise<void> {
    await this.add(this.platform.db, tallies);
    await this.announce();
  }

  /** A visit is learnt from once its four hours are up. Sooner, those that were scanned out would be too many. */
  private async nextLesson(): Promise<Date | null> {
    const exit = await repository.nextExit(this.platform.db);
    return exit && new Date(startOfHour(exit) + HOUR + LONGEST_VISIT);
  }

  private async learn(now: Date): Promise<number> {
    const learnt = await transact(this.platform.db, async (tx) => {
      const from = await repository.takeLearntUntil(tx, FIRST_LESSON);
      const exit = await repository.nextExit(tx);
      const until = new Date(
        Math.min(
          startOfHour(now) - LONGEST_VISIT,
          startOfHour(exit ?? from) + LONGEST_LESSON,
        ),
      );
      if (until <= from) return null;
      const tallies = await repository.tallyVisits(tx, from, until);
      await this.add(tx, tallies);
      await saveState(tx, repository.LEARNT_UNTIL, until.toISOString());
      return tallies;
    });
    if (learnt?.size) await this.announce();
    return learnt ? 1 : 0;
  }

  private async add(db: Db, fresh: Map<string, Tally>): Promise<void> {
    const old = await repository.readTallies(db, [...fresh.keys()]);
    await repository.saveTallies(
      db,
      [...fresh].map(([id, tally]) => [
        id,
        withFresh(old.get(id) ?? emptyTally(), tally),
      ]),
    );
  }

  private async announce(): Promise<void> {
    await this.load();
    this.topic.changed();
  }

  /** Demo gyms and real ones are two chains, so that invented visitors teach a real gym nothing. */
  private async load(): Promise<void> {
    const tallies = [...(await repository.readTallies(this.platform.db))];
    const patterns = new Map<string, StayPattern>();
    for (const simulated of [false, true]) {
      const gyms = tallies.filter(
        ([id]) => Boolean(this.directory.get(id)?.simulated) === simulated,
      );
      const chain = chainPattern(gyms.map(([, tally]) => tally));
      for (const [id, tally] of gyms) patterns.set(id, patternOf(tally, chain));
      if (!simulated) this.ofChain = chain;
    }
    this.patterns = patterns;
  }
}
