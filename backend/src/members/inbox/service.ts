import type { Language } from "@gym/contract/platform/language";
import type { Page, PageRequest } from "@gym/contract/platform/paging";
import type { Notice } from "@gym/contract/members/inbox";
import type { Selectable } from "kysely";
import { z } from "zod";
import type { Platform } from "#platform/platform";
import type { Db, Tables } from "#platform/db/tables";
import { readCursor, toPage } from "#platform/http/paging";
import * as repository from "./repository";
import type { NoticeText } from "./tables";

export interface NewNotice {
  memberId: string;
  kind: string;
  at: Date;
  text(language: Language): NoticeText;
  /** The screen that it opens, as a path under /app, such as `/bookings`. */
  link?: string;
  /** Goes by text message to a member with no verified e-mail address. */
  urgent?: boolean;
  /** Attached to the e-mail, if the address is verified. */
  calendarFile?: (language: Language) => string;
  /** It confirms what the member has just done, so it enters the inbox already read. */
  isReceipt?: boolean;
}

const inEachLanguage = (write: (language: Language) => unknown) =>
  JSON.stringify({ en: write("en"), ja: write("ja") });

const presentIn =
  (language: Language) =>
  (row: Selectable<Tables["notice"]>): Notice => ({
    id: row.id,
    kind: row.kind,
    title: row.texts[language].title,
    body: row.texts[language].body,
    link: row.link,
    createdAt: row.createdAt.toISOString(),
    read: row.readAt !== null,
  });

export class NoticeService {
  constructor(private readonly platform: Platform) {
    platform.events.memberErasing.listen(
      "members/inbox/service",
      repository.deleteNoticesOf,
    );
    platform.events.memberExporting.listen(
      "members/inbox/service",
      async (memberId, language) => ({
        notices: (await repository.noticesOf(platform.db, memberId)).map(
          presentIn(language),
        ),
      }),
    );
  }

  async list(
    memberId: string,
    { limit, cursor }: PageRequest,
    language: Language,
  ): Promise<Page<Notice>> {
    const rows = await repository.noticesOf(this.platform.db, memberId, {
      before: readCursor(cursor, z.int()),
      limit: limit + 1,
    });
    return toPage(rows, limit, (row) => row.id, presentIn(language));
  }

  countUnread(memberId: string): Promise<number> {
    return repository.countUnread(this.platform.db, memberId);
  }

  markRead(memberId: string, upTo: number): Promise<void> {
    return repository.markRead(
      this.platform.db,
      memberId,
      upTo,
      this.platform.clock.now(),
    );
  }

  /** Puts notices in the inbox, in the caller's transaction. E-mail or text follows once that commits. */
  send(db: Db, notices: NewNotice[]): Promise<void> {
    return repository.insertNotices(
      db,
      notices.map((notice) => ({
        memberId: notice.memberId,
        kind: notice.kind,
        texts: inEachLanguage((language) => notice.text(language)),
        calendarFiles: notice.calendarFile
          ? inEachLanguage(notice.calendarFile)
          : null,
        readAt: notice.isReceipt ? notice.at : null,
        link: notice.link ?? null,
        urgent: notice.urgent ?? false,
        createdAt: notice.at,
        deliverAt: notice.at,
      })),
    );
  }
}
