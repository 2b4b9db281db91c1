import { sql } from "kysely";
import type { LocationDirectory } from "#gyms";
import type { Db } from "#platform/db/tables";
import { rowSweep } from "#platform/jobs/rowSweep";
import type { Sweep } from "#platform/jobs/sweeper";
import type { Platform } from "#platform/platform";
import { failureCode } from "#platform/providers/messages";
import * as repository from "./messageRepository";

// About a day of tries.
const MOST_TRIES = 30;

/** Sends each alert by e-mail and text, at least once to each recipient. */
export class AlertMessageService {
  readonly sweeps: Sweep[];

  constructor(
    private readonly platform: Platform,
    private readonly directory: LocationDirectory,
  ) {
    this.sweeps = [
      rowSweep(platform, {
        name: "new alerts",
        table: "alert",
        key: "id",
        dueAt: "createdAt",
        where: sql`not announced`,
        batch: 20,
        work: (tx, ids, now) => this.address(tx, ids, now),
      }),
      rowSweep(platform, {
        name: "alert delivery",
        table: "alertMessage",
        key: "id",
        dueAt: "sendAt",
        batch: 20,
        work: repository.claimMessages,
        afterwards: (due) => Promise.all(due.map((one) => this.deliver(one))),
      }),
    ];
  }

  /** Those who have switched alerts on and can be reached, or every admin until there is one. */
  private async recipients(tx: Db) {
    const { mailer, texts } = this.platform.providers;
    const staff = await repository.activeStaff(tx);
    const byEmail = ({ email }: (typeof staff)[number]) =>
      mailer ? [{ channel: "email" as const, recipient: email }] : [];
    const chosen = staff.flatMap((one) => [
      ...(one.alertsByEmail ? byEmail(one) : []),
      ...(one.alertPhone && texts
        ? [{ channel: "text" as const, recipient: one.alertPhone }]
        : []),
    ]);
    if (chosen.length > 0) return chosen;
    return staff.filter(({ role }) => role === "admin").flatMap(byEmail);
  }

  private async address(tx: Db, alertIds: string[], sendAt: Date) {
    const recipients = await this.recipients(tx);
    await repository.markAnnounced(tx, alertIds);
    await repository.insertMessages(
      tx,
      alertIds.flatMap((alertId) =>
        recipients.map((to) => ({ ...to, alertId, sendAt })),
      ),
    );
  }

  private async deliver(message: repository.Message): Promise<void> {
    const { id, tries, isOpen } = message;
    try {
      if (isOpen) await this.send(message);
    } catch (error) {
      const reason = failureCode(error);
      this.platform.log.warn({ tries, reason }, "An alert could not be sent");
      if (tries < MOST_TRIES) return;
    }
    await repository.deleteMessage(this.platform.db, id);
  }

  /** A staff account has no language, so the message has both. */
  private async send(message: repository.Message): Promise<void> {
    const { id, channel, recipient: to, texts, locationId } = message;
    const { providers, chain } = this.platform;
    const place =
      this.directory.get(locationId ?? "")?.name ?? chain.profile.name;
    const link = `${this.platform.publicUrl()}/staff/#/alerts`;
    const text = [place, texts.ja, texts.en, link].join("\n");
    const subject = `[${place}] ${texts.ja} ${texts.en}`;
    await (channel === "email"
      ? providers.mailer?.send({ to, subject, text })
      : providers.texts?.send({ id: `alert-${id}`, to, text }));
  }
}
