import type { GymLocation } from "@gym/contract/gyms/location";
import { MOST_GYM_PHOTOS } from "@gym/contract/gyms/photos";
import { chainErrors } from "@gym/contract/office/chain";
import { randomUUID } from "node:crypto";
import { ApiError, found } from "#platform/http/apiError";
import { redrawImage } from "#platform/images/redrawImage";
import type { Platform } from "#platform/platform";
import { PhotoStore } from "#platform/providers/photoStore";
import type { LocationDirectory } from "../locations/directoryService";
import type { LocationService } from "../locations/service";

const LONGER_SIDE = 1200;

/** Pictures of a gym's door and floor, which anyone may see. */
export class GymPhotoService {
  private readonly store;

  constructor(
    platform: Platform,
    private readonly directory: LocationDirectory,
    private readonly locations: LocationService,
  ) {
    this.store = new PhotoStore(platform.settings.DATA_DIR);
  }

  /** Members' meal photos share the store, so only an id that the gym lists is read. */
  async read(gymId: string, photoId: string): Promise<Buffer> {
    const { photoIds } = await this.directory.require(gymId);
    found(photoIds.find((id) => id === photoId));
    return found(await this.store.read(photoId));
  }

  async add(gymId: string, upload: Buffer): Promise<GymLocation> {
    await this.directory.require(gymId);
    const jpeg = await redrawImage(upload, LONGER_SIDE);
    const id = randomUUID();
    await this.store.write(id, jpeg);
    try {
      return await this.locations.changePhotos(gymId, (ids) => {
        if (ids.length >= MOST_GYM_PHOTOS)
          throw new ApiError(chainErrors.too_many_gym_photos);
        return [...ids, id];
      });
    } catch (error) {
      // After any other failure the change may have committed, and needs its file.
      if (error instanceof ApiError) await this.store.remove(id);
      throw error;
    }
  }

  async remove(gymId: string, photoId: string): Promise<void> {
    await this.locations.changePhotos(gymId, (ids) => {
      found(ids.find((id) => id === photoId));
      return ids.filter((id) => id !== photoId);
    });
    await this.store.remove(photoId);
  }
}
