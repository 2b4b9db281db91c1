import type { Booking } from "@gym/contract/booking/bookings";
import type { FreeNow, WalkIn } from "@gym/contract/booking/walkIns";
import { isFresh } from "@gym/contract/door/crowding/occupancy";
import { BOOKABLE_TYPES } from "@gym/contract/gyms/location";
import type { GateService } from "#door";
import type { LocationDirectory } from "#gyms";
import type { Db } from "#platform/db/tables";
import { ApiError, found } from "#platform/http/apiError";
import type { Platform } from "#platform/platform";
import { boothsOf, toBooking } from "../grid";
import { lockGyms } from "../locks";
import type { NewsService } from "../newsService";
import type { PlacementService } from "../placementService";
import { findBookings, runningAtGym } from "../repository";
import { transactRetrying } from "../retrying";
import { decideNow } from "./decision";
import * as repository from "./repository";

/** "Use it now". It changes no slot that the public can see, and announces none: that would tell a stranger that someone is inside. */
export class WalkInService {
  constructor(
    private readonly platform: Platform,
    private readonly directory: LocationDirectory,
    private readonly gates: GateService,
    private readonly placement: PlacementService,
    private readonly news: NewsService,
  ) {}

  async freeNow(memberId: string): Promise<FreeNow[]> {
    const { db, clock } = this.platform;
    const [visit] = await repository.openVisitOf(db, memberId, clock.now());
    if (!visit) return [];
    const gym = await this.directory.require(visit.locationId);
    const noShows = await this.noShowsAt(db, gym.id);
    const kinds = BOOKABLE_TYPES.filter(
      (type) => boothsOf(gym, type).length > 0,
    );
    const offers = await Promise.all(
      kinds.map(async (type) => {
        const situation = await this.read(db, memberId, {
          locationId: gym.id,
          type,
        });
        const decision = decideNow(type, {
          ...situation,
          noShows,
          isInside: true,
        });
        if (!("seats" in decision)) return [];
        const { seats } = decision;
        return {
          ...seats[0].cell.time,
          type,
          locationId: gym.id,
          locationName: gym.name,
          freeCount: seats.length,
        };
      }),
    );
    return offers.flat();
  }

  async take(
    memberId: string,
    wanted: WalkIn,
  ): Promise<{ booking: Booking; isNew: boolean }> {
    const { db, clock } = this.platform;
    const { id: locationId } = await this.directory.require(wanted.locationId);
    return transactRetrying(db, async (tx) => {
      await lockGyms(tx, [locationId], [memberId]);
      const inside = await repository.openVisitsAt(tx, locationId, clock.now());
      const decision = decideNow(wanted.type, {
        noShows: await this.noShowsAt(tx, locationId),
        ...(await this.read(tx, memberId, wanted)),
        isInside: inside.some((visit) => visit.memberId === memberId),
      });
      if ("refusal" in decision) throw new ApiError(decision.refusal);
      if ("held" in decision) return { booking: decision.held, isNew: false };

      const [{ booth, cell, noShowId }] = decision.seats;
      const now = new Date(cell.start);
      if (noShowId) await repository.cutShort(tx, noShowId, now);
      const made = await repository.insertWalkIn(
        tx,
        memberId,
        booth.id,
        now,
        new Date(cell.end),
      );
      for (const visit of inside) this.news.refresh(tx, visit.memberId);
      const [booking] = await findBookings(
        tx,
        now,
        made.map(({ id }) => id),
      );
      return { booking: toBooking(found(booking)), isNew: true };
    });
  }

  private read(db: Db, memberId: string, wanted: WalkIn) {
    return this.placement.read(db, {
      ...wanted,
      memberId,
      start: +this.platform.clock.now(),
    });
  }

  /** While a gate is silent, someone who seems not to have come may be inside. */
  private async noShowsAt(db: Db, locationId: string) {
    const now = this.platform.clock.now();
    const isSilent = this.gates
      .liveAt(locationId)
      .some(({ lastHeardAt }) => lastHeardAt && !isFresh(+lastHeardAt, +now));
    if (isSilent) return [];
    const running = await runningAtGym(db, now, locationId);
    return running.filter(
      ({ state }) => state === "no_show" || state === "cancelled",
    );
  }
}
