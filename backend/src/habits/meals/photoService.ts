import { DAY } from "@gym/contract/platform/durations";
import { makeZip } from "client-zip";
import { randomUUID } from "node:crypto";
import type { Platform } from "#platform/platform";
import { transact } from "#platform/db/transaction";
import { found } from "#platform/http/apiError";
import type { Sweep } from "#platform/jobs/sweeper";
import type { MembershipService } from "#members";
import { PhotoStore } from "#platform/providers/photoStore";
import type { TryService } from "#platform/security/tryService";
import { after } from "#platform/time/clock";
import { utcDate } from "#platform/time/iso";
import { cleanPhoto } from "./cleanPhoto";
import * as repository from "./photoRepository";

const UPLOADS_A_DAY = 100;
/** Long, because the meal may wait on a phone with no connection. */
const UNUSED_KEPT_FOR = 30 * DAY;
const REVIEW_BATCH = 100;

type Photo = Awaited<ReturnType<typeof repository.listPhotos>>[number];

/** The date comes first, so that an unpacked folder sorts by it. */
const fileNameOf = ({ id, createdAt }: Photo) =>
  `${utcDate(createdAt)}-${id}.jpg`;

export class PhotoService {
  private readonly store: PhotoStore;

  readonly sweeps: Sweep[] = [
    {
      name: "unused photos",
      nextDue: () => repository.nextReview(this.platform.db),
      run: (now) => this.deleteUnused(now),
    },
  ];

  constructor(
    private readonly platform: Platform,
    private readonly memberships: MembershipService,
    private readonly tries: TryService,
  ) {
    this.store = new PhotoStore(platform.settings.DATA_DIR);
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
    const jpeg = await cleanPhoto(await receive());
    const id = randomUUID();
    const createdAt = clock.now();
    const reviewAt = after(createdAt, UNUSED_KEPT_FOR);
    // The row comes first, so that a crash leaves no file that the sweep cannot find.
    await repository.insertPhoto(db, { id, memberId, createdAt, reviewAt });
    await this.store.write(id, jpeg);
    return id;
  }

  async read(memberId: string, photoRef: string): Promise<Buffer> {
    found(await repository.findPhoto(this.platform.db, memberId, photoRef));
    return found(await this.store.read(photoRef));
  }

  /** Streamed a file at a time, since years of photos do not fit in memory. */
  async archive(memberId: string) {
    const photos = await repository.listPhotos(this.platform.db, memberId);
    return makeZip(this.filesOf(photos));
  }

  private async *filesOf(photos: Photo[]) {
    for (const photo of photos) {
      const input = await this.store.read(photo.id);
      if (input)
        yield { name: fileNameOf(photo), lastModified: photo.createdAt, input };
    }
  }

  private async exported(memberId: string) {
    const rows = await repository.listPhotos(this.platform.db, memberId);
    return {
      photos: rows.map((photo) => ({
        photoRef: photo.id,
        createdAt: photo.createdAt.toISOString(),
        file: fileNameOf(photo),
      })),
    };
  }

  private deleteUnused(now: Date): Promise<number> {
    return transact(this.platform.db, async (tx) => {
      const due = await repository.claimDueReviews(tx, now, REVIEW_BATCH);
      for (const { id, isShown } of due) {
        if (isShown) {
          await repository.keepPhoto(tx, id);
          continue;
        }
        await this.store.remove(id);
        await repository.deletePhoto(tx, id);
      }
      return due.length;
    });
  }
}
