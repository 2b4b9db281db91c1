import type { OutOfOrder } from "@gym/contract/booking/slots";
import type { NewOutage, Outage } from "@gym/contract/office/bookings";
import { randomUUID } from "node:crypto";
import type { EditOptions, LocationDirectory, LocationService } from "#gyms";
import { found, invalidField } from "#platform/http/apiError";
import type { Platform } from "#platform/platform";
import { utcOffsetMinutes } from "#platform/time/localDay";
import * as outageRepository from "./outageRepository";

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
  label: row.label,
});

/** The spans in which a booth or a machine is out of order. */
export class OutageService {
  constructor(
    private readonly platform: Platform,
    private readonly directory: LocationDirectory,
    private readonly locations: LocationService,
  ) {}

  /** For the gym's page, without staff's notes. */
  async outOfOrder(locationId: string): Promise<OutOfOrder[]> {
    const { facilities, timeZone } = await this.directory.require(locationId);
    const atGym = (at: string) => ({
      at,
      utcOffsetMinutes: utcOffsetMinutes(timeZone, Date.parse(at)),
    });
    return (await this.outages(locationId)).flatMap(
      ({ id, facilityId, label, startAt, endAt }) => {
        const facility = facilities.find((each) => each.id === facilityId);
        if (!facility) return [];
        return {
          id,
          facilityId,
          facilityName: facility.name,
          type: facility.type,
          label,
          from: atGym(startAt),
          until: atGym(endAt),
        };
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
    { startAt, endAt, note, label }: NewOutage,
    options: EditOptions,
  ): Promise<Outage> {
    const { location } = await this.directory.requireFacility(facilityId);
    const row = {
      id: randomUUID(),
      facilityId,
      startAt: new Date(startAt),
      endAt: new Date(endAt),
      note,
      label,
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
}
