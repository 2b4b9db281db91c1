import { phrase } from "@gym/contract/platform/language";
import type { Platform } from "#platform/platform";
import { rowSweep } from "#platform/jobs/rowSweep";
import type { Sweep } from "#platform/jobs/sweeper";
import { failureCode } from "#platform/providers/messages";
import * as repository from "./repository";

// The waits double from five minutes, so the last try comes after about two days.
const MOST_TRIES = 10;

/** An invitation is written for an address that nobody has confirmed yet. */
export const INVITATION = "invitation";

const WITHHELD = {
  en: "The details are in your {chain} inbox. To get them by e-mail, confirm this address on the app's Home screen. If you are not a member, someone typed your address by mistake, and you can ignore this.",
  ja: "詳しくは{chain}アプリのお知らせをご覧ください。メールでも内容を受け取るには、アプリのホーム画面でこのアドレスを確認してください。お心当たりがない場合は、どなたかがアドレスを誤って入力したものですので、破棄してください。",
};

/** Mirrors the inbox by e-mail and text, at least once. */
export class DeliveryService {
  readonly sweeps: Sweep[];

  constructor(private readonly platform: Platform) {
    this.sweeps = [
      rowSweep(platform, {
        name: "notice delivery",
        table: "notice",
        key: "id",
        dueAt: "deliverAt",
        batch: 20,
        work: repository.claimDeliveries,
        afterwards: (due) => this.deliverEach(due),
      }),
    ];
  }

  private async deliverEach(due: repository.Delivery[]): Promise<void> {
    const { db, log } = this.platform;
    const finished: number[] = [];
    await Promise.all(
      due.map(async (notice) => {
        try {
          await this.deliver(notice);
          finished.push(notice.id);
        } catch (error) {
          log.warn(
            {
              noticeId: notice.id,
              tries: notice.deliveryTries,
              reason: failureCode(error),
            },
            "A notice could not be sent",
          );
          if (notice.deliveryTries >= MOST_TRIES) finished.push(notice.id);
        }
      }),
    );
    if (finished.length > 0) await repository.finishDeliveries(db, finished);
  }

  private async deliver(notice: repository.Delivery): Promise<void> {
    const { id, email, emailVerified, phone, urgent } = notice;
    const { mailer, texts } = this.platform.providers;
    const whole = this.inFull(notice);
    const mail =
      emailVerified || notice.kind === INVITATION
        ? whole
        : this.forAStranger(notice);
    // Booking and cancelling all day must not flood an address that may be a stranger's.
    const isSpared = notice.isOneOfMany && !emailVerified && !urgent;
    await Promise.all([
      email && !isSpared && mailer?.send({ to: email, ...mail }),
      phone &&
        urgent &&
        !(emailVerified && mailer) &&
        texts?.send({ id: `notice-${id}`, to: phone, text: whole.text }),
    ]);
  }

  private inFull({
    texts,
    calendarFiles,
    language,
    link,
  }: repository.Delivery) {
    const { title, body, mailNote } = texts[language];
    return {
      ...this.letter(title, mailNote ? `${body}\n${mailNote}` : body, link),
      calendarFile: calendarFiles?.[language],
    };
  }

  /** An unverified address may be a stranger's. It learns what happened, but not to whom, where or when. */
  private forAStranger({ texts, language }: repository.Delivery) {
    const chain = this.platform.chain.profile.name;
    const body = phrase(WITHHELD, language, { chain });
    return this.letter(texts[language].title, body, "/inbox");
  }

  private letter(subject: string, body: string, link: string | null) {
    const url = link && `${this.platform.publicUrl()}/app${link}`;
    return { subject, text: [subject, body, url].filter(Boolean).join("\n\n") };
  }
}
