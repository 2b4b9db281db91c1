import { z } from "zod";
import { says } from "../platform/fieldMessages";
import { idParams, instant, optionalText, queryFlag } from "../platform/fields";
import { pageOf, pageQuery } from "../platform/paging";
import { defineRoute } from "../platform/route";
import { occupancySchema } from "./crowding/occupancy";
import { FACILITY_TYPES, locationSchema } from "../gyms/location";

export const LONGEST_SEARCH = 120;

/** `?lat=&lng=` leaves both out; it does not mean 0°, 0°. */
const unlessBlank = <Field extends z.ZodType>(field: Field) =>
  z.union([z.literal("").transform(() => undefined), field]).optional();

const degrees = (most: number) =>
  unlessBlank(z.coerce.number<number>().min(-most).max(most));

const filtersSchema = z.object({
  q: optionalText(LONGEST_SEARCH)
    .optional()
    .describe("Words of the name, the area or the address"),
  facility: unlessBlank(z.enum(FACILITY_TYPES)),
  openNow: unlessBlank(queryFlag),
});
export type GymFilters = z.output<typeof filtersSchema>;

const searchQuerySchema = filtersSchema
  .extend({ lat: degrees(90), lng: degrees(180), ...pageQuery() })
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), {
    path: ["lat"],
    ...says({
      en: "Give both lat and lng, or neither.",
      ja: "緯度と経度は両方指定してください。",
    }),
  });
export type GymSearchQuery = z.output<typeof searchQuerySchema>;

const gymStatusSchema = z.object({
  openNow: z.boolean(),
  nextChange: z
    .object({ at: instant, utcOffsetMinutes: z.int() })
    .nullable()
    .describe("When it next closes or opens; null if not within two weeks"),
  occupancy: occupancySchema,
});
export type GymStatus = z.infer<typeof gymStatusSchema>;

const pinSchema = locationSchema
  .pick({ id: true, name: true, area: true, lat: true, lng: true })
  .extend({ openNow: z.boolean() });
export type GymPin = z.infer<typeof pinSchema>;

const gymSummarySchema = locationSchema
  .pick({
    id: true,
    name: true,
    area: true,
    address: true,
    lat: true,
    lng: true,
    simulated: true,
  })
  .extend({
    facilityTypes: z.array(z.enum(FACILITY_TYPES)),
    distanceKm: z.number().nullable().describe("Null without a position"),
    ...gymStatusSchema.shape,
  });
export type GymSummary = z.infer<typeof gymSummarySchema>;

const gymDetailSchema = locationSchema.extend({
  ...gymStatusSchema.shape,
  utcOffsetMinutes: z.int(),
});
export type GymDetail = z.infer<typeof gymDetailSchema>;

export const locationRoutes = {
  search: defineRoute({
    method: "GET",
    path: "/locations",
    access: "public",
    summary: "Gyms, nearest first; without a position, oldest first",
    query: searchQuerySchema,
    response: pageOf(gymSummarySchema),
  }),
  pins: defineRoute({
    method: "GET",
    path: "/locations/pins",
    access: "public",
    summary: "Every matching gym's place on the map, in one page",
    query: filtersSchema,
    response: pageOf(pinSchema),
  }),
  get: defineRoute({
    method: "GET",
    path: "/locations/:id",
    access: "public",
    summary: "One gym, with its hours and facilities",
    params: idParams,
    response: gymDetailSchema,
  }),
  quieter: defineRoute({
    method: "GET",
    path: "/locations/:id/quieter",
    access: "public",
    summary:
      "The nearest gym that will be open and quieter on arrival, when this one is busy or closed",
    params: idParams,
    response: z.object({ gym: gymSummarySchema.nullable() }),
  }),
};
