import type { Language } from "@gym/contract/platform/language";
import type { Scheme } from "@/theme";
import { savedValue } from "./savedValue";

export const themePreference = savedValue<Scheme | "system">({
  key: "theme",
  version: 1,
  initial: "system",
  scope: "device",
});

export const languagePreference = savedValue<Language | "system">({
  key: "language",
  version: 1,
  initial: "system",
  scope: "device",
});
