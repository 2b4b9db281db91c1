import { DateTime } from "luxon";
import { CellError } from "./cellError";

const NOT_A_DATE = {
  en: "“{text}” is not a date. Write dates like 2030-01-31, separated by spaces.",
  ja: "「{text}」は日付ではありません。2030-01-31 の形式で、空白で区切って入力してください。",
};
const AMBIGUOUS = {
  en: "“{text}” could be day-first or month-first. Write it with the year first, like 2030-01-31.",
  ja: "「{text}」は月と日の順序を判別できません。2030-01-31 のように年から入力してください。",
};

const FORMATS = [
  "yyyy-M-d",
  "yyyy/M/d",
  "yyyy.M.d",
  "yyyyMMdd",
  "yyyy年M月d日",
  "d.M.yyyy",
  "d/M/yyyy",
  "M/d/yyyy",
  "d-M-yyyy",
  "M-d-yyyy",
  "d MMM yyyy",
  "d MMMM yyyy",
  "d-MMM-yyyy",
  "MMM d, yyyy",
  "MMMM d, yyyy",
];
const PARSERS = FORMATS.map((format) =>
  DateTime.buildFormatParser(format, { locale: "en-US" }),
);
// Dates with a month's name hold spaces of their own.
const ONE_DATE = /\d{1,2} [a-z]+ \d{4}|[a-z]+ \d{1,2}, \d{4}|[^\s,;、]+/gi;
const MIDNIGHT = /[ T]0?0:00(:00)?\b/g;

function parseDate(text: string): string {
  const readings = new Set<string>();
  for (const parser of PARSERS) {
    const date = DateTime.fromFormatParser(text, parser, {
      locale: "en-US",
      zone: "utc",
    }).toISODate();
    // With the year first there is one reading, and a long file should not try the rest.
    if (date && /^\d{4}/.test(text)) return date;
    if (date) readings.add(date);
  }
  const [date] = readings;
  if (!date) throw new CellError(NOT_A_DATE, { text });
  if (readings.size > 1) throw new CellError(AMBIGUOUS, { text });
  return date;
}

export function parseDateList(cell: string): string[] {
  const dates =
    cell.normalize("NFKC").replace(MIDNIGHT, "").match(ONE_DATE) ?? [];
  return [...new Set(dates.map(parseDate))].sort();
}
