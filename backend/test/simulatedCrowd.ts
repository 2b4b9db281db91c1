import { HOUR, MINUTE } from "@gym/contract/platform/durations";

/** Repeatable numbers from 0 up to 1, and draws made from them. */
export function seededChance(seed: number) {
  const next = () =>
    (seed = (Math.imul(seed, 1_664_525) + 1_013_904_223) >>> 0) / 2 ** 32;
  const normal = () =>
    Math.sqrt(-2 * Math.log(1 - next())) * Math.cos(2 * Math.PI * next());
  return {
    next,
    /** A factor whose mean is 1, and whose logarithm has this standard deviation. */
    factor: (spread: number) => Math.exp(spread * normal() - spread ** 2 / 2),
    poisson(mean: number) {
      let count = 0;
      for (let left = next(); left > Math.exp(-mean); left *= next()) count++;
      return count;
    },
  };
}

export const CAPACITY = 20;
const TOKYO = 9 * HOUR;

export const hourInTokyo = (at: number) => ((at + TOKYO) / HOUR) % 24;
export const isWaking = (at: number) =>
  hourInTokyo(at) >= 7 && hourInTokyo(at) < 23;

/** The people that a gym for 20 holds on average: about 8 in waking hours, and 15 at a weekday's peak. */
export function usualPeople(at: number, hoursLater = 0): number {
  const peak = (hour: number, width: number, people: number) =>
    people * Math.exp(-(((hourInTokyo(at) - hour - hoursLater) / width) ** 2));
  return new Date(at + TOKYO).getUTCDay() % 6 === 0
    ? 1.5 + peak(11, 3, 10) + peak(17, 3, 8)
    : 1.5 + peak(7.5, 1.5, 6) + peak(12.5, 2.2, 5) + peak(19, 2.8, 13.5);
}

/** Stays vary around their mean: nine in ten lie between 0.55 and 1.65 times it. */
export const STAY_SPREAD = 0.33;
export const stayOf = (minutes: number, factor: number) =>
  Math.min(200, Math.max(5, Math.round(minutes * factor))) * MINUTE;
