import { z } from "zod";
import { id, idParams, instant, text } from "../platform/fields";
import { pageOf } from "../platform/paging";
import { defineRoute } from "../platform/route";
import { locationParams } from "../door/crowding/live";
import { occupancySchema } from "../door/crowding/occupancy";

const gateSchema = z.object({
  id,
  locationId: id,
  name: text(60),
  createdAt: instant,
  lastHeardAt: instant.nullable().describe("Its last scan or heartbeat"),
  lastCountedAt: instant
    .nullable()
    .describe("Its last scan that opened the door"),
  revokedAt: instant.nullable(),
});
export type Gate = z.infer<typeof gateSchema>;

export const exactOccupancySchema = occupancySchema.extend({
  count: z.int().describe("The open visits"),
  estimate: z.int().describe("The people inside, from which the level comes"),
  missedExitShare: z.number().describe("Of visits, those not scanned out"),
});
export type ExactOccupancy = z.infer<typeof exactOccupancySchema>;

export const gateAdminRoutes = {
  createGate: defineRoute({
    method: "POST",
    path: "/admin/gates",
    access: "staff",
    summary: "Make a gate; its key is shown only here",
    body: gateSchema.pick({ locationId: true, name: true }),
    response: z.object({ id, key: z.string() }),
    status: 201,
  }),
  gates: defineRoute({
    method: "GET",
    path: "/admin/gates",
    access: "staff",
    summary: "A gym's gates, oldest first",
    query: locationParams,
    response: pageOf(gateSchema),
  }),
  revokeGate: defineRoute({
    method: "POST",
    path: "/admin/gates/:id/revoke",
    access: "staff",
    summary: "Stop a gate's key from working, for good",
    params: idParams,
    response: gateSchema,
  }),
  exactOccupancy: defineRoute({
    method: "GET",
    path: "/admin/occupancy/:locationId",
    access: "staff",
    summary:
      "A gym's crowding, with its open visits and the estimate of the people inside",
    params: locationParams,
    response: exactOccupancySchema,
  }),
  emptyGym: defineRoute({
    method: "POST",
    path: "/admin/occupancy/:locationId/empty",
    access: "staff",
    summary: "Correct the count by closing every open visit at a gym",
    params: locationParams,
    response: z.object({ closed: z.int() }),
  }),
};
