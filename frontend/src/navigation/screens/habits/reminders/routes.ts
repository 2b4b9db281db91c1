import { defineScreen } from "@/navigation/defineScreen";
import { RemindersScreen } from "./RemindersScreen";

export const remindersScreens = {
  Reminders: defineScreen("members", "reminders", () => RemindersScreen),
};
