import {
  MOST_PHOTO_MEGAPIXELS,
  photoErrors,
} from "@gym/contract/habits/meals/photos";
import { commonErrors } from "@gym/contract/platform/errors";
import pLimit from "p-limit";
import type { Metadata, Sharp } from "sharp";
import { ApiError } from "../http/apiError";

// Checked first, so that sharp's other decoders, such as SVG's, never see an upload.
const JPEG_PNG_OR_WEBP = /^(ffd8ff|89504e47|52494646.{8}57454250)/;
/** Above this, a picture waits behind other large ones, and not in front of ordinary photos. */
const LARGE_PIXELS = 4e6;
/** The most that a decoder may hold of a picture that it cannot read a strip at a time. */
const MOST_DECODED_BYTES = 160e6;

// One picture a lane bounds the memory, and leaves half of Node's four threads to passwords and files.
const lanes = {
  ordinary: { run: pLimit(1), mostWaiting: 64 },
  large: { run: pLimit(1), mostWaiting: 16 },
};

function refuse(): never {
  throw new ApiError(photoErrors.not_a_photo);
}

/** An interlaced PNG and a progressive JPEG are held whole, the JPEG at two bytes a sample. */
function bytesHeldWhole(image: Metadata): number {
  if (!image.isProgressive) return 0;
  const isWide = image.depth === "ushort" || image.format === "jpeg";
  const samples = image.chromaSubsampling === "4:2:0" ? 1.5 : image.channels;
  return image.width * image.height * samples * (isWide ? 2 : 1);
}

/**
 * The one way to decode an uploaded picture. It comes back upright, within `side` pixels, with no
 * position or other metadata, and in the format that `encode` chooses. Anything else is an ApiError.
 */
export async function redrawImage(
  upload: Buffer,
  side: number,
  encode: (image: Sharp) => Sharp = (image) =>
    image.flatten({ background: "white" }).jpeg({ quality: 80 }),
): Promise<Buffer> {
  if (!JPEG_PNG_OR_WEBP.test(upload.toString("hex", 0, 12))) refuse();
  const { default: sharp } = await import("sharp");
  // Its cache would keep whole decoded pictures, and no upload is drawn twice.
  sharp.cache(false);
  const image = sharp(upload, { limitInputPixels: false, failOn: "error" });
  // This reads the header alone, so a small file that claims a vast picture is never decoded.
  const header = await image.metadata().catch(refuse);
  const pixels = header.width * header.height;
  if (
    pixels > MOST_PHOTO_MEGAPIXELS * 1e6 ||
    bytesHeldWhole(header) > MOST_DECODED_BYTES
  )
    throw new ApiError(photoErrors.photo_too_large);

  const lane = pixels > LARGE_PIXELS ? lanes.large : lanes.ordinary;
  if (lane.run.pendingCount >= lane.mostWaiting)
    throw new ApiError(commonErrors.unavailable);
  const small = image
    .autoOrient()
    .resize(side, side, { fit: "inside", withoutEnlargement: true })
    .timeout({ seconds: 10 });
  return lane.run(() => encode(small).toBuffer().catch(refuse));
}
