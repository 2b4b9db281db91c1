import {
  spansOf,
  WEEKDAYS,
  type DayHours,
  type HoursSpan,
  type OpenHours,
  type Weekday,
} from "@gym/contract/gyms/openHours";
import { listed, shortWeekday } from "../words";
import { t } from "../language/text";

export const runsIntoNextDay = ({ open, close }: HoursSpan) =>
  close !== "" && close !== "00:00" && close <= open;

export function hoursInWords(hours: DayHours): string {
  if (hours === "24h") return t("24 hours", "24時間営業");
  if (hours === "closed") return t("Closed", "休業");
  return listed(spansOf(hours).map(({ open, close }) => `${open}–${close}`));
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
    return `${ends.map(shortWeekday).join("–")} ${words}`;
  });
}
