import type { CancelCause } from "@gym/contract/booking/bookings";
import { outlastsMembership } from "@gym/contract/booking/limits";
import { STATE_RULES } from "@gym/contract/members/membership/state";
import type { Platform } from "#platform/platform";
import type { Db } from "#platform/db/tables";
import type { Sweep } from "#platform/jobs/sweeper";
import type { MembershipChange } from "#events";
import type { NoticeService } from "#members";
import { releaseTime, type BookingRow } from "./bookingState";
import { toBooking } from "./grid";
import { lockBookings, lockGyms } from "./locks";
import * as repository from "./repository";
import { transactRetrying } from "./retrying";
import type { SlotService } from "./slotService";
import { deleteWaitsFrom } from "./waitRepository";
import type { WaitService } from "./waitService";
import { noticeAbout } from "./wording";

const EVER = new Date(0);

/** Frees slots and hands them on, and keeps a member's bookings within their membership. */
export class ReleaseService {
  readonly sweeps: Sweep[] = [
    {
      name: "suspended members' bookings",
      nextDue: () => repository.earliestBooked(this.platform.db, "releaseAt"),
      run: (now) => this.releaseSuspended(now),
    },
  ];

  constructor(
    private readonly platform: Platform,
    private readonly slots: SlotService,
    private readonly waits: WaitService,
    private readonly notices: NoticeService,
  ) {
    platform.events.membershipChanged.listen(
      "booking/releaseService",
      (tx, change) => this.follow(tx, [change]),
    );
  }

  /** Cancels those that are still booked and returns them. The caller has locked their gyms. */
  async release(
    tx: Db,
    bookings: BookingRow[],
    cause: CancelCause,
  ): Promise<BookingRow[]> {
    if (bookings.length === 0) return [];
    const cancelled = await repository.cancelBookings(
      tx,
      this.platform.clock.now(),
      bookings.map(({ id }) => id),
      cause,
    );
    for (const booking of cancelled) await this.handOn(tx, booking);
    return cancelled;
  }

  /** Call in the transaction that takes a booking off its slot. */
  handOn(tx: Db, former: BookingRow): Promise<void> {
    this.slots.changed(tx, former.locationId, former.type);
    return this.waits.serveLine(tx, former.locationId, former);
  }

  async releaseAll(tx: Db, memberId: string): Promise<void> {
    const upcoming = await this.lockUpcoming(tx, [memberId]);
    await this.releaseFrom(tx, memberId, upcoming, EVER);
  }

  private lockUpcoming(tx: Db, memberIds: string[]) {
    return lockBookings(tx, [], memberIds, () =>
      repository.upcomingOfMembers(tx, this.platform.clock.now(), memberIds),
    );
  }

  /** Releases the bookings and waits that start at or after `end`. */
  private async releaseFrom(
    tx: Db,
    memberId: string,
    upcoming: BookingRow[],
    end: Date,
  ) {
    await deleteWaitsFrom(tx, memberId, end);
    const lost = upcoming.filter((row) =>
      outlastsMembership(toBooking(row), end),
    );
    await this.release(tx, lost, "membership");
  }

  private async follow(tx: Db, changes: MembershipChange[]): Promise<void> {
    const memberIds = changes.map(({ memberId }) => memberId);
    const upcoming = await this.lockUpcoming(tx, memberIds);
    for (const { memberId, state, endsAt } of changes) {
      const own = upcoming.filter((row) => row.memberId === memberId);
      const keeps = STATE_RULES[state].keepsBookings;
      if (keeps === "none") await this.releaseFrom(tx, memberId, own, EVER);
      else if (keeps === "untilEnd" && endsAt)
        await this.releaseFrom(tx, memberId, own, endsAt);
      else await this.planRelease(tx, own, keeps === "untilNearStart");
    }
  }

  /** A release that has fallen due stands, even if the sweep has not reached it. */
  private async planRelease(tx: Db, bookings: BookingRow[], isWanted: boolean) {
    const now = this.platform.clock.now().getTime();
    for (const booking of bookings.filter(({ state }) => state === "booked")) {
      const at = isWanted ? new Date(releaseTime(booking, now)) : null;
      await repository.saveReleaseTime(tx, booking.id, at);
    }
  }

  private async releaseSuspended(now: Date): Promise<number> {
    const due = await repository.dueForRelease(this.platform.db, now);
    for (const booking of due)
      await transactRetrying(this.platform.db, async (tx) => {
        await lockGyms(tx, [booking.locationId], [booking.memberId]);
        const released = await this.release(tx, [booking], "membership");
        await this.notices.send(
          tx,
          released.map((row) => noticeAbout("booking_released", row, now)),
        );
      });
    return due.length;
  }
}
