import { z } from "zod";
import { says } from "../platform/fieldMessages";
import { calendarDate, id, optionalText, text } from "../platform/fields";
import { newHoursSchema, openHoursSchema } from "./openHours";

export const BOOKABLE_TYPES = [
  "self_esthetic",
  "hair_removal",
  "whitening",
  "nail",
  "massage_chair",
  "golf",
] as const;
export type BookableType = (typeof BOOKABLE_TYPES)[number];

export const FACILITY_TYPES = ["machines", ...BOOKABLE_TYPES] as const;
export type FacilityType = (typeof FACILITY_TYPES)[number];

export const SLOT_MINUTES = [10, 15, 20, 30, 60] as const;

export const facilitySchema = z.object({
  id,
  locationId: id,
  type: z.enum(FACILITY_TYPES),
  name: text(60),
  bookable: z.boolean(),
  slotMinutes: z.literal(SLOT_MINUTES),
});
export type Facility = z.infer<typeof facilitySchema>;

function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat("en", { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

export const timeZoneName = text(64).refine(
  isTimeZone,
  says({
    en: "Use an IANA time zone, like Asia/Tokyo.",
    ja: "Asia/Tokyo のような IANA タイムゾーン名を入力してください。",
  }),
);

/** What staff set on a gym. */
export const locationFieldsSchema = z.object({
  code: text(64),
  name: text(120),
  area: text(120),
  address: optionalText(300),
  doorNote: optionalText(500).describe("How to find the door"),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  timeZone: timeZoneName,
  capacity: z.int().min(1).max(10_000),
  openHours: newHoursSchema,
  closedDates: z.array(calendarDate).max(1000),
});
export type LocationFields = z.infer<typeof locationFieldsSchema>;

export const locationSchema = locationFieldsSchema.extend({
  id,
  openHours: openHoursSchema,
  photoIds: z.array(id).describe("Each is at /locations/:id/photos/:photoId"),
  retired: z
    .boolean()
    .describe("Closed for good: never open, and left out of every search"),
  simulated: z
    .boolean()
    .describe("An invented gym of the sandbox's demo chain"),
  version: z.int(),
  facilities: z.array(facilitySchema).describe("Without the retired ones"),
});
export type GymLocation = z.infer<typeof locationSchema>;
