import { z } from "zod";
import { id } from "../platform/fields";
import { pageOf } from "../platform/paging";
import { defineRoute } from "../platform/route";
import { bookingSchema } from "./bookings";
import { bookableType, gymSlotSchema } from "./slots";

const walkInSchema = z.object({ locationId: id, type: bookableType });
export type WalkIn = z.infer<typeof walkInSchema>;

const freeNowSchema = gymSlotSchema.extend({ freeCount: z.int() });
export type FreeNow = z.infer<typeof freeNowSchema>;

export const walkInRoutes = {
  freeNow: defineRoute({
    method: "GET",
    path: "/bookings/now",
    access: "member",
    summary:
      "The kinds of booth that the member could take this minute; none unless they are inside",
    response: pageOf(freeNowSchema),
  }),
  takeNow: defineRoute({
    method: "POST",
    path: "/bookings/now",
    access: "member",
    summary:
      "Take a booth for the rest of the running slot; a repeat answers 200",
    body: walkInSchema,
    response: bookingSchema,
    status: 201,
  }),
};
