import { HOUR } from "@gym/contract/platform/durations";
import { fadingMean, median } from "./averages";
import { SATURDAY, weekdayLike, type Calendar } from "./calendar";

/** How much of a run of surprises is remembered after an hour: for a few hours, and for about a day. */
const MOOD_MEMORIES = [0.7, 0.95];
/** The scale follows about this many of the latest hours. */
const SCALE_HOURS = 200;
/** As a share of the highest count, so that a spell of stuck counts cannot make later inputs huge. */
const SMALLEST_SCALE = 0.02;
/** Divided by an hour's crowd, how many of a gym's own weeks the chain's shape is worth. Small crowds are mostly chance. */
const BORROWING = 100;
/** A ratio of counts starts as if this many people had already borne out its first guess. */
const STEADYING = 15;
/** How much of a gym's size against the chain is remembered after an hour, and for one hour of the day, after a day. */
const SIZE_MEMORY = 0.99;
const DAY_MEMORY = 0.95;

/** What earlier days say of an hour. */
export interface Expectation {
  at: number;
  hourOfDay: number;
  weekend: boolean;
  /** Whether this hour of the week has been seen before. Until then `usual` is a guess, and teaches nothing. */
  familiar: boolean;
  usual: number;
  /** Other estimates, as differences from `usual`. */
  hints: number[];
  /** The same hour in the whole chain. */
  chain?: Expectation;
}

export interface PastHour extends Expectation {
  count: number;
  /** The count less the usual one. */
  surprise: number;
  /** The typical size of a surprise so far. Inputs are in this unit, so that a gym's size does not matter. */
  scale: number;
  moods: { surprise: number; usual: number }[];
  chain?: PastHour;
}

/** One freak hour must not steer the days after it. */
export const tamed = (surprise: number, scale: number) =>
  Math.max(-2 * scale, Math.min(2 * scale, surprise));

const byHour = <Item>(days: number) =>
  Array.from({ length: days * 24 }, (): Item[] => []);

/** The chain's counts are those of a gym for this many people. */
const CHAIN_CAPACITY = 100;

/** One hour's count for the chain as a whole. */
export function chainCount(
  gyms: { count: number; capacity: number }[],
): number {
  const filled = gyms.reduce((sum, gym) => sum + gym.count / gym.capacity, 0);
  return (CHAIN_CAPACITY * filled) / gyms.length;
}

/** The hourly counts of a gym, or of a whole chain, and what they lead one to expect. */
export class CrowdRecord {
  readonly past: PastHour[] = [];
  highest = 1;
  private readonly pastByTime = new Map<number, PastHour>();
  private readonly countsByWeekHour = byHour<number>(7);
  /** Working days, then weekends. */
  private readonly pastByKindOfDay = byHour<PastHour>(2);
  /** Fading sums of this gym's counts and the chain's in the same hours. */
  private readonly size = { own: 0, chain: 0 };

  constructor(
    private readonly calendar: Calendar,
    private readonly chain?: CrowdRecord,
    private readonly capacity?: number,
  ) {}

  /** No forecast is higher. A gym that has not yet seen a busy hour may still fill up. */
  get most(): number {
    return Math.max(this.highest, this.capacity ?? 0);
  }

  hourAt(at: number): PastHour | undefined {
    return this.pastByTime.get(at);
  }

  /** Hours must come in order, each after the chain's; any may be missing. */
  observe(at: number, count: number): void {
    const expected = this.expect(at);
    const last = this.past.at(-1);
    if (!last) expected.usual = count;
    this.highest = Math.max(this.highest, count);
    const surprise = count - expected.usual;
    const lastScale = last?.scale ?? 1;
    const share = 1 / Math.min(this.past.length + 1, SCALE_HOURS);
    const scale = Math.max(
      SMALLEST_SCALE * this.highest,
      lastScale + (Math.abs(surprise) - lastScale) * share,
    );
    const { weekday, hour, holiday } = this.calendar(at);
    const moods = MOOD_MEMORIES.map((memory, index) => {
      const kept = last ? memory ** ((at - last.at) / HOUR) : 0;
      const mood = last?.moods[index] ?? { surprise: 0, usual: 0 };
      return {
        surprise: mood.surprise * kept + tamed(surprise, scale),
        usual: mood.usual * kept + expected.usual,
      };
    });
    const chain = this.chain?.hourAt(at);
    const past = Object.assign(expected, {
      count,
      surprise,
      scale,
      moods,
      chain,
    });
    this.past.push(past);
    this.pastByTime.set(at, past);
    if (chain) {
      this.size.own = this.size.own * SIZE_MEMORY + count;
      this.size.chain = this.size.chain * SIZE_MEMORY + chain.count;
    }
    if (holiday) return;
    this.countsByWeekHour[weekday * 24 + hour]!.push(count);
    this.pastByKindOfDay[(past.weekend ? 24 : 0) + hour]!.push(past);
  }

  expect(at: number): Expectation {
    const time = this.calendar(at);
    const { hour } = time;
    const weekend = weekdayLike(time) >= SATURDAY;
    const weeksOf = (weekday: number) =>
      this.countsByWeekHour[weekday * 24 + hour]!.slice(-26);
    const daysOf = (weekends: boolean) =>
      this.pastByKindOfDay[(weekends ? 24 : 0) + hour]!.slice(-20);
    const weeks = weeksOf(weekdayLike(time));
    const days = daysOf(weekend);
    const chain = this.chain?.hourAt(at) ?? this.chain?.expect(at);

    // With no such hour on record, the nearest thing stands in.
    const lately =
      fadingMean(
        days.map(({ count }) => count),
        0.8,
      ) ??
      (daysOf(!weekend).at(-1) ?? this.past.at(-1))?.count ??
      0;
    const recentWeeks = fadingMean(weeks, 0.85) ?? lately;
    const own =
      ((fadingMean(weeks, 0.92) ?? lately) +
        (median(weeks.slice(-16)) ?? lately)) /
      2;
    const borrowed = chain?.familiar ? chain.usual * this.sizeAt(days) : lately;
    const worth = BORROWING / (borrowed + 1);
    const usual =
      borrowed + ((own - borrowed) * weeks.length) / (weeks.length + worth);
    const estimates = [
      lately,
      recentWeeks,
      fadingMean(weeks, 0.95),
      time.holiday ? fadingMean(weeksOf(time.weekday), 0.85) : usual,
      borrowed,
    ];
    const hints = [
      ...estimates.map((estimate = usual) => estimate - usual),
      fadingMean(
        days.map((day) => tamed(day.surprise, day.scale)),
        0.8,
      ) ?? 0,
      usual / 10,
    ];
    const familiar =
      weeks.length > 0 || Boolean(chain?.familiar && days.length > 0);
    return { at, hourOfDay: hour, weekend, familiar, usual, hints, chain };
  }

  /** This gym's count for each of the chain's at one hour of the day. Its ratio over all hours steadies it. */
  private sizeAt(days: PastHour[]): number {
    const overall =
      (this.size.own + STEADYING) /
      (this.size.chain +
        (STEADYING * CHAIN_CAPACITY) / (this.capacity ?? CHAIN_CAPACITY));
    let [own, chain] = [0, 0];
    for (const day of days) {
      if (!day.chain) continue;
      own = own * DAY_MEMORY + day.count;
      chain = chain * DAY_MEMORY + day.chain.count;
    }
    return (own + STEADYING) / (chain + STEADYING / overall);
  }
}
