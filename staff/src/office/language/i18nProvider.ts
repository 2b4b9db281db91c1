import polyglotI18nProvider from "ra-i18n-polyglot";
import english from "ra-language-english";
import { mergeTranslations, type I18nProvider } from "react-admin";
import { japanese } from "./japanese";
import { language, switchLanguage } from "./text";

const MESSAGES = { en: english, ja: mergeTranslations(english, japanese) };

/** Gives react-admin's own components their words. Ours reach them already translated. */
export const i18nProvider: I18nProvider = {
  ...polyglotI18nProvider(() => MESSAGES[language], language, [], {
    allowMissing: true,
  }),
  changeLocale: async (chosen) => switchLanguage(chosen),
};
