import type { Db } from "#platform/db/tables";
import { rowSweep } from "#platform/jobs/rowSweep";
import type { Sweep } from "#platform/jobs/sweeper";
import type { Platform } from "#platform/platform";
import type { BookingRow } from "./bookingState";
import { LONGEST_SLOT } from "./grid";
import type { NewsService } from "./newsService";
import * as repository from "./repository";

const cameInVain = ({ cancelledFor }: BookingRow) =>
  cancelledFor === "booth_taken";

/** Writes attendance into the bookings once it is known, and again when a door sends a scan late. */
export class AttendanceService {
  readonly sweeps: Sweep[];

  constructor(
    platform: Platform,
    private readonly news: NewsService,
  ) {
    this.sweeps = [
      rowSweep(platform, {
        name: "attendance",
        table: "booking",
        key: "id",
        dueAt: "startAt",
        // The overlap constraint covers unsettled rows alone, so a row is settled only once no slot can still be running.
        delay: LONGEST_SLOT,
        where: repository.IS_UNSETTLED,
        batch: 500,
        work: async (tx, ids, now) =>
          this.settle(tx, await repository.findBookings(tx, now, ids)),
      }),
    ];
    platform.events.scannedLate.listen(
      "booking/attendanceService",
      async (tx, { memberId, at }) => {
        const reopened = await repository.reopenAround(
          tx,
          platform.clock.now(),
          memberId,
          at,
        );
        if (reopened.length === 0) return;
        news.refresh(tx, memberId);
        await this.settle(tx, reopened.filter(cameInVain));
      },
    );
  }

  private async settle(tx: Db, bookings: BookingRow[]): Promise<void> {
    await repository.saveStates(tx, JSON.stringify(bookings));
    await this.news.aboutBookings(
      tx,
      bookings
        .filter(cameInVain)
        .map((booking) => ({ kind: "booking_booth_taken", booking })),
    );
  }
}
