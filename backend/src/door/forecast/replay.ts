import { HOUR } from "@gym/contract/platform/durations";
import { fadingMean } from "./averages";
import type { Calendar } from "./calendar";
import { Forecaster } from "./forecaster";

export const HORIZONS = [1, 3, 24];

/** One gym's mean counts, by the instant at which each hour starts. */
export type Counts = Map<number, number>;

export interface Prediction {
  at: number;
  horizon: number;
  predicted: number;
}

const ascending = (times: Iterable<number>) => [...times].sort((a, b) => a - b);

/**
 * Predicts every hour that has a count or lies a horizon after one.
 * The forecaster is shown an hour only once every prediction that must not see it has been made.
 */
export function replay(counts: Counts, calendar: Calendar): Prediction[] {
  const hours = ascending(counts.keys());
  const questions = HORIZONS.flatMap((horizon) => {
    const lead = horizon * HOUR;
    const targets = new Set(hours.flatMap((at) => [at, at + lead]));
    return [...targets].map((at) => ({ at, horizon, asked: at - lead }));
  }).sort((a, b) => a.asked - b.asked);

  const forecaster = new Forecaster(calendar);
  let shown = 0;
  return questions.map(({ at, horizon, asked }) => {
    for (; shown < hours.length && hours[shown]! <= asked; shown++)
      forecaster.observe(hours[shown]!, counts.get(hours[shown]!)!);
    return { at, horizon, predicted: forecaster.predict(at) };
  });
}

const USUAL_WEEKS = 8;
const WEEK = 7 * 24 * HOUR;

/** The mean of the same local weekday and hour over the eight weeks before, as "popular times" charts show. */
function usualCount(counts: Counts, calendar: Calendar, at: number) {
  const { hour } = calendar(at);
  const found: number[] = [];
  for (let weeks = 1; weeks <= USUAL_WEEKS; weeks++) {
    // The clocks may have changed since.
    const then = [0, -HOUR, HOUR]
      .map((shift) => at - weeks * WEEK + shift)
      .find((candidate) => calendar(candidate).hour === hour);
    const count = then === undefined ? undefined : counts.get(then);
    if (count !== undefined) found.push(count);
  }
  return fadingMean(found, 1);
}

export interface Miss {
  horizon: number;
  error: number;
  usualError: number;
}

/** Absolute errors after a gym's first eight weeks, for each counted hour whose origin was counted too. */
export function misses(
  counts: Counts,
  calendar: Calendar,
  predictions: Prediction[],
): Miss[] {
  const from = (ascending(counts.keys())[0] ?? 0) + USUAL_WEEKS * WEEK;
  return predictions.flatMap(({ at, horizon, predicted }) => {
    const count = counts.get(at);
    if (count === undefined || at < from || !counts.has(at - horizon * HOUR))
      return [];
    const usual = usualCount(counts, calendar, at);
    if (usual === undefined) return [];
    const error = Math.abs(predicted - count);
    return { horizon, error, usualError: Math.abs(usual - count) };
  });
}
