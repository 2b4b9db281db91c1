import { z } from "zod";
import { bookingSchema } from "../booking/bookings";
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

export const bookingAdminRoutes = {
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
