import {
  MOST_PHOTO_MEGAPIXELS,
  PHOTO_SIDE,
  photoErrors,
} from "@gym/contract/habits/meals/photos";
import { ApiError } from "#platform/http/apiError";

// Checked first, so that sharp's other decoders, such as SVG's, never see an upload.
const JPEG_PNG_OR_WEBP = /^(ffd8ff|89504e47|52494646.{8}57454250)/;

function refuse(): never {
  throw new ApiError(photoErrors.not_a_photo);
}

/** Draws the upload again as a small upright JPEG, which leaves its position and all other metadata behind. */
export async function cleanPhoto(upload: Buffer): Promise<Buffer> {
  if (!JPEG_PNG_OR_WEBP.test(upload.toString("hex", 0, 12))) refuse();
  const { default: sharp } = await import("sharp");
  const image = sharp(upload, { limitInputPixels: false, failOn: "error" });
  // This reads the header alone, so a small file that claims a vast picture is never decoded.
  const { width, height } = await image.metadata().catch(refuse);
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
