import type { LocationFields } from "./location";
import { spansOf, type HoursSpan } from "./openHours";
import {
  addDays,
  localDay,
  localDayAt,
  wallClockInstant,
} from "../platform/localDay";

export type Schedule = Pick<
  LocationFields,
  "timeZone" | "openHours" | "closedDates"
> & { retired?: boolean };

/** From `start` up to but not including `end`, in milliseconds since 1970. */
export interface Span {
  start: number;
  end: number;
}

const runsPastMidnight = ({ open, close }: HoursSpan) => close <= open;

function merged(spans: Span[]): Span[] {
  const result: Span[] = [];
  for (const span of spans
    .filter(({ start, end }) => start < end)
    .sort((a, b) => a.start - b.start)) {
    const last = result.at(-1);
    if (last && span.start <= last.end) last.end = Math.max(last.end, span.end);
    else result.push(span);
  }
  return result;
}

/** When a gym is open within one local calendar day. The gate, the slots and "open now" all rest on this. */
export function openSpansOn(
  { timeZone, openHours, closedDates, retired }: Schedule,
  date: string,
): Span[] {
  if (retired || closedDates.includes(date)) return [];
  const day = localDay(timeZone, date);
  const dayBefore = localDayAt(timeZone, day.start - 1);
  const carriedOver = closedDates.includes(dayBefore.date)
    ? []
    : spansOf(openHours[dayBefore.weekday]).filter(runsPastMidnight);
  return merged([
    ...carriedOver.map(({ close }) => ({
      start: day.start,
      end: wallClockInstant(day, close),
    })),
    ...spansOf(openHours[day.weekday]).map((span) => ({
      start: wallClockInstant(day, span.open),
      end: runsPastMidnight(span) ? day.end : wallClockInstant(day, span.close),
    })),
  ]);
}

export interface OpenState {
  open: boolean;
  /** When it next closes or opens; null if not within two weeks. */
  changesAt: number | null;
}

const DAYS_AHEAD = 15;
const knownStates = new WeakMap<Schedule, Span & { state: OpenState }>();

function workOutState(
  schedule: Schedule,
  today: string,
  at: number,
): OpenState {
  const dates = Array.from({ length: DAYS_AHEAD }, (_, offset) =>
    addDays(today, offset),
  );
  const next = merged(
    dates.flatMap((date) => openSpansOn(schedule, date)),
  ).find(({ end }) => end > at);
  if (!next || next.start > at)
    return { open: false, changesAt: next?.start ?? null };
  const horizon = localDay(schedule.timeZone, addDays(today, DAYS_AHEAD)).start;
  return { open: true, changesAt: next.end < horizon ? next.end : null };
}

/** Cheap to ask again for the same gym object until the answer changes. */
export function openStateAt(
  schedule: Schedule,
  when: Date | number,
): OpenState {
  const at = Number(when);
  const known = knownStates.get(schedule);
  if (known && known.start <= at && at < known.end) return known.state;
  const today = localDayAt(schedule.timeZone, at);
  const state = workOutState(schedule, today.date, at);
  knownStates.set(schedule, {
    start: at,
    end: Math.min(state.changesAt ?? Infinity, today.end),
    state,
  });
  return state;
}
