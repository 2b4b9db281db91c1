import { CrowdingService } from "../../crowding/crowdingService";
import { HeadcountService } from "../../crowding/headcountService";
import { WatchService } from "../../crowding/watchService";
import { EntryService } from "../../entry/entryService";
import { VisitService } from "../../entry/visitService";
import { ForecastService } from "../../forecast/forecastService";
import { CrowdHistoryService } from "../../forecast/historyService";
import { GateService } from "../../gates/service";
import { GymSearchService } from "../../gymSearch/service";
import type { Platform } from "../platform";
import type { Core } from "./core";

/** Gates and visits, and what follows from them: live crowding, the forecast and the search that shows both. */
export function doorServices(platform: Platform, { directory, members }: Core) {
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
    entry: new EntryService(urgent, directory, gates, headcount, members),
    visits: new VisitService(platform, directory, headcount, members),
    gymSearch: new GymSearchService(platform, directory, crowding),
    crowdHistory,
    forecast: new ForecastService(platform, directory, crowdHistory),
  };
}

export type Door = ReturnType<typeof doorServices>;
