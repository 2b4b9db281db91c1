import type { Language } from "@gym/contract/platform/language";
import { moneyInWords } from "@gym/contract/members/membership/money";
import moment from "moment";
import "moment/locale/ja";
import {
  CLOCK_FORMAT,
  dayOf,
  momentAt,
  momentOn,
  type Instant,
} from "@/utils/dates";

// Loading a locale also makes it moment's default.
moment.locale("en");

const DATE_PATTERNS = {
  short: { en: "MMM D", ja: "M月D日" },
  weekday: { en: "ddd, MMM D", ja: "M月D日(ddd)" },
  long: { en: "dddd, MMMM D", ja: "M月D日 dddd" },
  full: { en: "MMMM D, YYYY", ja: "YYYY年M月D日" },
  monthName: { en: "MMM", ja: "M月" },
  month: { en: "MMMM YYYY", ja: "YYYY年M月" },
};
export type DateStyle = keyof typeof DATE_PATTERNS;

const WEEKDAY_PATTERNS = { narrow: "dd", short: "ddd", long: "dddd" };

/** Times are on a 24-hour clock in both languages. With no offset, an instant is shown in the phone's zone. */
export function formatsFor(language: Language) {
  // Making a formatter costs far more than using one, above all on Android.
  const numberFormats: Intl.NumberFormat[] = [];
  const day = (calendarDay: string, style: DateStyle = "weekday") =>
    momentOn(calendarDay)
      .locale(language)
      .format(DATE_PATTERNS[style][language]);
  const date = (
    instant: Instant,
    utcOffsetMinutes?: number,
    style?: DateStyle,
  ) => day(dayOf(instant, utcOffsetMinutes), style);
  const time = (instant: Instant, utcOffsetMinutes?: number) =>
    momentAt(instant, utcOffsetMinutes).format(CLOCK_FORMAT);

  return {
    day,
    date,
    time,
    dateTime: (instant: Instant, utcOffsetMinutes?: number) =>
      `${date(instant, utcOffsetMinutes)} ${time(instant, utcOffsetMinutes)}`,
    timeRange: (start: Instant, end: Instant, utcOffsetMinutes?: number) =>
      `${time(start, utcOffsetMinutes)}–${time(end, utcOffsetMinutes)}`,
    /** "5 minutes ago" or "in 2 hours". */
    relative: (instant: Instant, now: Instant) =>
      moment(instant).locale(language).from(now),
    /** 0 is Sunday. */
    weekday: (index: number, style: keyof typeof WEEKDAY_PATTERNS = "short") =>
      moment.utc(0).day(index).locale(language).format(WEEKDAY_PATTERNS[style]),
    number: (value: number, maximumFractionDigits = 0) =>
      (numberFormats[maximumFractionDigits] ??= new Intl.NumberFormat(
        language,
        { maximumFractionDigits },
      )).format(value),
    money: (minorUnits: number, currency: string) =>
      moneyInWords(minorUnits, currency, language),
  };
}
