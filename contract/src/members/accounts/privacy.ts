import { z } from "zod";
import { instant } from "../../platform/fields";
import { defineRoute } from "../../platform/route";
import { proofSchema } from "./credentials";
import { memberSchema } from "./member";

export const privacyRoutes = {
  exportData: defineRoute({
    method: "GET",
    path: "/me/export",
    access: "member",
    summary: "Everything that is stored about the member",
    response: z.looseObject({ exportedAt: instant, member: memberSchema }),
  }),
  deletionPreview: defineRoute({
    method: "GET",
    path: "/me/deletion",
    access: "member",
    summary: "What deleting the account now would give up",
    response: z.object({ paidDaysGivenUp: z.int() }),
  }),
  deleteAccount: defineRoute({
    method: "DELETE",
    path: "/me",
    access: "member",
    summary: "End the membership at once and remove the member's personal data",
    body: proofSchema,
    status: 204,
  }),
};
