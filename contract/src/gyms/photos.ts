import { z } from "zod";
import { id } from "../platform/fields";
import { defineRoute } from "../platform/route";

export const MOST_GYM_PHOTOS = 6;

export const gymPhotoParams = z.object({ id, photoId: id });

export const gymPhotoRoutes = {
  download: defineRoute({
    method: "GET",
    path: "/locations/:id/photos/:photoId",
    access: "public",
    summary: "A photo of a gym, as a JPEG",
    params: gymPhotoParams,
  }),
};
