import type { Scheme, Theme } from "@/theme";

export function applyAppearance(_preference: Scheme | "system", theme: Theme) {
  const { style } = document.documentElement;
  style.colorScheme = theme.scheme;
  style.backgroundColor = theme.colors.page;
}

export function announceLanguage(language: string) {
  document.documentElement.lang = language;
}
