import { HOUR } from "@gym/contract/platform/durations";
import { fadingMean, median } from "./averages";
import { SATURDAY, weekdayLike, type Calendar } from "./calendar";
import { Regression } from "./regression";

/** Hours ahead that have a model of their own. Any other uses the next longer one. */
const LEADS = [1, 2, 3, 6, 12, 24];
/** Further from the last count than this, the forecast is the usual crowd. */
const LONGEST_LEAD = 48;
/** How much of a run of surprises is remembered after an hour: for a few hours, and for about a day. */
const MOOD_MEMORIES = [0.7, 0.95];
/** A single hour of the day has few examples, so its weights are held closer to zero. */
const OVERALL_VARIANCE = 0.02;
const HOURLY_VARIANCE = 0.002;
/** The scale follows about this many of the latest hours. */
const SCALE_HOURS = 200;
/** As a share of the highest count, so that a spell of stuck counts cannot make later inputs huge. */
const SMALLEST_SCALE = 0.02;

/** What earlier days say of an hour. */
interface Expectation {
  hourOfDay: number;
  weekend: boolean;
  /** Whether this hour of the week has been seen before. Until then `usual` is a guess, and teaches nothing. */
  familiar: boolean;
  usual: number;
  /** Other estimates, as differences from `usual`. */
  hints: number[];
}

interface PastHour extends Expectation {
  at: number;
  count: number;
  /** The count less the usual one. */
  surprise: number;
  /** The typical size of a surprise so far. Inputs are in this unit, so that a gym's size does not matter. */
  scale: number;
  moods: { surprise: number; usual: number }[];
}

/** One freak hour must not steer the days after it. */
const tamed = (surprise: number, scale: number) =>
  Math.max(-2 * scale, Math.min(2 * scale, surprise));

const byHour = <Item>(days: number) =>
  Array.from({ length: days * 24 }, (): Item[] => []);

/** What may explain how `target` will differ from usual, as seen from the hour `origin`. */
function inputsFor(target: Expectation, origin: PastHour, before?: PastHour) {
  const { surprise, scale } = origin;
  const moods = origin.moods.map(
    (mood) => (mood.surprise / (mood.usual + scale)) * target.usual,
  );
  return [
    (surprise * (target.usual + scale)) / (origin.usual + scale),
    surprise,
    tamed(surprise, scale),
    before?.surprise ?? surprise,
    ...moods,
    target.weekend ? moods[0]! : 0,
    ...target.hints,
    ...origin.hints,
    scale,
  ].map((input) => input / scale);
}

/** One lead's correction: a regression for all hours, and one for each hour of the day on what that leaves. */
class Correction {
  hoursLearned = 0;
  private overall?: Regression;
  private readonly hourly: Regression[] = [];

  constructor(readonly lead: number) {}

  predict(hourOfDay: number, inputs: number[]): number {
    const [overall, hourly] = this.regressions(hourOfDay, inputs);
    return overall.predict(inputs) + hourly.predict(inputs);
  }

  learn(hourOfDay: number, inputs: number[], target: number): void {
    const [overall, hourly] = this.regressions(hourOfDay, inputs);
    hourly.learn(inputs, target - overall.predict(inputs));
    overall.learn(inputs, target);
  }

  /** Until shown otherwise, a surprise is taken to fade with the lead. */
  private regressions(hourOfDay: number, inputs: number[]) {
    return [
      (this.overall ??= new Regression(
        inputs.map((_, index) => (index === 0 ? 0.6 / this.lead : 0)),
        OVERALL_VARIANCE,
      )),
      (this.hourly[hourOfDay] ??= new Regression(
        inputs.map(() => 0),
        HOURLY_VARIANCE,
      )),
    ] as const;
  }
}

/** Forecasts one gym's hourly mean count from its own past: the usual crowd for the hour, plus a learned correction. */
export class Forecaster {
  private readonly past: PastHour[] = [];
  private readonly pastByTime = new Map<number, PastHour>();
  private readonly countsByWeekHour = byHour<number>(7);
  /** Working days, then weekends. */
  private readonly pastByKindOfDay = byHour<PastHour>(2);
  private readonly corrections = LEADS.map((lead) => new Correction(lead));
  private highest = 1;

  constructor(private readonly calendar: Calendar) {}

  /** Hours must come in order; any may be missing. */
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
    const past = Object.assign(expected, { at, count, surprise, scale, moods });
    this.past.push(past);
    this.pastByTime.set(at, past);
    if (holiday) return;
    this.countsByWeekHour[weekday * 24 + hour]!.push(count);
    this.pastByKindOfDay[(past.weekend ? 24 : 0) + hour]!.push(past);
  }

  /** The count expected in the hour that starts at `at`, which is later than any observed. */
  predict(at: number): number {
    const target = this.expect(at);
    const origin = this.past.at(-1);
    if (!origin || at - origin.at > LONGEST_LEAD * HOUR) return target.usual;
    const correction = this.caughtUp((at - origin.at) / HOUR);
    const change = correction.predict(
      target.hourOfDay,
      this.inputs(target, origin),
    );
    const count = target.usual + change * origin.scale;
    return Math.max(0, Math.min(count, this.highest));
  }

  private expect(at: number): Expectation {
    const time = this.calendar(at);
    const { hour } = time;
    const weekend = weekdayLike(time) >= SATURDAY;
    const weeksOf = (weekday: number) =>
      this.countsByWeekHour[weekday * 24 + hour]!.slice(-26);
    const daysOf = (weekends: boolean) =>
      this.pastByKindOfDay[(weekends ? 24 : 0) + hour]!.slice(-10);
    const weeks = weeksOf(weekdayLike(time));
    const days = daysOf(weekend);

    // With no such hour on record, the nearest thing stands in.
    const lately =
      fadingMean(
        days.map(({ count }) => count),
        0.8,
      ) ??
      (daysOf(!weekend).at(-1) ?? this.past.at(-1))?.count ??
      0;
    const recentWeeks = fadingMean(weeks, 0.85) ?? lately;
    const usual = (recentWeeks + (median(weeks.slice(-10)) ?? lately)) / 2;
    const estimates = [
      lately,
      recentWeeks,
      fadingMean(weeks, 0.95),
      time.holiday ? fadingMean(weeksOf(time.weekday), 0.85) : usual,
    ];
    const hints = [
      ...estimates.map((estimate = usual) => estimate - usual),
      fadingMean(
        days.map((day) => tamed(day.surprise, day.scale)),
        0.8,
      ) ?? 0,
      usual / 10,
    ];
    return {
      hourOfDay: hour,
      weekend,
      familiar: weeks.length > 0,
      usual,
      hints,
    };
  }

  private inputs(target: Expectation, origin: PastHour): number[] {
    return inputsFor(target, origin, this.pastByTime.get(origin.at - HOUR));
  }

  /** A lead's model learns only when it is asked for. */
  private caughtUp(lead: number): Correction {
    const correction =
      this.corrections.find((one) => one.lead >= lead) ??
      this.corrections.at(-1)!;
    for (const target of this.past.slice(correction.hoursLearned)) {
      const origin = this.pastByTime.get(target.at - correction.lead * HOUR);
      if (!origin?.familiar || !target.familiar) continue;
      const inputs = this.inputs(target, origin);
      correction.learn(
        target.hourOfDay,
        inputs,
        target.surprise / origin.scale,
      );
    }
    correction.hoursLearned = this.past.length;
    return correction;
  }
}
