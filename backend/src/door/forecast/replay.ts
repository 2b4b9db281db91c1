import { HOUR } from "@gym/contract/platform/durations";
import { fadingMean } from "./averages";
import type { Calendar } from "./calendar";
import { chainCount, CrowdRecord } from "./crowdRecord";
import { Forecaster, type Bookings } from "./forecaster";

export const HORIZONS = [1, 3, 24];

/** One gym's mean counts, by the instant at which each hour starts. */
export type Counts = Map<number, number>;

export interface Prediction {
  at: number;
  horizon: number;
  predicted: number;
}

const ascending = (times: Iterable<number>) => [...times].sort((a, b) => a - b);

export interface ReplayedGym {
  counts: Counts;
  /** Without one, the highest count so far stands in. */
  capacity?: number;
  bookings?: Bookings;
}

/**
 * For each gym of a chain, predicts every hour that has a count or lies a horizon after one.
 * An hour is shown, at any gym, only once every prediction that must not see it has been made.
 */
export function replay(
  gyms: ReplayedGym[],
  calendar: Calendar,
): Prediction[][] {
  const chain = new CrowdRecord(calendar);
  const runs = gyms.map((gym) => {
    const record = new CrowdRecord(calendar, chain, gym.capacity);
    const forecaster = new Forecaster(record, gym.bookings);
    return { ...gym, record, forecaster, predictions: [] as Prediction[] };
  });
  const hours = gyms.flatMap(({ counts }) => [...counts.keys()]);
  const moments = new Set(
    [0, ...HORIZONS].flatMap((horizon) =>
      hours.map((at) => at - horizon * HOUR),
    ),
  );
  for (const now of ascending(moments)) {
    const counted = runs.flatMap(({ counts, record, capacity }) => {
      const count = counts.get(now);
      return count === undefined
        ? []
        : {
            record,
            count,
            capacity: capacity ?? Math.max(record.highest, count),
          };
    });
    if (counted.length > 0) chain.observe(now, chainCount(counted));
    for (const { record, count } of counted) record.observe(now, count);
    for (const { counts, forecaster, predictions } of runs)
      for (const horizon of HORIZONS) {
        const at = now + horizon * HOUR;
        if (counts.has(now) || counts.has(at))
          predictions.push({ at, horizon, predicted: forecaster.predict(at) });
      }
  }
  return runs.map(({ predictions }) => predictions);
}

const USUAL_WEEKS = 8;
const WEEK = 7 * 24 * HOUR;

/** The mean of the same local weekday and hour over the eight weeks before, as "popular times" charts show. */
export function usualCount(counts: Counts, calendar: Calendar, at: number) {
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
