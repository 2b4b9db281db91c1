import type {
  Booking,
  BookingMove,
  BookingQuery,
  Holdings,
  NewBooking,
} from "@gym/contract/booking/bookings";
import { bookingErrors } from "@gym/contract/booking/errors";
import { id as idField, instant } from "@gym/contract/platform/fields";
import type { Language } from "@gym/contract/platform/language";
import type { Page } from "@gym/contract/platform/paging";
import type { DaySheetLine } from "@gym/contract/office/bookings";
import { z } from "zod";
import type { Platform } from "#platform/platform";
import type { Db } from "#platform/db/tables";
import { ApiError, found } from "#platform/http/apiError";
import { readCursor, toPage } from "#platform/http/paging";
import type { Sweep } from "#platform/jobs/sweeper";
import type { LocationDirectory } from "#gyms";
import { after } from "#platform/time/clock";
import { isoOrNull } from "#platform/time/iso";
import { localDay } from "#platform/time/localDay";
import { calendarFile } from "./calendarFile";
import type { Wish } from "./decision";
import { toBooking, toCounted, type BookingRow } from "./fragments";
import { LONGEST_SLOT } from "./grid";
import { holdGyms, insertGuards, lockMember } from "./placementRepository";
import type { PlacementService } from "./placementService";
import type { ReleaseService } from "./releaseService";
import * as repository from "./repository";
import { transactRetrying } from "./retrying";
import type { WaitService } from "./waitService";

const cursorKey = z.tuple([instant, idField]);

export class BookingService {
  // The overlap constraint covers unsettled rows alone, so a row is settled only once no slot can still be running.
  readonly sweeps: Sweep[] = [
    {
      name: "attendance",
      nextDue: async () => {
        const at = await repository.earliestBooked(this.platform.db, "startAt");
        return at && after(at, LONGEST_SLOT);
      },
      run: async (now) => {
        const startedBy = after(now, -LONGEST_SLOT);
        const { db } = this.platform;
        return (await repository.settleAttendance(db, now, startedBy)).length;
      },
    },
  ];

  constructor(
    private readonly platform: Platform,
    private readonly directory: LocationDirectory,
    private readonly placement: PlacementService,
    private readonly releases: ReleaseService,
    private readonly waits: WaitService,
  ) {
    platform.events.membersCreated.listen("booking/service", insertGuards);
    platform.events.memberExporting.listen("booking/service", (memberId) =>
      this.export(memberId),
    );
    platform.events.memberErasing.listen(
      "booking/service",
      async (tx, memberId) => {
        await releases.releaseFrom(tx, memberId);
        await repository.deleteBookingsOf(tx, memberId);
      },
    );
  }

  async book(memberId: string, request: NewBooking) {
    const { facilityId } = request;
    const { locationId, type } = facilityId
      ? (await this.directory.requireFacility(facilityId)).facility
      : request;
    return this.place(this.platform.db, {
      memberId,
      locationId: found(locationId),
      type: found(type),
      start: Date.parse(request.startAt),
      facilityId,
    });
  }

  async list(
    memberId: string,
    { scope, limit, cursor }: BookingQuery,
  ): Promise<Page<Booking>> {
    const [startAt, id] = readCursor(cursor, cursorKey) ?? [];
    const rows = await repository.listBookings[scope](
      this.platform.db,
      this.platform.clock.now(),
      memberId,
      startAt ? new Date(startAt) : null,
      id ?? null,
      limit + 1,
    );
    return toPage(
      rows,
      limit,
      (row) => [new Date(row.start), row.id],
      toBooking,
    );
  }

  async holdings(memberId: string): Promise<Holdings> {
    const { db, clock } = this.platform;
    const [row] = await repository.readHoldings(db, clock.now(), memberId);
    const { bookings, endsAt } = found(row);
    return {
      bookings: toCounted(bookings),
      waits: await this.waits.list(memberId),
      membershipEndsAt: isoOrNull(endsAt),
    };
  }

  /** Cancelling twice answers the same. */
  cancel(memberId: string, id: string): Promise<Booking> {
    return transactRetrying(this.platform.db, async (tx) => {
      const booking = await this.find(tx, memberId, id);
      if (booking.state === "cancelled") return toBooking(booking);
      this.assertNotStarted(booking);
      const [cancelled] = await this.releases.release(tx, [booking], "member");
      return toBooking(cancelled ?? (await this.find(tx, memberId, id)));
    });
  }

  /** Moving a booking to where it already is changes nothing, so a retry is safe. */
  move(memberId: string, id: string, to: BookingMove): Promise<Booking> {
    return transactRetrying(this.platform.db, async (tx) => {
      const seen = await this.find(tx, memberId, id);
      const locationId = to.locationId ?? seen.locationId;
      await holdGyms(tx, [seen.locationId, locationId]);
      await lockMember(tx, memberId);
      await repository.lockBooking(tx, memberId, id);
      const former = await this.find(tx, memberId, id);
      if (former.state === "cancelled")
        throw new ApiError(bookingErrors.booking_cancelled);
      this.assertNotStarted(former);
      const { booking, isNew } = await this.place(tx, {
        memberId,
        locationId,
        type: former.type,
        start: Date.parse(to.startAt),
        movingId: id,
      });
      if (isNew) await this.releases.handOn(tx, former);
      return booking;
    });
  }

  async calendarFile(memberId: string, id: string, language: Language) {
    const { db, clock } = this.platform;
    const booking = toBooking(await this.find(db, memberId, id));
    const gym = await this.directory.require(booking.locationId);
    const moves = await repository.timesMoved(db, id);
    return calendarFile(booking, gym, { moves, language, now: clock.now() });
  }

  async daySheet(locationId: string, date: string): Promise<DaySheetLine[]> {
    const { timeZone } = await this.directory.require(locationId);
    const { start, end } = localDay(timeZone, date);
    const rows = await repository.readDaySheet(
      this.platform.db,
      this.platform.clock.now(),
      locationId,
      new Date(start),
      new Date(end),
    );
    return rows.map(({ booking, memberName }) => ({
      ...toBooking(booking),
      memberName,
    }));
  }

  private async place(db: Db, wish: Wish) {
    const outcome = await this.placement.place(db, wish);
    if ("refusal" in outcome) throw new ApiError(outcome.refusal);
    return outcome;
  }

  private async find(db: Db, memberId: string, id: string) {
    const now = this.platform.clock.now();
    return found((await repository.findBooking(db, now, memberId, id))[0]);
  }

  private assertNotStarted({ start }: BookingRow): void {
    if (start <= this.platform.clock.now().getTime())
      throw new ApiError(bookingErrors.booking_started);
  }

  private async export(memberId: string) {
    const { db, clock } = this.platform;
    const rows = await repository.listBookings.all(
      db,
      clock.now(),
      memberId,
      null,
      null,
      null,
    );
    return {
      bookings: rows.map(toBooking),
      waits: await this.waits.list(memberId),
    };
  }
}
