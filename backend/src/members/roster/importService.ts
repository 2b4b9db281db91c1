import { fileErrors } from "@gym/contract/office/files";
import {
  MEMBER_COLUMNS,
  MEMBER_FILE,
  MEMBERS_PREVIEWED,
  type MemberColumn,
  type MemberImport,
} from "@gym/contract/office/roster";
import { SECOND } from "@gym/contract/platform/durations";
import type { Language } from "@gym/contract/platform/language";
import pLimit from "p-limit";
import type { LocationDirectory } from "#gyms";
import { violates } from "#platform/db/failures";
import type { Db } from "#platform/db/tables";
import { transact } from "#platform/db/transaction";
import { pacer } from "#platform/files/pace";
import { RowReader } from "#platform/files/rowReader";
import type { Upload } from "#platform/files/upload";
import { ApiError } from "#platform/http/apiError";
import type { Platform } from "#platform/platform";
import { after } from "#platform/time/clock";
import { addDays, localDayAt } from "#platform/time/localDay";
import type { MemberService } from "../accounts/memberService";
import type { MembershipService } from "../membership/service";
import type { MemberDetailsService } from "../accounts/detailsService";
import { readMembers, type MemberLine } from "./memberRows";
import * as repository from "./repository";

// Few, so that building one statement never keeps a door waiting.
const ROWS_AT_ONCE = 100;
// Invitations are spread out, so that mail about a payment or a booking never queues behind them all.
const TIME_PER_INVITATION = SECOND / 10;
const MOST_DAYS_PAID_AHEAD = 5 * 366;
const MOST_TRIES = 3;
const UNIQUE = ["email", "phone", "referral_code"];

const WORDS = {
  past: {
    en: "{date} is past. Leave out members who are not paid up; they can join in the app.",
    ja: "{date}は過去の日付です。支払い済み期間が終了した方は除いてください。アプリから入会できます。",
  },
  tooFar: {
    en: "{date} is more than five years away.",
    ja: "{date}は5年以上先の日付です。",
  },
  retired: {
    en: "The gym {code} has closed for good.",
    ja: "店舗 {code} は閉店しています。",
  },
};

async function* batchesOf(lines: MemberLine[]) {
  const pace = pacer();
  for (let from = 0; from < lines.length; from += ROWS_AT_ONCE) {
    yield lines.slice(from, from + ROWS_AT_ONCE);
    await pace();
  }
}

async function withoutAccounts(db: Db, lines: MemberLine[]) {
  const taken = await repository.contactsInUse(db, lines);
  return lines.filter(
    ({ email, phone }) => !taken.has(email) && !taken.has(phone),
  );
}

function summarise(lines: MemberLine[], fresh: MemberLine[]): MemberImport {
  const firstFresh = fresh.slice(0, MEMBERS_PREVIEWED);
  return {
    created: fresh.length,
    unchanged: lines.length - fresh.length,
    withoutCard: fresh.filter(({ cardRef }) => !cardRef).length,
    landlines: fresh.filter(({ hadLandline }) => hadLandline).length,
    rows: lines.slice(0, MEMBERS_PREVIEWED).map((line) => ({
      name: line.name,
      birthDate: line.birthDate,
      email: line.email,
      phone: line.phone,
      homeGym: line.gym.code,
      paidUntil: line.paidUntil,
      hasCard: line.cardRef !== null,
      hasAccount: !firstFresh.includes(line),
    })),
  };
}

/** A file is checked whole, and then written in small commits. One that is cut short is finished by importing it again. */
export class MemberImportService {
  private readonly oneAtATime = pLimit(1);

  constructor(
    private readonly platform: Platform,
    private readonly directory: LocationDirectory,
    private readonly members: MemberService,
    private readonly memberships: MembershipService,
    private readonly details: MemberDetailsService,
  ) {}

  import(
    upload: Upload,
    options: { dryRun?: boolean; language?: Language },
  ): Promise<MemberImport> {
    return this.oneAtATime(async () => {
      const { lines, fresh } = await this.read(upload);
      if (options.dryRun) return summarise(lines, fresh);
      const language = options.language ?? upload.language;
      const began = this.platform.clock.now();
      const made: MemberLine[] = [];
      for await (const batch of batchesOf(fresh)) {
        const inviteAt = after(began, made.length * TIME_PER_INVITATION);
        made.push(...(await this.write(batch, language, inviteAt)));
      }
      return summarise(lines, made);
    });
  }

  private async read(upload: Upload) {
    const { db, clock, settings } = this.platform;
    const today = localDayAt(settings.CHAIN_TIME_ZONE, clock.now()).date;
    const reader = await RowReader.open<MemberColumn>(upload, {
      ...MEMBER_FILE,
      columns: MEMBER_COLUMNS,
    });
    await this.directory.reload();
    const lines = await readMembers(reader, {
      gyms: this.directory.all(),
      today,
      homeCountry: settings.PHONE_COUNTRIES[0],
    });
    if (lines.length === 0) throw new ApiError(fileErrors.no_members);

    const fresh: MemberLine[] = [];
    for await (const batch of batchesOf(lines))
      fresh.push(...(await withoutAccounts(db, batch)));
    // Only new members are held to these, so that the same file can be imported again later.
    const latest = addDays(today, MOST_DAYS_PAID_AHEAD);
    for (const { row, paidUntil: date, gym } of fresh) {
      if (date < today) reader.report(row, "paid_until", WORDS.past, { date });
      if (date > latest)
        reader.report(row, "paid_until", WORDS.tooFar, { date });
      if (gym.retired)
        reader.report(row, "home_gym", WORDS.retired, { code: gym.code });
    }
    reader.refuseIfWrong();
    return { lines, fresh };
  }

  /** Answers with those who were made. It starts again if one of them has just signed up, or drew a referral code in use. */
  private async write(
    batch: MemberLine[],
    language: Language,
    inviteAt: Date,
    tries = 1,
  ): Promise<MemberLine[]> {
    const { db } = this.platform;
    if (batch.length === 0) return [];
    try {
      await transact(db, (tx) => this.admit(tx, batch, language, inviteAt));
      return batch;
    } catch (error) {
      const isClash = UNIQUE.some((key) => violates(error, `uq_member_${key}`));
      if (!isClash || tries >= MOST_TRIES) throw error;
      const left = await withoutAccounts(db, batch);
      return this.write(left, language, inviteAt, tries + 1);
    }
  }

  private async admit(
    tx: Db,
    batch: MemberLine[],
    language: Language,
    inviteAt: Date,
  ): Promise<void> {
    const made = await this.members.create(
      tx,
      batch.map(({ name, birthDate, email, phone, gym }) => ({
        name,
        birthDate,
        email,
        phone,
        language,
        homeLocationId: gym.id,
      })),
    );
    const ids = new Map(
      made.map(({ id, email, phone }) => [email ?? phone, id]),
    );
    await this.details.inviteEach(tx, made);
    await this.memberships.startImported(
      tx,
      batch.map(({ email, phone, paidUntil, cardRef }) => ({
        memberId: ids.get(email ?? phone)!,
        paidUntil,
        cardRef,
      })),
    );
    await repository.postponeNotices(tx, [...ids.values()], inviteAt);
  }
}
