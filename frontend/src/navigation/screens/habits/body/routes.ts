import { defineScreen } from "@/navigation/defineScreen";
import { ScaleScreen, WatchScreen } from "./DeviceScreen";

export const bodyScreens = {
  Scale: defineScreen("members", "scale", () => ScaleScreen),
  Watch: defineScreen("members", "watch", () => WatchScreen),
};
