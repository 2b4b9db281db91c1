import { phrase } from "@gym/contract/platform/language";
import { moneyInWords } from "@gym/contract/members/membership/money";
import type { ReferralOffer } from "@gym/contract/members/referral";
import type { NewNotice } from "../inbox/service";

const TITLE = {
  en: "You've earned a {amount} referral credit",
  ja: "紹介特典（{amount}）を獲得しました",
};
const BODY = {
  en: "It comes off your next bill, and anything left over carries on to the one after.",
  ja: "次回のご請求から差し引きます。引ききれない分は、その次のご請求に繰り越します。",
};

export const rewardNotice = (
  memberId: string,
  { credit, currency }: ReferralOffer,
  at: Date,
): NewNotice => ({
  memberId,
  kind: "referral_rewarded",
  at,
  link: "/membership",
  text: (language) => ({
    title: phrase(TITLE, language, {
      amount: moneyInWords(credit, currency, language),
    }),
    body: BODY[language],
  }),
});
