import type { Language } from "@gym/contract/platform/language";
import { createContext, useContext } from "react";
import { formatsFor } from "./formats";
import { translators } from "./translate";

export type { TextKey } from "./translate";

const toolsFor = (language: Language) => ({
  language,
  t: translators[language],
  format: formatsFor(language),
});

export type LanguageTools = ReturnType<typeof toolsFor>;

export const languageTools = { en: toolsFor("en"), ja: toolsFor("ja") };

export const LanguageContext = createContext<Language>("en");

export const useI18n = () => languageTools[useContext(LanguageContext)];
