import type { Announcement } from "@gym/contract/members/announcements";
import type {
  NewAnnouncement,
  PostedAnnouncement,
} from "@gym/contract/office/chain";
import type { Language } from "@gym/contract/platform/language";
import type { LocationDirectory } from "#gyms";
import { transact } from "#platform/db/transaction";
import { invalidField } from "#platform/http/apiError";
import type { Platform } from "#platform/platform";
import { localDayAt } from "#platform/time/localDay";
import type { BroadcastService } from "../inbox/broadcastService";
import * as repository from "./repository";

const ALREADY_PAST = {
  en: "Choose today or a later day.",
  ja: "今日以降の日付を選んでください。",
};

const present = (row: repository.AnnouncementRow): PostedAnnouncement => ({
  ...row,
  createdAt: row.createdAt.toISOString(),
});

/** Staff's news for the chain or one gym. It is never mailed, since members have not asked for marketing. */
export class AnnouncementService {
  constructor(
    private readonly platform: Platform,
    private readonly directory: LocationDirectory,
    private readonly broadcasts: BroadcastService,
  ) {}

  async atGym(id: string, language: Language): Promise<Announcement[]> {
    await this.directory.require(id);
    return (await this.shownAt([id, null])).map(
      ({ id, title, body, createdAt }) => ({
        id,
        title: title[language],
        body: body[language],
        createdAt,
      }),
    );
  }

  /** Null stands for the whole chain. */
  async shownAt(places: (string | null)[]): Promise<PostedAnnouncement[]> {
    const { db } = this.platform;
    return (await repository.shownOn(db, this.today(), places)).map(present);
  }

  async post(fields: NewAnnouncement): Promise<PostedAnnouncement> {
    const { db, clock } = this.platform;
    const { locationId, title, body, until } = fields;
    if (until < this.today()) throw invalidField("until", ALREADY_PAST);
    if (locationId) await this.directory.require(locationId);
    return transact(db, async (tx) => {
      await this.broadcasts.send(tx, {
        kind: "announcement",
        homeLocationId: locationId,
        link: locationId ? `/gyms/${locationId}` : undefined,
        byMail: false,
        text: (language) => ({ title: title[language], body: body[language] }),
      });
      return present(
        await repository.insertAnnouncement(tx, fields, clock.now()),
      );
    });
  }

  remove(id: string): Promise<void> {
    return repository.deleteAnnouncement(this.platform.db, id);
  }

  private today(): string {
    const { settings, clock } = this.platform;
    return localDayAt(settings.CHAIN_TIME_ZONE, clock.now()).date;
  }
}
