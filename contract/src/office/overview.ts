import { z } from "zod";
import {
  calendarDate,
  id,
  idParams,
  instant,
  optionalText,
  queryFlag,
} from "../platform/fields";
import { pageOf } from "../platform/paging";
import { defineRoute } from "../platform/route";
import { CROWD_LEVELS } from "../door/crowding/occupancy";
import { BOOKABLE_TYPES, locationSchema } from "../gyms/location";
import { LONGEST_SEARCH } from "../door/search";
import { CANCEL_REASONS } from "../members/membership/membership";
import { exactOccupancySchema } from "./gates";
import { numberedPageQuery } from "./paging";

export const TREND_DAYS = 30;

const gateStatusSchema = z.object({
  id,
  name: z.string(),
  health: z.enum(["working", "unused", "silent", "not_counting"]),
  lastHeardAt: instant.nullable(),
  lastCountedAt: instant.nullable(),
});
export type GateStatus = z.infer<typeof gateStatusSchema>;
export type GateHealth = GateStatus["health"];

export const isInTrouble = ({ health }: GateStatus): boolean =>
  health === "silent" || health === "not_counting";

const gymFileSchema = locationSchema.extend({
  openNow: z.boolean(),
  occupancy: exactOccupancySchema,
  gates: z.array(gateStatusSchema).describe("Those that are not revoked"),
});
export type GymFile = z.infer<typeof gymFileSchema>;

const gymLineSchema = gymFileSchema.omit({
  openHours: true,
  closedDates: true,
  facilities: true,
});
export type GymLine = z.infer<typeof gymLineSchema>;

const gymQuery = z.object({
  ...numberedPageQuery,
  q: optionalText(LONGEST_SEARCH)
    .optional()
    .describe("Words of the name, the area or the code"),
  gateTrouble: queryFlag.optional(),
  sort: z.enum(["name", "code", "area", "crowding"]).default("name"),
  order: z.enum(["asc", "desc"]).default("asc"),
});
export type GymQuery = z.infer<typeof gymQuery>;

const overviewSchema = z.object({
  peopleInside: z.int(),
  gyms: z.record(z.enum([...CROWD_LEVELS, "unavailable", "closed"]), z.int()),
  bookingsToday: z
    .array(
      z.object({
        type: z.enum(BOOKABLE_TYPES),
        booked: z.int(),
        attended: z.int(),
        noShows: z.int(),
      }),
    )
    .describe("On each gym's own day"),
  sharedCodeSuspects: z.int(),
});
export type Overview = z.infer<typeof overviewSchema>;

const trendsSchema = z.object({
  days: z.array(
    z.object({
      date: calendarDate,
      joins: z.int(),
      cancellations: z.int(),
      failedPayments: z.int(),
    }),
  ),
  cancellationReasons: z.record(
    z.enum([...CANCEL_REASONS, "not_given"]),
    z.int(),
  ),
});
export type Trends = z.infer<typeof trendsSchema>;

export const overviewRoutes = {
  overview: defineRoute({
    method: "GET",
    path: "/admin/overview",
    access: "staff",
    summary: "The chain right now",
    response: overviewSchema,
  }),
  trends: defineRoute({
    method: "GET",
    path: "/admin/trends",
    access: "staff",
    summary: `Joins, cancellations and failed payments over ${TREND_DAYS} days`,
    response: trendsSchema,
  }),
  gyms: defineRoute({
    method: "GET",
    path: "/admin/locations",
    access: "staff",
    summary: "Gyms with their live crowding and the health of their gates",
    query: gymQuery,
    response: pageOf(gymLineSchema).extend({ total: z.int() }),
  }),
  gym: defineRoute({
    method: "GET",
    path: "/admin/locations/:id",
    access: "staff",
    summary: "One gym, with its live crowding and the health of its gates",
    params: idParams,
    response: gymFileSchema,
  }),
};
