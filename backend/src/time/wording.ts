import type { Language } from "@gym/contract/core/language";
import { DateTime } from "luxon";

const DATE_FORMATS = { en: "ccc d LLL yyyy", ja: "yyyy年M月d日(ccc)" };

/** A date for a notice or an error message. */
export const dateInWords = (
  at: Date,
  zone: string,
  language: Language,
): string =>
  DateTime.fromJSDate(at, { zone })
    .setLocale(language)
    .toFormat(DATE_FORMATS[language]);

export const dateTimeInWords = (
  at: Date,
  zone: string,
  language: Language,
): string =>
  `${dateInWords(at, zone, language)} ${DateTime.fromJSDate(at, { zone }).toFormat("HH:mm")}`;
