import { defineScreen } from "@/navigation/defineScreen";
import { HelpScreen } from "./HelpScreen";
import { ReportScreen } from "./ReportScreen";

export const helpScreens = {
  Help: defineScreen("members", "help", () => HelpScreen),
  Report: defineScreen("members", "report", () => ReportScreen),
};
