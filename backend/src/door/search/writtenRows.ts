import { SECOND } from "@gym/contract/platform/durations";
import type { GymLocation } from "@gym/contract/gyms/location";

interface Written {
  location: GymLocation;
  second: number;
  fields: string;
}

/**
 * Describing twenty gyms and writing them as JSON costs more than finding them. So a gym's text is
 * kept until it is edited, its crowding changes, or the clock reaches the next second.
 */
export class WrittenRows {
  private readonly known = new Map<string, Written>();

  constructor(
    private readonly describe: (location: GymLocation, now: number) => object,
  ) {}

  json(location: GymLocation, distanceKm: number | null, now: number): string {
    const second = Math.floor(now / SECOND);
    let row = this.known.get(location.id);
    if (row?.location !== location || row.second !== second) {
      const fields = JSON.stringify(this.describe(location, now)).slice(1, -1);
      this.known.set(location.id, (row = { location, second, fields }));
    }
    return `{${row.fields},"distanceKm":${distanceKm}}`;
  }

  forget(locationId: string): void {
    this.known.delete(locationId);
  }
}
