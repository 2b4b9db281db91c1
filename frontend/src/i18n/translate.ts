import type { Language, WordingValues } from "@gym/contract/platform/language";
import { I18n } from "i18n-js";
import { activeLanguage } from "./activeLanguage";
import type { StringKey } from "./defineStrings";
import { strings } from "./strings";

type English = {
  [Feature in keyof typeof strings]: (typeof strings)[Feature]["en"];
};
export type TextKey = StringKey<English>;
export type Translate = (key: TextKey, values?: WordingValues) => string;

const inLanguage = (language: Language) =>
  Object.fromEntries(
    Object.entries(strings).map(([feature, texts]) => [
      feature,
      texts[language],
    ]),
  );

const i18n = new I18n({ en: inLanguage("en"), ja: inLanguage("ja") });
i18n.pluralization.register("en", (_, count) => [
  count === 0 ? "zero" : "",
  count === 1 ? "one" : "other",
  "other",
]);
i18n.pluralization.register("ja", (_, count) => [
  count === 0 ? "zero" : "",
  "other",
]);

function translatorFor(locale: Language): Translate {
  // A list asks for the same few words in every row.
  const plain: Partial<Record<TextKey, string>> = {};
  return (key, values) =>
    values
      ? i18n.t(key, { ...values, locale })
      : (plain[key] ??= i18n.t<string>(key, { locale }));
}

export const translators = { en: translatorFor("en"), ja: translatorFor("ja") };

/** For code outside components, which should use `useI18n`. */
export const translate: Translate = (key, values) =>
  translators[activeLanguage.get()](key, values);
