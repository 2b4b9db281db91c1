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

const reminderChangeSchema = reminderSettingsSchema
  .omit({ weekdays: true })
  .extend({
    days: z
      .partialRecord(z.enum(["0", "1", "2", "3", "4", "5", "6"]), z.boolean())
      .describe("The weekdays to switch on or off; the others stay"),
  })
  .partial();
export type ReminderChange = z.infer<typeof reminderChangeSchema>;

export function changedReminders(
  settings: ReminderSettings,
  { days = {}, ...change }: ReminderChange,
): ReminderSettings {
  const weekdays = new Set(settings.weekdays);
  for (const [day, isOn] of Object.entries(days))
    if (isOn) weekdays.add(Number(day));
    else weekdays.delete(Number(day));
  return { ...settings, ...change, weekdays: [...weekdays].sort() };
}

export const reminderRoutes = {
  change: defineRoute({
    method: "PATCH",
    path: "/reminders",
    access: "member",
    summary:
      "Change some reminder settings, keeping what another device changed",
    body: reminderChangeSchema,
    response: reminderSettingsSchema,
  }),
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
