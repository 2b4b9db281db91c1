import { mealLog, useMealsQuery } from "@/api/mealService";
import { useLogs } from "@/hooks/useLogs";

/** One day's meals, in the order eaten. */
export function useMeals(date: string) {
  const range = { from: date, to: date };
  const query = useMealsQuery({ query: range });
  const meals = [...useLogs(mealLog, query, range)].sort(
    (a, b) => Date.parse(a.eatenAt) - Date.parse(b.eatenAt),
  );
  return { query, meals };
}
