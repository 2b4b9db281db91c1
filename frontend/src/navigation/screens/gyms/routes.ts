import { defineScreen } from "../../defineScreen";
import { GymSearchScreen } from "./GymSearchScreen";

export const gymsScreens = {
  BrowseGyms: defineScreen("prospects", "browse", () => GymSearchScreen),
};
