import { DAY, HOUR } from "@gym/contract/platform/durations";
import { fadingMean } from "./averages";
import {
  tamed,
  type CrowdRecord,
  type Expectation,
  type PastHour,
} from "./crowdRecord";
import { Regression } from "./regression";

/** Hours ahead that have a model of their own. Any other uses the next longer one. */
const LEADS = [1, 2, 3, 6, 12, 24];
/** Further from the last count than this, the forecast is the usual crowd. */
const LONGEST_LEAD = 48;
/** A single hour of the day has few examples, so its weights are held closer to zero. */
const OVERALL_VARIANCE = 0.02;
const HOURLY_VARIANCE = 0.002;
/** Until shown otherwise, each extra booking adds this much to its hour's mean count. */
const BOOKING_WEIGHT = 0.6;

/** By the start of each hour, how many hours before it each person booked. */
export type Bookings = Map<number, number[]>;

/** The latest surprises, carried over to an hour whose usual count is `usual`. */
const carriedOver = (
  { surprise, scale, moods, ...origin }: PastHour,
  usual: number,
) => [
  (surprise * usual) / (origin.usual + scale),
  ...moods.map((mood) => (mood.surprise / (mood.usual + scale)) * usual),
];

/** What may explain how `target` will differ from usual, as seen from the hour `origin`. */
function inputsFor(target: Expectation, origin: PastHour, before?: PastHour) {
  const { surprise, scale } = origin;
  const own = carriedOver(origin, target.usual);
  const inChain = origin.chain ? carriedOver(origin.chain, target.usual) : own;
  return [
    (surprise * (target.usual + scale)) / (origin.usual + scale),
    surprise,
    tamed(surprise, scale),
    before?.surprise ?? surprise,
    ...own.slice(1),
    ...[own[1]!, ...inChain].map((input) => (target.weekend ? input : 0)),
    ...inChain,
    ...target.hints,
    ...origin.hints,
    scale,
  ];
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

  /** Until shown otherwise, bookings count, and a surprise is taken to fade with the lead. */
  private regressions(hourOfDay: number, inputs: number[]) {
    return [
      (this.overall ??= new Regression(
        inputs.map((_, index) => [BOOKING_WEIGHT, 0.6 / this.lead][index] ?? 0),
        OVERALL_VARIANCE,
      )),
      (this.hourly[hourOfDay] ??= new Regression(
        inputs.map(() => 0),
        HOURLY_VARIANCE,
      )),
    ] as const;
  }
}

/** Forecasts one gym's hourly mean count: the usual crowd for the hour, plus a learned correction. */
export class Forecaster {
  private readonly corrections = LEADS.map((lead) => new Correction(lead));

  constructor(
    private readonly record: CrowdRecord,
    private readonly bookings: Bookings = new Map(),
  ) {}

  /** The count expected in the hour that starts at `at`, which is later than any in the record. */
  predict(at: number): number {
    const target = this.record.expect(at);
    const origin = this.record.past.at(-1);
    if (!origin || at - origin.at > LONGEST_LEAD * HOUR)
      return this.plausible(target.usual);
    const correction = this.caughtUp((at - origin.at) / HOUR);
    const change = correction.predict(
      target.hourOfDay,
      this.inputs(target, origin),
    );
    return this.plausible(target.usual + change * origin.scale);
  }

  private plausible(count: number): number {
    return Math.max(0, Math.min(count, this.record.most));
  }

  private inputs(target: Expectation, origin: PastHour) {
    return [
      this.extraBookings(target.at, (target.at - origin.at) / HOUR - 1),
      ...inputsFor(target, origin, this.record.hourAt(origin.at - HOUR)),
    ].map((input) => input / origin.scale);
  }

  /** How many more people had booked this far ahead than for the same hour of the last seven days. */
  private extraBookings(at: number, hoursAhead: number): number {
    if (this.bookings.size === 0) return 0;
    const booked = (hour: number) =>
      this.bookings.get(hour)?.filter((notice) => notice >= hoursAhead)
        .length ?? 0;
    const before = [1, 2, 3, 4, 5, 6, 7]
      .map((days) => at - days * DAY)
      .filter((hour) => this.record.hourAt(hour));
    return booked(at) - (fadingMean(before.map(booked), 1) ?? booked(at));
  }

  /** A lead's model learns only when it is asked for. */
  private caughtUp(lead: number): Correction {
    const correction =
      this.corrections.find((one) => one.lead >= lead) ??
      this.corrections.at(-1)!;
    const { past } = this.record;
    for (const target of past.slice(correction.hoursLearned)) {
      const origin = this.record.hourAt(target.at - correction.lead * HOUR);
      if (!origin?.familiar || !target.familiar) continue;
      correction.learn(
        target.hourOfDay,
        this.inputs(target, origin),
        target.surprise / origin.scale,
      );
    }
    correction.hoursLearned = past.length;
    return correction;
  }
}
