import { crowdingController } from "./crowding/controller";
import { entryController } from "./entry/controller";
import { forecastController } from "./forecast/controller";
import { gateController } from "./gates/controller";
import { doorProgramController } from "./program/controller";
import { gymSearchController } from "./search/controller";

export const doorControllers = [
  gateController,
  entryController,
  doorProgramController,
  crowdingController,
  forecastController,
  gymSearchController,
];

export type { CrowdingService } from "./crowding/crowdingService";
export { tallyOf, type Tally } from "./crowding/stayPattern";
export type { ForecastService } from "./forecast/forecastService";
export { openShare, startOfHour } from "./forecast/hours";
export type { GateService } from "./gates/service";
export { GymIndex, type NearbyGym } from "./search/gymIndex";
export type { GymSearchService } from "./search/service";
export { createDoor, type Door } from "./wiring";
