import type { GymLocation } from "@gym/contract/gyms/location";
import { around, distance } from "geokdbush";
import KDBush from "kdbush";

export interface Position {
  lat: number;
  lng: number;
}

export interface NearbyGym {
  location: GymLocation;
  distanceKm: number;
}

export interface NearbyOptions {
  limit: number;
  withinKm?: number;
  accept?: (location: GymLocation) => boolean;
}

// Smaller than the default of 64, which suits box queries: each leaf reached is measured whole.
const GYMS_PER_LEAF = 16;

/** A spatial index of one unchanging list of gyms. */
export class GymIndex {
  private readonly tree: KDBush;

  constructor(readonly locations: readonly GymLocation[]) {
    this.tree = new KDBush(locations.length, GYMS_PER_LEAF);
    for (const { lng, lat } of locations) this.tree.add(lng, lat);
    this.tree.finish();
  }

  nearest(
    { lat, lng }: Position,
    { limit, withinKm, accept }: NearbyOptions,
  ): NearbyGym[] {
    const at = (index: number) => this.locations[index] as GymLocation;
    return around(
      this.tree,
      lng,
      lat,
      limit,
      withinKm,
      accept && ((index) => accept(at(index))),
    )
      .map(at)
      .map((location) => ({
        location,
        distanceKm:
          Math.round(distance(lng, lat, location.lng, location.lat) * 1000) /
          1000,
      }));
  }
}
