import type { StaticParamList } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useStage } from "../store/session";
import { BackgroundTasks } from "./BackgroundTasks";
import { defineScreen } from "./defineScreen";
import { NotFoundScreen } from "./screens/NotFoundScreen";
import { accountScreens } from "./screens/account/routes";
import { billingScreens } from "./screens/billing/routes";
import { bodyScreens } from "./screens/body/routes";
import { bookingScreens } from "./screens/booking/routes";
import { entryScreens } from "./screens/entry/routes";
import { gymsScreens } from "./screens/gyms/routes";
import { inboxScreens } from "./screens/inbox/routes";
import { joiningScreens } from "./screens/joining/routes";
import { mealsScreens } from "./screens/meals/routes";
import { referralScreens } from "./screens/referral/routes";
import { remindersScreens } from "./screens/reminders/routes";
import { rewardsScreens } from "./screens/rewards/routes";
import { syncScreens } from "./screens/sync/routes";
import { trainingScreens } from "./screens/training/routes";
import { Tabs } from "./tabs";

const useIsMember = (): boolean => useStage() === "member";
const useIsProspect = (): boolean => !useIsMember();

const screens = {
  Tabs: { screen: Tabs, if: useIsMember },
  ...joiningScreens,
  ...accountScreens,
  ...referralScreens,
  ...billingScreens,
  ...inboxScreens,
  ...bookingScreens,
  ...entryScreens,
  ...gymsScreens,
  ...trainingScreens,
  ...remindersScreens,
  ...syncScreens,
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
