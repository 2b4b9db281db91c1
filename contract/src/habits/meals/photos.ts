import { z } from "zod";
import { SECOND } from "../../platform/durations";
import { defineErrors } from "../../platform/errors";
import { id } from "../../platform/fields";
import { defineRoute } from "../../platform/route";
import { mealItemSchema } from "./meal";

export const MOST_PHOTO_MEGABYTES = 10;
export const MOST_PHOTO_MEGAPIXELS = 50;
/** The longer side of a stored photo, in pixels. */
export const PHOTO_SIDE = 1024;
/** A vision model without a graphics card can take most of a minute. */
export const RECOGNITION_TIMEOUT = 90 * SECOND;

export const photoErrors = defineErrors({
  not_a_photo: {
    status: 422,
    en: "That file isn't a photo we can open. Use a JPEG, PNG or WebP image.",
    ja: "このファイルは開けません。JPEG、PNG、WebP の画像を選んでください。",
  },
  photo_too_large: {
    status: 413,
    en: `A photo may be up to ${MOST_PHOTO_MEGABYTES} MB and ${MOST_PHOTO_MEGAPIXELS} megapixels.`,
    ja: `写真は ${MOST_PHOTO_MEGABYTES} MB、${MOST_PHOTO_MEGAPIXELS} メガピクセルまでです。`,
  },
  photo_not_stored: {
    status: 507,
    en: "We can't store photos just now. Please try again later.",
    ja: "ただいま写真を保存できません。しばらくしてからお試しください。",
  },
  no_photos: {
    status: 404,
    en: "You have no meal photos to export.",
    ja: "書き出せる食事の写真はありません。",
  },
  recognition_failed: {
    status: 422,
    en: "We couldn't read this photo",
    ja: "この写真を読み取れませんでした",
  },
});

const photoSchema = z.object({ photoRef: id });

export const photoRoutes = {
  upload: defineRoute({
    method: "POST",
    path: "/media",
    access: "member",
    summary: `Upload a meal photo as one multipart file: JPEG, PNG or WebP, up to ${MOST_PHOTO_MEGABYTES} MB and ${MOST_PHOTO_MEGAPIXELS} megapixels`,
    response: photoSchema,
    status: 201,
  }),
  download: defineRoute({
    method: "GET",
    path: "/media/:photoRef",
    access: "member",
    summary: "One's own photo, as a JPEG with no metadata",
    params: photoSchema,
  }),
  downloadAll: defineRoute({
    method: "GET",
    path: "/me/export/photos",
    access: "member",
    summary:
      "All one's photos as a ZIP file, named as in the data export; 404 `no_photos` when there are none",
  }),
  checkArchive: defineRoute({
    method: "GET",
    path: "/me/export/photos/check",
    access: "member",
    summary:
      "Whether that ZIP file can be had; 404 `no_photos` when it would be empty",
    status: 204,
  }),
  recognize: defineRoute({
    method: "POST",
    path: "/meals/recognize",
    access: "member",
    summary:
      "Estimate the foods in one's own photo; 422 `recognition_failed` when unsure. Both answers give the next likeliest dishes as `alternatives`",
    body: photoSchema,
    response: z.object({
      items: z.array(mealItemSchema),
      alternatives: z.array(mealItemSchema),
    }),
  }),
};
