import type { DoorRules } from "@gym/contract/door/program";
import { join } from "node:path";
import { DoorClock, type SavedClock } from "./clock";
import { readStored, writeDurably } from "./disk";
import { Turns } from "./turns";

interface Facts {
  /** The last that the server gave; null before it has, and once it has refused the key. */
  rules: DoorRules | null;
  /** Whether the lock worked when it was last tried. */
  lockWorked: boolean | null;
}

/** What the door must still know after a restart with no link. */
export class DoorState {
  private readonly turns = new Turns();

  private constructor(
    private readonly file: string,
    readonly clock: DoorClock,
    readonly facts: Facts,
  ) {}

  static async open(folder: string): Promise<DoorState> {
    const file = join(folder, "door.json");
    const saved = await readStored<Facts & { clock: SavedClock }>(file);
    return new DoorState(file, new DoorClock(saved?.clock), {
      rules: saved?.rules ?? null,
      lockWorked: saved?.lockWorked ?? null,
    });
  }

  async change(changes: Partial<Facts>): Promise<void> {
    const before = JSON.stringify(this.facts);
    if (JSON.stringify(Object.assign(this.facts, changes)) !== before)
      await this.save();
  }

  /** Never fails: the door carries on from memory. */
  save(): Promise<void> {
    return this.turns
      .take(this.file, () =>
        writeDurably(this.file, { ...this.facts, clock: this.clock.toSaved() }),
      )
      .catch((error: unknown) =>
        console.error(`${this.file} could not be written: ${String(error)}`),
      );
  }
}
