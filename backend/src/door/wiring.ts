import type { Gyms } from "#gyms";
import type { Platform } from "#platform/platform";
import { CrowdingService } from "./crowding/crowdingService";
import { HeadcountService } from "./crowding/headcountService";
import { WatchService } from "./crowding/watchService";
import { EntryService } from "./entry/entryService";
import { VisitService } from "./entry/visitService";
import { ForecastService } from "./forecast/forecastService";
import { CrowdHistoryService } from "./forecast/historyService";
import { GateService } from "./gates/service";
import { GymSearchService } from "./search/service";

export function createDoor(platform: Platform, { directory }: Gyms) {
  const urgent = { ...platform, db: platform.urgentDb };
  const gates = new GateService(platform, directory);
  const headcount = new HeadcountService(platform, directory);
  const crowding = new CrowdingService(platform, directory, gates, headcount);
  const crowdHistory = new CrowdHistoryService(platform, directory, crowding);
  return {
    gates,
    headcount,
    crowding,
    watches: new WatchService(platform, crowding),
    entry: new EntryService(urgent, directory, gates, headcount),
    visits: new VisitService(platform, directory, headcount),
    gymSearch: new GymSearchService(platform, directory, crowding),
    crowdHistory,
    forecast: new ForecastService(platform, directory, crowdHistory),
  };
}

export type Door = ReturnType<typeof createDoor>;
