import { LONGEST_VISIT } from "@gym/contract/door/entry/visit";
import { SECOND } from "@gym/contract/platform/durations";
import { chanceInside, type Habit, type StayPattern } from "./stayPattern";

/** The estimate moves with time in steps of this, at the same instants on every process. */
const TICK = 10 * SECOND;

interface OpenVisit {
  entryAt: number;
  habit?: Habit;
}

/** One gym's open visits. Those past their time drop out when it is read, whether or not their rows are closed yet. */
export class Roster {
  private readonly visits = new Map<string, OpenVisit>();
  private earliestEntry = Infinity;
  private known?: { tick: number; pattern: StayPattern; people: number };

  /** Keeps the habits that the roster `before` had found. */
  constructor(entries: Record<string, number> = {}, before?: Roster) {
    for (const [visitId, at] of Object.entries(entries))
      this.add(visitId, at, before?.visits.get(visitId)?.habit);
  }

  add(visitId: string, entryAt: number, habit?: Habit): void {
    this.visits.set(visitId, { entryAt, habit });
    this.earliestEntry = Math.min(this.earliestEntry, entryAt);
    this.known = undefined;
  }

  remove(visitId: string): void {
    this.visits.delete(visitId);
    this.known = undefined;
  }

  withoutHabit(): string[] {
    return [...this.visits].flatMap(([id, { habit }]) => (habit ? [] : id));
  }

  setHabit(visitId: string, habit: Habit): void {
    const visit = this.visits.get(visitId);
    if (visit) this.add(visitId, visit.entryAt, habit);
  }

  count(now: number): number {
    const cutoff = now - LONGEST_VISIT;
    if (this.earliestEntry <= cutoff) this.dropEnteredBy(cutoff);
    return this.visits.size;
  }

  /** The people inside: each open visit counts by the chance that its member is still there. */
  estimate(now: number, pattern: StayPattern): number {
    const open = this.count(now);
    if (pattern.missedShare === 0) return open;
    const tick = now - (now % TICK);
    if (this.known?.tick !== tick || this.known.pattern !== pattern) {
      let people = 0;
      for (const { entryAt, habit } of this.visits.values())
        people += chanceInside(pattern, tick - entryAt, habit);
      this.known = { tick, pattern, people: Math.round(people) };
    }
    return this.known.people;
  }

  private dropEnteredBy(cutoff: number): void {
    this.earliestEntry = Infinity;
    for (const [visitId, { entryAt }] of this.visits) {
      if (entryAt <= cutoff) this.remove(visitId);
      else this.earliestEntry = Math.min(this.earliestEntry, entryAt);
    }
  }
}
