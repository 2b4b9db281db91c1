import { z } from "zod";
import { pageOf } from "../../platform/paging";
import { defineRoute } from "../../platform/route";
import { foodName, mealItemSchema } from "./meal";

/** The figures are those of one usual portion, which weighs `grams`. */
const foodSchema = mealItemSchema.extend({
  source: z.enum(["usda", "estimate"]),
});
export type Food = z.infer<typeof foodSchema>;

export const foodRoutes = {
  search: defineRoute({
    method: "GET",
    path: "/foods",
    access: "member",
    summary: "Search the food table by name; the best matches, on one page",
    query: z.object({
      q: foodName,
      limit: z.coerce.number<number>().int().min(1).max(50).default(10),
    }),
    response: pageOf(foodSchema),
  }),
};
