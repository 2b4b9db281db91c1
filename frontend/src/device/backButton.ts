import { BackHandler } from "react-native";

/** Has the system's Back call `onBack` instead of leaving the screen. Returns what stops that. */
export function catchBack(_screenKey: string, onBack: () => void) {
  if (process.env.EXPO_OS !== "android") return undefined;
  const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
    onBack();
    return true;
  });
  return () => subscription.remove();
}
