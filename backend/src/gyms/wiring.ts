import type { Platform } from "#platform/platform";
import { GymFileService } from "./files/service";
import { LocationDirectory } from "./locations/directoryService";
import { LocationService } from "./locations/service";
import { GymPhotoService } from "./photos/service";

export function createGyms(platform: Platform) {
  const directory = new LocationDirectory(platform);
  const locations = new LocationService(platform, directory);
  const gymFiles = new GymFileService(platform, directory, locations);
  const gymPhotos = new GymPhotoService(platform, directory, locations);
  return { directory, locations, gymFiles, gymPhotos };
}

export type Gyms = ReturnType<typeof createGyms>;
