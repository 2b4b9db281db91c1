import type { Booking } from "@gym/contract/booking/bookings";
import { BOOKABLE_TYPES } from "@gym/contract/gyms/location";
import { CANCEL_REASONS } from "@gym/contract/members/membership/membership";
import {
  TREND_DAYS,
  type Overview,
  type Trends,
} from "@gym/contract/office/overview";
import type { Platform } from "#platform/platform";
import { countBookings } from "#booking";
import type { CrowdingService } from "#door";
import { openStateAt, type LocationDirectory } from "#gyms";
import { addDays, localDay, localDayAt } from "#platform/time/localDay";
import type { MemberLookupService } from "../lookup/service";
import * as repository from "./repository";

export class OverviewService {
  constructor(
    private readonly platform: Platform,
    private readonly directory: LocationDirectory,
    private readonly crowding: CrowdingService,
    private readonly memberLookup: MemberLookupService,
  ) {}

  async now(): Promise<Overview> {
    const now = this.platform.clock.now();
    const gyms = { low: 0, medium: 0, high: 0, unavailable: 0, closed: 0 };
    let peopleInside = 0;
    for (const gym of this.directory.all()) {
      if (gym.retired) continue;
      const { estimate, level } = this.crowding.exactOccupancy(gym.id);
      peopleInside += estimate;
      gyms[openStateAt(gym, now).open ? (level ?? "unavailable") : "closed"]++;
    }
    const [bookingsToday, suspects] = await Promise.all([
      this.bookingsOn(now),
      this.memberLookup.suspectIds(),
    ]);
    return {
      peopleInside,
      gyms,
      bookingsToday,
      sharedCodeSuspects: suspects.length,
    };
  }

  /** By the chain's calendar, ending today. */
  async trends(): Promise<Trends> {
    const { db, clock, settings } = this.platform;
    const today = localDayAt(settings.CHAIN_TIME_ZONE, clock.now());
    const days = Array.from({ length: TREND_DAYS }, (_, index) => ({
      date: addDays(today.date, index + 1 - TREND_DAYS),
      joins: 0,
      cancellations: 0,
      failedPayments: 0,
    }));
    const cancellationReasons = Object.fromEntries(
      [...CANCEL_REASONS, "not_given"].map((reason) => [reason, 0]),
    ) as Trends["cancellationReasons"];
    const starts = days.map(
      ({ date }) => new Date(localDay(today.zone, date).start),
    );
    for (const { day, kind, reason, count } of await repository.countByDay(
      db,
      starts,
      starts[0]!,
    )) {
      days[day]![kind] += count;
      if (kind === "cancellations")
        cancellationReasons[reason ?? "not_given"] += count;
    }
    return { days, cancellationReasons };
  }

  private async bookingsOn(now: Date): Promise<Overview["bookingsToday"]> {
    const zones = [...new Set(this.directory.all().map((gym) => gym.timeZone))];
    const days = zones.map((zone) => localDayAt(zone, now));
    const rows = await countBookings(
      this.platform.db,
      now,
      zones,
      days.map(({ start }) => new Date(start)),
      days.map(({ end }) => new Date(end)),
    );
    return BOOKABLE_TYPES.map((type) => {
      const count = (state: Booking["state"]) =>
        rows.find((row) => row.type === type && row.state === state)?.count ??
        0;
      return {
        type,
        booked: count("booked"),
        attended: count("attended"),
        noShows: count("no_show"),
      };
    });
  }
}
