import type { Wording } from "@gym/contract/platform/language";
import {
  spansOf,
  WEEKDAYS,
  type DayHours,
  type HoursSpan,
  type OpenHours,
  type Weekday,
} from "@gym/contract/gyms/openHours";
import { CellError } from "#platform/files/cellError";

/** The weekly part of OpenStreetMap's opening_hours notation. */
export interface WeeklyHours {
  /** Null when the text holds no weekly pattern. */
  openHours: OpenHours | null;
  notes: { wording: Wording; text: string }[];
}

const UNREADABLE = {
  en: "“{text}” is not readable as hours. Write them like “Mo-Fr 06:00-24:00; Sa,Su 08:00-02:00”.",
  ja: "「{text}」を営業時間として読み取れません。「Mo-Fr 06:00-24:00; Sa,Su 08:00-02:00」の形式で入力してください。",
};
const HOLIDAYS = {
  en: "Holiday hours were left out; add holidays as closed dates: {text}",
  ja: "祝日の営業時間は取り込まれません。休業日として登録してください: {text}",
};
const NOT_WEEKLY = {
  en: "Left out, since it is not a weekly pattern: {text}",
  ja: "毎週の繰り返しではないため取り込まれません: {text}",
};
const OPEN_END = {
  en: "The open end was left out: {text}",
  ja: "終了時刻の延長 (+) は取り込まれません: {text}",
};
const REPEATED = {
  en: "The same days are named again, so these times were added to the earlier ones: {text}",
  ja: "同じ曜日が再び指定されたため、時間帯を追加しました: {text}",
};

// English, then the German and Japanese forms that people type in their place.
const DAY_NAMES = [
  "mo(?:n(?:day)?)?|月",
  "tu(?:es?(?:day)?)?|di|火",
  "we(?:d(?:nesday)?)?|mi|水",
  "th(?:u(?:rs?(?:day)?)?)?|do|木",
  "fr(?:i(?:day)?)?|金",
  "sa(?:t(?:urday)?)?|土",
  "su(?:n(?:day)?)?|so|日",
];
const DAY_MATCHERS = DAY_NAMES.map(
  (names) => new RegExp(`^(?:${names})$`, "i"),
);
const DAY = `(?:${DAY_NAMES.join("|")})`;
const DAYS = `(?:${DAY}(?:-${DAY})?|ph|sh|祝)`;
const SPAN = String.raw`\d{1,2}:\d\d-\d{1,2}:\d\d\+?`;
const ALWAYS =
  "(?:open )?(?:24/7|24 ?h(?:ours?|rs?)?(?: a day)?)|24時間(?:営業)?";
const RULE = new RegExp(
  `^(?<days>${DAYS}(?:,${DAYS})*)?:? ?(?:(?<spans>${SPAN}(?:,${SPAN})*)|(?<always>${ALWAYS})|(?<off>off|closed))(?: open)?$`,
  "i",
);
// A comma after times starts an added rule, unless more times follow.
const ADDED_RULE = /(?<=:\d\d\+?|hours|off|closed|"),(?!\d{1,2}:)/i;
const COMMENT = /"[^"]*"/g;
const CALENDAR_RULE =
  /^(\d{4} )?(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec|week|easter)[a-z]*\b|\[-?\d/i;
const ALL_DAY: HoursSpan = { open: "00:00", close: "24:00" };

const tidy = (text: string) =>
  text
    .normalize("NFKC")
    .replace(/[‐-―−~〜]/g, "-")
    .replace(/[“”„]/g, '"')
    .replace(/\s+/g, " ")
    .replace(/ ?([-,]) ?/g, "$1");

/** A range may wrap round the week. Holidays name no weekday. */
function weekdaysOf(selector: string): Weekday[] {
  const [first = -1, last = first] = selector
    .split("-")
    .map((name) => DAY_MATCHERS.findIndex((matcher) => matcher.test(name)));
  return first < 0
    ? []
    : [...WEEKDAYS, ...WEEKDAYS].slice(
        first,
        (last < first ? last + 7 : last) + 1,
      );
}

function spanOf(text: string): HoursSpan {
  const [openHour = 0, openMinute = 0, closeHour = 0, closeMinute = 0] = (
    text.match(/\d+/g) ?? []
  ).map(Number);
  const [opens, closes] = [
    openHour * 60 + openMinute,
    closeHour * 60 + closeMinute,
  ];
  if (
    openHour > 23 ||
    openMinute > 59 ||
    closeMinute > 59 ||
    closes > opens + 24 * 60
  )
    throw new CellError(UNREADABLE, { text });
  const clock = (hour: number, minute: number) =>
    `${String(hour).padStart(2, "0")}:${String(minute).padStart(2, "0")}`;
  // 26:00 is a common way to write two in the morning.
  return {
    open: clock(openHour, openMinute),
    close: clock(closes > 24 * 60 ? closeHour - 24 : closeHour, closeMinute),
  };
}

const DAY_MINUTES = 24 * 60;
const minutesOf = (time: string) =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
const endOf = ({ open, close }: HoursSpan) =>
  minutesOf(close) + (close <= open ? DAY_MINUTES : 0);

/** Added rules may cover the same time twice, which a gym's hours may not. */
function withoutOverlaps(spans: HoursSpan[]): HoursSpan[] {
  const joined: HoursSpan[] = [];
  for (const span of spans.toSorted((a, b) => a.open.localeCompare(b.open))) {
    const last = joined.at(-1);
    if (!last || minutesOf(span.open) >= endOf(last)) joined.push({ ...span });
    else if (endOf(span) - minutesOf(last.open) > DAY_MINUTES) {
      // One span cannot be longer than a day.
      last.close = span.open;
      joined.push({ ...span });
    } else if (endOf(span) > endOf(last)) last.close = span.close;
  }
  return joined;
}

function dayHoursOf(spans: HoursSpan[]): DayHours {
  const distinct = withoutOverlaps(spans);
  const [first] = distinct;
  if (!first) return "closed";
  if (distinct.length > 1) return distinct;
  return first.open === "00:00" && /^(24|00):00$/.test(first.close)
    ? "24h"
    : first;
}

class WeekReader {
  readonly week = new Map<Weekday, HoursSpan[]>();
  readonly notes: WeeklyHours["notes"] = [];
  private lastSelector: string | undefined;

  /** A rule replaces what earlier ones said of its days, unless it is added to them or only fills their gaps. */
  read(text: string, way: "replaces" | "adds" | "fills"): void {
    if (!text) return;
    const added = way !== "replaces";
    const bare = text.replace(COMMENT, "").trim();
    const rule = RULE.exec(bare)?.groups;
    if (!rule && /\d/.test(bare) && !CALENDAR_RULE.test(bare))
      throw new CellError(UNREADABLE, { text });
    if (!rule) return void this.notes.push({ wording: NOT_WEEKLY, text });

    const selected = rule.days?.split(",").map(weekdaysOf) ?? [[...WEEKDAYS]];
    const spans =
      rule.spans?.split(",").map(spanOf) ?? (rule.always ? [ALL_DAY] : []);
    const repeated =
      !added &&
      spans.length > 0 &&
      rule.days !== undefined &&
      rule.days === this.lastSelector;
    this.lastSelector = rule.days;
    for (const day of selected.flat()) {
      const keeps = way === "fills" || ((added || repeated) && !rule.off);
      const kept = keeps ? (this.week.get(day) ?? []) : [];
      this.week.set(day, [...kept, ...spans]);
    }

    if (selected.some((days) => days.length === 0))
      this.notes.push({ wording: HOLIDAYS, text });
    if (bare.includes("+")) this.notes.push({ wording: OPEN_END, text });
    if (repeated) this.notes.push({ wording: REPEATED, text });
    for (const comment of text.match(COMMENT) ?? [])
      this.notes.push({ wording: NOT_WEEKLY, text: comment });
  }
}

export function parseHours(cell: string): WeeklyHours {
  const reader = new WeekReader();
  const parts = tidy(cell.replaceAll("\n", ";")).matchAll(
    /(?<fallback>\|)?(?<rules>(?:"[^"]*"|[^;|])+)/g,
  );
  for (const { groups } of parts) {
    const [first = "", ...added] = groups!.rules!.split(ADDED_RULE);
    // What follows || applies only where nothing before it does.
    reader.read(first.trim(), groups!.fallback ? "fills" : "replaces");
    for (const rule of added) reader.read(rule.trim(), "adds");
  }
  const { week, notes } = reader;
  if (week.size > 0)
    return {
      openHours: Object.fromEntries(
        WEEKDAYS.map((day) => [day, dayHoursOf(week.get(day) ?? [])]),
      ) as OpenHours,
      notes,
    };
  // A spreadsheet turns 24/7 into a date, which must not pass as free text.
  if (notes.length === 0 || /\d/.test(cell.replace(COMMENT, "")))
    throw new CellError(UNREADABLE, { text: cell });
  return { openHours: null, notes };
}

/** Never writes `24/7`, which spreadsheets take for the 24th of July. */
export function formatHours(openHours: OpenHours): string {
  const runs: { days: string[]; times: string }[] = [];
  for (const day of WEEKDAYS) {
    const name = day.charAt(0).toUpperCase() + day.charAt(1);
    const times =
      spansOf(dayHoursOf(spansOf(openHours[day])))
        .map(({ open, close }) => `${open}-${close}`)
        .join(",") || "off";
    const last = runs.at(-1);
    if (last?.times === times) last.days[1] = name;
    else runs.push({ days: [name], times });
  }
  return runs.map(({ days, times }) => `${days.join("-")} ${times}`).join("; ");
}
