import type {
  Booking,
  BookingMove,
  BookingQuery,
  Holdings,
  NewBooking,
  UsualTimes,
} from "@gym/contract/booking/bookings";
import { bookingErrors } from "@gym/contract/booking/errors";
import { id as idField, instant } from "@gym/contract/platform/fields";
import { standingAt } from "@gym/contract/members/membership/state";
import type { Language } from "@gym/contract/platform/language";
import type { Page } from "@gym/contract/platform/paging";
import type { DaySheetLine } from "@gym/contract/office/bookings";
import { z } from "zod";
import type { Platform } from "#platform/platform";
import type { Db } from "#platform/db/tables";
import { ApiError, found } from "#platform/http/apiError";
import { readCursor, toPage } from "#platform/http/paging";
import type { LocationDirectory } from "#gyms";
import { isoOrNull } from "#platform/time/iso";
import { localDay } from "#platform/time/localDay";
import type { CautionService } from "./cautions/service";
import type { NewsService } from "./newsService";
import { bookingAt, isListedIn, type BookingRow } from "./bookingState";
import { countedAt, type Actor, type Wish } from "./decision";
import { toBooking } from "./grid";
import { lockBookings } from "./locks";
import { insertGuards } from "./placementRepository";
import type { PlacementService } from "./placementService";
import type { ReleaseService } from "./releaseService";
import * as repository from "./repository";
import { transactRetrying } from "./retrying";
import { usualTimesOf } from "./usualTimes";
import type { WaitService } from "./waitService";

const cursorKey = z.tuple([instant, idField]);

export class BookingService {
  constructor(
    private readonly platform: Platform,
    private readonly directory: LocationDirectory,
    private readonly placement: PlacementService,
    private readonly releases: ReleaseService,
    private readonly waits: WaitService,
    private readonly news: NewsService,
    private readonly cautions: CautionService,
  ) {
    platform.events.membersCreated.listen("booking/service", insertGuards);
    platform.events.memberExporting.listen("booking/service", (memberId) =>
      this.export(memberId),
    );
    platform.events.memberErasing.listen(
      "booking/service",
      async (tx, memberId) => {
        await releases.follow(tx, [{ memberId, state: "ended", endsAt: null }]);
        await repository.deleteBookingsOf(tx, memberId);
        await cautions.erase(tx, memberId);
      },
    );
  }

  async book(memberId: string, request: NewBooking, by: Actor = "member") {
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
      by,
    });
  }

  async list(
    memberId: string,
    { scope, limit, cursor }: BookingQuery,
  ): Promise<Page<Booking>> {
    const { db, clock } = this.platform;
    const now = clock.now();
    const read =
      scope === "upcoming" ? repository.upcomingPage : repository.latestPage;
    const [startAt, id = null] = readCursor(cursor, cursorKey) ?? [];
    const from = startAt ? new Date(startAt) : null;
    let rows: BookingRow[] = [];
    // Only a member's few live bookings are ever left out, so a second read is rare.
    for (let size = limit + 5; rows.length <= limit; size *= 2) {
      const fetched = await read(db, now, memberId, from, id, size);
      rows = fetched.filter((row) => isListedIn(scope, row, +now));
      if (fetched.length < size) break;
    }
    return toPage(
      rows,
      limit,
      (row) => [new Date(row.start), row.id],
      toBooking,
    );
  }

  async holdings(memberId: string): Promise<Holdings> {
    const { db, clock } = this.platform;
    const now = clock.now();
    const [row] = await repository.readHoldings(db, now, memberId);
    const { bookings, ...standing } = found(row);
    return {
      bookings: countedAt(bookings, now),
      waits: await this.waits.list(memberId),
      membershipEndsAt: isoOrNull(standingAt(standing, now).endsAt),
    };
  }

  usualTimes(memberId: string): Promise<UsualTimes> {
    return usualTimesOf(this.platform.db, memberId);
  }

  /** Cancelling twice answers the same. */
  cancel(memberId: string, id: string, by: Actor = "member"): Promise<Booking> {
    return this.change(memberId, async (tx) => {
      const booking = await this.lock(tx, memberId, id);
      if (booking.state === "cancelled") return toBooking(booking);
      this.assertNotStarted(booking);
      const cancelled = await this.releases.release(tx, [booking], "member");
      await this.news.confirmLater(tx, cancelled, by);
      return toBooking(found(cancelled[0]));
    });
  }

  /** Moving a booking to where it already is changes nothing, so a retry is safe. */
  move(
    memberId: string,
    id: string,
    to: BookingMove,
    by: Actor = "member",
  ): Promise<Booking> {
    return this.change(memberId, async (tx) => {
      const former = await this.lock(tx, memberId, id, to.locationId);
      if (former.state === "cancelled")
        throw new ApiError(bookingErrors.booking_cancelled);
      this.assertNotStarted(former);
      const { booking, isNew } = await this.place(tx, {
        memberId,
        locationId: to.locationId ?? former.locationId,
        type: former.type,
        start: Date.parse(to.startAt),
        movingId: id,
        by,
      });
      if (isNew) await this.releases.handOn(tx, former);
      return booking;
    });
  }

  async calendarFile(memberId: string, id: string, language: Language) {
    const { db } = this.platform;
    const write = await this.news.calendarOf(
      db,
      await this.find(db, memberId, id),
    );
    return write(language);
  }

  async daySheet(locationId: string, date: string): Promise<DaySheetLine[]> {
    const { timeZone } = await this.directory.require(locationId);
    const { start, end } = localDay(timeZone, date);
    const now = this.platform.clock.now();
    const rows = await repository.readDaySheet(
      this.platform.db,
      now,
      locationId,
      new Date(start),
      new Date(end),
    );
    return rows.map(({ booking, memberName }) => ({
      ...toBooking(bookingAt(booking, +now)),
      memberName,
    }));
  }

  /** A change may clear a limit for which the member was passed over. */
  private async change(memberId: string, work: (tx: Db) => Promise<Booking>) {
    const booking = await transactRetrying(this.platform.db, work);
    await this.waits.retryNow(memberId);
    return booking;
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

  private async lock(tx: Db, memberId: string, id: string, toGym?: string) {
    const read = async () => [await this.find(tx, memberId, id)];
    const { locationId } = await this.find(tx, memberId, id);
    const gymIds = [locationId, toGym ?? locationId];
    return found((await lockBookings(tx, gymIds, [memberId], read))[0]);
  }

  private assertNotStarted({ start }: BookingRow): void {
    if (start <= this.platform.clock.now().getTime())
      throw new ApiError(bookingErrors.booking_started);
  }

  private async export(memberId: string) {
    const { db, clock } = this.platform;
    const rows = await repository.allBookings(db, clock.now(), memberId);
    return {
      bookings: rows.map(toBooking),
      waits: await this.waits.list(memberId),
      cautionsRead: await this.cautions.readings(memberId),
    };
  }
}
