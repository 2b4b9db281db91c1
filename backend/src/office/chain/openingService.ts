import {
  chainErrors,
  OPENING_STEPS,
  type OpeningStep,
} from "@gym/contract/office/chain";
import { DAY } from "@gym/contract/platform/durations";
import type { Language } from "@gym/contract/platform/language";
import type { GateService } from "#door";
import type { LocationDirectory } from "#gyms";
import type { LegalService } from "#members";
import { ApiError } from "#platform/http/apiError";
import { milestoneAt, noteMilestone } from "#platform/milestones";
import type { Platform } from "#platform/platform";
import { failureCode } from "#platform/providers/messages";
import { after } from "#platform/time/clock";
import * as repository from "./repository";

/** A nightly backup may fail once before it is missed. */
const RECENT_BACKUP = 2 * DAY;

const TEST_MAIL = {
  subject: { en: "Test message", ja: "テストメール" },
  text: {
    en: "E-mail from your server arrives. If this is in your spam folder, set up SPF and DKIM for the sender's domain.",
    ja: "サーバーからのメールは正常に届いています。迷惑メールに振り分けられた場合は、送信元ドメインのSPFとDKIMを設定してください。",
  },
};

/** "Before you open": what a chain still lacks for its first real member. */
export class OpeningService {
  constructor(
    private readonly platform: Platform,
    private readonly directory: LocationDirectory,
    private readonly gates: GateService,
    private readonly legal: LegalService,
  ) {}

  async missing(): Promise<OpeningStep[]> {
    const { db, clock, chain, providers } = this.platform;
    const gyms = this.directory.all().filter(({ retired }) => !retired);
    const backedUpAt = await milestoneAt(db, "last backup");
    const isDone: Record<OpeningStep, unknown> = {
      company: chain.isComplete,
      legal: this.legal.list().every(({ reviewedAt }) => reviewedAt),
      mail: providers.mailer && (await milestoneAt(db, "test mail sent")),
      gym: gyms.length > 0,
      gate: gyms.some(({ id }) =>
        this.gates.liveAt(id).some(({ lastHeardAt }) => lastHeardAt),
      ),
      prizes:
        (await milestoneAt(db, "prizes reviewed")) ??
        !(await repository.hasPrizeInStock(db)),
      backup: backedUpAt && after(backedUpAt, RECENT_BACKUP) > clock.now(),
    };
    return OPENING_STEPS.filter((step) => !isDone[step]);
  }

  /** It goes only to the caller, so that it cannot be used to write to strangers. */
  async sendTestMail(staffId: string, language: Language) {
    const { db, clock, providers } = this.platform;
    if (!providers.mailer) throw new ApiError(chainErrors.mail_not_set_up);
    const to = await repository.emailOfStaff(db, staffId);
    const subject = TEST_MAIL.subject[language];
    await providers.mailer
      .send({ to, subject, text: TEST_MAIL.text[language] })
      .catch((error: unknown) => {
        throw new ApiError(chainErrors.mail_refused, {
          values: { reason: failureCode(error) },
        });
      });
    await noteMilestone(db, "test mail sent", clock.now());
    return { to };
  }

  keepPrizes(): Promise<void> {
    const { db, clock } = this.platform;
    return noteMilestone(db, "prizes reviewed", clock.now());
  }
}
