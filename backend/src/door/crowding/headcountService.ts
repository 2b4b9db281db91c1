import { MINUTE } from "@gym/contract/platform/durations";
import type { Platform } from "#platform/platform";
import type { LocationDirectory } from "#gyms";
import { readOpenVisits } from "./headcountRepository";
import { Roster } from "./roster";
import { readHabits } from "./stayRepository";
import type { StayService } from "./stayService";

const GYMS_PER_READ = 100;
/** A new visit counts in full for its first minutes, so the door need not wait for its member's habit. */
const HABITS_AFTER_MILLISECONDS = 100;

type Change = [locationId: string, apply: (roster: Roster) => void];

/** Every gym's open visits, in memory. This process's own changes apply at once; another's are read back. */
export class HeadcountService {
  /** Its keys are gyms' ids. */
  readonly topic;
  private readonly rosters = new Map<string, Roster>();
  private readonly outdated = new Set<string>();
  private reading: Promise<void> = Promise.resolve();
  /** What changed here during the read in flight, which may be too early to have seen it. */
  private changesDuringRead: Change[] | null = null;
  private habitsTimer?: NodeJS.Timeout;

  constructor(
    private readonly platform: Platform,
    private readonly directory: LocationDirectory,
    private readonly stays: StayService,
  ) {
    this.topic = platform.memory.topic("headcount", {
      load: (ids) => this.reload(ids),
      recheckEvery: MINUTE,
    });
    stays.topic.onChange(() => this.readHabitsSoon([...this.rosters.keys()]));
  }

  stop(): Promise<void> {
    clearTimeout(this.habitsTimer);
    return this.reading;
  }

  /** The people inside, as well as it can be known. */
  estimate(locationId: string, now: number): number {
    const pattern = this.stays.patternAt(locationId);
    return this.rosters.get(locationId)?.estimate(now, pattern) ?? 0;
  }

  /** The open visits. */
  count(locationId: string, now: number): number {
    return this.rosters.get(locationId)?.count(now) ?? 0;
  }

  /** Call once the visit has committed. */
  opened(locationId: string, visitId: string, entryAt: Date): void {
    this.change(locationId, (roster) => roster.add(visitId, Number(entryAt)));
    this.readHabitsSoon([locationId]);
  }

  closed(locationId: string, visitId: string): void {
    this.change(locationId, (roster) => roster.remove(visitId));
  }

  /** Reads run one at a time, so an older one never overwrites a newer. */
  reload(ids = this.directory.all().map(({ id }) => id)): Promise<void> {
    for (const id of ids) this.outdated.add(id);
    const read = this.reading.then(() => this.readOutdated());
    this.reading = read.catch(() => undefined);
    return read;
  }

  private change(...change: Change): void {
    const [locationId, apply] = change;
    const roster = this.rosters.get(locationId) ?? new Roster();
    this.rosters.set(locationId, roster);
    apply(roster);
    this.changesDuringRead?.push(change);
    this.topic.changed(locationId);
  }

  private readonly heedsHabits = (locationId: string) => {
    const { missedShare, habitStrength } = this.stays.patternAt(locationId);
    return missedShare > 0 && habitStrength > 0;
  };

  private readHabitsSoon(locationIds: string[]): void {
    for (const id of locationIds.filter(this.heedsHabits)) {
      this.outdated.add(id);
      this.habitsTimer ??= setTimeout(() => {
        this.habitsTimer = undefined;
        this.reload([]).catch((err: unknown) =>
          this.platform.log.warn({ err }, "Members' habits were not read"),
        );
      }, HABITS_AFTER_MILLISECONDS).unref();
    }
  }

  private async readOutdated(): Promise<void> {
    const ids = [...this.outdated];
    this.outdated.clear();
    while (ids.length > 0) await this.read(ids.splice(0, GYMS_PER_READ));
  }

  private async read(ids: string[]): Promise<void> {
    const changes: Change[] = (this.changesDuringRead = []);
    try {
      const rows = await readOpenVisits(this.platform.db, ids);
      const entries = new Map(rows.map((row) => [row.locationId, row.entries]));
      for (const id of ids)
        this.rosters.set(id, new Roster(entries.get(id), this.rosters.get(id)));
      for (const [id, apply] of changes)
        if (ids.includes(id)) apply(this.rosters.get(id)!);
    } finally {
      this.changesDuringRead = null;
    }
    const unknown = ids
      .filter(this.heedsHabits)
      .flatMap((id) => this.rosters.get(id)!.withoutHabit());
    for (const visit of await readHabits(this.platform.db, unknown))
      this.rosters.get(visit.locationId)!.setHabit(visit.id, visit);
  }
}
