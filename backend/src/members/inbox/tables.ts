import type { Language } from "@gym/contract/platform/language";
import type { Generated } from "kysely";
import type { Json } from "#platform/db/tables";

export interface NoticeText {
  /** Mailed even to an unverified address, so it names no person, gym, time or card. */
  title: string;
  body: string;
  /** Follows the body in e-mail alone, so it may hold an address. */
  mailNote?: string;
}

declare module "#platform/db/tables" {
  interface Tables {
    notice: {
      id: Generated<number>;
      memberId: string;
      kind: string;
      texts: Json<Record<Language, NoticeText>>;
      calendarFiles: Json<Record<Language, string>> | null;
      link: string | null;
      urgent: boolean;
      createdAt: Date;
      readAt: Date | null;
      deliverAt: Date | null;
      deliveryTries: Generated<number>;
    };
  }
}
