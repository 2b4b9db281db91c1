import type { Platform } from "#platform/platform";
import { rowSweep } from "#platform/jobs/rowSweep";
import type { Sweep } from "#platform/jobs/sweeper";
import { failureCode } from "#platform/providers/messages";
import * as repository from "./repository";

// The waits double from five minutes, so the last try comes after about two days.
const MOST_TRIES = 10;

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

  private async deliver({
    id,
    texts,
    calendarFiles,
    language,
    link,
    urgent,
    email,
    emailVerified,
    phone,
  }: repository.Delivery): Promise<void> {
    const { mailer, texts: textSender } = this.platform.providers;
    const { title, body } = texts[language];
    const text = [
      title,
      body,
      link && `${this.platform.publicUrl()}/app${link}`,
    ]
      .filter(Boolean)
      .join("\n\n");
    // The file names a gym and a time, which a stranger must not learn.
    const calendarFile = emailVerified ? calendarFiles?.[language] : undefined;
    await Promise.all([
      email && mailer?.send({ to: email, subject: title, text, calendarFile }),
      phone &&
        urgent &&
        !(emailVerified && mailer) &&
        textSender?.send({ id: `notice-${id}`, to: phone, text }),
    ]);
  }
}
