import type { Booking } from "@gym/contract/booking/bookings";
import { commonErrors } from "@gym/contract/platform/errors";
import type { BookableType } from "@gym/contract/gyms/location";
import { standingAt } from "@gym/contract/members/membership/state";
import type { Platform } from "#platform/platform";
import type { Db } from "#platform/db/tables";
import { ApiError, found } from "#platform/http/apiError";
import type { ChangeService } from "#platform/memory/changeService";
import type { LocationDirectory } from "#gyms";
import {
  countedAt,
  decide,
  type Refusal,
  type Situation,
  type Wish,
} from "./decision";
import { boothsOf } from "./grid";
import * as repository from "./placementRepository";
import type { SlotService } from "./slotService";

// A try is lost only to another's success, so a few are enough.
const MOST_TRIES = 30;

export type Placement = Refusal | { booking: Booking; isNew: boolean };

/** Gives a member a slot: one read, a pure decision, and one write that is refused if anything read has changed. */
export class PlacementService {
  constructor(
    private readonly platform: Platform,
    private readonly directory: LocationDirectory,
    private readonly slots: SlotService,
    private readonly changes: ChangeService,
  ) {}

  async place(db: Db, wish: Wish): Promise<Placement> {
    for (let tries = 0; tries < MOST_TRIES; tries++) {
      const situation = await this.read(db, wish);
      const decision = decide(wish, situation, tries && Math.random());
      if ("refusal" in decision) return decision;
      if ("held" in decision) return { booking: decision.held, isNew: false };
      const { gym, now } = situation.timetable;
      const { booth, cell } = decision.seat;
      const write = wish.movingId
        ? repository.moveBooking
        : repository.insertBooking;
      const placed = await write(db, {
        memberId: wish.memberId,
        memberVersion: situation.memberVersion,
        locationId: gym.id,
        gymVersion: gym.version,
        kind: wish.type,
        facilityId: booth.id,
        startAt: cell.time.startAt,
        endAt: cell.time.endAt,
        at: new Date(now).toISOString(),
        movingId: wish.movingId,
        byStaff: wish.by === "wait" ? null : wish.by === "staff",
      });
      if (!placed) continue;
      this.slots.changed(db, gym.id, wish.type);
      this.changes.tellMember(db, wish.memberId, "bookings");
      const booking: Booking = {
        id: placed.id,
        memberId: wish.memberId,
        facilityId: booth.id,
        facilityName: booth.name,
        locationId: gym.id,
        locationName: gym.name,
        type: wish.type as BookableType,
        ...cell.time,
        state: "booked",
        cancelledFor: null,
      };
      return { booking, isNew: true };
    }
    throw new ApiError(commonErrors.unavailable);
  }

  async read(
    db: Db,
    {
      memberId,
      locationId,
      type,
      start,
      facilityId,
      movingId,
    }: Omit<Wish, "by">,
  ): Promise<Situation & { memberVersion: number }> {
    const now = this.platform.clock.now();
    for (;;) {
      const row = await repository.readFacts(db, {
        memberId,
        locationId,
        kind: type,
        startAt: new Date(start).toISOString(),
        at: now.toISOString(),
      });
      const { state, endsAt, gymVersion, memberVersion, ...facts } = found(
        row?.facts,
      );
      let gym = this.directory.get(locationId);
      if (gym?.version !== gymVersion)
        gym = await this.directory.readFrom(db, locationId);
      // It was edited once more between the two reads.
      if (gym.version !== gymVersion) continue;
      return {
        memberVersion,
        standing: standingAt(
          { state, endsAt: endsAt === null ? null : new Date(endsAt) },
          now,
        ),
        bookings: countedAt(facts.bookings, now),
        timetable: {
          gym,
          booths: boothsOf(gym, type).filter(
            ({ id }) => id === (facilityId ?? id),
          ),
          busy: facts.busy.filter(({ bookingId }) => bookingId !== movingId),
          now: now.getTime(),
          days: this.platform.settings.BOOKING_DAYS,
        },
      };
    }
  }
}
