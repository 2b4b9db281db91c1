import type { MealItem } from "./meal";

export const MACROS = ["proteinG", "fatG", "carbG"] as const;
export type Macro = (typeof MACROS)[number];

const KCAL_PER_GRAM = { proteinG: 4, fatG: 9, carbG: 4 };

const sumOf = (items: MealItem[], figure: Macro | "kcal"): number =>
  items.reduce((sum, item) => sum + item[figure], 0);

export const totalKcalOf = (items: MealItem[]): number =>
  Math.round(sumOf(items, "kcal"));

/** Whole percentages of the three macros' summed kcal, adding up to 100. Null when there is nothing to share. */
export function macroShares(items: MealItem[]): Record<Macro, number> | null {
  const energyOf = (macro: Macro) => sumOf(items, macro) * KCAL_PER_GRAM[macro];
  const whole = MACROS.reduce((sum, macro) => sum + energyOf(macro), 0);
  if (whole === 0) return null;

  const exact = (macro: Macro) => (energyOf(macro) / whole) * 100;
  const shares = {
    proteinG: Math.floor(exact("proteinG")),
    fatG: Math.floor(exact("fatG")),
    carbG: Math.floor(exact("carbG")),
  };
  // The points lost in rounding down go to the largest remainders.
  const lost = 100 - shares.proteinG - shares.fatG - shares.carbG;
  const byRemainder = [...MACROS].sort(
    (a, b) => (exact(b) % 1) - (exact(a) % 1),
  );
  for (const macro of byRemainder.slice(0, lost)) shares[macro] += 1;
  return shares;
}

const toTenth = (value: number) => Math.round(value * 10) / 10;

/** The same food in another amount. `item` must weigh something. */
export function portionOf(item: MealItem, grams: number): MealItem {
  const factor = grams / item.grams;
  return {
    name: item.name,
    grams,
    kcal: Math.round(item.kcal * factor),
    proteinG: toTenth(item.proteinG * factor),
    fatG: toTenth(item.fatG * factor),
    carbG: toTenth(item.carbG * factor),
  };
}
