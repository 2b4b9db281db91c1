import { z } from "zod";
import { bookingSchema } from "../booking/bookings";
import {
  calendarDate,
  id,
  idParams,
  instant,
  optionalText,
  queryFlag,
} from "../platform/fields";
import { pageOf, pageQuery } from "../platform/paging";
import { defineRoute, type Route } from "../platform/route";
import { visitSchema } from "../door/entry/visit";
import {
  CANCEL_REASONS,
  cancellationSchema,
  membershipSchema,
} from "../members/membership/membership";
import { paymentSchema } from "../members/membership/payments";
import { MEMBERSHIP_STATES } from "../members/membership/state";
import { numberedPageQuery } from "./paging";

/** Entering while already inside this often suggests that a code is being shared. */
export const SHARED_CODE = { reentries: 3, withinDays: 30 };

const memberLineSchema = z.object({
  id,
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  homeLocationId: id.nullable(),
  homeLocationName: z.string().nullable(),
  state: z.enum(MEMBERSHIP_STATES),
  createdAt: instant,
  reentries: z
    .int()
    .describe(
      `Entries while already inside, in the last ${SHARED_CODE.withinDays} days`,
    ),
  sharedCodeSuspected: z.boolean(),
});
export type MemberLine = z.infer<typeof memberLineSchema>;

const memberFileSchema = memberLineSchema.extend({
  birthDate: calendarDate.nullable(),
  deletedAt: instant.nullable(),
  membership: membershipSchema,
  barred: z.boolean().describe("On this account, or on an earlier one"),
  periodStart: instant.nullable().describe("Of the last period paid here"),
  lastDecline: z
    .object({ reason: paymentSchema.shape.failure.unwrap(), at: instant })
    .nullable(),
  history: z.array(
    z.object({
      event: z.string(),
      reason: z.enum(CANCEL_REASONS).nullable(),
      note: z.string().nullable(),
      amount: z.int().nullable().describe("Of a credit"),
      at: instant,
    }),
  ),
});
export type MemberFile = z.infer<typeof memberFileSchema>;

const memberQuery = z.object({
  ...numberedPageQuery,
  q: optionalText(254)
    .optional()
    .describe("A phone number, or the start of a name or an e-mail address"),
  flagged: queryFlag
    .optional()
    .describe("Only those who may be sharing a code"),
});
export type MemberQuery = z.infer<typeof memberQuery>;

const recordsOf = <Item extends z.ZodType>(name: string, item: Item) =>
  ({
    method: "GET",
    path: `/admin/members/:id/${name}`,
    access: "staff",
    summary: `A member's ${name}, newest first`,
    params: idParams,
    query: z.object(pageQuery()),
    response: pageOf(item),
  }) satisfies Route;

export const memberAdminRoutes = {
  search: defineRoute({
    method: "GET",
    path: "/admin/members",
    access: "staff",
    summary: "Find members; with no search, the newest",
    query: memberQuery,
    response: pageOf(memberLineSchema),
  }),
  get: defineRoute({
    method: "GET",
    path: "/admin/members/:id",
    access: "staff",
    summary: "A member and their membership",
    params: idParams,
    response: memberFileSchema,
  }),
  payments: recordsOf("payments", paymentSchema),
  bookings: recordsOf("bookings", bookingSchema),
  visits: recordsOf("visits", visitSchema),
  cancel: defineRoute({
    method: "POST",
    path: "/admin/members/:id/cancel",
    access: "staff",
    summary: "Cancel a membership for its member",
    params: idParams,
    body: cancellationSchema,
    response: membershipSchema,
  }),
  refund: defineRoute({
    method: "POST",
    path: "/admin/payments/:id/refund",
    access: "admin",
    summary: "Refund a payment in full",
    params: idParams,
    response: paymentSchema,
  }),
};
