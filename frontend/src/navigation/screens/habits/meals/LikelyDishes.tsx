import type { MealItem } from "@gym/contract/habits/meals/meal";
import { Chip, Row, Stack, Text } from "@/components";
import { useI18n } from "@/i18n";

interface LikelyDishesProps {
  dishes: MealItem[];
  /** The name that the item has now. */
  chosen: string;
  onChoose: (dish: MealItem) => void;
}

/** What the photo may show, to choose from with one press. */
export function LikelyDishes({ dishes, chosen, onChoose }: LikelyDishesProps) {
  const { t } = useI18n();
  return (
    <Stack gap="none" role="group" aria-label={t("meals.editor.likely")}>
      <Text variant="caption">{t("meals.editor.likely")}</Text>
      <Row wrap gap="xs">
        {dishes.map((dish) => (
          <Chip
            key={dish.name}
            label={dish.name}
            selected={dish.name === chosen}
            onPress={() => onChoose(dish)}
          />
        ))}
      </Row>
    </Stack>
  );
}
