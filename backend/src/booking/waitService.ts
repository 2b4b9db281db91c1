import {
  PASSING_REFUSALS,
  type NewWait,
  type Wait,
} from "@gym/contract/booking/bookings";
import { bookingErrors } from "@gym/contract/booking/errors";
import {
  ARRIVAL_GRACE,
  leavesNotice,
  MOST_WAITS,
  outlastsMembership,
} from "@gym/contract/booking/limits";
import { MINUTE } from "@gym/contract/platform/durations";
import type { Platform } from "#platform/platform";
import type { Db } from "#platform/db/tables";
import { transact } from "#platform/db/transaction";
import { ApiError, found } from "#platform/http/apiError";
import { rowSweep } from "#platform/jobs/rowSweep";
import type { Sweep } from "#platform/jobs/sweeper";
import { decide, seatsAt, type Situation, type Wish } from "./decision";
import { slotTime } from "./grid";
import { lockGyms } from "./locks";
import type { PlacementService } from "./placementService";
import { transactRetrying } from "./retrying";
import * as repository from "./waitRepository";
import type { NewsService } from "./newsService";
import { findBookings } from "./repository";

type LineRow = Awaited<ReturnType<typeof repository.lineAt>>[number];

/** A limit can clear by time alone when one of the member's bookings starts, or turns out to be a no-show. */
function nextChance({ bookings, timetable }: Situation): Date | null {
  const moments = bookings
    .filter(({ state }) => state === "booked")
    .map(({ startAt }) => Date.parse(startAt))
    .flatMap((start) => [start, start + ARRIVAL_GRACE + 1])
    .filter((moment) => moment > timetable.now);
  return moments.length > 0 ? new Date(Math.min(...moments)) : null;
}

const present = (row: repository.WaitRow): Wait => ({
  id: row.id,
  locationId: row.locationId,
  locationName: row.locationName,
  type: row.type,
  ...slotTime(row.timeZone, { start: +row.startAt, end: +row.endAt }),
  noticeMinutes: (+row.startAt - +row.lapsesAt) / MINUTE,
  place: row.place,
  endsAt: row.lapsesAt.toISOString(),
  passedOver: row.passedOver,
});

/** The slot, if it is one that another member holds. A limit does not stop a wait: it may be lifted before the slot frees. */
function takenSlot(wish: Wish, situation: Situation) {
  const decision = decide(wish, situation);
  if ("held" in decision) throw new ApiError(bookingErrors.already_booked);
  if ("seat" in decision) throw new ApiError(bookingErrors.slot_free);
  const seats = seatsAt(situation.timetable, wish.start);
  if (decision.refusal !== bookingErrors.slot_taken || "refusal" in seats)
    throw new ApiError(decision.refusal);
  const { cell } = found(seats.taken[0]);
  if (outlastsMembership(cell.time, situation.standing.endsAt))
    throw new ApiError(bookingErrors.past_membership_end);
  return cell;
}

export class WaitService {
  readonly sweeps: Sweep[];

  constructor(
    private readonly platform: Platform,
    private readonly placement: PlacementService,
    private readonly news: NewsService,
  ) {
    this.sweeps = [
      rowSweep(platform, {
        name: "lapsed waits",
        table: "bookingWait",
        key: "id",
        dueAt: "lapsesAt",
        batch: 500,
        work: async (tx, ids) =>
          news.aboutWaits(
            tx,
            "wait_lapsed",
            await repository.deleteWaits(tx, ids),
            { alternatives: [] },
          ),
      }),
      rowSweep(platform, {
        name: "passed-over waits",
        table: "bookingWait",
        key: "id",
        dueAt: "retryAt",
        batch: 1,
        locksItself: true,
        work: (tx, ids) => this.retry(tx, ids),
      }),
    ];
  }

  async list(memberId: string, db = this.platform.db): Promise<Wait[]> {
    const now = this.platform.clock.now();
    return (await repository.liveWaitsOf(db, memberId, now)).map(present);
  }

  join(memberId: string, request: NewWait): Promise<Wait> {
    const { locationId, type, noticeMinutes } = request;
    const start = Date.parse(request.startAt);
    const wish: Wish = { memberId, locationId, type, start, by: "wait" };
    return transactRetrying(this.platform.db, async (tx) => {
      await lockGyms(tx, [locationId], [memberId]);
      const situation = await this.placement.read(tx, wish);
      const cell = takenSlot(wish, situation);
      if (!leavesNotice(request, noticeMinutes, situation.timetable.now))
        throw new ApiError(bookingErrors.notice_too_long);
      const id = await repository.saveWait(tx, {
        memberId,
        locationId,
        type,
        startAt: new Date(start),
        endAt: new Date(cell.end),
        lapsesAt: new Date(start - noticeMinutes * MINUTE),
      });
      const waits = await this.list(memberId, tx);
      if (waits.length > MOST_WAITS)
        throw new ApiError(bookingErrors.wait_limit);
      this.news.refresh(tx, memberId);
      return found(waits.find((wait) => wait.id === id));
    });
  }

  async leave(memberId: string, id: string): Promise<void> {
    await transact(this.platform.db, async (tx) => {
      await lockGyms(tx, [], [memberId]);
      found((await repository.deleteWait(tx, memberId, id))[0]);
      this.news.refresh(tx, memberId);
    });
  }

  /** Ends a member's waits for slots that their membership does not reach. The caller holds their guard. */
  async endFrom(tx: Db, memberId: string, from: Date): Promise<void> {
    await this.news.aboutWaits(
      tx,
      "wait_released",
      await repository.deleteWaitsFrom(tx, memberId, from),
    );
  }

  /**
   * Call, holding their guards, when these members' limits may have cleared. A sweep then serves the waits in which
   * they were passed over, since those can be at gyms that the caller has not locked.
   */
  async limitsChanged(tx: Db, memberIds: string[]): Promise<void> {
    if (memberIds.length > 0)
      await repository.retryPassedOver(
        tx,
        memberIds,
        this.platform.clock.now(),
      );
  }

  /** Does that sweep's work for one member at once, so that their next read shows it. */
  async retryNow(memberId: string): Promise<void> {
    const { db, clock } = this.platform;
    for (const { id, retryAt } of await repository.liveWaitsOf(
      db,
      memberId,
      clock.now(),
    ))
      if (retryAt && retryAt <= clock.now())
        await transactRetrying(db, (tx) => this.retry(tx, [id]));
  }

  /**
   * Offers a span that this transaction has freed, or after an edit every slot at the gym, down its line.
   * A member whom a limit stops is told, and keeps their place. The caller has locked the gym.
   */
  async serveLine(
    tx: Db,
    locationId: string,
    freed?: repository.FreedSpan,
  ): Promise<void> {
    const now = this.platform.clock.now();
    const full = new Set<string>();
    for (const wait of await repository.lineAt(tx, locationId, now, freed)) {
      const slot = `${wait.type} ${+wait.startAt}`;
      this.news.refresh(tx, wait.memberId);
      if (!full.has(slot) && (await this.serve(tx, wait)) === "full")
        full.add(slot);
      if (full.has(slot) && (wait.passedOver ?? wait.retryAt))
        await repository.savePassing(tx, wait.id, {
          passedOver: null,
          retryAt: null,
        });
    }
  }

  private async serve(tx: Db, wait: LineRow): Promise<"full" | void> {
    const { id, memberId, locationId, type } = wait;
    const wish: Wish = {
      memberId,
      locationId,
      type,
      start: +wait.startAt,
      by: "wait",
    };
    const situation = await this.placement.read(tx, wish);
    const seats = seatsAt(situation.timetable, wish.start);
    if ("refusal" in seats) return this.end(tx, [id]);
    if (seats.free.length === 0) return "full";

    const outcome = await this.placement.place(tx, wish);
    if ("booking" in outcome) {
      await repository.deleteWaits(tx, [id]);
      const won = await findBookings(
        tx,
        this.platform.clock.now(),
        outcome.isNew ? [outcome.booking.id] : [],
      );
      return this.news.aboutBookings(
        tx,
        won.map((booking) => ({ kind: "slot_won", booking })),
      );
    }
    const { refusal } = outcome;
    if (refusal === bookingErrors.slot_taken) return "full";
    const passedOver = PASSING_REFUSALS.find((code) => code === refusal.code);
    if (!passedOver) return this.end(tx, [id]);
    await repository.savePassing(tx, id, {
      passedOver,
      retryAt: nextChance(situation),
    });
    if (wait.passedOver) return;
    const { name: locationName, timeZone } = situation.timetable.gym;
    await this.news.aboutWaits(
      tx,
      "wait_passed_over",
      [{ ...wish, type, locationName, timeZone }],
      { reason: refusal },
    );
  }

  /** Ends waits whose slot is gone. `timeZone` is the one that they were made in, if the gym's has changed. */
  async end(tx: Db, ids: string[], timeZone?: string): Promise<void> {
    const ended = (await repository.deleteWaits(tx, ids)).map((wait) => ({
      ...wait,
      timeZone: timeZone ?? wait.timeZone,
    }));
    await this.news.aboutWaits(tx, "wait_ended", ended, { alternatives: [] });
  }

  private async retry(tx: Db, ids: string[]): Promise<void> {
    for (const {
      id,
      locationId,
      type,
      startAt,
      endAt,
    } of await repository.findWaits(tx, ids)) {
      await lockGyms(tx, [locationId], []);
      await repository.savePassing(tx, id, { retryAt: null });
      await this.serveLine(tx, locationId, {
        type,
        start: +startAt,
        end: +endAt,
      });
    }
  }
}
