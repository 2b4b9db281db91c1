import { MINUTE, SECOND } from "@gym/contract/platform/durations";
import type { Language } from "@gym/contract/platform/language";
import type { Generated } from "kysely";
import type { Db, Json } from "#platform/db/tables";
import { rowSweep } from "#platform/jobs/rowSweep";
import type { Sweep } from "#platform/jobs/sweeper";
import type { Platform } from "#platform/platform";
import { after } from "#platform/time/clock";
import * as repository from "./broadcastRepository";
import type { NoticeText } from "./tables";

declare module "#platform/db/tables" {
  interface Tables {
    broadcast: {
      id: Generated<string>;
      kind: string;
      texts: Json<Record<Language, NoticeText>>;
      link: string | null;
      homeLocationId: string | null;
      byMail: boolean;
      toldUpTo: Generated<string>;
      dueAt: Date;
    };
  }
}

export interface Broadcast {
  kind: string;
  text(language: Language): NoticeText;
  /** The screen that it opens, as a path under /app. */
  link?: string;
  /** Tells only the members whose home gym this is. */
  homeLocationId?: string | null;
  byMail: boolean;
}

const MEMBERS_AT_ONCE = 1000;

/** One notice for every current member. It goes out a batch at a time, so that mail about a payment or a booking never queues behind it all. */
export class BroadcastService {
  readonly sweeps: Sweep[];

  constructor(private readonly platform: Platform) {
    this.sweeps = [
      rowSweep(platform, {
        name: "broadcast",
        table: "broadcast",
        key: "id",
        dueAt: "dueAt",
        batch: 1,
        work: (tx, [id], now) => this.carryOn(tx, id!, now),
      }),
    ];
  }

  /** The first batch is told in the caller's transaction. */
  async send(tx: Db, broadcast: Broadcast): Promise<void> {
    const { kind, link = null, homeLocationId = null, byMail } = broadcast;
    const now = this.platform.clock.now();
    const texts = { en: broadcast.text("en"), ja: broadcast.text("ja") };
    const id = await repository.insertBroadcast(tx, {
      kind,
      link,
      homeLocationId,
      byMail,
      texts: JSON.stringify(texts),
      dueAt: now,
    });
    await this.carryOn(tx, id, now);
  }

  private async carryOn(tx: Db, id: string, now: Date): Promise<void> {
    const told = await repository.tellNext(tx, id, MEMBERS_AT_ONCE, now);
    if (!told.last || told.count < MEMBERS_AT_ONCE)
      return repository.deleteBroadcast(tx, id);
    await repository.pauseBroadcast(tx, id, told.last, {
      byMail: after(now, MINUTE),
      inboxOnly: after(now, SECOND),
    });
  }
}
