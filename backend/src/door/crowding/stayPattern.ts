import { LONGEST_VISIT } from "@gym/contract/door/entry/visit";
import { HOUR, MINUTE } from "@gym/contract/platform/durations";

/** Lengths are counted in steps of this. */
export const STEP = 2 * MINUTE;
export const STEPS = LONGEST_VISIT / STEP;
/** A visit this short was a second try at the door, and teaches nothing. */
export const SHORTEST_STAY = 2 * STEP;

/** A gym's own figures have replaced the chain's by this many visits. */
const ENOUGH_VISITS = 100;
/** Older visits fade once a gym has this many. */
const VISITS_REMEMBERED = 1500;
/** With fewer of both, a chain knows too little to doubt any open visit. */
const FEWEST_TO_DOUBT = { scanned: 20, visits: 300 };
/** Stands in for the stays of a chain that has seen few scanned out. */
const ASSUMED_STAY = 50 * MINUTE;

/** Visits that have ended, counted by the step in which they did. */
export interface Tally {
  scanned: number[];
  /** Ended by "I've left", another entry, staff or the four hours, so some time after the member left. */
  unscanned: number[];
  /** Each visit paired with each of its member's last few, by which of the two were not scanned out. */
  pairs: { all: number; later: number; earlier: number; both: number };
}

/** A member's last few visits before this one. */
export interface Habit {
  visits: number;
  missed: number;
}

export interface StayPattern {
  missedShare: number;
  /** At the start of each step, the share of stays that are longer. */
  staying: number[];
  /** The same for how long visits stay open when they are not scanned out. */
  leftOpen: number[];
  /** From 0 to 1, how strongly the same members miss their exits again and again. */
  habitStrength: number;
}

const sum = (values: number[]) => values.reduce((a, b) => a + b, 0);
const visitsIn = (tally: Tally) => sum(tally.scanned) + sum(tally.unscanned);
const bySteps = (value: (step: number) => number) =>
  Array.from({ length: STEPS + 1 }, (_, step) => value(step));

export const emptyTally = (): Tally => ({
  scanned: new Array<number>(STEPS).fill(0),
  unscanned: new Array<number>(STEPS).fill(0),
  pairs: { all: 0, later: 0, earlier: 0, both: 0 },
});

/** Of visits with these lengths, some of which were left open for their four hours. */
export function tallyOf(visits: { stay: number; scansOut: boolean }[]): Tally {
  const tally = emptyTally();
  for (const { stay, scansOut } of visits)
    if (scansOut) tally.scanned[Math.floor(stay / STEP)]!++;
    else tally.unscanned[STEPS - 1]!++;
  return tally;
}

function added(old: Tally, fresh: Tally, kept = 1): Tally {
  const add = (before: number, more: number) =>
    Math.round((before * kept + more) * 1000) / 1000;
  const steps = (kind: "scanned" | "unscanned") =>
    old[kind].map((before, step) => add(before, fresh[kind][step]!));
  const pairs = (kind: keyof Tally["pairs"]) =>
    add(old.pairs[kind], fresh.pairs[kind]);
  return {
    scanned: steps("scanned"),
    unscanned: steps("unscanned"),
    pairs: {
      all: pairs("all"),
      later: pairs("later"),
      earlier: pairs("earlier"),
      both: pairs("both"),
    },
  };
}

export function withFresh(old: Tally, fresh: Tally): Tally {
  const room = Math.max(0, VISITS_REMEMBERED - visitsIn(fresh));
  return added(old, fresh, Math.min(1, room / (visitsIn(old) || 1)));
}

const blend = (own: number, seen: number, wider: number) =>
  seen >= ENOUGH_VISITS ? own : wider + ((own - wider) * seen) / ENOUGH_VISITS;

function sharesLonger(ended: number[], wider: number[]): number[] {
  const all = sum(ended);
  let longer = all;
  return bySteps((step) => {
    const own = Math.max(0, longer) / (all || 1);
    longer -= ended[step] ?? 0;
    return blend(own, all, wider[step]!);
  });
}

/** What is known of a gym, or of a chain, with `wider` filling in while it has few visits. */
export function patternOf(tally: Tally, wider: StayPattern): StayPattern {
  if (wider === EVERYONE_SCANS) return wider;
  const visits = visitsIn(tally);
  const missedShare = sum(tally.unscanned) / (visits || 1);
  return {
    missedShare: blend(missedShare, visits, wider.missedShare),
    staying: sharesLonger(tally.scanned, wider.staying),
    leftOpen: sharesLonger(tally.unscanned, wider.leftOpen),
    habitStrength: wider.habitStrength,
  };
}

export const EVERYONE_SCANS: StayPattern = {
  missedShare: 0,
  staying: bySteps((step) =>
    step * STEP <= SHORTEST_STAY
      ? 1
      : 1 / (1 + ((step * STEP) / ASSUMED_STAY) ** 4),
  ),
  leftOpen: bySteps(() => 1),
  habitStrength: 0,
};

/** The correlation between two of a member's exits. It is taken within each gym, since gyms differ too. */
function habitStrength(tallies: Tally[]): number {
  let [together, spread] = [0, 0];
  for (const { all, later, earlier, both } of tallies.map((one) => one.pairs)) {
    if (all === 0) continue;
    together += both - (later * earlier) / all;
    spread += later * (1 - later / all);
  }
  return Math.max(0, Math.min(0.9, together / (spread + ENOUGH_VISITS)));
}

export function chainPattern(tallies: Tally[]): StayPattern {
  const all = tallies.reduce((total, one) => added(total, one), emptyTally());
  const [scanned, visits] = [sum(all.scanned), visitsIn(all)];
  if (scanned < FEWEST_TO_DOUBT.scanned && visits < FEWEST_TO_DOUBT.visits)
    return EVERYONE_SCANS;
  return patternOf(all, {
    ...EVERYONE_SCANS,
    missedShare: 1 - scanned / visits,
    habitStrength: habitStrength(tallies),
  });
}

function shareAt(shares: number[], age: number): number {
  const step = Math.min(STEPS - 1, Math.floor(age / STEP));
  const from = shares[step]!;
  return from + (shares[step + 1]! - from) * (age / STEP - step);
}

/** The gym's share of missed exits, moved toward the member's own as far as habits have proved to hold. */
function chanceOfMissing(pattern: StayPattern, habit?: Habit): number {
  const { missedShare, habitStrength: strength } = pattern;
  if (!habit) return missedShare;
  return (
    (strength * habit.missed + (1 - strength) * missedShare) /
    (strength * habit.visits + (1 - strength))
  );
}

/** Of visits that are still open at this age, the share whose member is still there. */
export function chanceInside(
  pattern: StayPattern,
  age: number,
  habit?: Habit,
): number {
  if (pattern.missedShare === 0 || age <= SHORTEST_STAY) return 1;
  const staying = shareAt(pattern.staying, age);
  if (staying <= 0) return 0;
  const goneButOpen = Math.max(0, shareAt(pattern.leftOpen, age) - staying);
  return staying / (staying + chanceOfMissing(pattern, habit) * goneButOpen);
}

export type VisitSpan = [
  entryAt: number,
  exitAt: number,
  visits: number,
  missed: number,
];

const SAMPLE_EVERY = 3 * MINUTE;

/** The mean of the live count over the hour from `start`. */
export function meanCount(
  spans: VisitSpan[],
  pattern: StayPattern,
  start: number,
) {
  let total = 0;
  for (const [entryAt, exitAt, visits, missed] of spans) {
    const end = Math.min(exitAt, entryAt + LONGEST_VISIT, start + HOUR);
    for (let at = Math.max(entryAt, start); at < end; at += SAMPLE_EVERY) {
      const length = Math.min(SAMPLE_EVERY, end - at);
      const age = at + length / 2 - entryAt;
      total += length * chanceInside(pattern, age, { visits, missed });
    }
  }
  return total / HOUR;
}
