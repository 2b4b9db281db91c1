import type { StaticParamList } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useStage } from "@/store/session";
import { BackgroundTasks } from "./BackgroundTasks";
import { defineScreen } from "./defineScreen";
import { NotFoundScreen } from "./screens/NotFoundScreen";
import { accountScreens } from "./screens/members/account/routes";
import { membershipScreens } from "./screens/members/membership/routes";
import { bodyScreens } from "./screens/habits/body/routes";
import { bookingScreens } from "./screens/booking/routes";
import { helpScreens } from "./screens/door/help/routes";
import { entryScreens } from "./screens/door/routes";
import { gymsScreens } from "./screens/gyms/routes";
import { inboxScreens } from "./screens/members/inbox/routes";
import { joiningScreens } from "./screens/members/joining/routes";
import { legalScreens } from "./screens/members/legal/routes";
import { mealsScreens } from "./screens/habits/meals/routes";
import { referralScreens } from "./screens/members/referrals/routes";
import { remindersScreens } from "./screens/habits/reminders/routes";
import { rewardsScreens } from "./screens/habits/rewards/routes";
import { logScreens } from "./screens/habits/logs/routes";
import { workoutScreens } from "./screens/habits/workouts/routes";
import { Tabs } from "./tabs";

const useIsMember = (): boolean => useStage() === "member";
const useIsProspect = (): boolean => !useIsMember();

const screens = {
  Tabs: { screen: Tabs, if: useIsMember },
  ...joiningScreens,
  ...accountScreens,
  ...referralScreens,
  ...membershipScreens,
  ...inboxScreens,
  ...legalScreens,
  ...bookingScreens,
  ...entryScreens,
  ...helpScreens,
  ...gymsScreens,
  ...workoutScreens,
  ...remindersScreens,
  ...logScreens,
  ...bodyScreens,
  ...mealsScreens,
  ...rewardsScreens,
  NotFound: defineScreen("everyone", "*", () => NotFoundScreen),
};

export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  layout: ({ children }) => (
    <>
      {children}
      <BackgroundTasks />
    </>
  ),
  // Changing group empties the stack, so that joining, signing in and signing out each start afresh.
  groups: {
    member: { if: useIsMember, screens },
    prospect: { if: useIsProspect, screens },
  },
});

export type RootParams = StaticParamList<{
  config: { screens: typeof screens };
}>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation learns our routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merged into the library's own
    interface RootParamList extends RootParams {}
  }
}
