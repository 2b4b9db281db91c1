import {
  MOST_PHOTO_MEGAPIXELS,
  PHOTO_SIDE,
  photoErrors,
} from "@gym/contract/meals/photos";
import { ApiError } from "../http/apiError";

const FORMATS = ["jpeg", "png", "webp"];

function refuse(): never {
  throw new ApiError(photoErrors.not_a_photo);
}

/** Draws the upload again as a small upright JPEG, which leaves its position and all other metadata behind. */
export async function cleanPhoto(upload: Buffer): Promise<Buffer> {
  if (upload.length === 0) refuse();
  const { default: sharp } = await import("sharp");
  const image = sharp(upload, { limitInputPixels: false, failOn: "error" });
  // This reads the header alone, so a small file that claims a vast picture is never decoded.
  const { format, width, height } = await image.metadata().catch(refuse);
  if (!FORMATS.includes(format)) refuse();
  if (width * height > MOST_PHOTO_MEGAPIXELS * 1e6)
    throw new ApiError(photoErrors.photo_too_large);
  return image
    .autoOrient()
    .resize(PHOTO_SIDE, PHOTO_SIDE, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality: 80 })
    .timeout({ seconds: 10 })
    .toBuffer()
    .catch(refuse);
}
