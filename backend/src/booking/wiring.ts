import { ClosureService } from "../../booking/closureService";
import { FinderService } from "../../booking/finderService";
import { PlacementService } from "../../booking/placementService";
import { ReleaseService } from "../../booking/releaseService";
import { BookingService } from "../../booking/service";
import { SlotService } from "../../booking/slotService";
import { WaitService } from "../../booking/waitService";
import type { Platform } from "../platform";
import type { Billing } from "./billing";
import type { Core } from "./core";
import type { Door } from "./door";
import type { Notices } from "./notices";

export function bookingServices(
  platform: Platform,
  { directory, locations, members }: Core,
  { notices }: Notices,
  { memberships }: Billing,
  { gymSearch, forecast }: Door,
) {
  const slots = new SlotService(platform, directory);
  const placement = new PlacementService(platform, directory, slots);
  const waits = new WaitService(platform, directory, placement, notices);
  const releases = new ReleaseService(
    platform,
    slots,
    waits,
    notices,
    memberships,
  );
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
      members,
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
