import { SECOND } from "@gym/contract/platform/durations";
import type { Route } from "@gym/contract/platform/route";
import { serviceRoutes } from "@gym/contract/platform/service";
import { entryRoutes } from "@gym/contract/door/entry/visit";
import type { Logger } from "pino";

/** More than a whole gym sends at once. */
const ALWAYS_ROOM_FOR = 250;
/** A burst of this many is worked off, however long that takes. */
export const LARGEST_BURST = 2000;
const SUSTAINED_TICKS = 5;
const MOST_SECONDS_OF_WORK = 2;
const BUSY_REQUESTS_A_SECOND = 500;
const MOST_LAG = SECOND;

/** What getting through a door takes, and what tells a proxy that the process lives. */
export const isEssential = (route: Route): boolean =>
  route.access === "gate" ||
  route === entryRoutes.issueCode ||
  route === serviceRoutes.health;

/**
 * Refuses requests once more have kept coming than get done. Counting unfinished handlers covers every
 * queue behind them (connections, password hashing, photos); a late timer shows a full event loop.
 * Fastify's under-pressure sees no such queue, and refuses at its first bad sample, so it would shed a burst.
 */
export class Overload {
  unfinished = 0;
  refused = 0;
  isShedding = false;
  private admittedLastTick = 0;
  private thisTick = { admitted: 0, finished: 0, refused: 0 };
  private strain = { ticks: 0, admitted: 0 };
  private most = { unfinished: Infinity, admitted: Infinity };
  private timer?: NodeJS.Timeout;

  constructor(private readonly log: Pick<Logger, "warn">) {}

  /** Far from overloaded, perhaps, but busy enough that background work would be felt. */
  get isBusy(): boolean {
    return (
      Math.max(this.admittedLastTick, this.thisTick.admitted) >
      BUSY_REQUESTS_A_SECOND
    );
  }

  start(): void {
    let last = performance.now();
    this.timer = setInterval(() => {
      const now = performance.now();
      this.tick(now - last - SECOND);
      last = now;
    }, SECOND).unref();
  }

  stop(): void {
    clearInterval(this.timer);
  }

  admit(): boolean {
    const { thisTick, most } = this;
    if (
      this.unfinished < most.unfinished &&
      thisTick.admitted < most.admitted
    ) {
      thisTick.admitted++;
      return true;
    }
    thisTick.refused++;
    this.refused++;
    return false;
  }

  track(work: Promise<unknown>): void {
    this.unfinished++;
    work.then(this.finish, this.finish);
  }

  /** Once a second; `lag` is how late. */
  tick(lag: number): void {
    const { admitted, finished, refused } = this.thisTick;
    this.thisTick = { admitted: 0, finished: 0, refused: 0 };
    this.admittedLastTick = admitted;
    const isLagging = lag > MOST_LAG;
    const room = Math.max(ALWAYS_ROOM_FOR, finished * MOST_SECONDS_OF_WORK);
    this.strain =
      isLagging || refused > 0 || this.unfinished > room
        ? {
            ticks: this.strain.ticks + 1,
            admitted: this.strain.admitted + admitted,
          }
        : { ticks: 0, admitted: 0 };
    const isShedding =
      this.strain.ticks >= SUSTAINED_TICKS &&
      this.strain.admitted > LARGEST_BURST;
    this.most = {
      unfinished: isShedding ? room : Infinity,
      admitted: isShedding && isLagging ? ALWAYS_ROOM_FOR : Infinity,
    };
    if (isShedding !== this.isShedding)
      this.log.warn(
        { unfinished: this.unfinished },
        isShedding ? "Overloaded: refusing some requests" : "Overload is over",
      );
    this.isShedding = isShedding;
  }

  private readonly finish = (): void => {
    this.unfinished--;
    this.thisTick.finished++;
  };
}
