import { z } from "zod";
import { id } from "../../platform/fields";
import { defineRoute } from "../../platform/route";

/** Stands where an action's name does in the signature. */
export const GATEWAY_EVENT_ACTION = "events";

/** Each event states a fact about one charge, so events may be repeated and may come in any order. */
export const gatewayEventSchema = z.object({
  key: id.describe("The key that the charge was made with"),
  type: z.enum(["disputed", "dispute_won", "dispute_lost", "refunded"]),
});
export type GatewayEvent = z.infer<typeof gatewayEventSchema>;

export const gatewayEventRoutes = {
  report: defineRoute({
    method: "POST",
    path: "/gateway/events",
    access: "public",
    summary:
      "For the payment gateway: report a dispute, its outcome, or a whole refund made there. Signed with the gateway's secret",
    body: gatewayEventSchema,
    status: 204,
  }),
};
