import { timeOfDay } from "@gym/contract/booking/slotTimes";
import type { SlotDay, SlotTime } from "@gym/contract/booking/slots";
import { HOUR } from "@gym/contract/platform/durations";

// Times here are milliseconds after midnight on the gym's clock. `usual` is the member's own time, if they have one.

/** For a member with no usual time. */
const SENSIBLE = { from: 7 * HOUR, best: 10 * HOUR, until: 22 * HOUR };
const NEAR_USUAL = 2 * HOUR;

export const isDayOver = (timeNow: number, usual?: number) =>
  timeNow >= (usual === undefined ? SENSIBLE.until : usual + NEAR_USUAL);

/** The first day with a free slot, but not today once the wanted time has gone. */
export function openingDay(days: SlotDay[], timeNow: number, usual?: number) {
  const hasRoom = ({ freeCount }: SlotDay) => freeCount > 0;
  return (
    days.slice(isDayOver(timeNow, usual) ? 1 : 0).find(hasRoom) ??
    days.find(hasRoom) ??
    days[0]
  );
}

/** The slot nearest to the wanted time. The small hours are chosen only for someone who uses them. */
export function openingSlot<Slot extends SlotTime>(
  free: Slot[],
  usual?: number,
): Slot | undefined {
  const gap = (slot: Slot) =>
    Math.abs(timeOfDay(slot) - (usual ?? SENSIBLE.best));
  const suits = (slot: Slot) =>
    (timeOfDay(slot) >= SENSIBLE.from && timeOfDay(slot) <= SENSIBLE.until) ||
    (usual !== undefined && gap(slot) <= NEAR_USUAL);
  return free.filter(suits).sort((a, b) => gap(a) - gap(b))[0];
}

/** The slot of another day that runs at the time when this booking began, whatever the clocks did in between. */
export function sameTimeAmong<Slot extends SlotTime>(
  slots: Slot[],
  booking: SlotTime,
): Slot | undefined {
  const time = timeOfDay(booking);
  const length = ({ startAt, endAt }: Slot) =>
    Date.parse(endAt) - Date.parse(startAt);
  return slots.findLast(
    (slot) => timeOfDay(slot) <= time && time < timeOfDay(slot) + length(slot),
  );
}
