import { z } from "zod";
import {
  bookingSchema,
  moveSchema,
  newBookingSchema,
} from "../booking/bookings";
import {
  cautionParams,
  cautionReadingSchema,
  cautionSchema,
} from "../booking/cautions";
import { says } from "../platform/fieldMessages";
import {
  calendarDate,
  id,
  idParams,
  instant,
  optionalText,
} from "../platform/fields";
import { pageOf } from "../platform/paging";
import { defineRoute } from "../platform/route";
import { confirmQuery } from "./locations";

const outageFields = z.object({
  startAt: instant,
  endAt: instant,
  note: optionalText(200).default("").describe("For staff alone"),
  label: optionalText(60)
    .default("")
    .describe("Which machine it is; members see this"),
});

const newOutageSchema = outageFields.refine(
  ({ startAt, endAt }) => Date.parse(startAt) < Date.parse(endAt),
  {
    path: ["endAt"],
    ...says({
      en: "The end must come after the start.",
      ja: "終了は開始より後にしてください。",
    }),
  },
);
export type NewOutage = z.infer<typeof newOutageSchema>;

const outageSchema = outageFields.extend({ id, facilityId: id });
export type Outage = z.infer<typeof outageSchema>;

const sheetLineSchema = bookingSchema.extend({ memberName: z.string() });
export type DaySheetLine = z.infer<typeof sheetLineSchema>;

const memberBookingParams = idParams.extend({ bookingId: id });

export const cautionAdminRoutes = {
  list: defineRoute({
    method: "GET",
    path: "/admin/cautions",
    access: "staff",
    summary: "The safety notes that members read before a first booking",
    response: pageOf(cautionSchema),
  }),
  change: defineRoute({
    method: "PUT",
    path: "/admin/cautions/:type",
    access: "staff",
    summary: "Reword a safety note, which members then read again",
    params: cautionParams,
    body: cautionSchema.pick({ texts: true, version: true }),
    response: cautionSchema,
  }),
  readings: defineRoute({
    method: "GET",
    path: "/admin/members/:id/cautions",
    access: "staff",
    summary: "The safety notes that a member has read",
    params: idParams,
    response: pageOf(cautionReadingSchema),
  }),
};

export const bookingAdminRoutes = {
  book: defineRoute({
    method: "POST",
    path: "/admin/members/:id/bookings",
    access: "staff",
    summary: "Book for a member, under their limits",
    params: idParams,
    body: newBookingSchema,
    response: bookingSchema,
    status: 201,
  }),
  move: defineRoute({
    method: "POST",
    path: "/admin/members/:id/bookings/:bookingId/move",
    access: "staff",
    summary: "Move a member's booking",
    params: memberBookingParams,
    body: moveSchema,
    response: bookingSchema,
  }),
  cancel: defineRoute({
    method: "DELETE",
    path: "/admin/members/:id/bookings/:bookingId",
    access: "staff",
    summary: "Cancel a member's booking",
    params: memberBookingParams,
    response: bookingSchema,
  }),
  daySheet: defineRoute({
    method: "GET",
    path: "/admin/locations/:id/bookings",
    access: "staff",
    summary: "A gym's bookings on one of its days, earliest first",
    params: idParams,
    query: z.object({ date: calendarDate }),
    response: pageOf(sheetLineSchema),
  }),
  outages: defineRoute({
    method: "GET",
    path: "/admin/locations/:id/outages",
    access: "staff",
    summary: "A gym's current and coming out-of-order spans",
    params: idParams,
    response: pageOf(outageSchema),
  }),
  addOutage: defineRoute({
    method: "POST",
    path: "/admin/facilities/:id/outages",
    access: "staff",
    summary: "Put a facility out of order for a span",
    params: idParams,
    query: confirmQuery,
    body: newOutageSchema,
    response: outageSchema,
    status: 201,
  }),
  removeOutage: defineRoute({
    method: "DELETE",
    path: "/admin/outages/:id",
    access: "staff",
    summary: "Put a facility back in service",
    params: idParams,
    status: 204,
  }),
};
