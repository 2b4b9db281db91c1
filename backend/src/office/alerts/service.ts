import { LONGEST_VISIT } from "@gym/contract/door/entry/visit";
import { toE164 } from "@gym/contract/members/accounts/phone";
import {
  alertErrors,
  type Alert,
  type AlertChannels,
  type Visitor,
} from "@gym/contract/office/alerts";
import type { Language } from "@gym/contract/platform/language";
import type { PageRequest } from "@gym/contract/platform/paging";
import { z } from "zod";
import type { LocationDirectory } from "#gyms";
import { ApiError, found, invalidField } from "#platform/http/apiError";
import { readCursor, toPage } from "#platform/http/paging";
import type { Sweep } from "#platform/jobs/sweeper";
import type { Platform } from "#platform/platform";
import { after } from "#platform/time/clock";
import * as repository from "./repository";
import { silentGateSweeps } from "./silentGates";

const NO_SUCH_NUMBER = {
  en: "Enter a mobile phone number.",
  ja: "携帯電話の番号を入力してください。",
};

/** The staff's one list of things that need a person. */
export class AlertService {
  readonly sweeps: Sweep[];

  constructor(
    private readonly platform: Platform,
    private readonly directory: LocationDirectory,
  ) {
    this.sweeps = silentGateSweeps(platform);
  }

  async list({ limit, cursor }: PageRequest, language: Language) {
    const { db, clock } = this.platform;
    // Time alone silences a gate, so the list must not wait for the sweeps' own turn.
    for (const sweep of this.sweeps) await sweep.run(clock.now());
    const skipped = readCursor(cursor, z.int32().min(0)) ?? 0;
    const rows = await repository.listOpen(db, skipped, limit + 1);
    const page = toPage(
      rows,
      limit,
      () => skipped + limit,
      ({ texts, total, createdAt, ...alert }): Alert => ({
        ...alert,
        text: texts[language],
        locationName: this.directory.get(alert.locationId ?? "")?.name ?? null,
        createdAt: createdAt.toISOString(),
      }),
    );
    return { ...page, total: rows[0]?.total ?? 0 };
  }

  async take(id: string, staffId: string): Promise<void> {
    const alert = found(await repository.take(this.platform.db, id, staffId));
    if (alert.takenBy !== staffId) throw new ApiError(alertErrors.alert_taken);
  }

  /** A closed alert is not raised again until its cause has gone and come back. */
  async close(id: string): Promise<void> {
    const { db, clock } = this.platform;
    found(await repository.close(db, id, clock.now()));
  }

  async channelsOf(staffId: string): Promise<AlertChannels> {
    const row = await repository.channelsOf(this.platform.db, staffId);
    return { byEmail: row.alertsByEmail, phone: row.alertPhone ?? "" };
  }

  async setChannels(staffId: string, { byEmail, phone }: AlertChannels) {
    const { db, settings } = this.platform;
    const number = toE164(phone, settings.PHONE_COUNTRIES[0])?.number ?? null;
    if (phone && !number) throw invalidField("phone", NO_SUCH_NUMBER);
    await repository.saveChannels(db, staffId, {
      alertsByEmail: byEmail,
      alertPhone: number,
    });
    return this.channelsOf(staffId);
  }

  async inside(locationId: string): Promise<Visitor[]> {
    const { db, clock } = this.platform;
    await this.directory.require(locationId);
    const since = after(clock.now(), -LONGEST_VISIT);
    return (await repository.visitorsSince(db, locationId, since)).map(
      (row) => ({ ...row, entryAt: row.entryAt.toISOString() }),
    );
  }
}
