import type { Language } from "@gym/contract/platform/language";
import type { MealItem } from "@gym/contract/habits/meals/meal";

export interface Recogniser {
  /** No items when it is unsure. It rejects when it is broken or busy, or once `signal` aborts. */
  recognise(
    jpeg: Buffer,
    language: Language,
    signal: AbortSignal,
  ): Promise<MealItem[]>;
  stop?(): Promise<void>;
}
