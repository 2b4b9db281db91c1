import { defineScreen } from "../../defineScreen";
import { RemindersScreen } from "./RemindersScreen";

export const remindersScreens = {
  Reminders: defineScreen("members", "reminders", () => RemindersScreen),
};
