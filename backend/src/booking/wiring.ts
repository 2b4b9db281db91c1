import type { Door } from "#door";
import type { Gyms } from "#gyms";
import type { Members } from "#members";
import type { Platform } from "#platform/platform";
import { ClosureService } from "./closureService";
import { FinderService } from "./finderService";
import { PlacementService } from "./placementService";
import { ReleaseService } from "./releaseService";
import { BookingService } from "./service";
import { SlotService } from "./slotService";
import { WaitService } from "./waitService";

export function createBooking(
  platform: Platform,
  { directory, locations, notices, gymSearch, forecast }: Gyms & Members & Door,
) {
  const slots = new SlotService(platform, directory);
  const placement = new PlacementService(platform, directory, slots);
  const waits = new WaitService(platform, directory, placement, notices);
  const releases = new ReleaseService(platform, slots, waits, notices);
  return {
    slots,
    waits,
    releases,
    bookings: new BookingService(
      platform,
      directory,
      placement,
      releases,
      waits,
    ),
    closures: new ClosureService(
      platform,
      directory,
      locations,
      slots,
      waits,
      notices,
    ),
    slotFinder: new FinderService(directory, slots, gymSearch, forecast),
  };
}

export type BookingArea = ReturnType<typeof createBooking>;
