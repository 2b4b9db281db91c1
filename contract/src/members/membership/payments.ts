import { z } from "zod";
import { id, idParams, instant } from "../../platform/fields";
import type { Wording } from "../../platform/language";
import { pageOf, pageQuery } from "../../platform/paging";
import { defineRoute } from "../../platform/route";
import { cardSummarySchema } from "./card";

export const DECLINE_REASONS = [
  "declined",
  "insufficient_funds",
  "expired_card",
  "not_verified",
] as const;
export type DeclineReason = (typeof DECLINE_REASONS)[number];

export const DECLINE_WORDING: Record<DeclineReason | "cancelled", Wording> = {
  declined: {
    en: "Your card was declined.",
    ja: "カードが承認されませんでした。",
  },
  insufficient_funds: {
    en: "Your card has reached its limit.",
    ja: "カードの利用限度額を超えています。",
  },
  expired_card: {
    en: "Your card has expired.",
    ja: "カードの有効期限が切れています。",
  },
  not_verified: {
    en: "Your bank couldn't confirm the payment.",
    ja: "カード会社の本人認証が完了しませんでした。",
  },
  cancelled: {
    en: "The payment was called off.",
    ja: "お支払いは取り消されました。",
  },
};

export const PAYMENT_STATES = [
  "paid",
  "failed",
  "pending",
  "refunded",
  "disputed",
] as const;

export const paymentSchema = z.object({
  id,
  kind: z.enum(["join", "renewal", "retry", "recovery"]),
  state: z.enum(PAYMENT_STATES),
  period: z.int().describe("Which of the member's periods it is for, from 1"),
  amount: z.int().describe("Charged to the card: the price less the credit"),
  price: z.int(),
  creditUsed: z.int(),
  tax: z.int().describe("Within the amount"),
  taxPercent: z.int(),
  currency: z.string(),
  card: cardSummarySchema.nullable(),
  failure: z.enum([...DECLINE_REASONS, "cancelled"]).nullable(),
  periodStart: instant.nullable(),
  periodEnd: instant.nullable(),
  paidAt: instant.nullable(),
  disputeOutcome: z.enum(["won", "lost"]).nullable(),
  refundPending: z.boolean(),
  refundedAt: instant.nullable(),
  createdAt: instant,
  utcOffsetMinutes: z.int().describe("Of the chain's zone"),
});
export type Payment = z.infer<typeof paymentSchema>;

/** `kind`, with a later joining told apart from the first. */
export const purposeOf = ({ kind, period }: Payment) =>
  kind === "join" && period > 1 ? "rejoin" : kind;

const receiptSchema = paymentSchema.extend({
  issuer: z.object({
    name: z.string(),
    address: z.string().nullable(),
    registrationNumber: z.string().nullable(),
  }),
});
export type Receipt = z.infer<typeof receiptSchema>;

export const printableSchema = z.object({ html: z.string() });

export const paymentRoutes = {
  payments: defineRoute({
    method: "GET",
    path: "/payments",
    access: "member",
    summary: "The member's payments, newest first",
    query: z.object(pageQuery(100)),
    response: pageOf(paymentSchema),
  }),
  payment: defineRoute({
    method: "GET",
    path: "/payments/:id",
    access: "member",
    summary: "One payment, for its receipt",
    params: idParams,
    response: receiptSchema,
  }),
  receiptPage: defineRoute({
    method: "GET",
    path: "/payments/:id/receipt",
    access: "member",
    summary: "A paid payment's receipt, as a page to print or save",
    params: idParams,
    response: printableSchema,
  }),
};
