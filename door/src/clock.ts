import { SECOND } from "@gym/contract/platform/durations";
import { randomUUID } from "node:crypto";
import { existsSync, readFileSync } from "node:fs";

/** The computer's own two clocks. `uptime` compares only within one `boot`, and `wall` may be set to anything. */
export interface Readings {
  boot: string;
  uptime: number;
  wall: number;
}

export interface SavedClock extends Readings {
  time: number;
}

const BOOT_ID = "/proc/sys/kernel/random/boot_id";
const boot = existsSync(BOOT_ID) ? readFileSync(BOOT_ID, "utf8") : randomUUID();

const systemReadings = (): Readings => ({
  boot,
  uptime: Number(process.hrtime.bigint() / 1_000_000n),
  wall: Date.now(),
});

/** A door this little ahead of the server waits for it. One further ahead was wrong, and is set back. */
const MOST_WAITED_OUT = 10 * SECOND;

/** A computer without a clock battery wakes in the past, which counts as no time having gone by. */
const timeBetween = (then: Readings, now: Readings) =>
  Math.max(
    0,
    now.boot === then.boot ? now.uptime - then.uptime : now.wall - then.wall,
  );

/** The server's time, carried on by the computer's uptime while the server cannot be heard. */
export class DoorClock {
  private offset: number;
  private latest = 0;

  constructor(
    saved?: SavedClock,
    private readonly read = systemReadings,
  ) {
    const now = read();
    const time = saved ? saved.time + timeBetween(saved, now) : 0;
    this.offset = time - now.uptime;
  }

  now(): number {
    this.latest = Math.max(this.latest, this.read().uptime + this.offset);
    return this.latest;
  }

  /** For proof that this time has come, such as a code that was issued then. */
  reach(time: number): void {
    this.offset = Math.max(this.offset, time - this.read().uptime);
  }

  /** The server gave its time in answer to a request that left at `askedAt` by this clock. */
  hear(serverTime: number, askedAt: number): void {
    const ahead = askedAt - serverTime;
    if (ahead <= 0) return this.reach(serverTime);
    this.offset = serverTime - this.read().uptime;
    if (ahead > MOST_WAITED_OUT) this.latest = serverTime;
  }

  toSaved(): SavedClock {
    return { ...this.read(), time: this.now() };
  }
}
