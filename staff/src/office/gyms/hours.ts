import {
  spansOf,
  WEEKDAYS,
  type DayHours,
  type HoursSpan,
  type OpenHours,
  type Weekday,
} from "@gym/contract/gyms/openHours";
import { WEEKDAY_WORDS } from "../words";

export const runsIntoNextDay = ({ open, close }: HoursSpan) =>
  close !== "" && close !== "00:00" && close <= open;

export function hoursInWords(hours: DayHours): string {
  if (hours === "24h") return "24 hours";
  if (hours === "closed") return "Closed";
  return spansOf(hours)
    .map(({ open, close }) => `${open}–${close}`)
    .join(", ");
}

/** Days in a row with the same hours share a line: "Mon–Fri 06:00–24:00". */
export function weekInWords(week: OpenHours): string[] {
  const runs: { days: Weekday[]; words: string }[] = [];
  for (const day of WEEKDAYS) {
    const words = hoursInWords(week[day]);
    const last = runs.at(-1);
    if (last?.words === words) last.days.push(day);
    else runs.push({ days: [day], words });
  }
  return runs.map(({ days, words }) => {
    const ends = [...new Set([days[0]!, days.at(-1)!])];
    return `${ends.map((day) => WEEKDAY_WORDS[day].slice(0, 3)).join("–")} ${words}`;
  });
}
