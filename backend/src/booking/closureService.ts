import { nearestSlots } from "@gym/contract/booking/slotTimes";
import type { GymLocation } from "@gym/contract/gyms/location";
import type { NewOutage, Outage } from "@gym/contract/office/bookings";
import { locationAdminErrors } from "@gym/contract/office/locations";
import { randomUUID } from "node:crypto";
import type { Platform } from "#platform/platform";
import type { Db } from "#platform/db/tables";
import { ApiError, found, invalidField } from "#platform/http/apiError";
import {
  openStateAt,
  type EditOptions,
  type LocationDirectory,
  type LocationService,
} from "#gyms";
import type { NoticeService } from "#members";
import type { BookingRow } from "./bookingState";
import { boothsOf, freeSlots, overlaps } from "./grid";
import { lockGyms } from "./locks";
import * as outageRepository from "./outageRepository";
import * as repository from "./repository";
import type { SlotService } from "./slotService";
import type { WaitService } from "./waitService";
import { noticeAbout } from "./wording";

const ALREADY_OVER = {
  en: "This span is already over.",
  ja: "この期間はすでに終了しています。",
};

type OutageRow = Awaited<ReturnType<typeof outageRepository.outagesAt>>[number];

const present = (row: OutageRow): Outage => ({
  id: row.id,
  facilityId: row.facilityId,
  startAt: row.startAt.toISOString(),
  endAt: row.endAt.toISOString(),
  note: row.note,
});

/** A new slot length hits nothing: a booking keeps the span that it was made for. */
function whatHits(booking: BookingRow, gym: GymLocation, outages: OutageRow[]) {
  const { open, changesAt } = openStateAt(gym, booking.start);
  if (!open || (changesAt ?? Infinity) < booking.end) return "closure";
  const inService =
    boothsOf(gym, booking.type).some(({ id }) => id === booking.facilityId) &&
    !outages.some(
      ({ facilityId, startAt, endAt }) =>
        facilityId === booking.facilityId &&
        overlaps(booking, { start: +startAt, end: +endAt }),
    );
  return inService ? null : "out_of_order";
}

/** Out-of-order spans, and what any edit of a gym does to its bookings and waits. */
export class ClosureService {
  constructor(
    private readonly platform: Platform,
    private readonly directory: LocationDirectory,
    private readonly locations: LocationService,
    private readonly slots: SlotService,
    waits: WaitService,
    private readonly notices: NoticeService,
  ) {
    platform.events.gymEditing.listen(
      "booking/closureService",
      async (tx, gym, options) => {
        await lockGyms(tx, [gym.id], []);
        const cancelled = await this.cancelHit(tx, gym, options);
        await waits.serveLine(tx, gym.id);
        await this.tell(tx, gym, cancelled);
      },
    );
  }

  async outages(locationId: string): Promise<Outage[]> {
    await this.directory.require(locationId);
    const { db, clock } = this.platform;
    const rows = await outageRepository.outagesAt(db, locationId, clock.now());
    return rows.map(present);
  }

  async addOutage(
    facilityId: string,
    { startAt, endAt, note }: NewOutage,
    options: EditOptions,
  ): Promise<Outage> {
    const { location } = await this.directory.requireFacility(facilityId);
    const row = {
      id: randomUUID(),
      facilityId,
      startAt: new Date(startAt),
      endAt: new Date(endAt),
      note,
    };
    if (row.endAt <= this.platform.clock.now())
      throw invalidField("endAt", ALREADY_OVER);
    await this.locations.edit(location.id, options, (tx) =>
      outageRepository.insertOutage(tx, row),
    );
    return present(row);
  }

  async removeOutage(id: string): Promise<void> {
    const { locationId } = found(
      await outageRepository.gymOfOutage(this.platform.db, id),
    );
    await this.locations.edit(locationId, {}, (tx) =>
      outageRepository.deleteOutage(tx, id),
    );
  }

  private async cancelHit(tx: Db, gym: GymLocation, { confirm }: EditOptions) {
    const now = this.platform.clock.now();
    const upcoming = await repository.upcomingAtGym(tx, now, gym.id);
    if (upcoming.length === 0) return [];
    const outages = await outageRepository.outagesAt(tx, gym.id, now);
    const hit = { closure: [] as string[], out_of_order: [] as string[] };
    for (const booking of upcoming) {
      const cause = whatHits(booking, gym, outages);
      if (cause) hit[cause].push(booking.id);
    }
    const count = hit.closure.length + hit.out_of_order.length;
    if (count === 0) return [];
    if (!confirm)
      throw new ApiError(locationAdminErrors.bookings_affected, {
        values: { count },
        facts: { count },
      });
    const cancel = (cause: keyof typeof hit) =>
      repository.cancelBookings(tx, now, hit[cause], cause);
    return [...(await cancel("closure")), ...(await cancel("out_of_order"))];
  }

  private async tell(tx: Db, gym: GymLocation, cancelled: BookingRow[]) {
    const now = this.platform.clock.now();
    for (const type of new Set(cancelled.map((booking) => booking.type))) {
      const free = [...freeSlots(await this.slots.timetable(gym, type, tx))];
      const notices = cancelled
        .filter((booking) => booking.type === type)
        .map((booking) =>
          noticeAbout(
            booking.cancelledFor === "closure"
              ? "booking_closure"
              : "booking_out_of_order",
            booking,
            now,
            nearestSlots(free, booking.start),
          ),
        );
      await this.notices.send(tx, notices);
    }
  }
}
