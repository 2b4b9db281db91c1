import { z } from "zod";
import { queryFlag } from "../platform/fields";
import { defineRoute } from "../platform/route";
import { FACILITY_TYPES, locationFieldsSchema } from "../gyms/location";
import { affectedBookingSchema } from "./affectedBookings";
import { openHoursSchema } from "../gyms/openHours";
import { confirmQuery } from "./locations";

export const GYM_FILE = { mostBytes: 2 * 1024 * 1024, mostRows: 5000 };

export const GYM_COLUMNS = [
  "code",
  "name",
  "area",
  "address",
  "door_note",
  "lat",
  "lng",
  "time_zone",
  "capacity",
  "hours",
  "closed_dates",
  "facilities",
] as const;
export type GymColumn = (typeof GYM_COLUMNS)[number];
export const OPTIONAL_GYM_COLUMNS: GymColumn[] = ["address", "door_note"];

const importedGymSchema = locationFieldsSchema.extend({
  openHours: openHoursSchema,
  facilities: z
    .array(z.enum(FACILITY_TYPES))
    .describe("A type named twice is two booths"),
  notes: z
    .array(z.string())
    .describe("What was left out or assumed in reading the row"),
});
export type ImportedGym = z.infer<typeof importedGymSchema>;

const gymChangeSchema = z.object({
  code: z.string(),
  fields: z
    .array(
      z.object({
        column: z.enum(GYM_COLUMNS),
        from: z.string(),
        to: z.string(),
      }),
    )
    .describe("Written as in an export"),
});
export type GymChange = z.infer<typeof gymChangeSchema>;

const importResultSchema = z.object({
  created: z.int(),
  updated: z.int().describe("Gyms that change"),
  changes: z.array(gymChangeSchema).describe("One for each gym that changes"),
  bookingsAffected: z
    .int()
    .describe(
      "The bookings that the import would cancel or, once it has run, those that kept a gym from changing",
    ),
  bookings: z.array(affectedBookingSchema),
  rows: z.array(importedGymSchema),
});
export type ImportResult = z.infer<typeof importResultSchema>;

export const gymFileRoutes = {
  importGyms: defineRoute({
    method: "POST",
    path: "/admin/locations/import",
    access: "staff",
    summary:
      "Create and update gyms from a file's bytes sent as `text/csv; charset=…`",
    query: confirmQuery.extend({ dryRun: queryFlag.optional() }),
    response: importResultSchema,
  }),
  exportGyms: defineRoute({
    method: "GET",
    path: "/admin/locations/export",
    access: "staff",
    summary: "Every gym as a CSV file that imports again",
  }),
};
