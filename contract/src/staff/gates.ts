import { z } from "zod";
import { id, text } from "../core/fields";
import { defineRoute } from "../core/route";

export const gateAdminRoutes = {
  createGate: defineRoute({
    method: "POST",
    path: "/admin/gates",
    access: "staff",
    summary: "Make a gate; its key is shown only here",
    body: z.object({ locationId: id, name: text(60) }),
    response: z.object({ id, key: z.string() }),
    status: 201,
  }),
};
