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
import type { News } from "./news";
import type { PaymentRow } from "./tables";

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
  pause_planned: { en: "Your pause is booked", ja: "休会を受け付けました" },
  pause_undone: { en: "Your membership continues", ja: "休会を取り消しました" },
  pause_ending: {
    en: "Your pause ends in a week",
    ja: "休会は1週間後に終了します",
  },
  card_needed: {
    en: "Add a card to keep your membership",
    ja: "継続にはカードの登録が必要です",
  },
  complimentary: {
    en: "Your membership is now free",
    ja: "会費が無料になりました",
  },
  credited: {
    en: "You've been given a credit",
    ja: "クレジットを付与しました",
  },
  barred: {
    en: "Your membership has been ended",
    ja: "会員資格を終了しました",
  },
  disputed: {
    en: "A payment was disputed",
    ja: "お支払いに異議申し立てがありました",
  },
  dispute_won: { en: "Your membership is back", ja: "会員資格を再開しました" },
};

const RECEIPT = { en: "{charged}", ja: "{charged}" };
const HOW_TO_CANCEL = {
  en: "Cancel at any time, even without your phone: {url}/app/membership/cancel",
  ja: "退会はウェブからもいつでも行えます: {url}/app/membership/cancel",
};
const CHARGED = {
  en: "We charged {amount} to {card} for {from} to {until}, when your membership renews.",
  ja: "{from}から{until}までの会費{amount}を{card}にご請求しました。期間の終了時に自動で更新されます。",
};
const LESS_CREDIT = {
  en: `${CHARGED.en} A credit of {credit} came off the fee of {price}.`,
  ja: `${CHARGED.ja}月会費{price}からクレジット{credit}を差し引いています。`,
};
const COVERED = {
  en: "Your credit paid the whole fee of {price} for {from} to {until}, when your membership renews. Your card was not charged.",
  ja: "{from}から{until}までの会費{price}は、全額をクレジットから差し引きました。カードへの請求はありません。期間の終了時に自動で更新されます。",
};
const CREDIT_BACK = {
  en: " Your credit of {credit} is back too.",
  ja: "ご利用のクレジット{credit}もお戻ししました。",
};
const YOUR_CARD = { en: "your card", ja: "ご登録のカード" };

const BODIES: Record<News["kind"], Wording> = {
  joined: RECEIPT,
  paid: RECEIPT,
  recovered: RECEIPT,
  failed: {
    en: "{why} Entry and booking are suspended until you update your card. If you do nothing, your membership ends on {until} and you owe nothing.",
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
    en: "{amount} is on its way back to {card}. Your bank may take a few days to show it.{creditBack}",
    ja: "{amount}を{card}に返金しました。明細への反映には数日かかる場合があります。{creditBack}",
  },
  pause_planned: {
    en: "You can use the gyms until {from}, and undo this until then. Nothing is charged until your membership renews on {until}.",
    ja: "{from}までジムをご利用いただけ、それまでは休会を取り消せます。{until}に再開するまで請求はありません。",
  },
  pause_undone: {
    en: "You undid your pause. Your membership renews on {until}.",
    ja: "会員資格は継続します。次回の更新日は{until}です。",
  },
  pause_ending: {
    en: "Your membership starts again on {until}, with a bill of {amount}. To leave instead, cancel before then and you pay nothing.",
    ja: "{until}に会員資格が再開し、{amount}をご請求します。それまでに退会された場合、請求はありません。",
  },
  card_needed: {
    en: "Your membership is paid for until {until}, and ends then unless you add a card. Nothing is charged before that.",
    ja: "会費は{until}までお支払い済みです。カードのご登録がない場合、その時点で会員資格が終了します。それまで請求はありません。",
  },
  complimentary: {
    en: "You can use every gym, and nothing will be charged.",
    ja: "全店舗をご利用いただけます。今後の請求はありません。",
  },
  credited: {
    en: "{amount} comes off your next bill, and anything left over carries on to the one after.",
    ja: "次回のご請求から{amount}を差し引きます。引ききれない分は、その次のご請求に繰り越します。",
  },
  barred: {
    en: "You can no longer use the gyms, and nothing more will be charged. Please contact us if you think this is a mistake.",
    ja: "ジムはご利用いただけません。今後の請求はありません。お心当たりがない場合はお問い合わせください。",
  },
  disputed: {
    en: "Your bank has taken back a payment of {amount}, so entry and booking have stopped. We won't charge that card again by ourselves. To carry on, pay in the app.",
    ja: "カード会社が{amount}のお支払いを取り消したため、入館と予約を停止しました。このカードへの自動請求は行いません。ご利用を続けるには、アプリからお支払いください。",
  },
  dispute_won: {
    en: "The dispute is closed and the payment stands, so you can use the gyms again until {until}.",
    ja: "異議申し立てが終了し、お支払いが確定しました。{until}までジムをご利用いただけます。",
  },
};

function paymentValues(payment: PaymentRow, zone: string, language: Language) {
  const money = (amount: number) =>
    moneyInWords(amount, payment.currency, language);
  const date = (at: Date | null) => (at ? dateInWords(at, zone, language) : "");
  const { amount, creditUsed, price, card } = payment;
  const values = {
    amount: money(amount),
    card: card?.last4 ? cardName(card) : YOUR_CARD[language],
    from: date(payment.periodStart),
    until: date(payment.periodEnd),
    credit: money(creditUsed),
    price: money(price),
  };
  const charged = amount === 0 ? COVERED : creditUsed ? LESS_CREDIT : CHARGED;
  const returnsCredit = creditUsed > 0 && !payment.unwanted;
  return {
    ...values,
    charged: phrase(charged, language, values),
    creditBack: returnsCredit ? phrase(CREDIT_BACK, language, values) : "",
  };
}

function valuesOf(news: News, zone: string, language: Language): WordingValues {
  if ("payment" in news) return paymentValues(news.payment, zone, language);
  // These two end entry at a time of day.
  const inWords =
    news.kind === "cancelled" || news.kind === "pause_planned"
      ? dateTimeInWords
      : dateInWords;
  return {
    ...("from" in news && { from: inWords(news.from, zone, language) }),
    ...("until" in news && { until: inWords(news.until, zone, language) }),
    ...("reason" in news && { why: DECLINE_WORDING[news.reason][language] }),
    ...("amount" in news && {
      amount: moneyInWords(news.amount, news.currency, language),
    }),
    ...("card" in news && {
      card: cardName(news.card),
      expiry: cardExpiry(news.card),
    }),
  };
}

const ASK_FOR_CARD: News["kind"][] = ["failed", "card_expiring", "card_needed"];

function linkOf(news: News): string {
  if ("payment" in news) return `/payments/${news.payment.id}`;
  return ASK_FOR_CARD.includes(news.kind) ? "/membership/card" : "/membership";
}

export const noticeOf = (
  memberId: string,
  news: News,
  zone: string,
  url: string,
): NewNotice => ({
  memberId,
  kind: news.kind,
  at: news.at,
  link: linkOf(news),
  urgent: news.kind === "failed" || news.kind === "disputed",
  text: (language) => ({
    title: TITLES[news.kind][language],
    body: phrase(BODIES[news.kind], language, valuesOf(news, zone, language)),
    ...(BODIES[news.kind] === RECEIPT && {
      mailNote: phrase(HOW_TO_CANCEL, language, { url }),
    }),
  }),
});
