import type { CancelCause } from "@gym/contract/booking/bookings";
import { outlastsMembership } from "@gym/contract/booking/limits";
import { STATE_RULES } from "@gym/contract/members/membership/state";
import type { Platform } from "#platform/platform";
import type { Db } from "#platform/db/tables";
import { rowSweep } from "#platform/jobs/rowSweep";
import type { Sweep } from "#platform/jobs/sweeper";
import type { MembershipChange } from "#events";
import { releaseTime, type BookingRow } from "./bookingState";
import { toBooking } from "./grid";
import { lockBookings } from "./locks";
import * as repository from "./repository";
import type { SlotService } from "./slotService";
import type { WaitService } from "./waitService";
import type { NewsService } from "./newsService";

const EVER = new Date(0);

/** Frees slots and hands them on, and keeps a member's bookings within their membership. */
export class ReleaseService {
  readonly sweeps: Sweep[];

  constructor(
    private readonly platform: Platform,
    private readonly slots: SlotService,
    private readonly waits: WaitService,
    private readonly news: NewsService,
  ) {
    this.sweeps = [
      rowSweep(platform, {
        name: "suspended members' bookings",
        table: "booking",
        key: "id",
        dueAt: "releaseAt",
        where: repository.IS_UNSETTLED,
        batch: 1,
        locksItself: true,
        work: (tx, ids, now) => this.releaseSuspended(tx, ids, now),
      }),
    ];
    platform.events.membershipChanged.listen(
      "booking/releaseService",
      (tx, changes) => this.follow(tx, changes),
    );
  }

  /** Cancels those that are still booked and returns them. The caller has locked their gyms and members. */
  async release(
    tx: Db,
    bookings: BookingRow[],
    cause: CancelCause,
  ): Promise<BookingRow[]> {
    if (bookings.length === 0) return [];
    const now = this.platform.clock.now();
    const ids = bookings.map(({ id }) => id);
    const cancelled = await repository.cancelBookings(tx, now, ids, cause);
    for (const booking of cancelled) await this.handOn(tx, booking);
    return cancelled;
  }

  /** Call in the transaction that takes a booking off its slot. */
  async handOn(tx: Db, former: BookingRow): Promise<void> {
    this.slots.changed(tx, former.locationId, former.type);
    this.news.refresh(tx, former.memberId);
    await this.waits.limitsChanged(tx, [former.memberId]);
    await this.waits.serveLine(tx, former.locationId, former);
  }

  /** Releases the bookings and waits that these members can no longer use, or plans when to. */
  async follow(tx: Db, changes: Omit<MembershipChange, "at">[]): Promise<void> {
    const { clock } = this.platform;
    const memberIds = changes.map(({ memberId }) => memberId);
    const upcoming = await lockBookings(tx, [], memberIds, () =>
      repository.upcomingOfMembers(tx, clock.now(), memberIds),
    );
    await this.waits.limitsChanged(tx, memberIds);
    for (const { memberId, state, endsAt } of changes) {
      const own = upcoming.filter((row) => row.memberId === memberId);
      const keeps = STATE_RULES[state].keepsBookings;
      const end = keeps === "none" ? EVER : keeps === "untilEnd" && endsAt;
      if (end) {
        await this.waits.endFrom(tx, memberId, end);
        const lost = own.filter((b) => outlastsMembership(toBooking(b), end));
        const released = await this.release(tx, lost, "membership");
        await this.news.confirmLater(tx, released, "member");
        continue;
      }
      // A release that has fallen due stands, even if the sweep has not reached it.
      for (const booking of own.filter((row) => row.state === "booked")) {
        const at = new Date(releaseTime(booking, +clock.now()));
        const planned = keeps === "untilNearStart" ? at : null;
        await repository.saveReleaseTime(tx, booking.id, planned);
        if (planned && planned > clock.now())
          await this.news.aboutBookings(tx, [
            { kind: "booking_at_risk", booking },
          ]);
      }
    }
  }

  private async releaseSuspended(tx: Db, ids: string[], now: Date) {
    const read = () => repository.findBookings(tx, now, ids);
    const due = await read();
    // The member may have paid since the sweep chose these, so only what is read under the locks counts.
    const locked = await lockBookings(
      tx,
      due.map(({ locationId }) => locationId),
      due.map(({ memberId }) => memberId),
      read,
    );
    const unpaid = locked.filter(({ state }) => state === "cancelled");
    const released = await this.release(tx, unpaid, "membership");
    await this.news.aboutBookings(
      tx,
      released.map((booking) => ({ kind: "booking_released", booking })),
    );
  }
}
