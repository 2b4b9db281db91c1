import type { FacilityOffer, Slot, SlotDay } from "@gym/contract/booking/slots";
import {
  BOOKABLE_TYPES,
  type BookableType,
  type FacilityType,
  type GymLocation,
} from "@gym/contract/gyms/location";
import { slotsAt } from "@gym/contract/platform/changes";
import type { ChangeService } from "#platform/memory/changeService";
import type { Platform } from "#platform/platform";
import type { Db } from "#platform/db/tables";
import type { LocationDirectory } from "#gyms";
import {
  bookableDates,
  boothsOf,
  freeSlots,
  slotsOn,
  timeOf,
  type Busy,
  type Timetable,
} from "./grid";
import * as repository from "./placementRepository";

// Six kinds at 4,000 gyms.
const MOST_KEPT = 24_000;

const keyOf = (locationId: string, type: FacilityType) =>
  `${locationId} ${type}`;

/** Lists slots from memory. What is busy at a gym is read once and dropped at each change. */
export class SlotService {
  private readonly topic;
  private readonly busyAt;

  constructor(
    private readonly platform: Platform,
    private readonly directory: LocationDirectory,
    private readonly changes: ChangeService,
  ) {
    this.topic = platform.memory.topic("slots");
    this.busyAt = this.topic.cache<Busy[]>(MOST_KEPT);
  }

  async ofFacility(id: string, date: string): Promise<Slot[]> {
    const { location, facility } = await this.directory.requireFacility(id);
    const timetable = await this.timetable(location, facility.type);
    const booths = timetable.booths.filter((booth) => booth.id === id);
    return slotsOn({ ...timetable, booths }, date);
  }

  async ofGym(id: string, type: FacilityType, date: string): Promise<Slot[]> {
    const gym = await this.directory.require(id);
    return slotsOn(await this.timetable(gym, type), date);
  }

  async days(id: string, type: BookableType): Promise<SlotDay[]> {
    const gym = await this.directory.require(id);
    const timetable = await this.timetable(gym, type);
    return bookableDates(timetable).map((date) => {
      const slots = slotsOn(timetable, date);
      const freeCount = slots.filter(({ state }) => state === "free").length;
      if (slots.length > 0) return { date, state: "open", freeCount };
      const inHours = slotsOn({ ...timetable, busy: [] }, date).length > 0;
      return { date, state: inHours ? "out_of_order" : "closed", freeCount };
    });
  }

  async offers(id: string): Promise<FacilityOffer[]> {
    const gym = await this.directory.require(id);
    const types = BOOKABLE_TYPES.filter((type) => boothsOf(gym, type).length);
    return Promise.all(
      types.map(async (type) => {
        const timetable = await this.timetable(gym, type);
        const [first] = freeSlots(timetable);
        const nextFree = first ? timeOf(first) : null;
        return { type, boothCount: timetable.booths.length, nextFree };
      }),
    );
  }

  /** Given a transaction, it reads that and not the memory. */
  async timetable(
    gym: GymLocation,
    type: FacilityType,
    tx?: Db,
  ): Promise<Timetable> {
    const { clock, settings } = this.platform;
    const booths = boothsOf(gym, type);
    const read = () => this.read(tx ?? this.platform.db, gym, type);
    const key = keyOf(gym.id, type);
    const busy = await (tx ? read() : this.busyAt(key, read, gym.version));
    const now = clock.now().getTime();
    return { gym, booths, busy, now, days: settings.BOOKING_DAYS };
  }

  /** Call with the write that takes or frees a slot. An edit of the gym needs no call, since it moves the gym's version. */
  changed(db: Db, locationId: string, type: FacilityType): void {
    this.topic.changed(keyOf(locationId, type), db);
    this.changes.announce(db, slotsAt(locationId));
  }

  private async read(db: Db, gym: GymLocation, type: FacilityType) {
    const now = this.platform.clock.now();
    const [row] = await repository.readBusy(db, gym.id, type, now);
    return row?.busy ?? [];
  }
}
