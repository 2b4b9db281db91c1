import { StatusBar } from "expo-status-bar";
import { useEffect, type PropsWithChildren } from "react";
import { useColorScheme } from "react-native";
import { applyAppearance } from "@/device/appearance";
import { themePreference } from "@/store/preferences";
import { ThemeContext, themes } from "./useTheme";

export function ThemeProvider({ children }: PropsWithChildren) {
  const preference = themePreference.useValue();
  const system = useColorScheme() === "dark" ? "dark" : "light";
  const theme = themes[preference === "system" ? system : preference];

  useEffect(() => applyAppearance(preference, theme), [preference, theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === "dark" ? "light" : "dark"} />
      {children}
    </ThemeContext>
  );
}
