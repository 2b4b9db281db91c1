import { PHOTO_SIDE, photoErrors } from "@gym/contract/habits/meals/photos";
import { DAY } from "@gym/contract/platform/durations";
import { makeZip } from "client-zip";
import { randomUUID } from "node:crypto";
import type { Platform } from "#platform/platform";
import type { Db } from "#platform/db/tables";
import { ApiError, found } from "#platform/http/apiError";
import { redrawImage } from "#platform/images/redrawImage";
import { rowSweep } from "#platform/jobs/rowSweep";
import type { Sweep } from "#platform/jobs/sweeper";
import type { MembershipService } from "#members";
import { PhotoStore } from "#platform/providers/photoStore";
import type { TryService } from "#platform/security/tryService";
import { after } from "#platform/time/clock";
import { utcDate } from "#platform/time/iso";
import * as repository from "./photoRepository";

const UPLOADS_A_DAY = 100;
/** Long, because the meal may wait on a phone with no connection. */
const UNUSED_KEPT_FOR = 30 * DAY;

type Photo = Awaited<ReturnType<typeof repository.listPhotos>>[number];

/** The date comes first, so that an unpacked folder sorts by it. */
const fileNameOf = ({ id, createdAt }: Photo) =>
  `${utcDate(createdAt)}-${id}.jpg`;

export class PhotoService {
  private readonly store: PhotoStore;

  readonly sweeps: Sweep[];

  constructor(
    private readonly platform: Platform,
    private readonly memberships: MembershipService,
    private readonly tries: TryService,
  ) {
    this.store = new PhotoStore(platform.settings.DATA_DIR);
    this.sweeps = [
      rowSweep(platform, {
        name: "unused photos",
        table: "photo",
        key: "id",
        dueAt: "reviewAt",
        batch: 100,
        work: (tx, ids) => this.deleteUnused(tx, ids),
      }),
    ];
    platform.events.memberExporting.listen(
      "habits/meals/photoService",
      (memberId) => this.exported(memberId),
    );
    // Files cannot be rolled back, so the sweep deletes them once the erasure has committed.
    platform.events.memberErasing.listen(
      "habits/meals/photoService",
      repository.reviewAllPhotos,
    );
  }

  /** `receive` is called only for a member who may upload. */
  async add(memberId: string, receive: () => Promise<Buffer>): Promise<string> {
    const { db, clock } = this.platform;
    await this.memberships.assertAccess(memberId);
    await this.tries.spend(db, [
      { key: `photo uploads ${memberId}`, most: UPLOADS_A_DAY, within: DAY },
    ]);
    const jpeg = await redrawImage(await receive(), PHOTO_SIDE);
    const id = randomUUID();
    const createdAt = clock.now();
    const reviewAt = after(createdAt, UNUSED_KEPT_FOR);
    // The row comes first, so that a crash leaves no file that the sweep cannot find.
    await repository.insertPhoto(db, { id, memberId, createdAt, reviewAt });
    await this.store.write(id, jpeg).catch((error) => this.abandon(id, error));
    return id;
  }

  /** As when the disk is full: neither the row nor half a file may stay. */
  private async abandon(id: string, error: unknown): Promise<never> {
    const { db, log } = this.platform;
    log.error({ err: error }, "A meal photo could not be stored");
    await repository.deletePhoto(db, id);
    await this.store.remove(id).catch(() => undefined);
    throw new ApiError(photoErrors.photo_not_stored);
  }

  async read(memberId: string, photoRef: string): Promise<Buffer> {
    found(await repository.findPhoto(this.platform.db, memberId, photoRef));
    return found(await this.store.read(photoRef));
  }

  /** Streamed a file at a time, since years of photos do not fit in memory. */
  async archive(memberId: string) {
    return makeZip(this.filesOf(await this.exportable(memberId)));
  }

  async exportable(memberId: string): Promise<Photo[]> {
    const photos = await this.stored(memberId);
    if (photos.length === 0) throw new ApiError(photoErrors.no_photos);
    return photos;
  }

  /** A row can outlive its file, after a crash or a restore of the database alone. */
  private async stored(memberId: string): Promise<Photo[]> {
    const rows = await repository.listPhotos(this.platform.db, memberId);
    const photos = [];
    for (const photo of rows)
      if (await this.store.has(photo.id)) photos.push(photo);
    return photos;
  }

  private async *filesOf(photos: Photo[]) {
    for (const photo of photos) {
      const input = await this.store.read(photo.id);
      if (input)
        yield { name: fileNameOf(photo), lastModified: photo.createdAt, input };
    }
  }

  private async exported(memberId: string) {
    return {
      photos: (await this.stored(memberId)).map((photo) => ({
        photoRef: photo.id,
        createdAt: photo.createdAt.toISOString(),
        file: fileNameOf(photo),
      })),
    };
  }

  private async deleteUnused(tx: Db, ids: string[]): Promise<void> {
    await repository.keepShownPhotos(tx, ids);
    for (const { id } of await repository.deleteUnkeptPhotos(tx, ids))
      await this.store.remove(id);
  }
}
