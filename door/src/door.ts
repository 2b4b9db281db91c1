import { parseCode, type ParsedCode } from "@gym/contract/door/entry/code";
import {
  gateRoutes,
  opensDoor,
  type Scan,
  type ScanReason,
} from "@gym/contract/door/entry/scan";
import { SECOND } from "@gym/contract/platform/durations";
import { hash, randomUUID } from "node:crypto";
import { join } from "node:path";
import { Journal, type SeenCode } from "./journal";
import { ANSWER_WITHIN, Link, type LinkOptions } from "./link";
import type { Lock } from "./lock";
import { offlineVerdict } from "./offlineVerdict";
import { DoorState } from "./state";
import { Sync } from "./sync";
import { Turns } from "./turns";

/** A code that was judged in its last moment still opens. An old answer that the server repeats does not. */
const UNLOCK_GRACE = 5 * SECOND;
/** The server's refusals that the door could not work out by itself, and that will not change. */
const DEAD_CODE: ScanReason[] = [
  "code_replaced",
  "code_used",
  "membership_inactive",
];

/** The door has no link and no rules, or its key is refused, so it can give no verdict. */
export class CannotJudge extends Error {}

export interface DoorOptions extends LinkOptions {
  dataDir: string;
  lock: Lock;
}

type Attempt = Required<Scan> & { id: string };

/** Judges scans, by the server if it answers in time and otherwise by itself, and works the lock. */
export class Door {
  private readonly link: Link;
  private readonly sync: Sync;
  private readonly turns = new Turns();

  private constructor(
    private readonly options: DoorOptions,
    private readonly state: DoorState,
    private readonly journal: Journal,
  ) {
    state.clock.reach(journal.latestTime());
    this.link = new Link(options, state);
    this.sync = new Sync(this.link, state, journal, {
      workLock: () => this.workLock(),
      markSent: (id) =>
        this.turns.take(id, () =>
          journal.note({ ...journal.get(id)!, sent: true }),
        ),
    });
  }

  static async open(options: DoorOptions): Promise<Door> {
    const journal = await Journal.open(join(options.dataDir, "scans"));
    return new Door(options, await DoorState.open(options.dataDir), journal);
  }

  async start(): Promise<void> {
    await this.freshRules();
    this.sync.start();
  }

  async stop(): Promise<void> {
    await this.sync.stop();
    await this.state.save();
  }

  get status() {
    return {
      linked: this.sync.linked,
      keyRefused: this.link.keyRefused,
      worksOffline: this.state.facts.rules !== null,
      lockWorked: this.state.facts.lockWorked,
      unsentScans: this.journal.unsent().length,
    };
  }

  get rules() {
    return this.state.facts.rules;
  }

  /** The server's rules if it answers soon, and otherwise the last that it gave. */
  async freshRules() {
    await this.link.refreshRules(ANSWER_WITHIN).catch(() => undefined);
    return this.rules;
  }

  async scan(scan: Scan): Promise<ScanReason> {
    const code = parseCode(scan.token);
    if (!code) return "code_invalid";
    const attempt: Attempt = {
      id: hash("sha256", code.text, "hex"),
      token: code.text,
      direction: scan.direction,
      scanId: scan.scanId ?? randomUUID(),
    };
    return this.turns.take(attempt.id, () => this.admit(code, attempt));
  }

  private async admit(code: ParsedCode, attempt: Attempt): Promise<ScanReason> {
    if (this.link.keyRefused && !(await this.freshRules()))
      throw new CannotJudge();
    const earlier = this.journal.get(attempt.id);
    if (earlier && !opensDoor(earlier.reason)) return earlier.reason;
    // An entry that a crash or the lock cut short is finished by whoever shows the code again.
    const isRepeat =
      earlier?.direction === attempt.direction &&
      (earlier.scanId === attempt.scanId || earlier.unlockOwed);
    if (earlier && !isRepeat) return "code_used";

    const seen = earlier ?? (await this.judge(code, attempt));
    if (!seen.unlockOwed) return seen.reason;
    if (code.expiresAt + UNLOCK_GRACE <= this.state.clock.now())
      return "code_expired";
    if (!(await this.workLock())) return "lock_failed";
    await this.journal.note({ ...seen, ...attempt, unlockOwed: false });
    return seen.reason;
  }

  /** Whatever may open the door is on disk before this returns. */
  private async judge(code: ParsedCode, attempt: Attempt): Promise<SeenCode> {
    const { id, ...scan } = attempt;
    const { clock } = this.state;
    const askedAt = performance.now();
    const verdict = await this.link
      .call(gateRoutes.scan, scan, ANSWER_WITHIN)
      .catch(() => null);
    const seenAs = (reason: ScanReason): SeenCode => ({
      ...attempt,
      at: clock.now() - Math.round(performance.now() - askedAt),
      reason,
      sent: verdict !== null,
      unlockOwed: reason === "entered",
    });

    if (verdict) {
      const seen = seenAs(verdict.reason);
      if (verdict.open || DEAD_CODE.includes(verdict.reason))
        await this.journal.note(seen);
      return seen;
    }

    if (!this.rules) throw new CannotJudge();
    const seen = seenAs(
      offlineVerdict(code, scan.direction, this.rules, clock),
    );
    if (opensDoor(seen.reason)) await this.journal.store(seen);
    // Or a power cut could turn the clock back to a time at which the code was alive.
    if (seen.reason === "code_expired") await this.state.save();
    this.sync.soon();
    return seen;
  }

  private async workLock(): Promise<boolean> {
    const lockWorked = await this.options.lock().then(
      () => true,
      (error: unknown) => {
        console.error(`The lock failed: ${String(error)}`);
        return false;
      },
    );
    if (lockWorked !== this.state.facts.lockWorked)
      void this.state.change({ lockWorked }).then(() => this.sync.soon());
    return lockWorked;
  }
}
