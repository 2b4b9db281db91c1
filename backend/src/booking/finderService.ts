import type {
  FoundSlot,
  SlotSearch,
  SlotTime,
} from "@gym/contract/booking/slots";
import { startsBetween } from "@gym/contract/booking/slotTimes";
import type { GymLocation } from "@gym/contract/gyms/location";
import {
  GymIndex,
  type ForecastService,
  type GymSearchService,
  type NearbyGym,
} from "#door";
import { found } from "#platform/http/apiError";
import type { LocationDirectory } from "#gyms";
import { boothsOf, freeSlots, timeOf } from "./grid";
import type { SlotService } from "./slotService";

const NEARBY = { limit: 6, withinKm: 20 };
const SLOTS_PER_GYM = 3;

/** "Find me a slot". It looks at a handful of gyms, however many the chain has. */
export class FinderService {
  constructor(
    private readonly directory: LocationDirectory,
    private readonly slots: SlotService,
    private readonly gymSearch: GymSearchService,
    private readonly forecast: ForecastService,
  ) {}

  /** Earliest first, and the nearer gym first among equals. */
  async find(search: SlotSearch): Promise<FoundSlot[]> {
    const gyms = await this.gymsFor(search);
    const lists = await Promise.all(gyms.map((gym) => this.at(gym, search)));
    return lists
      .flat()
      .sort(
        (a, b) =>
          a.startAt.localeCompare(b.startAt) || a.distanceKm - b.distanceKm,
      );
  }

  private async gymsFor({ type, locationId, lat, lng }: SlotSearch) {
    const named = locationId ? await this.directory.require(locationId) : null;
    const centre =
      lat === undefined || lng === undefined ? found(named) : { lat, lng };
    const accept = (gym: GymLocation) =>
      gym.id !== locationId && boothsOf(gym, type).length > 0;
    const nearby = this.gymSearch.nearest(centre, { ...NEARBY, accept });
    if (!named) return nearby;
    return [...new GymIndex([named]).nearest(centre, { limit: 1 }), ...nearby];
  }

  private async at(
    { location, distanceKm }: NearbyGym,
    { type, date, ...window }: SlotSearch,
  ): Promise<FoundSlot[]> {
    const timetable = await this.slots.timetable(location, type);
    const earliest: SlotTime[] = [];
    for (const slot of freeSlots(timetable, date ? [date] : undefined)) {
      if (startsBetween(slot, window)) earliest.push(timeOf(slot));
      if (earliest.length === SLOTS_PER_GYM) break;
    }
    return Promise.all(
      earliest.map(async (slot) => ({
        ...slot,
        type,
        locationId: location.id,
        locationName: location.name,
        distanceKm,
        expectedLevel: await this.forecast.expectedLevel(
          location.id,
          Date.parse(slot.startAt),
        ),
      })),
    );
  }
}
