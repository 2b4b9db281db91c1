import { MINUTE } from "../core/durations";
import type { SlotTime } from "./slots";

/** Whether a slot starts in a window of the gym's clock. A window that ends at or before its start runs over midnight. */
export function startsBetween(
  { startAt, utcOffsetMinutes }: SlotTime,
  { from, to }: { from: string; to: string },
): boolean {
  const local = new Date(Date.parse(startAt) + utcOffsetMinutes * MINUTE);
  const time = local.toISOString().slice(11, 16);
  return from < to ? from <= time && time < to : from <= time || time < to;
}

/** The three slots that start nearest to an instant, earliest first. */
export function nearestSlots<Item extends SlotTime>(
  slots: Item[],
  instant: number,
): Item[] {
  const gap = ({ startAt }: Item) => Math.abs(Date.parse(startAt) - instant);
  return [...slots]
    .sort((a, b) => gap(a) - gap(b))
    .slice(0, 3)
    .sort((a, b) => a.startAt.localeCompare(b.startAt));
}
