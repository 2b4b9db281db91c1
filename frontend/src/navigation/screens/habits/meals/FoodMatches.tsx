import type { MealItem } from "@gym/contract/habits/meals/meal";
import { useState } from "react";
import { useFoodsQuery } from "@/api/mealService";
import { SettingsGroup, ValueRow } from "@/components";
import { useDebounced } from "@/hooks/useDebounced";
import { useI18n } from "@/i18n";

/** Few enough to fit above a keyboard. */
const ROWS_AT_FIRST = 5;
const MOST_ROWS = 30;

interface FoodMatchesProps {
  typed: string;
  onChoose: (food: MealItem) => void;
}

/** With no match, or no connection, it shows nothing and the figures are typed. */
export function FoodMatches({ typed, onChoose }: FoodMatchesProps) {
  const { t, format } = useI18n();
  const q = useDebounced(typed.trim());
  const { data, error } = useFoodsQuery(
    { query: { q, limit: MOST_ROWS } },
    { skip: !q },
  );
  const [expandedFor, setExpandedFor] = useState("");
  if (!q || error || !data?.items.length) return null;
  const shown =
    expandedFor === q ? data.items : data.items.slice(0, ROWS_AT_FIRST);
  return (
    <SettingsGroup>
      {shown.map(({ source, ...food }) => (
        <ValueRow
          key={food.name}
          label={food.name}
          detail={t("meals.food.portion", {
            grams: format.number(food.grams),
            kcal: format.number(food.kcal),
            source: t(`meals.food.${source}`),
          })}
          onPress={() => onChoose(food)}
        />
      ))}
      {shown.length < data.items.length && (
        <ValueRow
          label={t("common.showMore")}
          onPress={() => setExpandedFor(q)}
        />
      )}
    </SettingsGroup>
  );
}
