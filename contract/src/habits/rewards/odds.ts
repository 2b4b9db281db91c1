export interface Outcome {
  isPrize: boolean;
  stock: number;
  weight: number;
}

const liveWeight = ({ isPrize, stock, weight }: Outcome): number =>
  isPrize && stock <= 0 ? 0 : weight;

export const totalWeight = (outcomes: Outcome[]): number =>
  outcomes.reduce((sum, outcome) => sum + liveWeight(outcome), 0);

export function withChances<Item extends Outcome>(
  outcomes: Item[],
): (Item & { chance: number })[] {
  const total = totalWeight(outcomes);
  return outcomes.map((outcome) => ({
    ...outcome,
    chance: total && liveWeight(outcome) / total,
  }));
}

/** `randomBelow(n)` gives a whole number from 0 to n − 1. Nothing is picked when nothing has weight. */
export function pickOutcome<Item extends Outcome>(
  outcomes: Item[],
  randomBelow: (limit: number) => number,
): Item | undefined {
  const total = totalWeight(outcomes);
  if (total === 0) return undefined;
  let left = randomBelow(total);
  return outcomes.find((outcome) => (left -= liveWeight(outcome)) < 0);
}
