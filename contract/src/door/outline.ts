import { z } from "zod";
import { defineRoute } from "../platform/route";

/** The side of the Web Mercator square in which the outline is drawn. */
export const WORLD_SIZE = 65_536;

export const outlineRoutes = {
  get: defineRoute({
    method: "GET",
    path: "/locations/outline",
    access: "public",
    summary: "The countries that have gyms, for a map with no tiles",
    response: z.object({
      path: z
        .string()
        .describe("An SVG path in a Web Mercator square 65,536 wide"),
    }),
  }),
};
