import { gateRoutes, HEARTBEAT_EVERY } from "@gym/contract/door/entry/scan";
import { doorProgramRoutes as routes } from "@gym/contract/door/program";
import { SECOND } from "@gym/contract/platform/durations";
import { setTimeout as sleep } from "node:timers/promises";
import type { Journal, SeenCode } from "./journal";
import { ANSWER_WITHIN, Refusal, type Link } from "./link";
import type { DoorState } from "./state";

/** Uneven, so that a chain's doors do not all come back in the same moment. */
const retryDelay = () => (1 + Math.random()) * SECOND;

const pause = (milliseconds: number, { signal }: AbortController) =>
  sleep(Math.max(0, milliseconds), undefined, { signal }).catch(
    () => undefined,
  );

interface DoorActions {
  workLock(): Promise<boolean>;
  markSent(id: string): Promise<void>;
}

/** What the door does between scans: heartbeats, the scans that are waiting, fresh rules, and unlocks from staff. */
export class Sync {
  linked = false;
  private readonly stopping = new AbortController();
  private waking = new AbortController();
  private stream?: AbortController;
  private loops: Promise<void>[] = [];
  private nextHeartbeat = 0;
  private nextSave = 0;
  private reportedLock: boolean | null = null;
  private lastTrouble = "";

  constructor(
    private readonly link: Link,
    private readonly state: DoorState,
    private readonly journal: Journal,
    private readonly door: DoorActions,
  ) {}

  start(): void {
    this.loops = [this.keepInStep(), this.keepListening()];
  }

  async stop(): Promise<void> {
    for (const part of [this.stopping, this.waking, this.stream]) part?.abort();
    await Promise.all(this.loops);
  }

  soon(): void {
    this.waking.abort();
  }

  private async keepInStep(): Promise<void> {
    while (!this.stopping.signal.aborted) {
      this.waking = new AbortController();
      await this.catchUp().then(
        () => this.noteLink(),
        (error: Error) => this.noteLink(error),
      );
      await this.saveClock();
      const wait = this.linked
        ? this.nextHeartbeat - performance.now()
        : retryDelay();
      await pause(this.link.keyRefused ? HEARTBEAT_EVERY : wait, this.waking);
    }
  }

  private async catchUp(): Promise<void> {
    await this.link.refreshRules();
    for (const seen of this.journal.unsent())
      if (!this.stopping.signal.aborted) await this.send(seen);
    const { lockWorked } = this.state.facts;
    if (lockWorked !== null && lockWorked !== this.reportedLock)
      await this.reportLock(lockWorked);
    // Last, because a heartbeat tells the server that its count of this gym can be trusted.
    if (performance.now() < this.nextHeartbeat) return;
    await this.link.call(gateRoutes.heartbeat);
    this.nextHeartbeat = performance.now() + HEARTBEAT_EVERY;
    await this.journal.forgetOld(this.state.clock.now());
  }

  /** A scan that the server cannot take holds up no other, since it accepts them in any order. */
  private async send({ id, token, direction, at }: SeenCode): Promise<void> {
    const scan = { token, direction, at: new Date(at).toISOString() };
    try {
      await this.link.call(routes.lateScan, scan);
    } catch (error) {
      const status = error instanceof Refusal ? error.status : undefined;
      if (status !== 422 && status !== 500) throw error;
      console.error(`The scan of ${scan.at} was not taken (${status})`);
      if (status === 500) return;
    }
    await this.door.markSent(id);
  }

  private async reportLock(worked: boolean, unlockIds: string[] = []) {
    await this.link.call(routes.reportLock, { worked, unlockIds });
    this.reportedLock = worked;
  }

  private noteLink(error?: Error): void {
    const trouble = error ? String(error.cause ?? error) : "";
    if (trouble !== this.lastTrouble)
      console.error(error ? `No link: ${trouble}` : "The link is back");
    this.lastTrouble = trouble;
    this.linked = !error;
    if (!error) return;
    this.nextHeartbeat = 0;
    // A stream does not notice that its link has gone.
    this.stream?.abort();
  }

  /** Once a minute, to spare the memory card. */
  private async saveClock(): Promise<void> {
    if (performance.now() < this.nextSave) return;
    this.nextSave = performance.now() + HEARTBEAT_EVERY - SECOND;
    await this.state.save();
  }

  private async keepListening(): Promise<void> {
    while (!this.stopping.signal.aborted) {
      this.stream = new AbortController();
      await this.listen(this.stream).catch(() => undefined);
      const wait = this.link.keyRefused ? HEARTBEAT_EVERY : retryDelay();
      await pause(wait, this.stopping);
    }
  }

  private async listen(stream: AbortController): Promise<void> {
    let isFirst = true;
    try {
      for await (const { type } of this.link.events(stream)) {
        // Whatever was said while the door was not listening is asked for again.
        if (isFirst || type === "rules_changed") this.soon();
        if (isFirst || type === "unlock_asked") await this.unlockForStaff();
        isFirst = false;
      }
    } finally {
      if (!isFirst) this.soon();
    }
  }

  /** The event only says to ask, so one that was held up on the way opens nothing. */
  private async unlockForStaff(): Promise<void> {
    const { unlockIds } = await this.link.call(
      routes.takeUnlocks,
      undefined,
      ANSWER_WITHIN,
    );
    if (unlockIds.length > 0)
      await this.reportLock(await this.door.workLock(), unlockIds);
  }
}
