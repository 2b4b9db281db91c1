import { defineScreen } from "@/navigation/defineScreen";
import { PrizeHistoryScreen } from "./PrizeHistoryScreen";

export const rewardsScreens = {
  PrizeHistory: defineScreen("members", "prizes", () => PrizeHistoryScreen),
};
