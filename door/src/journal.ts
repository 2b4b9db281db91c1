import type { Direction, ScanReason } from "@gym/contract/door/entry/scan";
import { DAY } from "@gym/contract/platform/durations";
import { mkdir, readdir, rm } from "node:fs/promises";
import { join } from "node:path";
import { readStored, writeDurably } from "./disk";

/** As long as the server answers a repeated scan as it did the first time. */
const KEPT_FOR = DAY;

/** A code that this door has let through, or that the server has refused here for good. */
export interface SeenCode {
  id: string;
  token: string;
  direction: Direction;
  scanId: string;
  at: number;
  reason: ScanReason;
  /** Whether the server knows of the scan. */
  sent: boolean;
  /** An entry whose lock has yet to be worked. */
  unlockOwed: boolean;
}

/** The codes that the door has seen, a file for each, so that a scan costs the same after a week offline. */
export class Journal {
  private readonly codes = new Map<string, SeenCode>();

  private constructor(private readonly folder: string) {}

  static async open(folder: string): Promise<Journal> {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    const journal = new Journal(folder);
    for (const name of await readdir(folder)) {
      if (!name.endsWith(".json")) continue;
      const seen = await readStored<SeenCode>(join(folder, name));
      if (seen?.id) journal.codes.set(seen.id, seen);
    }
    return journal;
  }

  get(id: string): SeenCode | undefined {
    return this.codes.get(id);
  }

  /** Oldest first. */
  unsent(): SeenCode[] {
    return [...this.codes.values()]
      .filter(({ sent }) => !sent)
      .sort((a, b) => a.at - b.at);
  }

  latestTime(): number {
    return [...this.codes.values()].reduce(
      (latest, { at }) => Math.max(latest, at),
      0,
    );
  }

  /** Rejects, and keeps nothing, if the disk fails. */
  async store(seen: SeenCode): Promise<void> {
    await writeDurably(this.fileOf(seen.id), seen);
    this.codes.set(seen.id, seen);
  }

  /** For what the server knows too, so that a failing disk does not lock the door while the link is up. */
  async note(seen: SeenCode): Promise<void> {
    await this.store(seen).catch((error: unknown) => {
      console.error(`A scan could not be stored: ${String(error)}`);
      this.codes.set(seen.id, seen);
    });
  }

  async forgetOld(now: number): Promise<void> {
    for (const { id, sent, at } of this.codes.values()) {
      if (!sent || at > now - KEPT_FOR) continue;
      this.codes.delete(id);
      await rm(this.fileOf(id), { force: true });
    }
  }

  private fileOf(id: string): string {
    return join(this.folder, `${id}.json`);
  }
}
