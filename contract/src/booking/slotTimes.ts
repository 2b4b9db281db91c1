import { DAY, HOUR, MINUTE } from "../platform/durations";
import type { SlotTime } from "./slots";

export const sinceMidnight = (time: string) =>
  Number(time.slice(0, 2)) * HOUR + Number(time.slice(3)) * MINUTE;

/** How long after midnight on the gym's clock a slot starts. */
export const timeOfDay = ({
  startAt,
  utcOffsetMinutes,
}: Pick<SlotTime, "startAt" | "utcOffsetMinutes">) =>
  (Date.parse(startAt) + utcOffsetMinutes * MINUTE) % DAY;

/** Whether a slot starts in a window of the gym's clock. A window that ends at or before its start runs over midnight. */
export function startsBetween(
  slot: SlotTime,
  window: { from: string; to: string },
): boolean {
  const time = timeOfDay(slot);
  const [from, to] = [sinceMidnight(window.from), sinceMidnight(window.to)];
  return from < to ? from <= time && time < to : from <= time || time < to;
}
