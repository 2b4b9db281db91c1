import { z } from "zod";
import { SECOND } from "../../platform/durations";
import { id } from "../../platform/fields";
import { pageOf } from "../../platform/paging";
import { defineRoute } from "../../platform/route";
import { occupancySchema } from "./occupancy";

export const MOST_WATCHED_GYMS = 100;
/** A stream is never silent for longer. It is just under the minute after which proxies usually hang up. */
export const STREAM_REPEATS_EVERY = 55 * SECOND;

export const locationParams = z.object({ locationId: id });

const gymsQuery = z.object({
  ids: z
    .string()
    .transform((list) => list.split(","))
    .pipe(z.array(id).max(MOST_WATCHED_GYMS))
    .describe("Up to 100 gym ids, separated by commas"),
});

const gymOccupancySchema = occupancySchema.extend({ locationId: id });
export type GymOccupancy = z.infer<typeof gymOccupancySchema>;

/** One event of the stream of several gyms. `now` is the server's clock, in milliseconds since 1970. */
export interface CrowdingEvent {
  now: number;
  items: GymOccupancy[];
}

export const crowdingRoutes = {
  occupancy: defineRoute({
    method: "GET",
    path: "/occupancy/:locationId",
    access: "public",
    summary: "How crowded a gym is",
    params: locationParams,
    response: occupancySchema,
  }),
  occupancyStream: defineRoute({
    method: "GET",
    path: "/occupancy/:locationId/stream",
    access: "public",
    summary:
      "A gym's crowding as server-sent events: on connecting, on each visible change and each minute",
    params: locationParams,
  }),
  occupancies: defineRoute({
    method: "GET",
    path: "/occupancy",
    access: "public",
    summary: "How crowded several gyms are; unknown ids are left out",
    query: gymsQuery,
    response: pageOf(gymOccupancySchema),
  }),
  occupanciesStream: defineRoute({
    method: "GET",
    path: "/occupancy/stream",
    access: "public",
    summary:
      "Several gyms' crowding as server-sent events, each `{ now, items }`",
    query: gymsQuery,
  }),
};
