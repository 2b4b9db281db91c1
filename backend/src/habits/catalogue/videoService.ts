import { routeUrl } from "@gym/contract/platform/route";
import { catalogueErrors } from "@gym/contract/office/catalogue";
import { catalogueRoutes } from "@gym/contract/habits/catalogue";
import { randomUUID } from "node:crypto";
import { mkdir, stat, writeFile } from "node:fs/promises";
import { basename, join, resolve } from "node:path";
import type { Platform } from "#platform/platform";
import { packagePath } from "#platform/paths";
import { ApiError } from "#platform/http/apiError";

export const videoUrlOf = (file: string) =>
  routeUrl(catalogueRoutes.video, { file });

const MOST_BOXES = 100_000;

/** An MP4 is a run of sized boxes: its type first, then an index and the media, with none cut short. */
function isCompleteMp4(bytes: Buffer): boolean {
  const types: string[] = [];
  let at = 0;
  while (at + 8 <= bytes.length && types.length < MOST_BOXES) {
    const stated = bytes.readUInt32BE(at);
    const isLong = stated === 1 && at + 16 <= bytes.length;
    const size = isLong
      ? Number(bytes.readBigUInt64BE(at + 8))
      : stated || bytes.length - at;
    if (size < 8) return false;
    types.push(bytes.toString("latin1", at + 4, at + 8));
    at += size;
  }
  return (
    at === bytes.length &&
    types[0] === "ftyp" &&
    types.includes("moov") &&
    types.includes("mdat")
  );
}

/** The clips that ship with the server, and those that staff upload. */
export class VideoService {
  private readonly uploads: string;

  constructor({ settings }: Platform) {
    this.uploads = resolve(settings.DATA_DIR, "videos");
  }

  /** Takes a file's name or its URL. */
  async folderOf(file: string): Promise<string | undefined> {
    for (const folder of [packagePath("backend/assets/clips"), this.uploads])
      if (await stat(join(folder, basename(file))).catch(() => null))
        return folder;
    return undefined;
  }

  async upload(bytes: unknown): Promise<{ videoUrl: string }> {
    if (!Buffer.isBuffer(bytes) || !isCompleteMp4(bytes))
      throw new ApiError(catalogueErrors.not_a_video);
    const file = `${randomUUID()}.mp4`;
    await mkdir(this.uploads, { recursive: true });
    await writeFile(join(this.uploads, file), bytes, { flush: true });
    return { videoUrl: videoUrlOf(file) };
  }
}
