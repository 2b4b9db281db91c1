import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

/** Runs each time the app comes back to the front, but not at launch. */
export function useOnForeground(action: () => void) {
  const run = useEffectEvent(action);
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") run();
    });
    return () => subscription.remove();
  }, []);
}
