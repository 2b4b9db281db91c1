import type { Language } from "@gym/contract/platform/language";
import type { Food } from "@gym/contract/habits/meals/foods";
import { holdsAll, searchWords } from "@gym/contract/platform/searchText";
import { itemOf, readFoodTable, type TableFood } from "./foodTable";

/** Lower is better. Our dishes come before USDA's, unless "rice" would find "licorice". */
function rankOf({ source, words }: TableFood, typed: string): number {
  const behind = source === "usda" ? 4 : 0;
  if (words[0] === typed) return behind;
  if (words.includes(typed)) return behind + 1;
  if (words.some((word) => word.startsWith(typed))) return behind + 2;
  // Japanese has no spaces, so there a match inside a word is an ordinary one.
  return behind + (/^[a-z]/.test(typed) ? 8 : 3);
}

/** The food table, read into memory on first use. */
export class FoodService {
  private table?: Promise<TableFood[]>;

  async search(
    typed: string,
    language: Language,
    limit: number,
  ): Promise<Food[]> {
    const wanted = searchWords(typed);
    const [first] = wanted;
    if (!first) return [];
    return (await (this.table ??= readFoodTable()))
      .filter(({ words }) => holdsAll(words, wanted))
      .map((food) => ({ food, rank: rankOf(food, first) }))
      .sort((a, b) => a.rank - b.rank)
      .slice(0, limit)
      .map(({ food }) => ({ ...itemOf(food, language), source: food.source }));
  }
}
