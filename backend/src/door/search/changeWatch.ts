import type { GymLocation } from "@gym/contract/gyms/location";
import { gymSubject } from "@gym/contract/platform/changes";
import { DAY, SECOND } from "@gym/contract/platform/durations";
import { openStateAt, type LocationDirectory } from "#gyms";
import type { ChangeService } from "#platform/memory/changeService";
import type { Platform } from "#platform/platform";

const LOOK_EVERY = SECOND / 2;

/** Tells this process's watchers when a gym is edited, opens or closes, so that their lists, pins and pages follow. */
export class GymChangeWatch {
  private seen = new Map<GymLocation, boolean>();
  private seenList: readonly GymLocation[] = [];
  private nextChange = 0;
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly platform: Platform,
    private readonly directory: LocationDirectory,
    private readonly changes: ChangeService,
  ) {}

  start(): Promise<void> {
    this.look();
    this.timer = setInterval(() => this.look(), LOOK_EVERY).unref();
    return Promise.resolve();
  }

  stop(): void {
    clearInterval(this.timer);
  }

  private look(): void {
    const now = this.platform.clock.now().getTime();
    const gyms = this.directory.all();
    if (gyms === this.seenList && now < this.nextChange) return;
    const before = this.seen;
    [this.seen, this.seenList, this.nextChange] = [new Map(), gyms, Infinity];
    for (const gym of gyms) {
      const { open, changesAt } = openStateAt(gym, now);
      this.seen.set(gym, open);
      this.nextChange = Math.min(this.nextChange, changesAt ?? now + DAY);
      if (before.get(gym) !== open)
        this.changes.pass([gymSubject(gym.id), "gyms"]);
    }
  }
}
