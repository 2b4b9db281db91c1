import { gymFileController } from "./files/controller";
import { locationAdminController } from "./locations/adminController";
import { gymPhotoController } from "./photos/controller";

export const gymControllers = [
  locationAdminController,
  gymFileController,
  gymPhotoController,
];

export { assertAgreed } from "./locations/affectedBookings";
export { gymFinder } from "./files/gymCodes";
export type { LocationDirectory } from "./locations/directoryService";
export {
  openSpansOn,
  openStateAt,
  type OpenState,
  type Schedule,
  type Span,
} from "@gym/contract/gyms/openingHours";
export type { EditOptions, LocationService } from "./locations/service";
export { createGyms, type Gyms } from "./wiring";
