import { defineScreen } from "@/navigation/defineScreen";
import { GymDetailScreen } from "./GymDetailScreen";
import { GymSearchScreen } from "./GymSearchScreen";

export const gymsScreens = {
  BrowseGyms: defineScreen("prospects", "browse", () => GymSearchScreen),
  GymDetail: defineScreen("everyone", "gyms/:id", () => GymDetailScreen),
};
