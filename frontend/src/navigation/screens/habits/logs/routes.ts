import { defineScreen } from "@/navigation/defineScreen";
import { UnsentLogsScreen } from "./UnsentLogsScreen";

export const logScreens = {
  UnsentLogs: defineScreen("members", "unsent", () => UnsentLogsScreen),
};
