import { z } from "zod";
import { defineErrors } from "../../platform/errors";
import { id, instant, optionalText, text } from "../../platform/fields";
import { defineRoute } from "../../platform/route";
import { cardSummarySchema, cardToken } from "./card";
import { DECLINE_REASONS } from "./payments";
import { MEMBERSHIP_STATES } from "./state";

const chargeSchema = z.object({
  at: instant,
  amount: z.int(),
  creditUsed: z.int(),
});

const priceChangeSchema = z
  .object({ price: z.int(), from: instant })
  .nullable()
  .describe("The next change of the fee, for periods that start from then");

export const membershipSchema = z.object({
  id,
  memberId: id,
  state: z.enum(MEMBERSHIP_STATES),
  startedAt: instant.nullable(),
  currentPeriodEnd: instant.nullable(),
  endsAt: instant
    .nullable()
    .describe("When it ends if nothing more happens, or when it ended"),
  pause: z
    .object({ from: instant, until: instant })
    .nullable()
    .describe("A pause that is coming or under way"),
  price: z.int().describe("The monthly fee today"),
  priceChange: priceChangeSchema,
  currency: z.string(),
  credit: z.int().describe("Comes off the next bills"),
  nextCharge: chargeSchema
    .nullable()
    .describe("The next renewal or, while suspended, the next retry"),
  card: cardSummarySchema.extend({ expiresSoon: z.boolean() }).nullable(),
  needsCard: z
    .boolean()
    .describe("It ends with its period unless the member adds a card"),
  complimentary: z.boolean().describe("It is never billed"),
  disputed: z.boolean().describe("A disputed payment has stopped it"),
  barred: z.boolean(),
  declineReason: z.enum(DECLINE_REASONS).nullable(),
  termsVersion: z.string().nullable(),
  termsAcceptedAt: instant.nullable(),
  paymentCustomerRef: z.string(),
  paymentSubscriptionRef: z.string(),
  utcOffsetMinutes: z
    .int()
    .describe("Of the chain's zone, at the period's end"),
});
export type Membership = z.infer<typeof membershipSchema>;

export const offerSchema = z.object({
  price: z.int(),
  currency: z.string(),
  today: chargeSchema,
  next: chargeSchema,
  priceChange: priceChangeSchema,
  utcOffsetMinutes: z.int(),
  terms: z.object({
    version: z.string(),
    clauses: z.array(z.object({ title: z.string(), body: z.string() })),
  }),
});
export type Offer = z.infer<typeof offerSchema>;

const paymentRequest = z.object({
  cardToken: cardToken
    .optional()
    .describe("Left out to pay with the card on file"),
  shown: z
    .object({ price: z.int(), termsVersion: text(40) })
    .optional()
    .describe("The offer that the member saw; 409 if it has changed"),
});
export type PaymentRequest = z.infer<typeof paymentRequest>;

export const CANCEL_REASONS = [
  "no_time",
  "too_expensive",
  "moving",
  "too_crowded",
  "health",
  "other",
] as const;
export type CancelReason = (typeof CANCEL_REASONS)[number];
export const MOST_NOTE_LENGTH = 500;

export const PAUSE_MONTHS = [1, 2, 3] as const;
export type PauseMonths = (typeof PAUSE_MONTHS)[number];

const pauseOfferSchema = z.object({
  from: instant,
  choices: z.array(
    z.object({ months: z.literal(PAUSE_MONTHS), nextCharge: chargeSchema }),
  ),
});
export type PauseOffer = z.infer<typeof pauseOfferSchema>;

export const cancellationSchema = z.object({
  reason: optionalText(MOST_NOTE_LENGTH)
    .nullish()
    .describe(`One of ${CANCEL_REASONS.join(", ")}; other text becomes a note`),
  note: optionalText(MOST_NOTE_LENGTH).nullish(),
});
export type Cancellation = z.infer<typeof cancellationSchema>;

/** The facts that come with `verification_needed`. */
export const verificationSchema = z.object({
  paymentId: id,
  verificationUrl: z.string(),
});

const change = { access: "member", response: membershipSchema } as const;

export const membershipRoutes = {
  membership: defineRoute({
    method: "GET",
    path: "/membership",
    access: "member",
    summary: "The member's membership",
    response: membershipSchema,
  }),
  offer: defineRoute({
    method: "GET",
    path: "/membership/offer",
    access: "member",
    summary: "What paying now would charge, today and next, and the terms",
    response: offerSchema,
  }),
  join: defineRoute({
    ...change,
    method: "POST",
    path: "/membership",
    summary: "Join or rejoin; a repeat charges nothing",
    body: paymentRequest,
  }),
  recover: defineRoute({
    ...change,
    method: "POST",
    path: "/membership/recover",
    summary: "Pay for a suspended membership, which starts a new period",
    body: paymentRequest,
  }),
  confirm: defineRoute({
    ...change,
    method: "POST",
    path: "/membership/confirm",
    summary: "Learn how a payment ended after its 3-D Secure step",
    body: z.object({ paymentId: id }),
  }),
  verified: defineRoute({
    method: "GET",
    path: "/membership/verified",
    access: "public",
    summary: "The page to which a bank returns the member after 3-D Secure",
  }),
  changeCard: defineRoute({
    ...change,
    method: "PUT",
    path: "/membership/card",
    summary: "Replace the card on file, charging nothing",
    body: z.object({ cardToken }),
  }),
  cancel: defineRoute({
    ...change,
    method: "POST",
    path: "/membership/cancel",
    summary: "Cancel at the period's end, or at once while suspended or paused",
    body: cancellationSchema,
  }),
  resume: defineRoute({
    ...change,
    method: "POST",
    path: "/membership/resume",
    summary:
      "Undo a cancellation or a coming pause, or end a pause by paying with the card on file",
  }),
  pauseOffer: defineRoute({
    method: "GET",
    path: "/membership/pause",
    access: "member",
    summary:
      "When a pause would start, and the bill that would end each length",
    response: pauseOfferSchema,
  }),
  pause: defineRoute({
    ...change,
    method: "POST",
    path: "/membership/pause",
    summary: "Pause for 1 to 3 months from the period's end, free",
    body: z.object({ months: z.literal(PAUSE_MONTHS) }),
  }),
};

export const membershipErrors = defineErrors({
  card_declined: {
    status: 402,
    en: "{why} Nothing was charged. Please try another card.",
    ja: "{why}請求は発生していません。別のカードをお試しください。",
  },
  verification_needed: {
    status: 402,
    en: "Your bank wants to confirm this payment.",
    ja: "カード会社による本人認証が必要です。",
  },
  card_refused: {
    status: 422,
    en: "We can't use this card. Check its details, or try another.",
    ja: "このカードはご利用いただけません。入力内容を確認するか、別のカードをお試しください。",
  },
  card_needed: {
    status: 422,
    en: "Enter a card to pay with.",
    ja: "お支払いに使うカードを入力してください。",
  },
  payment_pending: {
    status: 409,
    en: "We're still confirming your payment. Try again in a moment: you won't be charged twice.",
    ja: "お支払いを確認しています。少し待ってからもう一度お試しください。二重に請求されることはありません。",
  },
  offer_changed: {
    status: 409,
    en: "The price or the terms have just changed. Please check them again. Nothing was charged.",
    ja: "料金または規約が変更されました。もう一度ご確認ください。請求は発生していません。",
  },
  not_joined: {
    status: 409,
    en: "You haven't started a membership yet.",
    ja: "まだ入会手続きが完了していません。",
  },
  membership_ended: {
    status: 409,
    en: "This membership has ended. You can rejoin at any time.",
    ja: "会員期間は終了しました。いつでも再入会できます。",
  },
  not_cancelled: {
    status: 409,
    en: "There is no cancellation to undo.",
    ja: "取り消せる退会手続きはありません。",
  },
  not_pausable: {
    status: 409,
    en: "Only an active membership that renews by card can be paused.",
    ja: "休会できるのは、カードで更新中の会員のみです。",
  },
  barred: {
    status: 403,
    en: "We can't offer you a membership. Please contact us if you think this is a mistake.",
    ja: "ご入会を承ることができません。お心当たりがない場合はお問い合わせください。",
  },
  payment_disputed: {
    status: 409,
    en: "The bank has already taken this payment back in a dispute, so a refund would return it twice.",
    ja: "このお支払いはチャージバックで取り戻されているため、返金すると二重になります。",
  },
  not_refundable: {
    status: 409,
    en: "This payment took no money, so there is nothing to refund.",
    ja: "このお支払いは請求されていないため、返金できません。",
  },
  gateway_unavailable: {
    status: 503,
    en: "We can't reach the card service just now. Please try again in a moment.",
    ja: "決済サービスに接続できません。少し待ってからもう一度お試しください。",
  },
});
