import { z } from "zod";
import { membershipSchema } from "../members/membership/membership";
import {
  PAYMENT_STATES,
  paymentSchema,
  printableSchema,
} from "../members/membership/payments";
import { defineErrors } from "../platform/errors";
import { says } from "../platform/fieldMessages";
import {
  calendarDate,
  id,
  idParams,
  instant,
  optionalText,
  text,
} from "../platform/fields";
import { pageOf } from "../platform/paging";
import { defineRoute, type Route } from "../platform/route";
import { numberedPageQuery } from "./paging";

export const PRICE_NOTICE_DAYS = 30;

const note = optionalText(500).nullish();

const action = <Access extends "staff" | "admin">(
  name: string,
  access: Access,
  summary: string,
) =>
  ({
    method: "POST",
    path: `/admin/members/:id/${name}`,
    access,
    summary,
    params: idParams,
    response: membershipSchema,
  }) satisfies Route;

export const membershipAdminRoutes = {
  resume: action("resume", "staff", "Undo a cancellation or a coming pause"),
  end: defineRoute({
    ...action("end", "staff", "End a membership now"),
    body: z.object({ note }),
  }),
  complimentary: defineRoute({
    ...action("complimentary", "admin", "Give a complimentary membership"),
    body: z.object({ note }),
  }),
  credit: defineRoute({
    ...action("credit", "admin", "Give a credit"),
    body: z.object({ amount: z.int().min(1).max(1_000_000), note }),
  }),
  bar: defineRoute({
    ...action("bar", "staff", "Bar a person; it ends their membership"),
    body: z.object({ reason: text(500) }),
  }),
  unbar: defineRoute({
    ...action("bar", "admin", "Lift a bar"),
    method: "DELETE",
  }),
};

const priceChangeSchema = z.object({
  id,
  price: z.int(),
  currency: z.string(),
  from: calendarDate,
  hasStarted: z.boolean(),
  createdAt: instant,
});
export type PriceChangeLine = z.infer<typeof priceChangeSchema>;

const newPriceSchema = z.object({
  price: z.int().min(1).max(100_000_000),
  from: calendarDate.describe(`At least ${PRICE_NOTICE_DAYS} days ahead`),
});
export type NewPrice = z.infer<typeof newPriceSchema>;

export const priceRoutes = {
  list: defineRoute({
    method: "GET",
    path: "/admin/price-changes",
    access: "staff",
    summary: "Every change of the monthly fee, latest first",
    response: pageOf(priceChangeSchema),
  }),
  create: defineRoute({
    method: "POST",
    path: "/admin/price-changes",
    access: "admin",
    summary:
      "Change the monthly fee; it tells every member, and replaces a change of the same date",
    body: newPriceSchema,
    response: priceChangeSchema,
    status: 201,
  }),
  withdraw: defineRoute({
    method: "DELETE",
    path: "/admin/price-changes/:id",
    access: "admin",
    summary: "Withdraw a change of the monthly fee; it tells every member",
    params: idParams,
    status: 204,
  }),
};

const daysSchema = z
  .object({ from: calendarDate, to: calendarDate })
  .refine(({ from, to }) => from <= to, {
    ...says({
      en: "The last day can't be before the first.",
      ja: "終了日は開始日以降にしてください。",
    }),
    path: ["to"],
  });
/** The chain's dates, both included. */
export type Days = z.infer<typeof daysSchema>;

const paymentQuery = z.object({
  ...numberedPageQuery,
  from: calendarDate.optional(),
  to: calendarDate.optional(),
  state: z.enum(PAYMENT_STATES).optional(),
});
export type PaymentQuery = z.infer<typeof paymentQuery>;

const paymentLineSchema = paymentSchema.extend({
  memberId: id,
  memberName: z.string(),
});
export type PaymentLine = z.infer<typeof paymentLineSchema>;

const sumSchema = z.object({ count: z.int(), amount: z.int(), tax: z.int() });

const totalsSchema = z.object({
  currency: z.string().describe("Payments in any other are left out"),
  taken: sumSchema,
  refunded: sumSchema.describe("By the date of the refund"),
  net: sumSchema.omit({ count: true }).describe("What the export adds up to"),
  disputed: sumSchema.describe("The part of `taken` that banks hold back"),
});
export type Totals = z.infer<typeof totalsSchema>;

const heldChargeSchema = z.object({
  id: id.describe("The member's"),
  name: z.string(),
  dueAt: instant,
  amount: z.int(),
  currency: z.string(),
});
export type HeldCharge = z.infer<typeof heldChargeSchema>;

const holdSchema = z.object({
  heldSince: instant.nullable(),
  dueCount: z.int().describe("Members whom lifting the hold would charge now"),
});
export type BillingHold = z.infer<typeof holdSchema>;

export const bookRoutes = {
  payments: defineRoute({
    method: "GET",
    path: "/admin/payments",
    access: "admin",
    summary: "Every member's payments, newest first",
    query: paymentQuery,
    response: pageOf(paymentLineSchema),
  }),
  totals: defineRoute({
    method: "GET",
    path: "/admin/payments/totals",
    access: "admin",
    summary: "What was taken and refunded on some days",
    query: daysSchema,
    response: totalsSchema,
  }),
  export: defineRoute({
    method: "GET",
    path: "/admin/payments/export",
    access: "admin",
    summary: "A CSV file with a row for each payment and each refund",
    query: daysSchema,
  }),
  receiptPage: defineRoute({
    method: "GET",
    path: "/admin/payments/:id/receipt",
    access: "admin",
    summary: "A paid payment's receipt, as a page to print or save",
    params: idParams,
    response: printableSchema,
  }),
  hold: defineRoute({
    method: "GET",
    path: "/admin/billing-hold",
    access: "staff",
    summary: "Whether a restore has put billing on hold",
    response: holdSchema,
  }),
  heldCharges: defineRoute({
    method: "GET",
    path: "/admin/billing-hold/charges",
    access: "admin",
    summary:
      "The next automatic charges, earliest first, up to some days ahead",
    query: z.object({
      ...numberedPageQuery,
      days: z.coerce.number<number | string>().int().min(0).max(31).default(0),
    }),
    response: pageOf(heldChargeSchema),
  }),
  liftHold: defineRoute({
    method: "DELETE",
    path: "/admin/billing-hold",
    access: "admin",
    summary: "Lift the hold on billing",
    response: holdSchema,
  }),
};

export const billingErrors = defineErrors({
  too_little_notice: {
    status: 422,
    en: "Members must be told 30 days ahead. Choose {date} or later.",
    ja: "会員への告知は30日前までに必要です。{date}以降を選んでください。",
  },
  price_promised: {
    status: 409,
    en: "This change has started, or members have been promised a lower fee within 30 days. Make a new change instead.",
    ja: "この変更は適用済みか、30日以内の値下げとして告知済みです。新しい変更を登録してください。",
  },
  member_barred: {
    status: 409,
    en: "This person is barred. Lift the bar first.",
    ja: "この方は利用禁止になっています。先に解除してください。",
  },
  member_deleted: {
    status: 409,
    en: "This account has been deleted.",
    ja: "このアカウントは削除されています。",
  },
});
