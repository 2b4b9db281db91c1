import { LibreCaslonText_400Regular } from "@expo-google-fonts/libre-caslon-text/400Regular";
import Ionicons from "@expo/vector-icons/Ionicons";
import { loadAsync } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState, type PropsWithChildren } from "react";
import { CrashNotice } from "@/components/ErrorBoundary";
import { reportError } from "@/device/crashReports";
import { keepStateCurrent, restoreState } from "@/store/launch";
import { SERIF_FAMILY } from "@/theme";

void SplashScreen.preventAutoHideAsync();

const loadFonts = () =>
  loadAsync({
    ...Ionicons.font,
    [SERIF_FAMILY]: LibreCaslonText_400Regular,
  }).catch(reportError);

/** Holds the splash until the session and the fonts are read, and no longer. */
export function LaunchGate({ children }: PropsWithChildren) {
  const [phase, setPhase] = useState<"starting" | "ready" | "failed">(
    "starting",
  );

  useEffect(() => {
    if (phase === "starting") {
      Promise.all([restoreState(), loadFonts()]).then(
        () => setPhase("ready"),
        (error: unknown) => {
          reportError(error);
          setPhase("failed");
        },
      );
      return;
    }
    SplashScreen.hide();
    if (phase === "ready") return keepStateCurrent();
  }, [phase]);

  if (phase === "failed")
    return <CrashNotice onRestart={() => setPhase("starting")} />;
  return phase === "ready" ? children : null;
}
