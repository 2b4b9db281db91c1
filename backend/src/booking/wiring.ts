import type { Door } from "#door";
import type { Gyms } from "#gyms";
import type { Members } from "#members";
import type { Platform } from "#platform/platform";
import type { ChangeService } from "#platform/memory/changeService";
import { AttendanceService } from "./attendanceService";
import { CautionService } from "./cautions/service";
import { ClosureService } from "./closureService";
import { FinderService } from "./finderService";
import { NewsService } from "./newsService";
import { OutageService } from "./outageService";
import { PlacementService } from "./placementService";
import { ReleaseService } from "./releaseService";
import { BookingService } from "./service";
import { SlotService } from "./slotService";
import { WaitService } from "./waitService";
import { WalkInService } from "./walkIns/service";

export function createBooking(
  platform: Platform,
  below: Gyms & Members & Door & { changes: ChangeService },
) {
  const { directory, locations, notices, gates, gymSearch, forecast, changes } =
    below;
  const slots = new SlotService(platform, directory, changes);
  const slotFinder = new FinderService(directory, slots, gymSearch, forecast);
  const cautions = new CautionService(platform);
  const news = new NewsService(platform, directory, notices, changes, cautions);
  const placement = new PlacementService(platform, directory, slots, changes);
  const waits = new WaitService(platform, placement, news);
  const releases = new ReleaseService(platform, slots, waits, news);
  return {
    slots,
    slotFinder,
    cautions,
    bookingNews: news,
    waits,
    releases,
    attendance: new AttendanceService(platform, news),
    bookings: new BookingService(
      platform,
      directory,
      placement,
      releases,
      waits,
      news,
      cautions,
    ),
    walkIns: new WalkInService(platform, directory, gates, placement, news),
    outages: new OutageService(platform, directory, locations),
    closures: new ClosureService(
      platform,
      placement,
      slotFinder,
      waits,
      news,
      changes,
    ),
  };
}

export type BookingArea = ReturnType<typeof createBooking>;
