import {
  phrase,
  type Language,
  type Wording,
  type WordingValues,
} from "@gym/contract/platform/language";
import { cardExpiry, cardName } from "@gym/contract/members/membership/card";
import { moneyInWords } from "@gym/contract/members/membership/money";
import { DECLINE_WORDING } from "@gym/contract/members/membership/payments";
import type { NewNotice } from "../inbox/service";
import { dateInWords, dateTimeInWords } from "#platform/time/wording";
import type { News } from "./membershipAccount";
import type { PaymentRow } from "./tables";

interface Setting {
  zone: string;
  publicUrl: string;
}

const TITLES: Record<News["kind"], Wording> = {
  joined: { en: "Welcome! You're a member", ja: "ご入会ありがとうございます" },
  paid: { en: "Your monthly receipt", ja: "月会費の領収書" },
  recovered: { en: "Paid. You're back in", ja: "お支払いが完了しました" },
  failed: { en: "Your payment failed", ja: "お支払いができませんでした" },
  cancelled: { en: "Your membership is cancelled", ja: "退会を受け付けました" },
  resumed: { en: "Your membership continues", ja: "退会を取り消しました" },
  ended: { en: "Your membership has ended", ja: "会員期間が終了しました" },
  card_expiring: {
    en: "Your card expires soon",
    ja: "カードの有効期限が近づいています",
  },
  refunded: { en: "We've refunded a payment", ja: "返金しました" },
};

const RECEIPT = {
  en: "We charged {amount} to {card} for {from} to {until}, when your membership renews.{credit}\nCancel at any time, even without your phone: {url}/app/membership/cancel",
  ja: "{from}から{until}までの会費{amount}を{card}にご請求しました。期間の終了時に自動で更新されます。{credit}\n退会はウェブからもいつでも行えます: {url}/app/membership/cancel",
};
const CREDIT = {
  en: " A credit of {credit} came off the fee of {price}.",
  ja: "月会費{price}からクレジット{credit}を差し引いています。",
};

const BODIES: Record<News["kind"], Wording> = {
  joined: RECEIPT,
  paid: RECEIPT,
  recovered: RECEIPT,
  failed: {
    en: "{why} Entry and booking are paused until you update your card. If you do nothing, your membership ends on {until} and you owe nothing.",
    ja: "{why}カードを更新いただくまで入館と予約を停止しています。このままの場合、{until}に会員資格が終了します。未払い金は残りません。",
  },
  cancelled: {
    en: "Nothing more will be charged. You can use the gyms until {until}, and undo this until then.",
    ja: "今後の請求はありません。{until}までジムをご利用いただけ、それまでは退会を取り消せます。",
  },
  resumed: {
    en: "You undid your cancellation. Your membership renews on {until}.",
    ja: "会員資格は継続します。次回の更新日は{until}です。",
  },
  ended: {
    en: "Nothing more will be charged. Your records are kept, and you can rejoin at any time.",
    ja: "今後の請求はありません。記録はそのまま残り、いつでも再入会できます。",
  },
  card_expiring: {
    en: "{card} expires at the end of {expiry}. Update it so that your entry isn't interrupted.",
    ja: "{card}の有効期限は{expiry}末です。入館が止まらないよう、カードを更新してください。",
  },
  refunded: {
    en: "{amount} is on its way back to {card}. Your bank may take a few days to show it.",
    ja: "{amount}を{card}に返金しました。明細への反映には数日かかる場合があります。",
  },
};

function paymentValues(payment: PaymentRow, zone: string, language: Language) {
  const money = (amount: number) =>
    moneyInWords(amount, payment.currency, language);
  const date = (at: Date | null) => (at ? dateInWords(at, zone, language) : "");
  const { amount, creditUsed, price } = payment;
  return {
    amount: money(amount),
    card: payment.card ? cardName(payment.card) : "",
    from: date(payment.periodStart),
    until: date(payment.periodEnd),
    credit: creditUsed
      ? phrase(CREDIT, language, {
          credit: money(creditUsed),
          price: money(price),
        })
      : "",
  };
}

function valuesOf(news: News, zone: string, language: Language): WordingValues {
  switch (news.kind) {
    case "failed":
      return {
        why: DECLINE_WORDING[news.reason][language],
        until: dateInWords(news.endsAt, zone, language),
      };
    case "cancelled":
      return { until: dateTimeInWords(news.periodEnd, zone, language) };
    case "resumed":
      return { until: dateInWords(news.periodEnd, zone, language) };
    case "card_expiring":
      return {
        card: cardName(news.card),
        expiry: cardExpiry(news.card),
      };
    case "ended":
      return {};
    default:
      return paymentValues(news.payment, zone, language);
  }
}

function linkOf(news: News): string {
  if ("payment" in news) return `/payments/${news.payment.id}`;
  const needsCard = news.kind === "failed" || news.kind === "card_expiring";
  return needsCard ? "/membership/card" : "/membership";
}

export const noticeOf = (
  memberId: string,
  news: News,
  { zone, publicUrl }: Setting,
): NewNotice => ({
  memberId,
  kind: news.kind,
  at: news.at,
  link: linkOf(news),
  urgent: news.kind === "failed",
  text: (language) => ({
    title: TITLES[news.kind][language],
    body: phrase(BODIES[news.kind], language, {
      ...valuesOf(news, zone, language),
      url: publicUrl,
    }),
  }),
});
