import type { Booking } from "@gym/contract/booking/bookings";
import type { Slot, SlotTime } from "@gym/contract/booking/slots";
import { MINUTE } from "@gym/contract/platform/durations";
import {
  SLOT_MINUTES,
  type Facility,
  type FacilityType,
  type GymLocation,
} from "@gym/contract/gyms/location";
import { LRUCache } from "lru-cache";
import { DateTime } from "luxon";
import { openSpansOn, type Span } from "#gyms";
import {
  addDays,
  localDay,
  localDayAt,
  utcOffsetMinutes,
  type LocalDay,
} from "#platform/time/localDay";
import { holdsSlot, type BookingRow } from "./bookingState";

export const LONGEST_SLOT = Math.max(...SLOT_MINUTES) * MINUTE;

/** A span in which a booth is booked or, with no booking, out of order. */
export type Busy = Span & { facilityId: string } & (
    { bookingId: string; state: Booking["state"] } | { bookingId: null }
  );

export interface Cell extends Span {
  time: SlotTime;
}

/** What decides which slots there are and which are free. */
export interface Timetable {
  gym: GymLocation;
  booths: Facility[];
  busy: Busy[];
  now: number;
  /** How many days are open for booking, counting today. */
  days: number;
}

export const overlaps = (a: Span, b: Span): boolean =>
  a.start < b.end && b.start < a.end;

export const boothsOf = (gym: GymLocation, type: FacilityType): Facility[] =>
  gym.facilities.filter((booth) => booth.bookable && booth.type === type);

export function slotTime(zone: string, { start, end }: Span): SlotTime {
  const { date, steadyOffset } = localDayAt(zone, start);
  const isRepeated =
    steadyOffset === null &&
    DateTime.fromMillis(start, { zone }).getPossibleOffsets().length > 1;
  return {
    startAt: new Date(start).toISOString(),
    endAt: new Date(end).toISOString(),
    date,
    utcOffsetMinutes: utcOffsetMinutes(zone, start),
    ...(isRepeated && { repeatedHour: true }),
  };
}

export function toBooking(row: BookingRow): Booking {
  const { start, end, timeZone, moves, ...rest } = row;
  return { ...rest, ...slotTime(timeZone, { start, end }) };
}

// Every gym in a zone shares these, which spares each request a hundred date conversions.
const grids = new LRUCache<string, Cell[]>({ max: 1000 });

/** Steps by elapsed time from local midnight, so a day on which the clocks change has fewer or more cells. */
export function gridOf(zone: string, date: string, minutes: number): Cell[] {
  const key = `${zone} ${date} ${minutes}`;
  const known = grids.get(key);
  if (known) return known;
  const day = localDay(zone, date);
  const length = minutes * MINUTE;
  const cells: Cell[] = [];
  for (let start = day.start; start + length <= day.end; start += length) {
    const span = { start, end: start + length };
    cells.push({ ...span, time: slotTime(zone, span) });
  }
  grids.set(key, cells);
  return cells;
}

export const liesWithin = (spans: Span[], { start, end }: Span): boolean =>
  spans.some((span) => span.start <= start && end <= span.end);

/** `busy` holds this booth's spans alone. */
export function boothState(
  busy: Busy[],
  cell: Span,
): "free" | "taken" | "out_of_order" {
  let taken = false;
  for (const span of busy) {
    if (!overlaps(span, cell)) continue;
    if (span.bookingId === null) return "out_of_order";
    taken ||= holdsSlot(span);
  }
  return taken ? "taken" : "free";
}

const windows = new WeakMap<LocalDay, string[]>();

/** Today at the gym and the days after it that are open for booking. */
export function bookableDates({ gym, now, days }: Timetable): string[] {
  const today = localDayAt(gym.timeZone, now);
  let dates = windows.get(today);
  if (dates?.length !== days) {
    dates = Array.from({ length: days }, (_, n) => addDays(today.date, n));
    windows.set(today, dates);
  }
  return dates;
}

export const isTooFarAhead = (timetable: Timetable, date: string): boolean =>
  bookableDates(timetable).every((each) => each < date);

/** A day's slots, one for each time at which a booth in service starts one. */
export function slotsOn(timetable: Timetable, date: string): Slot[] {
  if (isTooFarAhead(timetable, date)) return [];
  const { gym, booths, now } = timetable;
  const day = localDay(gym.timeZone, date);
  const open = openSpansOn(gym, date);
  const slots = new Map<string, Slot>();
  for (const booth of booths) {
    const busy = timetable.busy.filter(
      (span) => span.facilityId === booth.id && overlaps(span, day),
    );
    for (const cell of gridOf(gym.timeZone, date, booth.slotMinutes)) {
      if (!liesWithin(open, cell)) continue;
      const state = cell.start <= now ? "past" : boothState(busy, cell);
      if (state === "out_of_order") continue;
      const { startAt, endAt, utcOffsetMinutes, repeatedHour } = cell.time;
      const freeCount = state === "free" ? 1 : 0;
      const known = slots.get(startAt);
      // The first free booth is the one that a booking gets, so the slot has its length.
      if (known && (known.state === "free" || state !== "free"))
        known.freeCount += freeCount;
      else
        slots.set(startAt, {
          startAt,
          endAt,
          date,
          utcOffsetMinutes,
          repeatedHour,
          state,
          freeCount,
        });
    }
  }
  const list = [...slots.values()];
  return booths.length > 1
    ? list.sort((a, b) => (a.startAt < b.startAt ? -1 : 1))
    : list;
}

/** Earliest first, worked out a day at a time. */
export function* freeSlots(
  timetable: Timetable,
  dates = bookableDates(timetable),
): Generator<Slot, undefined> {
  for (const date of dates)
    yield* slotsOn(timetable, date).filter(({ state }) => state === "free");
}

export const timeOf = ({ state, freeCount, ...time }: Slot): SlotTime => time;
