import { SECOND } from "@gym/contract/platform/durations";
import { isReturnToApp } from "@gym/contract/members/membership/cardPage";
import {
  createNavigationContainerRef,
  createStaticNavigation,
  DefaultTheme,
  type ParamListBase,
} from "@react-navigation/native";
import { createURL } from "expo-linking";
import { useEffect, useMemo, useRef } from "react";
import { refreshShownData } from "@/api/connection";
import { useChainName } from "@/hooks/useChainName";
import { LINK_ROOT } from "@/hooks/useOpenLink";
import { useStage } from "@/store/session";
import { useTheme } from "@/theme";
import { FIRST_SCREEN } from "./firstScreen";
import { returnAfterSignIn } from "./returnAfterSignIn";
import { RootStack } from "./rootStack";

const Navigation = createStaticNavigation(RootStack);
export const container = createNavigationContainerRef<ParamListBase>();

const FRESH_FOR = 10 * SECOND;

/** A screen that stayed mounted behind another does not fetch by itself when it is shown again. */
function useRefreshOnReturn() {
  const lastShown = useRef(new Map<string, number>());
  return () => {
    const key = container.getCurrentRoute()?.key ?? "";
    const refreshedAt = lastShown.current.get(key);
    if (refreshedAt !== undefined && Date.now() - refreshedAt < FRESH_FOR)
      return;
    lastShown.current.set(key, Date.now());
    if (refreshedAt !== undefined) void refreshShownData();
  };
}

export function AppNavigation() {
  const { colors, scheme } = useTheme();
  const chainName = useChainName();
  const stage = useStage();
  const noteShownScreen = useRefreshOnReturn();

  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === "dark",
      colors: {
        primary: colors.ink,
        background: colors.page,
        card: colors.card,
        text: colors.ink,
        border: colors.hairline,
        notification: colors.danger,
      },
    }),
    [colors, scheme],
  );

  const linking = useMemo(
    () => ({
      prefixes: [createURL("")],
      // That link only closes the card sheet; the screen behind it stays.
      filter: (url: string) => !isReturnToApp(url),
      config: { path: LINK_ROOT, initialRouteName: FIRST_SCREEN[stage] },
    }),
    [stage],
  );

  // Sign-up is also for guests, so it would stay open when someone signs out halfway.
  const previousStage = useRef(stage);
  useEffect(() => {
    if (previousStage.current === "joining" && stage === "guest") {
      container.resetRoot({ index: 0, routes: [{ name: FIRST_SCREEN.guest }] });
    }
    previousStage.current = stage;
  }, [stage]);

  return (
    <Navigation
      ref={container}
      theme={theme}
      linking={linking}
      documentTitle={{ formatter: () => chainName || "…" }}
      onReady={() => {
        noteShownScreen();
        if (stage === "guest") void returnAfterSignIn();
      }}
      onStateChange={noteShownScreen}
    />
  );
}
