import { z } from "zod";
import { instant } from "../core/fields";
import { defineRoute } from "../core/route";
import { MEMBERSHIP_STATES } from "./state";

export const membershipSchema = z.object({
  state: z.enum(MEMBERSHIP_STATES),
  startedAt: instant.nullable(),
  currentPeriodEnd: instant.nullable(),
});
export type Membership = z.infer<typeof membershipSchema>;

export const membershipRoutes = {
  membership: defineRoute({
    method: "GET",
    path: "/membership",
    access: "member",
    summary: "The member's membership",
    response: membershipSchema,
  }),
};
