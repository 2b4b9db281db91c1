import {
  REPORT_KINDS,
  type NewReport,
  type Report,
  type ReportKind,
} from "@gym/contract/door/reports";
import { MINUTE } from "@gym/contract/platform/durations";
import type { Wording } from "@gym/contract/platform/language";
import { randomUUID } from "node:crypto";
import type { LocationDirectory } from "#gyms";
import { raiseAlert } from "#platform/alerts/alerts";
import { found } from "#platform/http/apiError";
import type { Platform } from "#platform/platform";
import { after } from "#platform/time/clock";
import * as repository from "./repository";

const SAME_REPORT_WITHIN = 10 * MINUTE;

const SENTENCES: Record<ReportKind, Wording> = {
  emergency: {
    en: "A member reports an emergency.",
    ja: "会員から緊急事態の連絡がありました。",
  },
  door: {
    en: "A member reports that the door won't open.",
    ja: "会員からドアが開かないと連絡がありました。",
  },
  broken: {
    en: "A member reports something broken.",
    ja: "会員から故障の連絡がありました。",
  },
  occupied: {
    en: "A member reports someone in their booth.",
    ja: "会員から、予約したブースを他の人が使っていると連絡がありました。",
  },
  cleaning: {
    en: "A member reports that the gym needs cleaning.",
    ja: "会員から清掃が必要だと連絡がありました。",
  },
  other: {
    en: "A member has sent a report.",
    ja: "会員から連絡がありました。",
  },
};

/** A member's report is an alert of its own kind, which stays until staff close it. */
export class ReportService {
  constructor(
    private readonly platform: Platform,
    private readonly directory: LocationDirectory,
  ) {
    const { db, events } = platform;
    const name = "office/alerts/reportService";
    events.memberErasing.listen(name, repository.forgetMember);
    events.memberExporting.listen(name, async (memberId) => ({
      reports: await repository.reportsOf(db, memberId, REPORT_KINDS),
    }));
  }

  async create(memberId: string, report: NewReport): Promise<Report> {
    const { db, clock } = this.platform;
    const { kind, locationId, facilityId = null } = report;
    const note = report.note || null;
    const { facilities } = await this.directory.require(locationId);
    const facility =
      facilityId && found(facilities.find(({ id }) => id === facilityId));
    const at = clock.now();
    const since = after(at, -SAME_REPORT_WITHIN);
    const earlier = await repository.sameReportSince(
      db,
      memberId,
      report,
      since,
    );
    const { id, createdAt } = earlier ?? { id: randomUUID(), createdAt: at };
    const about = { id, kind, locationId, facilityId, note };
    if (!earlier) {
      const { en, ja } = SENTENCES[kind];
      const text = facility
        ? { en: `${facility.name}: ${en}`, ja: `${facility.name}：${ja}` }
        : { en, ja };
      await raiseAlert(db, { ...about, subject: id, memberId, at, text });
    }
    return { ...about, createdAt: createdAt.toISOString() };
  }
}
