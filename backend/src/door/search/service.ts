import { isQuieter, levelToBeat } from "@gym/contract/door/crowding/occupancy";
import type { GymLocation } from "@gym/contract/gyms/location";
import type {
  GymDetail,
  GymFilters,
  GymPin,
  GymSearchQuery,
  GymStatus,
  GymSummary,
} from "@gym/contract/door/search";
import { placeMatcher, placeWords } from "@gym/contract/door/placeSearch";
import { MINUTE } from "@gym/contract/platform/durations";
import { distance } from "geokdbush";
import { z } from "zod";
import type { Platform } from "#platform/platform";
import type { CrowdingService } from "../crowding/crowdingService";
import type { ForecastService } from "../forecast/forecastService";
import { remembered } from "#platform/remembered";
import { readCursor, toPage } from "#platform/http/paging";
import { openStateAt, type LocationDirectory, type OpenState } from "#gyms";
import { utcOffsetMinutes } from "#platform/time/localDay";
import {
  GymIndex,
  type NearbyGym,
  type NearbyOptions,
  type Position,
} from "./gymIndex";
import { outlineOf } from "./outline";

/** Further than this, another gym is no alternative. */
const ALTERNATIVE_WITHIN_KM = 20;
const ALTERNATIVES_WEIGHED = 8;

/** On foot or by train, door to door. */
const travelTime = (km: number) => (10 + 4 * km) * MINUTE;
const SHORTEST_WORKOUT = 30 * MINUTE;

const rowsSkipped = z.int32().min(0);

const indexOf = remembered(
  (locations: readonly GymLocation[]) => new GymIndex(locations),
);

const wordsOf = remembered((location: GymLocation) => placeWords(location));

const facilityTypesOf = remembered(({ facilities }: GymLocation) => [
  ...new Set(facilities.map(({ type }) => type)),
]);

const nextChangeOf = remembered(({ changesAt }: OpenState, zone: string) =>
  changesAt === null
    ? null
    : {
        at: new Date(changesAt).toISOString(),
        utcOffsetMinutes: utcOffsetMinutes(zone, changesAt),
      },
);

/** The public view of the gyms, answered from memory. */
export class GymSearchService {
  constructor(
    private readonly platform: Platform,
    private readonly directory: LocationDirectory,
    private readonly crowding: CrowdingService,
    private readonly forecast: ForecastService,
  ) {}

  nearest(position: Position, options: NearbyOptions): NearbyGym[] {
    return indexOf(this.directory.all()).nearest(position, options);
  }

  search(query: GymSearchQuery) {
    const { lat, lng, limit } = query;
    const now = this.now();
    const accept = this.matcher(query, now);
    const skipped = readCursor(query.cursor, rowsSkipped) ?? 0;
    const wanted = skipped + limit + 1;
    const matches =
      lat === undefined || lng === undefined
        ? this.oldest(wanted, accept)
        : this.nearest({ lat, lng }, { limit: wanted, accept });
    return toPage<(typeof matches)[number], GymSummary>(
      matches.slice(skipped),
      limit,
      () => skipped + limit,
      ({ location, distanceKm }) => this.summary(location, distanceKm, now),
    );
  }

  pins(filters: GymFilters): GymPin[] {
    const now = this.now();
    return this.directory
      .all()
      .filter(this.matcher(filters, now))
      .map((location) => ({
        id: location.id,
        name: location.name,
        area: location.area,
        lat: location.lat,
        lng: location.lng,
        openNow: openStateAt(location, now).open,
      }));
  }

  outline(): Promise<string> {
    return outlineOf(new Set(this.directory.all().map((gym) => gym.timeZone)));
  }

  async detail(id: string): Promise<GymDetail> {
    const location = await this.directory.require(id);
    const now = this.now();
    return {
      ...location,
      ...this.status(location, now),
      utcOffsetMinutes: utcOffsetMinutes(location.timeZone, now),
    };
  }

  /** The nearest gym that is quieter now, usually is when the member would get there, and stays open for a workout. */
  async quieterThan(id: string): Promise<GymSummary | null> {
    const location = await this.directory.require(id);
    const now = this.now();
    const { openNow, occupancy } = this.status(location, now);
    const toBeat = levelToBeat(openNow, occupancy.level);
    if (toBeat === "low") return null;
    const arrivalAt = ({ lng, lat }: GymLocation) =>
      now + travelTime(distance(location.lng, location.lat, lng, lat));
    const nearby = this.nearest(location, {
      limit: ALTERNATIVES_WEIGHED,
      withinKm: ALTERNATIVE_WITHIN_KM,
      accept: (other) => {
        const { open, changesAt } = openStateAt(other, now);
        return (
          open &&
          (changesAt ?? Infinity) >= arrivalAt(other) + SHORTEST_WORKOUT &&
          isQuieter(this.crowding.publicOccupancy(other.id).level, toBeat)
        );
      },
    });
    for (const { location: other, distanceKm } of nearby) {
      const usual = await this.forecast.expectedLevel(
        other.id,
        arrivalAt(other),
      );
      if (!usual || isQuieter(usual, toBeat))
        return this.summary(other, distanceKm, now);
    }
    return null;
  }

  private now(): number {
    return this.platform.clock.now().getTime();
  }

  private matcher({ q, facility, openNow }: GymFilters, now: number) {
    const isNamed = q ? placeMatcher(q, this.directory.all(), wordsOf) : null;
    return (location: GymLocation): boolean =>
      !location.retired &&
      (!isNamed || isNamed(location)) &&
      (!facility ||
        location.facilities.some(({ type }) => type === facility)) &&
      (!openNow || openStateAt(location, now).open);
  }

  private oldest(limit: number, accept: (location: GymLocation) => boolean) {
    const matches = [];
    for (const location of this.directory.all()) {
      if (accept(location)) matches.push({ location, distanceKm: null });
      if (matches.length === limit) break;
    }
    return matches;
  }

  private status(location: GymLocation, now: number): GymStatus {
    const state = openStateAt(location, now);
    return {
      openNow: state.open,
      nextChange: nextChangeOf(state, location.timeZone),
      occupancy: this.crowding.publicOccupancy(location.id),
    };
  }

  private summary(
    location: GymLocation,
    distanceKm: number | null,
    now: number,
  ): GymSummary {
    const { id, name, area, address, lat, lng, simulated } = location;
    return {
      id,
      name,
      area,
      address,
      facilityTypes: facilityTypesOf(location),
      lat,
      lng,
      simulated,
      distanceKm,
      ...this.status(location, now),
    };
  }
}
