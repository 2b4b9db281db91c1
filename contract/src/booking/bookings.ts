import { z } from "zod";
import { says } from "../platform/fieldMessages";
import { id, idParams, instant } from "../platform/fields";
import { pageOf, pageQuery } from "../platform/paging";
import { defineRoute } from "../platform/route";
import { FACILITY_TYPES } from "../gyms/location";
import { USUAL_NOTICE_MINUTES } from "./limits";
import { bookableType, gymSlotSchema, wallClockTime } from "./slots";

export const bookingSchema = z.object({
  id,
  memberId: id,
  facilityId: id,
  facilityName: z.string(),
  ...gymSlotSchema.shape,
  state: z.enum(["booked", "cancelled", "attended", "no_show"]),
  cancelledFor: z
    .enum(["member", "closure", "out_of_order", "membership", "booth_taken"])
    .nullable()
    .describe("Why it was cancelled"),
});
export type Booking = z.infer<typeof bookingSchema>;
export type CancelCause = NonNullable<Booking["cancelledFor"]>;

/** The refusals that keep a waiting member from a free slot without ending their wait. */
export const PASSING_REFUSALS = [
  "daily_limit",
  "booking_limit",
  "time_clash",
  "membership_inactive",
] as const;
export type PassingRefusal = (typeof PASSING_REFUSALS)[number];

const waitSchema = z.object({
  id,
  ...gymSlotSchema.shape,
  noticeMinutes: z.int(),
  place: z.int().describe("1 for the first in line"),
  endsAt: instant.describe("When the wait ends, if the slot has not freed"),
  passedOver: z
    .enum(PASSING_REFUSALS)
    .nullable()
    .describe("Why the member did not get the slot when it was free"),
});
export type Wait = z.infer<typeof waitSchema>;

const holdingsSchema = z.object({
  bookings: z
    .array(bookingSchema)
    .describe("Those that count towards a limit, earliest first"),
  waits: z.array(waitSchema),
  membershipEndsAt: instant.nullable(),
});
export type Holdings = z.infer<typeof holdingsSchema>;

export const newBookingSchema = z
  .object({
    startAt: instant,
    facilityId: id.optional(),
    locationId: id.optional(),
    type: z.enum(FACILITY_TYPES).optional(),
  })
  .refine((body) => body.facilityId ?? (body.locationId && body.type), {
    path: ["facilityId"],
    ...says({
      en: "Give a facility, or a gym and a kind.",
      ja: "設備、または店舗と種類を指定してください。",
    }),
  });
export type NewBooking = z.infer<typeof newBookingSchema>;

export const moveSchema = z.object({
  startAt: instant,
  locationId: id.optional().describe("The same gym when left out"),
});
export type BookingMove = z.infer<typeof moveSchema>;

const newWaitSchema = z.object({
  locationId: id,
  type: bookableType,
  startAt: instant,
  noticeMinutes: z
    .int()
    .min(0)
    .max(USUAL_NOTICE_MINUTES)
    .default(USUAL_NOTICE_MINUTES)
    .describe("The slot is taken only if it frees at least this long before"),
});
export type NewWait = z.infer<typeof newWaitSchema>;

const bookingQuery = z.object({
  scope: z.enum(["upcoming", "history", "all"]).default("upcoming"),
  ...pageQuery(),
});
export type BookingQuery = z.infer<typeof bookingQuery>;

const usualTimesSchema = z.object({
  byType: z.partialRecord(bookableType, wallClockTime),
  overall: wallClockTime
    .nullable()
    .describe("From all bookings, or else from visits"),
});
export type UsualTimes = z.infer<typeof usualTimesSchema>;

export const bookingRoutes = {
  book: defineRoute({
    method: "POST",
    path: "/bookings",
    access: "member",
    summary: "Book a slot; one that the member already holds answers 200",
    body: newBookingSchema,
    response: bookingSchema,
    status: 201,
  }),
  bookings: defineRoute({
    method: "GET",
    path: "/bookings",
    access: "member",
    summary: "Upcoming bookings, earliest first, or others, latest first",
    query: bookingQuery,
    response: pageOf(bookingSchema),
  }),
  holdings: defineRoute({
    method: "GET",
    path: "/bookings/held",
    access: "member",
    summary: "The bookings and waits that the member's limits count",
    response: holdingsSchema,
  }),
  usualTimes: defineRoute({
    method: "GET",
    path: "/bookings/usual-times",
    access: "member",
    summary: "The times of day at which the member usually books",
    response: usualTimesSchema,
  }),
  cancel: defineRoute({
    method: "DELETE",
    path: "/bookings/:id",
    access: "member",
    summary: "Cancel a booking that has not started",
    params: idParams,
    response: bookingSchema,
  }),
  move: defineRoute({
    method: "POST",
    path: "/bookings/:id/move",
    access: "member",
    summary: "Move a booking: the new slot is won or the old one is kept",
    params: idParams,
    body: moveSchema,
    response: bookingSchema,
  }),
  calendarFile: defineRoute({
    method: "GET",
    path: "/bookings/:id/calendar",
    access: "member",
    summary: "A booking as an iCalendar (.ics) file",
    params: idParams,
  }),
  wait: defineRoute({
    method: "POST",
    path: "/waits",
    access: "member",
    summary: "Wait for a taken slot; a repeat keeps the place in line",
    body: newWaitSchema,
    response: waitSchema,
    status: 201,
  }),
  stopWaiting: defineRoute({
    method: "DELETE",
    path: "/waits/:id",
    access: "member",
    summary: "Stop waiting for a slot",
    params: idParams,
    status: 204,
  }),
};
