import type {
  FoundSlot,
  NearSlot,
  SlotSearch,
  SlotTime,
} from "@gym/contract/booking/slots";
import {
  sinceMidnight,
  startsBetween,
  timeOfDay,
} from "@gym/contract/booking/slotTimes";
import { DAY, HOUR, MINUTE } from "@gym/contract/platform/durations";
import type { BookableType, GymLocation } from "@gym/contract/gyms/location";
import {
  GymIndex,
  type ForecastService,
  type GymSearchService,
  type NearbyGym,
} from "#door";
import type { Db } from "#platform/db/tables";
import { addDays } from "#platform/time/localDay";
import { found } from "#platform/http/apiError";
import type { LocationDirectory } from "#gyms";
import { boothsOf, freeSlots, timeOf } from "./grid";
import type { SlotService } from "./slotService";

const NEARBY = { limit: 6, withinKm: 20 };
/** Enough that three are left once the app has dropped those that the member's limits stop. */
const MOST_SUGGESTED = 40;

/** What a change of day or gym is worth, as a change in the time of day. */
const BOTHER = { eachDay: 3 * HOUR, otherGym: HOUR, eachKm: 10 * MINUTE };

/** The same hour tomorrow is nearer to a lost 19:00 than the midnight between them. */
function botherOf(
  { startAt, distanceKm }: NearSlot,
  wanted: number,
  isElsewhere: boolean,
): number {
  const gap = Date.parse(startAt) - wanted;
  const days = Math.round(gap / DAY);
  const travel = isElsewhere ? BOTHER.otherGym + distanceKm * BOTHER.eachKm : 0;
  return Math.abs(gap - days * DAY) + Math.abs(days) * BOTHER.eachDay + travel;
}

/** A window that runs over midnight belongs to the day on which it opens. */
const dayOfWindow = (slot: SlotTime, { from }: { from: string }) =>
  timeOfDay(slot) < sinceMidnight(from) ? addDays(slot.date, -1) : slot.date;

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

  /** Reads a kind's free slots at a gym and around it, and returns the way to pick those nearest to a time, best first. */
  async suggestions(gym: GymLocation, type: BookableType, tx?: Db) {
    const free: NearSlot[] = [];
    for (const { location, distanceKm } of this.gymsAround(gym, type, gym))
      for (const slot of freeSlots(
        await this.slots.timetable(location, type, tx),
      ))
        free.push({
          ...timeOf(slot),
          type,
          locationId: location.id,
          locationName: location.name,
          distanceKm,
        });
    return (wanted: number, most: number): NearSlot[] =>
      free
        .map((slot) => ({
          slot,
          bother: botherOf(slot, wanted, slot.locationId !== gym.id),
        }))
        .sort((a, b) => a.bother - b.bother)
        .slice(0, most)
        .map(({ slot }) => slot);
  }

  async nearest(
    locationId: string,
    type: BookableType,
    startAt: string,
  ): Promise<NearSlot[]> {
    const suggest = await this.suggestions(
      await this.directory.require(locationId),
      type,
    );
    return suggest(Date.parse(startAt), MOST_SUGGESTED);
  }

  private async gymsFor({ type, locationId, lat, lng }: SlotSearch) {
    const named = locationId ? await this.directory.require(locationId) : null;
    const centre =
      lat === undefined || lng === undefined ? found(named) : { lat, lng };
    return this.gymsAround(centre, type, named);
  }

  private gymsAround(
    centre: { lat: number; lng: number },
    type: BookableType,
    named: GymLocation | null,
  ) {
    const accept = (gym: GymLocation) =>
      gym.id !== named?.id && boothsOf(gym, type).length > 0;
    const nearby = this.gymSearch.nearest(centre, { ...NEARBY, accept });
    if (!named) return nearby;
    return [...new GymIndex([named]).nearest(centre, { limit: 1 }), ...nearby];
  }

  private async at(
    { location, distanceKm }: NearbyGym,
    { type, date, exceptDates, perGym, ...window }: SlotSearch,
  ): Promise<FoundSlot[]> {
    const timetable = await this.slots.timetable(location, type);
    const earliest: SlotTime[] = [];
    for (const slot of freeSlots(
      timetable,
      date ? [date, addDays(date, 1)] : undefined,
    )) {
      if (
        !exceptDates?.includes(slot.date) &&
        startsBetween(slot, window) &&
        (!date || dayOfWindow(slot, window) === date)
      )
        earliest.push(timeOf(slot));
      if (earliest.length === perGym) break;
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
