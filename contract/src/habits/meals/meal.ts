import { z } from "zod";
import {
  calendarDate,
  id,
  instant,
  optionalText,
  text,
} from "../../platform/fields";
import { says } from "../../platform/fieldMessages";
import { defineLogRoutes } from "../logs/logRoutes";

export const MOST_MEAL_ITEMS = 50;

export const foodName = text(140);
export const grams = z.number().min(0).max(5000);
export const kcal = z.number().min(0).max(10_000);

export const mealItemSchema = z.object({
  name: foodName,
  grams,
  kcal,
  proteinG: grams.default(0),
  fatG: grams.default(0),
  carbG: grams.default(0),
});
export type MealItem = z.infer<typeof mealItemSchema>;

/** Leaves room for a label's rounding. An item of 0 g is one that was not weighed. */
export const macrosFitWeight = z.refine<MealItem>(
  (item) =>
    item.grams === 0 ||
    item.proteinG + item.fatG + item.carbG <= item.grams * 1.02 + 1,
  {
    path: ["grams"],
    ...says({
      en: "Protein, fat and carbs add up to more than this weight.",
      ja: "たんぱく質・脂質・炭水化物の合計が、この重さを超えています。",
    }),
  },
);

const fields = {
  eatenAt: instant,
  date: calendarDate.optional(),
  photoRef: optionalText(200).nullable().default(null),
  items: z
    .array(mealItemSchema.check(macrosFitWeight))
    .min(1)
    .max(MOST_MEAL_ITEMS),
};

/** The server adds up `totalKcal` from the items, whatever was sent. */
const mealSchema = z.object({
  id,
  ...fields,
  date: calendarDate,
  items: z.array(mealItemSchema),
  totalKcal: z.int(),
});
export type Meal = z.infer<typeof mealSchema>;
export type SentMeal = Omit<Meal, "date" | "totalKcal"> & { date?: string };

export const mealRoutes = defineLogRoutes("/meals", "meal", fields, mealSchema);
