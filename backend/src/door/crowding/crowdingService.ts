import { MINUTE } from "@gym/contract/platform/durations";
import {
  crowdLevel,
  isFresh,
  SMALLEST_PUBLIC_COUNT,
  type Occupancy,
} from "@gym/contract/door/crowding/occupancy";
import type { ExactOccupancy } from "@gym/contract/office/gates";
import { LRUCache } from "lru-cache";
import type { Platform } from "#platform/platform";
import type { GateService } from "../gates/service";
import { found } from "#platform/http/apiError";
import type { LocationDirectory } from "#gyms";
import type { HeadcountService } from "./headcountService";
import type { StayService } from "./stayService";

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

const isLive = (heardAt: number | null, now: number) =>
  heardAt !== null && isFresh(heardAt, now);

/** How crowded each gym is, from memory. An unknown gym is 404. */
export class CrowdingService {
  constructor(
    private readonly platform: Platform,
    private readonly directory: LocationDirectory,
    private readonly gates: GateService,
    private readonly headcount: HeadcountService,
    private readonly stays: StayService,
  ) {}

  /** Tells of each gym whose count or gates change. Time alone changes crowding too, unannounced. */
  onChange(listener: (locationId: string) => void): void {
    const tell = (ids = this.directory.all().map(({ id }) => id)) =>
      ids.forEach((id) => listener(id));
    this.headcount.topic.onChange(tell);
    this.gates.topic.onChange((ids) => tell(ids && this.gates.gymsOf(ids)));
  }

  /** For staff. */
  exactOccupancy(locationId: string): ExactOccupancy {
    const { now, gates, estimate, capacity } = this.read(locationId);
    const heardAt = earliest(gates.map((gate) => gate.lastHeardAt));
    const { missedShare } = this.stays.patternAt(locationId);
    return {
      count: this.headcount.count(locationId, now),
      estimate,
      missedExitShare: Math.round(missedShare * 100) / 100,
      capacity,
      level: isLive(heardAt, now) ? crowdLevel(estimate, capacity) : null,
      updatedAt: toMinute(heardAt),
    };
  }

  /**
   * The count is only as fresh as the quietest gate in use. While it is hidden, gates are known by their
   * heartbeats alone, since anything that a scan moved would show that someone is there.
   */
  publicOccupancy(locationId: string): Occupancy {
    const { now, gates, estimate, capacity } = this.read(locationId);
    const beatAt = earliest(gates.map((gate) => gate.lastHeartbeatAt));
    if (estimate < SMALLEST_PUBLIC_COUNT) {
      const level = isLive(beatAt, now) ? "low" : null;
      return { count: null, capacity, level, updatedAt: toMinute(beatAt) };
    }
    const heardAt = earliest(gates.map((gate) => gate.lastHeardAt));
    if (!isLive(heardAt, now))
      return {
        count: null,
        capacity,
        level: null,
        updatedAt: toMinute(beatAt),
      };
    const level = crowdLevel(estimate, capacity);
    return { count: estimate, capacity, level, updatedAt: toMinute(heardAt) };
  }

  private read(locationId: string) {
    const { capacity } = found(this.directory.get(locationId));
    const now = this.platform.clock.now().getTime();
    const gates = this.gates.liveAt(locationId);
    const estimate = this.headcount.estimate(locationId, now);
    return { now, gates, estimate, capacity };
  }
}
