import { z } from "zod";
import { bookingSchema } from "../booking/bookings";

/** One of the `bookings` in a 409 `bookings_affected`, as it stands before the change. */
export const affectedBookingSchema = bookingSchema
  .omit({ state: true, cancelledFor: true })
  .extend({
    memberName: z.string(),
    outcome: z
      .enum(["cancelled", "retimed"])
      .describe("`retimed` keeps its time of day in the gym's new time zone"),
  });
export type AffectedBooking = z.infer<typeof affectedBookingSchema>;
