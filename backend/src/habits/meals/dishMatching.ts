import type { TableFood } from "./foodTable";
import { NOT_MEALS } from "./notMeals";

/** The model's own factor from nearness to log-odds. */
const SHARPNESS = 112.7;
/** The share of the likelihood that a dish's family needs before the dish is named. */
const SURE_SHARE = 0.5;
/** A photo that is no nearer than this to its best dish shows something that the table lacks. */
const LEAST_NEARNESS = 0.1;
const LEAST_OFFERED_SHARE = 0.002;
const MOST_OFFERED = 4;

export interface DishMatch {
  /** Missing when it is unsure. */
  dish?: TableFood;
  /** The next likeliest. None when the photo shows no food. */
  others: TableFood[];
}

/** "Ramen, miso" and "Ramen, salt" look alike, so they do not count against each other. */
const familyOf = ({ names }: TableFood) => names.en.split(",")[0];

const sum = (values: number[]) => values.reduce((a, b) => a + b, 0);

/** Which dish a photo shows, from how near its vector lies to each phrase's. */
export function matchDish(
  photo: Float32Array,
  dishes: TableFood[],
  phrases: Map<string, Float32Array>,
): DishMatch {
  const nearnessOf = (phrase: string) =>
    phrases.get(phrase)!.reduce((dot, x, i) => dot + x * photo[i]!, 0);
  const oddsOf = (nearness: number) => Math.exp(SHARPNESS * nearness);
  const ranked = dishes
    .filter(({ seenAs }) => seenAs.length > 0)
    .map((dish) => ({
      dish,
      odds: oddsOf(Math.max(...dish.seenAs.map(nearnessOf))),
    }))
    .sort((a, b) => b.odds - a.odds);
  const noMeal = NOT_MEALS.map(nearnessOf).map(oddsOf);
  const [best] = ranked;
  if (!best || Math.max(oddsOf(LEAST_NEARNESS), ...noMeal) > best.odds)
    return { others: [] };

  const total = sum(noMeal) + sum(ranked.map(({ odds }) => odds));
  const family = ranked.filter(
    ({ dish }) => familyOf(dish) === familyOf(best.dish),
  );
  const isSure = sum(family.map(({ odds }) => odds)) / total >= SURE_SHARE;
  return {
    dish: isSure ? best.dish : undefined,
    others: ranked
      .slice(isSure ? 1 : 0)
      .filter(({ odds }) => odds / total >= LEAST_OFFERED_SHARE)
      .slice(0, MOST_OFFERED)
      .map(({ dish }) => dish),
  };
}
