import { useIsFocused } from "@react-navigation/native";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

function subscribe(onChange: () => void) {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

/** The app's state as the system names it; iOS passes through `inactive` on the way to `background`. */
export const useAppState = () =>
  useSyncExternalStore(subscribe, () => AppState.currentState);

/** Whether this screen is the one in front, in an app that is not in the background. */
export function useOnScreen(): boolean {
  const focused = useIsFocused();
  return useAppState() !== "background" && focused;
}
