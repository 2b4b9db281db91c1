import { DAY, HOUR } from "@gym/contract/platform/durations";
import type { Page } from "@gym/contract/platform/paging";
import { isFresh } from "@gym/contract/door/crowding/occupancy";
import { placeMatcher, placeWords } from "@gym/contract/door/placeSearch";
import type { GymLocation } from "@gym/contract/gyms/location";
import {
  isInTrouble,
  type GateHealth,
  type GateStatus,
  type GymFile,
  type GymLine,
  type GymQuery,
} from "@gym/contract/office/overview";
import type { Platform } from "#platform/platform";
import { remembered } from "#platform/remembered";
import {
  openShare,
  startOfHour,
  type CrowdingService,
  type ForecastService,
  type GateService,
} from "#door";
import { openStateAt, type LocationDirectory } from "#gyms";
import { isoOrNull } from "#platform/time/iso";
import { numberedPage } from "#platform/http/numberedPage";

type LiveGate = ReturnType<GateService["liveAt"]>[number];

const wordsOf = remembered((gym: GymLocation) => placeWords(gym, gym.code));

const alphabet = new Intl.Collator("en", { numeric: true });

/** Every gym's crowding and the health of its gates, from memory. */
export class GymStatusService {
  constructor(
    private readonly platform: Platform,
    private readonly directory: LocationDirectory,
    private readonly gates: GateService,
    private readonly crowding: CrowdingService,
    private readonly forecast: ForecastService,
  ) {}

  async list(query: GymQuery): Promise<Page<GymLine> & { total: number }> {
    const gyms = this.sorted(await this.matching(query), query);
    const page = numberedPage(gyms.slice(query.cursor), query);
    const items: GymLine[] = [];
    for (const gym of page.items) {
      const { openHours, closedDates, facilities, ...line } =
        await this.withStatus(gym);
      items.push(line);
    }
    return { ...page, items, total: gyms.length };
  }

  /** Read afresh, because an edit will start from its version. */
  async get(id: string): Promise<GymFile> {
    await this.directory.reload([id]);
    return this.withStatus(await this.directory.require(id));
  }

  private async matching({
    q = "",
    gateTrouble,
  }: GymQuery): Promise<GymLocation[]> {
    const all = this.directory.all();
    // A code's parts are short, and would each be found in many other codes.
    const coded = all.find(
      ({ code }) => code.toLowerCase() === q.toLowerCase(),
    );
    const gyms = coded ? [coded] : all.filter(placeMatcher(q, all, wordsOf));
    if (!gateTrouble) return gyms;
    const troubled: GymLocation[] = [];
    for (const gym of gyms)
      if ((await this.gatesOf(gym)).some(isInTrouble)) troubled.push(gym);
    return troubled;
  }

  private sorted(
    gyms: GymLocation[],
    { sort, order }: GymQuery,
  ): GymLocation[] {
    const sign = order === "asc" ? 1 : -1;
    if (sort !== "crowding")
      return gyms.sort((a, b) => sign * alphabet.compare(a[sort], b[sort]));
    return gyms
      .map((gym) => {
        const { estimate, capacity, level } = this.crowding.exactOccupancy(
          gym.id,
        );
        return { gym, fill: level ? estimate / capacity : -1 };
      })
      .sort((a, b) => sign * (a.fill - b.fill))
      .map(({ gym }) => gym);
  }

  private async withStatus(gym: GymLocation): Promise<GymFile> {
    return {
      ...gym,
      openNow: openStateAt(gym, this.platform.clock.now()).open,
      occupancy: this.crowding.exactOccupancy(gym.id),
      gates: await this.gatesOf(gym),
    };
  }

  private gatesOf(gym: GymLocation): Promise<GateStatus[]> {
    return Promise.all(
      this.gates.liveAt(gym.id).map(async (gate) => ({
        id: gate.id,
        name: gate.name,
        health: await this.healthOf(gym, gate),
        lastHeardAt: isoOrNull(gate.lastHeardAt),
        lastCountedAt: isoOrNull(gate.lastCountedAt),
      })),
    );
  }

  private async healthOf(
    gym: GymLocation,
    gate: LiveGate,
  ): Promise<GateHealth> {
    const now = this.platform.clock.now().getTime();
    if (!gate.lastHeardAt) return "unused";
    if (!isFresh(gate.lastHeardAt.getTime(), now)) return "silent";
    const idleSince = (gate.lastCountedAt ?? gate.createdAt).getTime();
    const missedCrowd = await this.hadBusyHour(
      gym,
      Math.max(idleSince, now - DAY),
      now,
    );
    return missedCrowd ? "not_counting" : "working";
  }

  /** Whether a whole open hour that is usually of medium or high crowding lies between two instants. */
  private async hadBusyHour(
    gym: GymLocation,
    from: number,
    until: number,
  ): Promise<boolean> {
    for (let hour = startOfHour(until) - HOUR; hour >= from; hour -= HOUR) {
      const level = await this.forecast.expectedLevel(gym.id, hour);
      if (level && level !== "low" && openShare(gym, hour) === 1) return true;
    }
    return false;
  }
}
