import type { SlotTime } from "@gym/contract/booking/slots";
import { startsBetween } from "@gym/contract/booking/slotTimes";
import { momentAt } from "@/utils/dates";

export const DAY_PARTS = {
  night: { from: "00:00", to: "06:00" },
  morning: { from: "06:00", to: "12:00" },
  afternoon: { from: "12:00", to: "18:00" },
  evening: { from: "18:00", to: "24:00" },
};
export type DayPart = keyof typeof DAY_PARTS;
const PART_NAMES = Object.keys(DAY_PARTS) as DayPart[];

export function groupByDayPart<Item extends SlotTime>(slots: Item[]) {
  return PART_NAMES.map((part) => ({
    part,
    slots: slots.filter((slot) => startsBetween(slot, DAY_PARTS[part])),
  })).filter((group) => group.slots.length > 0);
}

/** Such as `UTC+9` or `UTC−3:30`. */
export const zoneOf = ({ startAt, utcOffsetMinutes }: SlotTime) =>
  momentAt(startAt, utcOffsetMinutes)
    .format("[UTC]Z")
    .replace(/([+-])0/, "$1")
    .replace(":00", "")
    .replace("-", "−");

export const differsFromPhone = ({ startAt, utcOffsetMinutes }: SlotTime) =>
  momentAt(startAt).utcOffset() !== utcOffsetMinutes;
