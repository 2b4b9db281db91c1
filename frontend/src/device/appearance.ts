import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance } from "react-native";
import type { Scheme, Theme } from "@/theme";

/** Makes what the system draws (keyboard, pickers, the window) match the app. */
export function applyAppearance(preference: Scheme | "system", theme: Theme) {
  Appearance.setColorScheme(
    preference === "system" ? "unspecified" : preference,
  );
  void setBackgroundColorAsync(theme.colors.page);
}

/** Only a browser needs telling; a phone's screen reader follows the system. */
export function announceLanguage(_language: string) {}
