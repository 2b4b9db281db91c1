import type { MealItem } from "@gym/contract/habits/meals/meal";
import { useFoodsQuery } from "@/api/mealService";
import { SettingsGroup, ValueRow } from "@/components";
import { useDebounced } from "@/hooks/useDebounced";
import { useI18n } from "@/i18n";

const MOST_SHOWN = 4;

interface FoodMatchesProps {
  typed: string;
  onChoose: (food: MealItem) => void;
}

/** With no match, or no connection, it shows nothing and the figures are typed. */
export function FoodMatches({ typed, onChoose }: FoodMatchesProps) {
  const { t, format } = useI18n();
  const q = useDebounced(typed.trim());
  const { data, error } = useFoodsQuery(
    { query: { q, limit: MOST_SHOWN } },
    { skip: !q },
  );
  if (!q || error || !data?.items.length) return null;
  return (
    <SettingsGroup>
      {data.items.map(({ source, ...food }) => (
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
    </SettingsGroup>
  );
}
