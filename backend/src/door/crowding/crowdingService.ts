import { MINUTE } from "@gym/contract/platform/durations";
import {
  crowdLevel,
  isFresh,
  publicCrowd,
  type Occupancy,
} from "@gym/contract/door/crowding/occupancy";
import type { ExactOccupancy } from "@gym/contract/office/gates";
import { LRUCache } from "lru-cache";
import type { Platform } from "#platform/platform";
import type { GateService } from "../gates/service";
import { found } from "#platform/http/apiError";
import type { LocationDirectory } from "#gyms";
import type { HeadcountService } from "./headcountService";

// A page of search results writes the same few minutes many times over.
const minuteTexts = new LRUCache<number, string>({
  max: 100,
  memoMethod: (minute) => new Date(minute * MINUTE).toISOString(),
});

const toMinute = (at: number | null) =>
  at === null ? null : minuteTexts.memo(Math.floor(at / MINUTE));

function earliest(times: (Date | null)[]): number | null {
  const known = times.filter((time) => time !== null).map(Number);
  return known.length > 0 ? Math.min(...known) : null;
}

/** How crowded each gym is, from memory. An unknown gym is 404. */
export class CrowdingService {
  constructor(
    private readonly platform: Platform,
    private readonly directory: LocationDirectory,
    private readonly gates: GateService,
    private readonly headcount: HeadcountService,
  ) {}

  /** Tells of each gym whose count or gates change. Time alone changes crowding too, unannounced. */
  onChange(listener: (locationId: string) => void): void {
    const tell = (ids = this.directory.all().map(({ id }) => id)) =>
      ids.forEach((id) => listener(id));
    this.headcount.topic.onChange(tell);
    this.gates.topic.onChange((ids) => tell(ids && this.gates.gymsOf(ids)));
  }

  /** For staff and for the server's own records. */
  exactOccupancy(locationId: string): ExactOccupancy {
    const { count, capacity, fresh, heardAt } = this.read(locationId);
    const level = fresh ? crowdLevel(count, capacity) : null;
    return { count, capacity, level, updatedAt: toMinute(heardAt) };
  }

  /** While the count is hidden, the time comes from heartbeats alone: a scan would move it. */
  publicOccupancy(locationId: string): Occupancy {
    const { now, gates, count, capacity, fresh, heardAt } =
      this.read(locationId);
    const heartbeats = gates.map((gate) => gate.lastHeartbeatAt);
    if (!fresh) {
      const updatedAt = toMinute(earliest(heartbeats));
      return { count: null, capacity, level: null, updatedAt };
    }
    const crowd = publicCrowd(count, capacity);
    const shownAt =
      crowd.count === null
        ? earliest(heartbeats.filter((at) => isFresh(Number(at), now)))
        : heardAt;
    return {
      count: crowd.count,
      capacity,
      level: crowd.level,
      updatedAt: toMinute(shownAt ?? now),
    };
  }

  /** The count is only as fresh as the quietest gate in use. */
  private read(locationId: string) {
    const { capacity } = found(this.directory.get(locationId));
    const now = this.platform.clock.now().getTime();
    const gates = this.gates.liveAt(locationId);
    const heardAt = earliest(gates.map((gate) => gate.lastHeardAt));
    const fresh = heardAt !== null && isFresh(heardAt, now);
    const count = this.headcount.count(locationId, now);
    return { now, gates, count, capacity, fresh, heardAt };
  }
}
