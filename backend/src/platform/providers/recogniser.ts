import type { Language } from "@gym/contract/platform/language";
import type { MealItem } from "@gym/contract/habits/meals/meal";

export interface Reading {
  /** None when it is unsure. */
  items: MealItem[];
  /** The next likeliest dishes. */
  alternatives?: MealItem[];
}

export interface Recogniser {
  /** It rejects when it is broken or busy, or once `signal` aborts. */
  recognise(
    jpeg: Buffer,
    language: Language,
    signal: AbortSignal,
  ): Promise<Reading>;
  stop?(): void;
}
