import { z } from "zod";
import { defineErrors } from "../platform/errors";
import { id, instant, optionalText } from "../platform/fields";
import { pageOf, pageQuery } from "../platform/paging";
import { defineRoute } from "../platform/route";

export const REFERRAL_CODE_LENGTH = 9;

export const referralCode = optionalText(40).normalize("NFKC").toUpperCase();

const credit = z.int().describe("In the currency's minor unit");

/** Names nobody: a code may have been posted in public. */
const referralSchema = z.object({
  id,
  state: z
    .enum(["pending", "rewarded", "withdrawn"])
    .describe("`withdrawn` once the friend's first payment has gone back"),
  createdAt: instant,
  rewardedAt: instant.nullable(),
  credit: credit.nullable(),
});
export type Referral = z.infer<typeof referralSchema>;

const offerSchema = z.object({ credit, currency: z.string() });
export type ReferralOffer = z.infer<typeof offerSchema>;

const invitationSchema = offerSchema.extend({
  code: z.string(),
  link: z.string().describe("Opens sign-up with the code filled in"),
});
export type Invitation = z.infer<typeof invitationSchema>;

export const referralRoutes = {
  referrals: defineRoute({
    method: "GET",
    path: "/referrals",
    access: "member",
    summary: "The uses of the member's code, newest first",
    query: z.object(pageQuery()),
    response: pageOf(referralSchema),
  }),
  invitation: defineRoute({
    method: "GET",
    path: "/referrals/invitation",
    access: "member",
    summary: "The member's code, its link, and what each side earns",
    response: invitationSchema,
  }),
  checkCode: defineRoute({
    method: "GET",
    path: "/referrals/check",
    access: "member",
    summary:
      "What a friend's code would earn the member: nothing, if they have been a member before",
    query: z.object({ code: referralCode }),
    response: offerSchema,
  }),
};

export const referralErrors = defineErrors({
  unknown_referral_code: {
    status: 422,
    en: "We don't know that code. Check it with your friend.",
    ja: "この紹介コードは見つかりません。ご友人にご確認ください。",
  },
  own_referral_code: {
    status: 422,
    en: "You can't use your own code, or that of someone you invited.",
    ja: "ご自身のコードや、ご自身が紹介した方のコードは使えません。",
  },
  referral_too_late: {
    status: 422,
    en: "A referral code can only be given before the first payment.",
    ja: "紹介コードは初回のお支払い前にのみ登録できます。",
  },
});
