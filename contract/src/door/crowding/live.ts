import { z } from "zod";
import {
  MOST_WATCHED_SUBJECTS,
  subjectSchema,
  type Subject,
} from "../../platform/changes";
import { SECOND } from "../../platform/durations";
import { defineErrors } from "../../platform/errors";
import { id } from "../../platform/fields";
import { pageOf } from "../../platform/paging";
import { defineRoute } from "../../platform/route";
import { occupancySchema } from "./occupancy";

export const MOST_WATCHED_GYMS = 100;
/** A stream is never silent for longer. It is just under the minute after which proxies usually hang up. */
export const STREAM_REPEATS_EVERY = 55 * SECOND;

export const crowdingErrors = defineErrors({
  too_many_streams: {
    status: 429,
    en: "Too many live connections are open from here. Close some and try again.",
    ja: "同時接続が多すぎます。いくつか閉じてからお試しください。",
  },
});

export const locationParams = z.object({ locationId: id });

const commaList = z.string().transform((list) => list.split(","));

const gymsQuery = z.object({
  ids: commaList
    .pipe(z.array(id).max(MOST_WATCHED_GYMS))
    .describe("Up to 100 gym ids, separated by commas"),
});

const liveQuery = z.object({
  ids: gymsQuery.shape.ids.optional(),
  watch: commaList
    .pipe(
      z
        .array(subjectSchema as z.ZodType<Subject, string>)
        .max(MOST_WATCHED_SUBJECTS),
    )
    .optional()
    .describe(
      "Up to 20 subjects, separated by commas: `gyms`, `gym/<gym id>`, `slots/<gym id>`, and for a member `bookings`",
    ),
});
export type LiveQuery = z.infer<typeof liveQuery>;

const gymOccupancySchema = occupancySchema.extend({ locationId: id });
export type GymOccupancy = z.infer<typeof gymOccupancySchema>;

/** One event of the stream of several gyms. `now` is the server's clock, in milliseconds since 1970. */
export interface CrowdingEvent {
  now: number;
  items: GymOccupancy[];
}

/** One event of the app's stream: crowding, and the watched subjects that have changed. */
export interface LiveEvent extends CrowdingEvent {
  changed?: Subject[];
}

export const liveRoutes = {
  publicStream: defineRoute({
    method: "GET",
    path: "/live",
    access: "public",
    summary:
      "Crowding and news of changes as server-sent events, each `{ now, items, changed? }`",
    query: liveQuery,
  }),
  memberStream: defineRoute({
    method: "GET",
    path: "/me/live",
    access: "member",
    summary: "The same events as `/live`, with the member's own subjects",
    query: liveQuery,
  }),
};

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
