import { defineScreen } from "@/navigation/defineScreen";
import { GuideScreen } from "./GuideScreen";
import { HelpScreen } from "./HelpScreen";
import { ReportScreen } from "./ReportScreen";

export const helpScreens = {
  Help: defineScreen("members", "help", () => HelpScreen),
  Guide: defineScreen("members", "guide", () => GuideScreen),
  Report: defineScreen("members", "report", () => ReportScreen),
};
