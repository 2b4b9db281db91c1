import type { Language } from "@gym/contract/platform/language";
import type { LocationDirectory } from "#gyms";
import type { NewNotice, NoticeService } from "#members";
import type { Db } from "#platform/db/tables";
import { rowSweep } from "#platform/jobs/rowSweep";
import type { Sweep } from "#platform/jobs/sweeper";
import type { ChangeService } from "#platform/memory/changeService";
import type { Platform } from "#platform/platform";
import type { BookingRow } from "./bookingState";
import { calendarFile } from "./calendarFile";
import type { CautionService } from "./cautions/service";
import type { Actor } from "./decision";
import type { MessageKind } from "./messages";
import * as repository from "./repository";
import { noticeAbout, type Extras, type Subject } from "./wording";

export interface BookingNews extends Extras {
  kind: MessageKind;
  booking: BookingRow;
  isReceipt?: boolean;
}

function confirmationOf({ state, moves }: BookingRow): MessageKind {
  if (state === "cancelled") return "confirmed_cancellation";
  return moves > 0 ? "confirmed_move" : "confirmed_booking";
}

/** Tells members what has become of their bookings and waits: in the inbox, by e-mail, and on the app's stream. */
export class NewsService {
  readonly sweeps: Sweep[];

  constructor(
    private readonly platform: Platform,
    private readonly directory: LocationDirectory,
    private readonly notices: NoticeService,
    private readonly changes: ChangeService,
    private readonly cautions: CautionService,
  ) {
    // Wording a confirmation costs more than the booking itself, so the member does not wait for it.
    this.sweeps = [
      rowSweep(platform, {
        name: "booking confirmations",
        table: "bookingConfirmation",
        key: "id",
        dueAt: "dueAt",
        batch: 50,
        gentleBatch: 2,
        work: (tx, ids, now) => this.confirm(tx, ids, now),
      }),
    ];
  }

  /** Has the member's open apps read their bookings again. */
  refresh(db: Db, memberId: string): void {
    this.changes.tellMember(db, memberId, "bookings");
  }

  async confirmLater(tx: Db, bookings: BookingRow[], by: Actor): Promise<void> {
    if (bookings.length === 0) return;
    const ids = bookings.map(({ id }) => id);
    await repository.queueConfirmations(
      tx,
      ids,
      by === "staff",
      this.platform.clock.now(),
    );
  }

  /** Each notice carries the booking's calendar file. */
  async aboutBookings(tx: Db, news: BookingNews[]): Promise<void> {
    const now = this.platform.clock.now();
    const bookings = news.map(({ booking }) => booking);
    const cautionsFor = await this.cautions.unreadFor(tx, bookings);
    const notices: NewNotice[] = [];
    for (const { kind, booking, isReceipt, ...extras } of news) {
      const preparation =
        booking.state === "booked"
          ? { cautions: cautionsFor(booking) }
          : undefined;
      notices.push({
        ...noticeAbout(kind, booking, now, { ...extras, preparation }),
        calendarFile: await this.calendarOf(tx, booking),
        isReceipt,
      });
      if (!isReceipt) this.refresh(tx, booking.memberId);
    }
    await this.notices.send(tx, notices);
  }

  async aboutWaits(
    tx: Db,
    kind: MessageKind,
    waits: Subject[],
    extras?: Extras,
  ): Promise<void> {
    const now = this.platform.clock.now();
    for (const { memberId } of waits) this.refresh(tx, memberId);
    await this.notices.send(
      tx,
      waits.map((wait) => noticeAbout(kind, wait, now, extras)),
    );
  }

  async calendarOf(db: Db, booking: BookingRow) {
    const { chain, clock } = this.platform;
    const gym =
      this.directory.get(booking.locationId) ??
      (await this.directory.readFrom(db, booking.locationId));
    return (language: Language) =>
      calendarFile(booking, gym, {
        chainName: chain.profile.name,
        language,
        now: clock.now(),
      });
  }

  /** It tells of each booking as it now stands, so a late one is never out of date. */
  private async confirm(tx: Db, ids: number[], now: Date): Promise<void> {
    const due = await repository.takeConfirmations(tx, ids);
    const bookings = await repository.findKeptBookings(
      tx,
      now,
      due.map(({ bookingId }) => bookingId),
    );
    const byStaff = (id: string) =>
      due.some((row) => row.bookingId === id && row.byStaff);
    await this.aboutBookings(
      tx,
      bookings.map((booking) => ({
        kind: confirmationOf(booking),
        booking,
        isReceipt: !byStaff(booking.id),
      })),
    );
  }
}
