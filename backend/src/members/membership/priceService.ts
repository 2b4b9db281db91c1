import { moneyInWords } from "@gym/contract/members/membership/money";
import {
  billingErrors,
  PRICE_NOTICE_DAYS,
  type NewPrice,
  type PriceChangeLine,
} from "@gym/contract/office/billing";
import { phrase, type Wording } from "@gym/contract/platform/language";
import type { Page } from "@gym/contract/platform/paging";
import type { Platform } from "#platform/platform";
import type { Db } from "#platform/db/tables";
import { afterCommit, transact } from "#platform/db/transaction";
import { ApiError, found } from "#platform/http/apiError";
import { addDays, localDay, localDayAt } from "#platform/time/localDay";
import { dateInWords } from "#platform/time/wording";
import type { BroadcastService } from "../inbox/broadcastService";
import * as repository from "./priceRepository";
import type { PriceChangeRow } from "./tables";

const ANNOUNCED = {
  title: { en: "The monthly fee is changing", ja: "月会費改定のお知らせ" },
  body: {
    en: "For periods that start on or after {date}, the monthly fee is {price} with tax. If the terms that you joined under fixed your price, you keep it. Your next bill is shown under Membership, where you can also cancel at any time.",
    ja: "{date}以降に始まる期間から、月会費は{price}（税込）になります。入会時の規約で料金が据え置かれている方は変わりません。次回のご請求額の確認と退会は、いつでも「会員プラン」から行えます。",
  },
};
const WITHDRAWN = {
  title: { en: "The fee is not changing", ja: "月会費改定の取り消し" },
  body: {
    en: "We have withdrawn the change to {price} that was announced for {date}.",
    ja: "{date}から予定していた月会費{price}への改定を取り消しました。",
  },
};

/** The changes of the monthly fee, which every process holds in memory. */
export class PriceService {
  /** Oldest first. */
  changes: PriceChangeRow[] = [];
  private readonly topic;

  constructor(
    private readonly platform: Platform,
    private readonly broadcasts: BroadcastService,
  ) {
    this.topic = platform.memory.topic("price changes", {
      load: async () => {
        this.changes = await repository.listChanges(platform.db);
      },
    });
  }

  /** What someone who joins at that time pays. */
  feeAt(at: Date): number {
    const { MONTHLY_FEE, CURRENCY } = this.platform.settings;
    const latest = this.changes.findLast(
      ({ startsAt, currency }) => startsAt <= at && currency === CURRENCY,
    );
    return latest?.price ?? MONTHLY_FEE;
  }

  list(): Page<PriceChangeLine> {
    return {
      items: this.changes.map(this.present).reverse(),
      nextCursor: null,
    };
  }

  async create({ price, from }: NewPrice): Promise<PriceChangeLine> {
    const { db, clock, settings } = this.platform;
    const startsAt = new Date(localDay(this.zone, from).start);
    const earliest = this.earliestStart();
    if (startsAt < earliest)
      throw new ApiError(billingErrors.too_little_notice, {
        field: "from",
        values: (language) => ({
          date: dateInWords(earliest, this.zone, language),
        }),
      });
    return transact(db, async (tx) => {
      const saved = await repository.saveChange(tx, {
        price,
        currency: settings.CURRENCY,
        startsAt,
        createdAt: clock.now(),
      });
      if (saved) await this.announce(tx, saved, ANNOUNCED);
      const changes = await this.publish(tx);
      return this.present(
        found(changes.find((one) => +one.startsAt === +startsAt)),
      );
    });
  }

  /** Taking back a cut is a rise, and so needs the same notice. */
  withdraw(id: string): Promise<void> {
    return transact(this.platform.db, async (tx) => {
      const change = found(await repository.deleteChange(tx, id));
      const { price, startsAt } = change;
      const isCut = price < this.feeAt(new Date(Number(startsAt) - 1));
      const hasStarted = startsAt <= this.platform.clock.now();
      if (hasStarted || (isCut && startsAt < this.earliestStart()))
        throw new ApiError(billingErrors.price_promised);
      await this.announce(tx, change, WITHDRAWN);
      await this.publish(tx);
    });
  }

  private get zone(): string {
    return this.platform.settings.CHAIN_TIME_ZONE;
  }

  private earliestStart(): Date {
    const today = localDayAt(this.zone, this.platform.clock.now()).date;
    const day = localDay(this.zone, addDays(today, PRICE_NOTICE_DAYS));
    return new Date(day.start);
  }

  private announce(
    tx: Db,
    { price, currency, startsAt }: PriceChangeRow,
    { title, body }: Record<"title" | "body", Wording>,
  ): Promise<void> {
    return this.broadcasts.send(tx, {
      kind: "price_change",
      link: "/membership",
      byMail: true,
      text: (language) => ({
        title: title[language],
        body: phrase(body, language, {
          price: moneyInWords(price, currency, language),
          date: dateInWords(startsAt, this.zone, language),
        }),
      }),
    });
  }

  private async publish(tx: Db): Promise<PriceChangeRow[]> {
    const changes = await repository.listChanges(tx);
    afterCommit(tx, () => (this.changes = changes));
    this.topic.changed(undefined, tx);
    return changes;
  }

  private readonly present = (row: PriceChangeRow): PriceChangeLine => ({
    id: row.id,
    price: row.price,
    currency: row.currency,
    from: localDayAt(this.zone, row.startsAt).date,
    hasStarted: row.startsAt <= this.platform.clock.now(),
    createdAt: row.createdAt.toISOString(),
  });
}
