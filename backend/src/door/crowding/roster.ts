import { LONGEST_VISIT } from "@gym/contract/door/entry/visit";

/** One gym's open visits. Those past their time drop out when it is read, whether or not their rows are closed yet. */
export class Roster {
  private readonly entries = new Map<string, number>();
  private earliestEntry = Infinity;

  constructor(entries: Record<string, number> = {}) {
    for (const [visitId, at] of Object.entries(entries)) this.add(visitId, at);
  }

  add(visitId: string, entryAt: number): void {
    this.entries.set(visitId, entryAt);
    this.earliestEntry = Math.min(this.earliestEntry, entryAt);
  }

  remove(visitId: string): void {
    this.entries.delete(visitId);
  }

  count(now: number): number {
    const cutoff = now - LONGEST_VISIT;
    if (this.earliestEntry <= cutoff) this.dropEnteredBy(cutoff);
    return this.entries.size;
  }

  private dropEnteredBy(cutoff: number): void {
    this.earliestEntry = Infinity;
    for (const [visitId, entryAt] of this.entries) {
      if (entryAt <= cutoff) this.entries.delete(visitId);
      else this.earliestEntry = Math.min(this.earliestEntry, entryAt);
    }
  }
}
