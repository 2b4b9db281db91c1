import { z } from "zod";
import { defineRoute } from "../platform/route";

const reminderSettingsSchema = z.object({
  /** The days of the visit reminder; 0 is Sunday. */
  weekdays: z.array(z.int().min(0).max(6)).max(7),
  /** `HH:MM` on the phone's own clock. */
  time: z.iso.time({ precision: -1 }),
  /** Whether to be reminded 30 minutes before each booking. */
  bookingReminder: z.boolean(),
});
export type ReminderSettings = z.infer<typeof reminderSettingsSchema>;

export const USUAL_REMINDERS: ReminderSettings = {
  weekdays: [],
  time: "19:00",
  bookingReminder: true,
};

export const reminderRoutes = {
  settings: defineRoute({
    method: "GET",
    path: "/reminders",
    access: "member",
    summary: "The member's reminder settings",
    response: reminderSettingsSchema,
  }),
  save: defineRoute({
    method: "PUT",
    path: "/reminders",
    access: "member",
    summary: "Replace the reminder settings; weekday 0 is Sunday",
    body: reminderSettingsSchema,
    response: reminderSettingsSchema,
  }),
};
