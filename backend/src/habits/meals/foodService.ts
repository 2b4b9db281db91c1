import type { Language } from "@gym/contract/platform/language";
import type { Food } from "@gym/contract/habits/meals/foods";
import type { MealItem } from "@gym/contract/habits/meals/meal";
import { readFoodTable, searchable, type TableFood } from "./foodTable";

const itemOf = (food: TableFood, language: Language): MealItem => {
  const { names, grams, kcal, proteinG, fatG, carbG } = food;
  return { name: names[language], grams, kcal, proteinG, fatG, carbG };
};

// Japanese has no spaces, so it matches anywhere; "rice" must not find "licorice".
const needleFor = (word: string) =>
  /^[a-z0-9]/.test(word) ? ` ${word}` : word;

/** The food table, read into memory on first use. */
export class FoodService {
  private table?: Promise<TableFood[]>;

  async search(
    typed: string,
    language: Language,
    limit: number,
  ): Promise<Food[]> {
    const needles = searchable(typed).split(" ").filter(Boolean).map(needleFor);
    const [first] = needles;
    if (!first) return [];
    const rank = ({ source, words }: TableFood) =>
      (source === "usda" ? 2 : 0) + (words.startsWith(first) ? 0 : 1);
    return (await this.foods())
      .filter(({ words }) => needles.every((needle) => words.includes(needle)))
      .sort((a, b) => rank(a) - rank(b))
      .slice(0, limit)
      .map((food) => ({ ...itemOf(food, language), source: food.source }));
  }

  /** The dishes with exactly these English names. */
  async usualPortions(
    dishes: string[],
    language: Language,
  ): Promise<MealItem[]> {
    const foods = await this.foods();
    return dishes
      .flatMap((dish) => foods.find(({ names }) => names.en === dish) ?? [])
      .map((food) => itemOf(food, language));
  }

  private foods(): Promise<TableFood[]> {
    return (this.table ??= readFoodTable());
  }
}
