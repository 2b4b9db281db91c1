import { cardName } from "@gym/contract/members/membership/card";
import { moneyInWords } from "@gym/contract/members/membership/money";
import type { Receipt } from "@gym/contract/members/membership/payments";
import {
  phrase,
  type Language,
  type Wording,
} from "@gym/contract/platform/language";
import { escapeHtml } from "#platform/http/plainPage";
import { dateInWords } from "#platform/time/wording";

const WORDS = {
  title: { en: "Receipt", ja: "領収書" },
  to: { en: "{name}", ja: "{name} 様" },
  date: { en: "Date", ja: "取引年月日" },
  item: { en: "For", ja: "但し書き" },
  fee: { en: "Monthly gym fee", ja: "ジム月会費として" },
  period: { en: "Period", ja: "対象期間" },
  price: { en: "Fee, with tax", ja: "会費（税込）" },
  credit: { en: "Credit", ja: "クレジット（値引き）" },
  total: { en: "Total at {rate}%, with tax", ja: "{rate}%対象 合計（税込）" },
  tax: { en: "Tax included, at {rate}%", ja: "うち消費税（{rate}%）" },
  card: { en: "Paid by card", ja: "クレジットカード払い" },
  refunded: { en: "Refunded in full", ja: "全額返金日" },
  registration: { en: "Registration number {number}", ja: "登録番号 {number}" },
  number: { en: "No. {id}", ja: "番号 {id}" },
} satisfies Record<string, Wording>;

// Paper is white whatever the phone's appearance.
const STYLE = `body{font:15px/1.5 system-ui,sans-serif;max-width:560px;margin:40px auto;padding:0 24px;color-scheme:light}
h1{font-size:32px;letter-spacing:-1px;margin:0}p{margin:4px 0}
h2{font-size:26px;margin:24px 0}table{width:100%;border-collapse:collapse;margin-bottom:32px}
th,td{padding:10px 0;border-bottom:1px solid;text-align:right}th{font-weight:400;text-align:left}`;

/** A page to print or save, with what Japan's simplified qualified invoice must state. */
export function receiptPage(
  receipt: Receipt & { paidAt: string },
  memberName: string,
  zone: string,
  language: Language,
): string {
  const { issuer, periodStart, periodEnd, card, refundedAt } = receipt;
  const say = (wording: Wording) =>
    phrase(wording, language, {
      name: memberName,
      rate: receipt.taxPercent,
      number: issuer.registrationNumber ?? "",
      id: receipt.id,
    });
  const money = (sum: number) => moneyInWords(sum, receipt.currency, language);
  const date = (at: string) => dateInWords(new Date(at), zone, language);
  const lines: [Wording, string | null | false][] = [
    [WORDS.date, date(receipt.paidAt)],
    [WORDS.item, say(WORDS.fee)],
    [
      WORDS.period,
      periodStart && periodEnd && `${date(periodStart)} – ${date(periodEnd)}`,
    ],
    [WORDS.price, money(receipt.price)],
    [WORDS.credit, receipt.creditUsed > 0 && money(-receipt.creditUsed)],
    [WORDS.total, money(receipt.amount)],
    [WORDS.tax, money(receipt.tax)],
    [WORDS.card, receipt.amount > 0 && card && cardName(card)],
    [WORDS.refunded, refundedAt && date(refundedAt)],
  ];
  const tag = (name: string, text: string | null) =>
    text ? `<${name}>${escapeHtml(text)}</${name}>` : "";
  const rows = lines.map(([label, value]) =>
    value ? `<tr>${tag("th", say(label))}${tag("td", value)}</tr>` : "",
  );
  return [
    `<!doctype html><html lang="${language}"><meta charset="utf-8"><meta name="viewport" content="width=device-width">`,
    tag("title", `${say(WORDS.title)} ${date(receipt.paidAt)}`),
    `<style>${STYLE}</style>`,
    tag("h1", say(WORDS.title)),
    tag("p", memberName && say(WORDS.to)),
    tag("h2", money(receipt.amount)),
    `<table>${rows.join("")}</table>`,
    tag("p", issuer.name),
    tag("p", issuer.address),
    tag("p", issuer.registrationNumber && say(WORDS.registration)),
    tag("p", say(WORDS.number)),
    "</html>",
  ].join("");
}
