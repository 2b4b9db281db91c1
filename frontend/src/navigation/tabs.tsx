import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from "@react-navigation/bottom-tabs";
import { TabBar } from "./TabBar";
import { GymSearchScreen } from "./screens/gyms/GymSearchScreen";
import { HomeScreen } from "./screens/home/HomeScreen";
import { LogScreen } from "./screens/habits/logs/LogScreen";
import { RewardsScreen } from "./screens/habits/rewards/RewardsScreen";
import { UnsentLogsPill } from "./screens/habits/logs/UnsentLogsPill";
import { TrainScreen } from "./screens/habits/workouts/TrainScreen";

// Getters, so that a tab's code is evaluated only when it is first opened.
const screens = {
  Home: {
    get screen() {
      return HomeScreen;
    },
    linking: { path: "home", alias: [""] },
  },
  Gyms: {
    get screen() {
      return GymSearchScreen;
    },
    linking: "gyms",
  },
  Train: {
    get screen() {
      return TrainScreen;
    },
    linking: "train",
  },
  Log: {
    get screen() {
      return LogScreen;
    },
    linking: "log",
  },
  Rewards: {
    get screen() {
      return RewardsScreen;
    },
    linking: "rewards",
  },
};

export const Tabs = createBottomTabNavigator({
  tabBar: (props: BottomTabBarProps) => (
    <>
      <UnsentLogsPill />
      <TabBar {...props} />
    </>
  ),
  screenOptions: { headerShown: false },
  screens,
});
