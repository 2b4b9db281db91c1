import type { Facility, GymLocation } from "@gym/contract/gyms/location";
import type { Platform } from "#platform/platform";
import type { Db } from "#platform/db/tables";
import { found, invalidField } from "#platform/http/apiError";
import * as repository from "./repository";

const RETIRED = {
  en: "This gym has closed for good. Choose another.",
  ja: "この店舗は閉店しました。ほかの店舗を選んでください。",
};

/** Every gym, in memory. A change replaces the gym's object, so anything derived from one can be cached in a WeakMap. */
export class LocationDirectory {
  readonly topic;
  private readonly locations = new Map<string, GymLocation>();
  private readonly locationIdsByFacility = new Map<string, string>();
  private list: GymLocation[] | null = null;

  constructor(private readonly platform: Platform) {
    this.topic = platform.memory.topic("location", {
      load: (ids) => this.reload(ids),
    });
  }

  /** In the order they were made. The array is replaced whenever a gym changes. */
  all(): readonly GymLocation[] {
    return (this.list ??= [...this.locations.values()]);
  }

  get(id: string): GymLocation | undefined {
    return this.locations.get(id);
  }

  /** The gym, or 404. One just made by another process is fetched. */
  async require(id: string): Promise<GymLocation> {
    if (!this.locations.has(id)) await this.reload([id]);
    return found(this.locations.get(id));
  }

  /** For choosing a gym: a retired one is refused beside `field`. */
  async requireInUse(
    id: string,
    field = "homeLocationId",
  ): Promise<GymLocation> {
    const gym = await this.require(id);
    if (gym.retired) throw invalidField(field, RETIRED);
    return gym;
  }

  async requireFacility(
    id: string,
  ): Promise<{ location: GymLocation; facility: Facility }> {
    if (!this.locationIdsByFacility.has(id))
      await this.reload([
        found(await repository.locationIdOfFacility(this.platform.db, id)),
      ]);
    const location = found(
      this.locations.get(found(this.locationIdsByFacility.get(id))),
    );
    return {
      location,
      facility: found(
        location.facilities.find((facility) => facility.id === id),
      ),
    };
  }

  /** The gym as a transaction sees it, or 404. It is not kept, since it may never commit. */
  async readFrom(db: Db, id: string): Promise<GymLocation> {
    return found((await repository.loadLocations(db, [id]))[0]);
  }

  async reload(ids?: string[]): Promise<void> {
    for (const location of await repository.loadLocations(
      this.platform.db,
      ids,
    ))
      this.keep(location);
  }

  /** Takes in a change that this process has committed, and tells the others. */
  announce(location: GymLocation): void {
    this.keep(location);
    this.topic.changed(location.id);
  }

  private keep(location: GymLocation): void {
    if (location.version <= (this.locations.get(location.id)?.version ?? 0))
      return;
    this.locations.set(location.id, location);
    for (const facility of location.facilities)
      this.locationIdsByFacility.set(facility.id, location.id);
    this.list = null;
  }
}
