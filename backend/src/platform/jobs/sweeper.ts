import { SECOND } from "@gym/contract/platform/durations";
import { setMaxListeners } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import type { Logger } from "pino";
import type { Clock } from "../time/clock";

/** Work that falls due with time. It is found from the rows' own columns, so any process may run it, twice or late. Make one with `rowSweep`. */
export interface Sweep {
  name: string;
  /** When the earliest waiting work falls due, past or future; null when there is none. */
  nextDue(): Promise<Date | null>;
  /** Does one bounded batch of the work due by `now` and returns its size. Each row handled must stop being due. `gently` asks for a small batch, as many requests are coming. */
  run(now: Date, gently?: boolean): Promise<number>;
  /** Set when it only deletes what readers already ignore, so that a moving clock need not stop for it. */
  onlyTidies?: boolean;
  /** How many rows the `set_aside` table held for it at the last `nextDue`. */
  setAside?: number;
}

interface Health {
  /** Tries in a row in which the whole sweep failed. */
  failures: number;
  /** How long the oldest due work has waited. */
  lateBy: number;
  setAside: number;
}

/** Told when a sweep starts or stops failing, as a whole or on some of its rows. */
export type HealthReport = (name: string, isFailing: boolean) => Promise<void>;

export const POLL_EVERY = SECOND;
const LONGEST_PAUSE = 15 * SECOND;
const RETRY_AFTER = SECOND / 20;
const FAILURES_WORTH_REPORTING = 5;
const MOST_IDLE_RETRIES = 100;

export class Sweeper {
  /** By each sweep's name. */
  readonly health = new Map<string, Health>();
  private readonly running = new Map<Sweep, Promise<number>>();
  private readonly stopping = new AbortController();
  private loops: Promise<void>[] = [];

  constructor(
    private readonly sweeps: Sweep[],
    private readonly clock: Clock,
    private readonly log: Logger,
    private readonly isBusy = () => false,
    private readonly report?: HealthReport,
  ) {}

  /** Each sweep has its own loop, so that a slow gateway holds up nothing else. */
  start(): void {
    setMaxListeners(this.sweeps.length, this.stopping.signal);
    this.loops = this.sweeps.map((sweep) => this.loop(sweep));
  }

  async stop(): Promise<void> {
    this.stopping.abort();
    await Promise.all(this.loops);
  }

  /** Runs all the work due by `until`, earliest first. `reach` is told each due time before its work runs. */
  async catchUp(
    until: Date,
    reach?: (due: Date) => Promise<void>,
  ): Promise<void> {
    let idleRetries = 0;
    const all = this.sweeps.filter((sweep) => !(reach && sweep.onlyTidies));
    const busy = new Set<Sweep>();
    for (;;) {
      const now = new Date(Math.min(Number(this.clock.now()), Number(until)));
      // Asking every sweep is most of a step's cost, and is needed only before the clock moves on.
      const next =
        (await this.earliest([...busy], now)) ??
        (await this.earliest(all, until));
      if (!next) break;
      await reach?.(next.due);
      busy.add(next.sweep);
      idleRetries = (await this.runBatch(next.sweep)) > 0 ? 0 : idleRetries + 1;
      if (idleRetries > MOST_IDLE_RETRIES)
        throw new Error(
          `The ${next.sweep.name} sweep has due work and does none`,
        );
      // Another process holds the rows.
      if (idleRetries > 0) await sleep(RETRY_AFTER);
    }
    await Promise.all(this.running.values());
  }

  /** Runs what is due now in these sweeps, without waiting for their loops. */
  async drain(sweeps: Sweep[]): Promise<void> {
    for (const sweep of sweeps) {
      await this.running.get(sweep);
      while ((await this.runBatch(sweep)) > 0);
    }
  }

  private async earliest(sweeps: Sweep[], until: Date) {
    await Promise.allSettled(this.running.values());
    const dues = await Promise.all(
      sweeps.map(async (sweep) => ({ sweep, due: await sweep.nextDue() })),
    );
    return dues
      .flatMap(({ sweep, due }) =>
        due && due <= until ? [{ sweep, due }] : [],
      )
      .sort((a, b) => Number(a.due) - Number(b.due))[0];
  }

  private runBatch(sweep: Sweep): Promise<number> {
    const batch =
      this.running.get(sweep) ??
      sweep
        .run(this.clock.now(), this.isBusy())
        .finally(() => this.running.delete(sweep));
    this.running.set(sweep, batch);
    return batch;
  }

  /** A sweep that keeps failing is tried less and less often, and logged at its 1st, 2nd, 4th, 8th… failure. */
  private async loop(sweep: Sweep): Promise<void> {
    const { signal } = this.stopping;
    const health = { failures: 0, lateBy: 0, setAside: 0 };
    this.health.set(sweep.name, health);
    let reported: boolean | undefined;
    while (!signal.aborted) {
      try {
        const due = await sweep.nextDue();
        const now = this.clock.now();
        health.setAside = sweep.setAside ?? 0;
        health.lateBy = Math.max(0, Number(now) - Number(due ?? now));
        const done = due && due <= now ? await this.runBatch(sweep) : 0;
        health.failures = 0;
        if (done > 0) continue;
      } catch (error) {
        if (Number.isInteger(Math.log2(++health.failures)))
          this.log.error(
            { err: error, sweep: sweep.name, failures: health.failures },
            "A sweep failed and will be tried again",
          );
      }
      const isFailing =
        health.setAside > 0 || health.failures >= FAILURES_WORTH_REPORTING;
      // If the database is what fails, so does the report, and the next turn tries it again.
      if (isFailing !== reported)
        reported = await this.report?.(sweep.name, isFailing).then(
          () => isFailing,
          () => undefined,
        );
      const pause = Math.min(
        POLL_EVERY * 1.5 ** health.failures,
        LONGEST_PAUSE,
      );
      await sleep(pause, undefined, { signal }).catch(() => undefined);
    }
  }
}
