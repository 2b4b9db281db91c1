import type { Language } from "@gym/contract/core/language";
import type { Db } from "../db/tables";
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
}

export class NoticeService {
  /** Puts notices in the inbox, in the caller's transaction. E-mail or text follows once that commits. */
  send(db: Db, notices: NewNotice[]): Promise<void> {
    return repository.insertNotices(
      db,
      notices.map((notice) => ({
        memberId: notice.memberId,
        kind: notice.kind,
        texts: JSON.stringify({ en: notice.text("en"), ja: notice.text("ja") }),
        link: notice.link ?? null,
        urgent: notice.urgent ?? false,
        createdAt: notice.at,
        deliverAt: notice.at,
      })),
    );
  }
}
