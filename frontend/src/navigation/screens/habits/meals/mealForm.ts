import {
  optionalTypedNumber,
  typedNumber,
} from "@gym/contract/habits/logs/typedNumber";
import {
  foodName,
  grams,
  kcal,
  macrosFitWeight,
  type MealItem,
} from "@gym/contract/habits/meals/meal";
import type { UseFormReturn } from "react-hook-form";
import { z } from "zod";
import { pastDay } from "../logs/pastDay";

const gramsOrNone = optionalTypedNumber(grams).transform((value) => value ?? 0);

export const mealFormSchema = z.object({
  date: pastDay,
  time: z.iso.time({ precision: -1 }),
  items: z.array(
    z
      .object({
        name: foodName,
        grams: gramsOrNone,
        kcal: typedNumber(kcal),
        proteinG: gramsOrNone,
        fatG: gramsOrNone,
        carbG: gramsOrNone,
      })
      .check(macrosFitWeight),
  ),
});

type Typed = z.input<typeof mealFormSchema>;
export type TypedItem = Typed["items"][number];
export type MealFormState = UseFormReturn<
  Typed,
  unknown,
  z.output<typeof mealFormSchema>
>;

/** An item as its fields' text; with none, the fields are empty. */
export const typedItem = (item?: MealItem): TypedItem => ({
  name: item?.name ?? "",
  grams: String(item?.grams || ""),
  kcal: String(item?.kcal ?? ""),
  proteinG: String(item?.proteinG ?? ""),
  fatG: String(item?.fatG ?? ""),
  carbG: String(item?.carbG ?? ""),
});

export const parsedItem = (typed: TypedItem): MealItem | undefined =>
  mealFormSchema.shape.items.element.safeParse(typed).data;
