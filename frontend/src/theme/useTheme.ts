import { palettes, type Palette } from "@gym/contract/platform/palette";
import { createContext, useContext } from "react";

export type Scheme = keyof typeof palettes;
export type ColorName = keyof Palette;

export interface Theme {
  scheme: Scheme;
  colors: Palette;
}

export const themes: Record<Scheme, Theme> = {
  light: { scheme: "light", colors: palettes.light },
  dark: { scheme: "dark", colors: palettes.dark },
};

export const ThemeContext = createContext(themes.light);

export const useTheme = () => useContext(ThemeContext);
