import { limitOn } from "@gym/contract/booking/limits";
import type { BookableType, GymLocation } from "@gym/contract/gyms/location";
import type { AffectedBooking } from "@gym/contract/office/affectedBookings";
import { slotsAt } from "@gym/contract/platform/changes";
import { assertAgreed, type EditOptions } from "#gyms";
import type { Db } from "#platform/db/tables";
import { found } from "#platform/http/apiError";
import type { ChangeService } from "#platform/memory/changeService";
import type { Platform } from "#platform/platform";
import { utcOffsetMinutes } from "#platform/time/localDay";
import type { BookingRow } from "./bookingState";
import { seatsAt } from "./decision";
import type { FinderService } from "./finderService";
import { LONGEST_SLOT, toBooking, type Busy } from "./grid";
import { sameTimeIn, twinFor, whatHits, type Hit } from "./hits";
import { lockGyms } from "./locks";
import type { BookingNews, NewsService } from "./newsService";
import { readBusy } from "./placementRepository";
import type { PlacementService } from "./placementService";
import * as repository from "./repository";
import { lineAt } from "./waitRepository";
import type { WaitService } from "./waitService";

const MOST_SUGGESTED = 3;

/** One gym's edit, under way. */
interface Edit {
  tx: Db;
  gym: GymLocation;
  now: Date;
  formerZone: string;
}

const readsDifferently = ({ gym, formerZone }: Edit, instant: number) =>
  utcOffsetMinutes(formerZone, instant) !==
  utcOffsetMinutes(gym.timeZone, instant);

/** What becomes of a booking that an edit hits, and how its member is told. */
interface Fate extends BookingNews {
  former: BookingRow;
}

/** What any edit of a gym does to its bookings and waits. It does the work, and takes it back if staff have yet to agree. */
export class ClosureService {
  constructor(
    private readonly platform: Platform,
    private readonly placement: PlacementService,
    private readonly finder: FinderService,
    private readonly waits: WaitService,
    private readonly news: NewsService,
    changes: ChangeService,
  ) {
    platform.events.gymEditing.listen(
      "booking/closureService",
      async (tx, gym, options, before) => {
        await this.follow(tx, gym, before.timeZone, options);
        changes.announce(tx, slotsAt(gym.id));
      },
    );
  }

  private async follow(
    tx: Db,
    gym: GymLocation,
    formerZone: string,
    options: EditOptions,
  ) {
    const now = this.platform.clock.now();
    const edit = { tx, gym, now, formerZone };
    // The edit holds the gym's row, so no booking comes or goes there until it commits.
    const { hits, busy } = await this.findHits(edit);
    const memberIds = hits.map(({ booking }) => booking.memberId);
    await lockGyms(tx, [gym.id], memberIds);

    const retimed = hits
      .filter(({ cause }) => cause === "time_zone")
      .map(({ booking }) => booking);
    const fates: Fate[] = [];
    for (const hit of hits)
      if (hit.cause !== "time_zone")
        fates.push(await this.rehouse(edit, hit, busy));
    fates.push(...(await this.retime(edit, retimed)));
    assertAgreed(await this.affected(tx, fates), options);

    const shifted = (await lineAt(tx, gym.id, now)).filter(({ startAt }) =>
      readsDifferently(edit, +startAt),
    );
    if (shifted.length > 0)
      await this.waits.end(
        tx,
        shifted.map(({ id }) => id),
        formerZone,
      );
    await this.waits.limitsChanged(tx, memberIds);
    await this.waits.serveLine(tx, gym.id);
    await this.tell(edit, fates);
  }

  private async findHits(edit: Edit) {
    const { tx, gym, now, formerZone } = edit;
    const bookings = (await repository.unfinishedAtGym(tx, now, gym.id)).filter(
      ({ state }) => state !== "cancelled",
    );
    const busy: Busy[] = [];
    for (const type of new Set(bookings.map((booking) => booking.type))) {
      // A twin must have been free since a running booking began.
      const [row] = await readBusy(
        tx,
        gym.id,
        type,
        new Date(+now - LONGEST_SLOT),
      );
      busy.push(
        ...found(row).busy.filter(
          (span) => span.bookingId !== null || span.end > +now,
        ),
      );
    }
    const hits = bookings.flatMap((booking): Hit[] => {
      const isShifted =
        booking.start > +now && readsDifferently(edit, booking.start);
      const cause = isShifted
        ? "time_zone"
        : whatHits(booking, gym, busy, +now);
      return cause
        ? [{ booking: { ...booking, timeZone: formerZone }, cause }]
        : [];
    });
    return { hits, busy };
  }

  /** Moves a booking to a free booth of its kind at the same time, or cancels it. */
  private async rehouse(
    { tx, gym, now }: Edit,
    { booking: former, cause }: Hit,
    busy: Busy[],
  ): Promise<Fate> {
    const { id, start, end } = former;
    const twin =
      cause === "out_of_order" &&
      former.state !== "no_show" &&
      twinFor(former, gym, busy);
    if (twin) {
      busy.push({
        start,
        end,
        facilityId: twin.id,
        bookingId: id,
        state: "booked",
      });
      const [moved] = await repository.reseat(
        tx,
        now,
        id,
        twin.id,
        new Date(start),
        new Date(end),
      );
      return { former, kind: "booking_new_booth", booking: found(moved) };
    }
    const cancelledFor = cause === "out_of_order" ? cause : "closure";
    await repository.cancelBookings(tx, now, [id], cancelledFor);
    return {
      former,
      kind: `booking_${cancelledFor}`,
      booking: { ...former, state: "cancelled", cancelledFor },
    };
  }

  /** A member chose a time on the gym's clock, so each booking keeps that if it can. All leave their slots first, as one may need another's. */
  private async retime(
    { tx, gym, now }: Edit,
    bookings: BookingRow[],
  ): Promise<Fate[]> {
    if (bookings.length === 0) return [];
    await repository.cancelBookings(
      tx,
      now,
      bookings.map(({ id }) => id),
      "closure",
    );
    const fates: Fate[] = [];
    for (const former of bookings) {
      const start = sameTimeIn(gym.timeZone, former);
      const seat = await this.seatFor(tx, former, start);
      const [moved] = seat
        ? await repository.reseat(
            tx,
            now,
            former.id,
            seat.booth.id,
            new Date(start),
            new Date(seat.cell.end),
          )
        : [];
      fates.push(
        moved
          ? { former, kind: "booking_retimed", booking: moved }
          : {
              former,
              kind: "booking_time_zone",
              booking: {
                ...former,
                state: "cancelled",
                cancelledFor: "closure",
              },
            },
      );
    }
    return fates;
  }

  /** The booking's own booth if that is free, within the member's limits. */
  private async seatFor(
    tx: Db,
    { memberId, locationId, type, facilityId }: BookingRow,
    start: number,
  ) {
    const { timetable, bookings, standing } = await this.placement.read(tx, {
      memberId,
      locationId,
      type,
      start,
    });
    const seats = seatsAt(timetable, start);
    if ("refusal" in seats) return undefined;
    const seat =
      seats.free.find(({ booth }) => booth.id === facilityId) ?? seats.free[0];
    const held = {
      bookings,
      membershipEndsAt: standing.endsAt,
      now: timetable.now,
    };
    return seat && !limitOn({ ...seat.cell.time, type }, held)
      ? seat
      : undefined;
  }

  /** A change of booth costs the member nothing, so staff are not asked about it. */
  private async affected(tx: Db, fates: Fate[]): Promise<AffectedBooking[]> {
    const asked = fates.filter(({ kind }) => kind !== "booking_new_booth");
    if (asked.length === 0) return [];
    const members = await repository.namesOf(
      tx,
      asked.map(({ former }) => former.memberId),
    );
    const names = new Map(members.map(({ id, name }) => [id, name]));
    return asked.map(({ former, booking }) => {
      const { state, cancelledFor, ...listed } = toBooking(former);
      return {
        ...listed,
        memberName: names.get(former.memberId) ?? "",
        outcome: booking.state === "cancelled" ? "cancelled" : "retimed",
      };
    });
  }

  private async tell({ tx, gym }: Edit, fates: Fate[]): Promise<void> {
    const suggest = new Map<
      BookableType,
      Awaited<ReturnType<FinderService["suggestions"]>>
    >();
    const news: BookingNews[] = [];
    for (const { kind, booking } of fates) {
      const { type, state, start } = booking;
      if (state === "cancelled" && !suggest.has(type))
        suggest.set(type, await this.finder.suggestions(gym, type, tx));
      const alternatives =
        state === "cancelled"
          ? suggest.get(type)?.(start, MOST_SUGGESTED)
          : undefined;
      news.push({ kind, booking, alternatives });
    }
    await this.news.aboutBookings(tx, news);
  }
}
