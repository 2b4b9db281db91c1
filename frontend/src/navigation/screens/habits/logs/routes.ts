import { defineScreen } from "../../defineScreen";
import { UnsentLogsScreen } from "./UnsentLogsScreen";

export const syncScreens = {
  UnsentLogs: defineScreen("members", "unsent", () => UnsentLogsScreen),
};
