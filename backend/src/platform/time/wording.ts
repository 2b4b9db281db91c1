import type { Language } from "@gym/contract/platform/language";
import { LRUCache } from "lru-cache";
import { DateTime } from "luxon";
import { localDayAt } from "./localDay";

const DATE_FORMATS = { en: "ccc d LLL yyyy", ja: "yyyy年M月d日(ccc)" };

// A day's renewals all name the same few dates.
const dates = new LRUCache<string, string>({ max: 1000 });

/** A date for a notice or an error message. */
export function dateInWords(
  at: Date,
  zone: string,
  language: Language,
): string {
  const { date } = localDayAt(zone, at);
  const key = `${language} ${date}`;
  const words =
    dates.get(key) ??
    DateTime.fromISO(date, { zone: "utc", locale: language }).toFormat(
      DATE_FORMATS[language],
    );
  dates.set(key, words);
  return words;
}

export const dateTimeInWords = (
  at: Date,
  zone: string,
  language: Language,
): string =>
  `${dateInWords(at, zone, language)} ${DateTime.fromJSDate(at, { zone }).toFormat("HH:mm")}`;
