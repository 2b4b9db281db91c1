import type { NewWait, Wait } from "@gym/contract/booking/bookings";
import { bookingErrors } from "@gym/contract/booking/errors";
import {
  leavesNotice,
  MOST_WAITS,
  outlastsMembership,
} from "@gym/contract/booking/limits";
import { MINUTE } from "@gym/contract/platform/durations";
import type { ErrorKind } from "@gym/contract/platform/errors";
import type { Platform } from "#platform/platform";
import type { Db } from "#platform/db/tables";
import { transact } from "#platform/db/transaction";
import { ApiError, found } from "#platform/http/apiError";
import { rowSweep } from "#platform/jobs/rowSweep";
import type { Sweep } from "#platform/jobs/sweeper";
import type { LocationDirectory } from "#gyms";
import type { NoticeService } from "#members";
import { decide, seatsAt, type Situation, type Wish } from "./decision";
import { slotTime } from "./grid";
import { lockGyms } from "./locks";
import type { PlacementService } from "./placementService";
import { transactRetrying } from "./retrying";
import * as repository from "./waitRepository";
import { noticeAbout } from "./wording";

const SLOT_IS_GONE: ErrorKind[] = [
  bookingErrors.not_bookable,
  bookingErrors.not_a_slot,
  bookingErrors.gym_closed,
  bookingErrors.out_of_order,
];

const present = (row: repository.WaitRow): Wait => ({
  id: row.id,
  locationId: row.locationId,
  locationName: row.locationName,
  type: row.type,
  ...slotTime(row.timeZone, { start: +row.startAt, end: +row.endAt }),
  noticeMinutes: (+row.startAt - +row.lapsesAt) / MINUTE,
  place: row.place,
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
    private readonly directory: LocationDirectory,
    private readonly placement: PlacementService,
    private readonly notices: NoticeService,
  ) {
    this.sweeps = [
      rowSweep(platform, {
        name: "lapsed waits",
        table: "bookingWait",
        key: "id",
        dueAt: "lapsesAt",
        batch: 500,
        work: repository.deleteWaits,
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
    const wish = { memberId, locationId, type, start };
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
      return found(waits.find((wait) => wait.id === id));
    });
  }

  async leave(memberId: string, id: string): Promise<void> {
    await transact(this.platform.db, async (tx) => {
      await lockGyms(tx, [], [memberId]);
      found((await repository.deleteWait(tx, memberId, id))[0]);
    });
  }

  /**
   * Offers a span that this transaction has freed, or after an edit every slot at the gym, down its line.
   * A member whom a limit stops keeps their place. The caller has locked the gym.
   */
  async serveLine(
    tx: Db,
    locationId: string,
    freed?: repository.FreedSpan,
  ): Promise<void> {
    const now = this.platform.clock.now();
    const line = await repository.lineAt(tx, locationId, now, freed);
    if (line.length === 0) return;
    const { name, timeZone } = await this.directory.readFrom(tx, locationId);
    const full = new Set<string>();
    for (const { id, memberId, type, startAt } of line) {
      const wish = { memberId, locationId, type, start: startAt.getTime() };
      const slot = `${type} ${wish.start}`;
      if (full.has(slot)) continue;
      const subject = { ...wish, locationName: name, timeZone };
      const outcome = await this.placement.place(tx, wish);
      if ("booking" in outcome) {
        if (outcome.isNew)
          await this.notices.send(tx, [noticeAbout("slot_won", subject, now)]);
      } else if (outcome.refusal === bookingErrors.slot_taken) {
        full.add(slot);
      } else if (SLOT_IS_GONE.includes(outcome.refusal)) {
        await repository.deleteWait(tx, memberId, id);
        await this.notices.send(tx, [
          noticeAbout("wait_ended", subject, now, []),
        ]);
      }
    }
  }
}
