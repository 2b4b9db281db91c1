import { z } from "zod";
import { says } from "../platform/fieldMessages";
import { calendarDate, id, idParams, instant } from "../platform/fields";
import { pageOf } from "../platform/paging";
import { defineRoute } from "../platform/route";
import { CROWD_LEVELS } from "../door/crowding/occupancy";
import { BOOKABLE_TYPES, FACILITY_TYPES } from "../gyms/location";

export const bookableType = z.enum(BOOKABLE_TYPES);

export const slotTimeSchema = z.object({
  startAt: instant,
  endAt: instant,
  date: calendarDate.describe("The day on which it starts, at the gym"),
  utcOffsetMinutes: z.int(),
  repeatedHour: z
    .literal(true)
    .optional()
    .describe("The gym's clocks show this time twice, as they go back"),
});
export type SlotTime = z.infer<typeof slotTimeSchema>;

export const gymSlotSchema = slotTimeSchema.extend({
  locationId: id,
  locationName: z.string(),
  type: bookableType,
});
export type GymSlot = z.infer<typeof gymSlotSchema>;

const slotSchema = slotTimeSchema.extend({
  state: z.enum(["free", "taken", "past"]),
  freeCount: z.int().describe("How many booths are free"),
});
export type Slot = z.infer<typeof slotSchema>;

const slotDaySchema = z.object({
  date: calendarDate,
  state: z.enum(["open", "closed", "out_of_order"]),
  freeCount: z.int().describe("How many start times have a free booth"),
});
export type SlotDay = z.infer<typeof slotDaySchema>;

const offerSchema = z.object({
  type: bookableType,
  boothCount: z.int(),
  nextFree: slotTimeSchema.nullable(),
});
export type FacilityOffer = z.infer<typeof offerSchema>;

export const MOST_FOUND_PER_GYM = 96;

export const wallClockTime = z
  .string()
  .regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/);

const MOST_DAYS_LEFT_OUT = 31;

const slotSearchSchema = z
  .object({
    type: bookableType,
    locationId: id
      .optional()
      .describe("Always searched, and the centre when no position is given"),
    lat: z.coerce.number<number>().min(-90).max(90).optional(),
    lng: z.coerce.number<number>().min(-180).max(180).optional(),
    date: calendarDate.optional().describe("Any day when left out"),
    exceptDates: z
      .string()
      .transform((dates) => dates.split(","))
      .pipe(z.array(calendarDate).max(MOST_DAYS_LEFT_OUT))
      .optional()
      .describe("Days to leave out, separated by commas"),
    from: wallClockTime.default("00:00"),
    to: wallClockTime
      .default("24:00")
      .describe("At or before `from`, the window runs over midnight"),
    perGym: z.coerce
      .number<number>()
      .int()
      .min(1)
      .max(MOST_FOUND_PER_GYM)
      .default(3)
      .describe("The most slots from one gym"),
  })
  .refine(
    ({ locationId, lat, lng }) =>
      lat === undefined ? lng === undefined && locationId : lng !== undefined,
    {
      path: ["locationId"],
      ...says({
        en: "Give a gym, or both lat and lng.",
        ja: "店舗、または緯度と経度の両方を指定してください。",
      }),
    },
  );
export type SlotSearch = z.infer<typeof slotSearchSchema>;

const nearSlotSchema = gymSlotSchema.extend({ distanceKm: z.number() });
export type NearSlot = z.infer<typeof nearSlotSchema>;

const gymTimeSchema = z.object({ at: instant, utcOffsetMinutes: z.int() });

const outOfOrderSchema = z.object({
  id,
  facilityId: id,
  facilityName: z.string(),
  type: z.enum(FACILITY_TYPES),
  label: z.string().describe("Which machine it is, if staff said"),
  from: gymTimeSchema,
  until: gymTimeSchema,
});
export type OutOfOrder = z.infer<typeof outOfOrderSchema>;

const foundSlotSchema = nearSlotSchema.extend({
  expectedLevel: z.enum(CROWD_LEVELS).nullable(),
});
export type FoundSlot = z.infer<typeof foundSlotSchema>;

export const slotRoutes = {
  facilitySlots: defineRoute({
    method: "GET",
    path: "/facilities/:id/slots",
    access: "public",
    summary: "One booth's slots on a day",
    params: idParams,
    query: z.object({ date: calendarDate }),
    response: pageOf(slotSchema),
  }),
  gymSlots: defineRoute({
    method: "GET",
    path: "/locations/:id/slots",
    access: "public",
    summary: "A day's slots across a gym's booths of one kind",
    params: idParams,
    query: z.object({ type: z.enum(FACILITY_TYPES), date: calendarDate }),
    response: pageOf(slotSchema),
  }),
  slotDays: defineRoute({
    method: "GET",
    path: "/locations/:id/slot-days",
    access: "public",
    summary: "Each day open for booking, with how many slots are free",
    params: idParams,
    query: z.object({ type: bookableType }),
    response: pageOf(slotDaySchema),
  }),
  offers: defineRoute({
    method: "GET",
    path: "/locations/:id/next-slots",
    access: "public",
    summary: "Each kind that a gym takes bookings for, with its next free slot",
    params: idParams,
    response: pageOf(offerSchema),
  }),
  outOfOrder: defineRoute({
    method: "GET",
    path: "/locations/:id/out-of-order",
    access: "public",
    summary: "The booths and machines that are out of order, or will be",
    params: idParams,
    response: pageOf(outOfOrderSchema),
  }),
  nearestSlots: defineRoute({
    method: "GET",
    path: "/locations/:id/nearest-slots",
    access: "public",
    summary:
      "The free slots nearest in time and place to one that cannot be had, best first",
    params: idParams,
    query: z.object({ type: bookableType, startAt: instant }),
    response: pageOf(nearSlotSchema),
  }),
  findSlots: defineRoute({
    method: "GET",
    path: "/slots",
    access: "public",
    summary: "The earliest free slots of one kind at a gym and those nearby",
    query: slotSearchSchema,
    response: pageOf(foundSlotSchema),
  }),
};
