import type { CancelCause } from "@gym/contract/booking/bookings";
import { outlastsMembership } from "@gym/contract/booking/limits";
import type { Platform } from "#platform/platform";
import type { Db } from "#platform/db/tables";
import type { Sweep } from "#platform/jobs/sweeper";
import type { MembershipChange } from "#events";
import type { NoticeService } from "#members";
import { toBooking, type BookingRow } from "./fragments";
import { holdGyms, lockMember } from "./placementRepository";
import * as repository from "./repository";
import { transactRetrying } from "./retrying";
import type { SlotService } from "./slotService";
import { deleteWaitsFrom, lockWaitsOf } from "./waitRepository";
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
      (tx, change) => this.follow(tx, change),
    );
  }

  /** Cancels those that are still booked and returns them. */
  async release(
    tx: Db,
    bookings: BookingRow[],
    cause: CancelCause,
  ): Promise<BookingRow[]> {
    if (bookings.length === 0) return [];
    await holdGyms(
      tx,
      bookings.map(({ locationId }) => locationId),
    );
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

  /** Releases the bookings and waits that start at or after `end`. */
  async releaseFrom(tx: Db, memberId: string, end = EVER): Promise<void> {
    // Serving a line locks its waits and then their members, so this does too.
    await lockWaitsOf(tx, memberId);
    await lockMember(tx, memberId);
    await deleteWaitsFrom(tx, memberId, end);
    const now = this.platform.clock.now();
    const upcoming = await repository.upcomingOfMember(tx, now, memberId);
    await this.release(
      tx,
      upcoming.filter((row) => outlastsMembership(toBooking(row), end)),
      "membership",
    );
  }

  private async follow(
    tx: Db,
    { memberId, state, endsAt }: MembershipChange,
  ): Promise<void> {
    if (state === "ended") return this.releaseFrom(tx, memberId);
    if (state === "cancel_scheduled" && endsAt)
      return this.releaseFrom(tx, memberId, endsAt);
    await lockMember(tx, memberId);
    const now = this.platform.clock.now();
    await repository.planRelease(tx, now, memberId, state === "suspended");
  }

  private async releaseSuspended(now: Date): Promise<number> {
    const due = await repository.dueForRelease(this.platform.db, now);
    for (const booking of due)
      await transactRetrying(this.platform.db, async (tx) => {
        const released = await this.release(tx, [booking], "membership");
        await this.notices.send(
          tx,
          released.map((row) => noticeAbout("booking_released", row, now)),
        );
      });
    return due.length;
  }
}
