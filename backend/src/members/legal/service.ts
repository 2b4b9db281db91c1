import { LEGAL_KINDS, type LegalKind } from "@gym/contract/members/legal";
import { moneyInWords } from "@gym/contract/members/membership/money";
import type { LegalPage } from "@gym/contract/office/chain";
import { commonErrors } from "@gym/contract/platform/errors";
import {
  LANGUAGES,
  phrase,
  type Language,
  type Wording,
} from "@gym/contract/platform/language";
import { seedOnce } from "#platform/db/serverState";
import type { Db } from "#platform/db/tables";
import { afterCommit, transact } from "#platform/db/transaction";
import { ApiError, found } from "#platform/http/apiError";
import type { Platform } from "#platform/platform";
import { isoOrNull } from "#platform/time/iso";
import { LEGAL_SEEDS } from "#seed/legal/index";
import type { BroadcastService } from "../inbox/broadcastService";
import type { PriceService } from "../membership/priceService";
import { frameOf } from "./document";
import * as repository from "./repository";
import type { PageRow } from "./repository";
import { sectionsOf, type Section } from "./sections";

const NOT_GIVEN = { en: "(not given yet)", ja: "（未設定）" };

const TERMS_CHANGED = {
  title: { en: "Our terms have changed", ja: "会員規約を改定しました" },
  body: {
    en: "If you do not agree to the new membership terms, you can cancel in the app at any time, with no fee. Read them at {link}",
    ja: "新しい会員規約にご同意いただけない場合は、アプリからいつでも無料で退会できます。全文はこちらでご覧いただけます。 {link}",
  },
};

const present = (row: PageRow): LegalPage => ({
  ...row,
  reviewedAt: isoOrNull(row.reviewedAt),
});

/** The terms, the privacy policy, the seller's disclosure and the lottery rules. */
export class LegalService {
  private readonly topic;
  private pages: PageRow[] = [];

  constructor(
    private readonly platform: Platform,
    private readonly broadcasts: BroadcastService,
    private readonly prices: PriceService,
  ) {
    this.topic = platform.memory.topic("legal pages", {
      load: () => this.load(),
    });
  }

  async start(): Promise<void> {
    await seedOnce(this.platform.db, "legal pages", async (tx) => {
      for (const kind of LEGAL_KINDS)
        for (const [index, text] of LEGAL_SEEDS[kind].entries())
          await repository.savePage(tx, {
            kind,
            version: index + 1,
            text,
            reviewedAt: null,
          });
    });
    await this.load();
  }

  /** What someone who joins now agrees to. */
  get termsVersion(): string {
    return String(this.current("terms").version);
  }

  termsIn(language: Language) {
    return {
      version: this.termsVersion,
      clauses: this.fill(this.current("terms"), language),
    };
  }

  private current(kind: LegalKind): PageRow {
    return found(this.pages.find((page) => page.kind === kind));
  }

  list(): LegalPage[] {
    return LEGAL_KINDS.map((kind) => present(this.current(kind)));
  }

  async document(
    kind: LegalKind,
    version: number | undefined,
    language: Language,
  ) {
    const { db, chain } = this.platform;
    const current = this.current(kind);
    const page = version
      ? found(await repository.findPage(db, kind, version))
      : current;
    const frame = frameOf(page, language, {
      chainName: chain.profile.name,
      isCurrent: page.version >= current.version,
    });
    return { ...frame, sections: this.fill(page, language) };
  }

  /** The page's sections, with the chain's details and its price in place of their `{marks}`. */
  private fill({ text }: PageRow, language: Language): Section[] {
    const { clock, settings } = this.platform;
    const fee = this.prices.feeAt(clock.now());
    const price = moneyInWords(fee, settings.CURRENCY, language);
    const details = Object.entries(this.platform.chain.profile).map(
      ([name, value]) => [name, value || NOT_GIVEN[language]] as const,
    );
    const values = { ...Object.fromEntries(details), price };
    const filled = (part: string) =>
      phrase({ ...text, [language]: part }, language, values);
    return sectionsOf(text[language]).map(({ title, body }) => ({
      title: filled(title),
      body: filled(body),
    }));
  }

  /** An unchanged text is only marked as reviewed, so a repeat makes no second version and tells nobody twice. */
  publish(kind: LegalKind, text: Wording, seen?: number): Promise<LegalPage> {
    const { db, clock } = this.platform;
    return transact(db, async (tx) => {
      await repository.lockPage(tx, kind);
      const pages = await repository.currentPages(tx);
      const before = found(pages.find((page) => page.kind === kind));
      const isSame = LANGUAGES.every((one) => text[one] === before.text[one]);
      if (!isSame && seen !== undefined && seen !== before.version)
        throw new ApiError(commonErrors.edit_conflict);
      const page = isSame
        ? { ...before, reviewedAt: before.reviewedAt ?? clock.now() }
        : { kind, text, version: before.version + 1, reviewedAt: clock.now() };
      await repository.savePage(tx, page);
      if (kind === "terms" && !isSame) await this.tellOfNewTerms(tx);
      afterCommit(tx, () => {
        this.pages = this.pages.map((old) => (old.kind === kind ? page : old));
      });
      this.topic.changed(undefined, tx);
      return present(page);
    });
  }

  private tellOfNewTerms(tx: Db): Promise<void> {
    return this.broadcasts.send(tx, {
      kind: "terms_changed",
      link: "/legal",
      byMail: true,
      text: (language) => ({
        title: TERMS_CHANGED.title[language],
        body: phrase(TERMS_CHANGED.body, language, {
          link: `${this.platform.publicUrl()}/legal/terms`,
        }),
      }),
    });
  }

  private async load(): Promise<void> {
    this.pages = await repository.currentPages(this.platform.db);
  }
}
