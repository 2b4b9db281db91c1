import { gymFileController } from "./files/controller";
import { locationAdminController } from "./locations/adminController";

export const gymControllers = [locationAdminController, gymFileController];

export type { LocationDirectory } from "./locations/directoryService";
export {
  openSpansOn,
  openStateAt,
  type OpenState,
  type Schedule,
  type Span,
} from "./locations/openingHours";
export type { EditOptions, LocationService } from "./locations/service";
export { createGyms, type Gyms } from "./wiring";
