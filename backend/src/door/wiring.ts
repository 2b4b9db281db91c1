import type { Gyms } from "#gyms";
import type { ChangeService } from "#platform/memory/changeService";
import type { Platform } from "#platform/platform";
import { CrowdingService } from "./crowding/crowdingService";
import { EventStreams } from "./crowding/eventStreams";
import { HeadcountService } from "./crowding/headcountService";
import { StayService } from "./crowding/stayService";
import { WatchService } from "./crowding/watchService";
import { EntryService } from "./entry/entryService";
import { LateScanService } from "./entry/lateScanService";
import { VisitService } from "./entry/visitService";
import { ForecastService } from "./forecast/forecastService";
import { CrowdHistoryService } from "./forecast/historyService";
import { GateService } from "./gates/service";
import { LockService } from "./program/lockService";
import { DoorProgramService } from "./program/service";
import { GymChangeWatch } from "./search/changeWatch";
import { GymSearchService } from "./search/service";

export function createDoor(
  platform: Platform,
  { directory, changes }: Gyms & { changes: ChangeService },
) {
  const urgent = { ...platform, db: platform.urgentDb };
  const gates = new GateService(platform, directory);
  const stays = new StayService(platform, directory);
  const headcount = new HeadcountService(platform, directory, stays);
  const crowding = new CrowdingService(
    platform,
    directory,
    gates,
    headcount,
    stays,
  );
  const crowdHistory = new CrowdHistoryService(
    platform,
    directory,
    crowding,
    stays,
  );
  const forecast = new ForecastService(platform, directory, crowdHistory);
  const lateScans = new LateScanService(platform, gates, headcount);
  const locks = new LockService(platform, gates);
  return {
    gates,
    stays,
    headcount,
    crowding,
    streams: new EventStreams(platform.settings.STREAMS_PER_ADDRESS),
    watches: new WatchService(platform, crowding),
    entry: new EntryService(urgent, directory, gates, headcount, lateScans),
    lateScans,
    locks,
    doorPrograms: new DoorProgramService(platform, directory, gates, locks),
    visits: new VisitService(platform, directory, headcount),
    gymSearch: new GymSearchService(platform, directory, crowding, forecast),
    gymChanges: new GymChangeWatch(platform, directory, changes),
    crowdHistory,
    forecast,
  };
}

export type Door = ReturnType<typeof createDoor>;
