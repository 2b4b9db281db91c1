import { gymPhotoRoutes } from "@gym/contract/gyms/photos";
import { gymLifeRoutes } from "@gym/contract/office/chain";
import type { Api } from "#platform/http/api";
import { imageIn, KEPT_FOR_GOOD, takingImage } from "#platform/images/uploads";
import type { Gyms } from "../wiring";

export function gymPhotoController(api: Api, { gymPhotos }: Gyms): void {
  api.handle(gymPhotoRoutes.download, async ({ params, reply }) => {
    const jpeg = await gymPhotos.read(params.id, params.photoId);
    return reply
      .type("image/jpeg")
      .header("cache-control", KEPT_FOR_GOOD)
      .send(jpeg);
  });
  api.handle(
    gymLifeRoutes.addPhoto,
    ({ params, request }) => gymPhotos.add(params.id, imageIn(request)),
    takingImage(api.http, gymLifeRoutes.addPhoto),
  );
  api.handle(gymLifeRoutes.removePhoto, ({ params }) =>
    gymPhotos.remove(params.id, params.photoId),
  );
}
