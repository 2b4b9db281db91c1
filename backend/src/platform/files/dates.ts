import { plainCharacters } from "@gym/contract/platform/fields";
import { DateTime } from "luxon";
import { CellError } from "./cellError";

const NOT_A_DATE = {
  en: "“{text}” is not a date. Write a date like 2030-01-31.",
  ja: "「{text}」は日付ではありません。2030-01-31 の形式で入力してください。",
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
const ORDERS = ["dayFirst", "monthFirst"] as const;
type Order = (typeof ORDERS)[number];
const ORDER_FORMATS = { dayFirst: /^d[/-]M[/-]/, monthFirst: /^M[/-]d/ };

/** `d.M.yyyy` and `31.1.2030` have one shape, so that only the formats that could fit a date are tried. */
const shapeOf = (text: string) =>
  text.replace(/\d+|[a-z]+/gi, "_").replace(/_+/g, "_");
const PARSERS = FORMATS.map((format) => ({
  order: ORDERS.find((order) => ORDER_FORMATS[order].test(format)),
  shape: shapeOf(format),
  parser: DateTime.buildFormatParser(format, { locale: "en-US" }),
}));
// Dates with a month's name hold spaces of their own.
const ONE_DATE = /\d{1,2} [a-z]+ \d{4}|[a-z]+ \d{1,2}, \d{4}|[^\s,;、]+/gi;
const MIDNIGHT = /[ T]0?0:00(:00(\.0+)?)?\b/g;

function readDate(text: string, order?: Order): string {
  const shape = shapeOf(text);
  const readings = new Set<string>();
  const fitting = PARSERS.filter(
    (each) =>
      each.shape === shape && (!order || (each.order ?? order) === order),
  );
  for (const { parser } of fitting) {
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

const tidy = (cell: string) => plainCharacters(cell).replace(MIDNIGHT, "");

/** Reads a column of single dates. 01/02/2030 is understood if other dates in it show the order, and all agree. */
export function dateParserFor(cells: string[]): (cell: string) => string {
  const shown = new Set<Order>();
  for (const cell of cells) {
    const [, first, second] = /^(\d\d?)[/-](\d\d?)[/-]\d{4}/.exec(cell) ?? [];
    if (Number(first) > 12) shown.add("dayFirst");
    if (Number(second) > 12) shown.add("monthFirst");
  }
  const [order] = shown.size === 1 ? shown : [];
  return (cell) => readDate(tidy(cell).trim(), order);
}

export function parseDateList(cell: string): string[] {
  const dates = tidy(cell).match(ONE_DATE) ?? [];
  return [...new Set(dates.map((date) => readDate(date)))].sort();
}
