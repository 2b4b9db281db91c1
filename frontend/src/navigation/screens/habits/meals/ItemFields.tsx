import { parseTypedNumber } from "@gym/contract/habits/logs/typedNumber";
import type { MealItem } from "@gym/contract/habits/meals/meal";
import { MACROS, portionOf } from "@gym/contract/habits/meals/nutrition";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { Card, FormTextField, IconButton, Row, Text } from "@/components";
import { useI18n } from "@/i18n";
import { size, useFontScale } from "@/theme";
import { FoodMatches } from "./FoodMatches";
import { LikelyDishes } from "./LikelyDishes";
import {
  parsedItem,
  typedItem,
  type MealFormState,
  type TypedItem,
} from "./mealForm";

const FIGURES = ["kcal", ...MACROS] as const;

interface ItemFieldsProps {
  form: MealFormState;
  index: number;
  /** What its photo may show. */
  likely?: MealItem[];
  onRemove?: () => void;
}

export function ItemFields({
  form,
  index,
  likely = [],
  onRemove,
}: ItemFieldsProps) {
  const { t } = useI18n();
  const path = `items.${index}` as const;
  const number = index + 1;
  const fontScale = useFontScale();
  const column = { flexGrow: 1, flexBasis: size.hero * fontScale };
  const [search, setSearch] = useState("");
  // The portion from which other amounts are scaled. Only choosing a food or typing a figure changes it.
  const [basis, setBasis] = useState(() => parsedItem(form.getValues(path)));
  const name = useWatch({ control: form.control, name: `${path}.name` });

  function fill(typed: TypedItem, fields: readonly (keyof TypedItem)[]) {
    for (const field of fields)
      form.setValue(`${path}.${field}`, typed[field], {
        shouldDirty: true,
        shouldValidate: form.formState.isSubmitted,
      });
  }
  function choose(food: MealItem) {
    fill(typedItem(food), ["name", "grams", ...FIGURES]);
    setBasis(food);
    setSearch("");
  }
  function rescale(text: string) {
    if (!basis?.grams) return;
    // An emptied field must not keep the figures of the last digit that was in it.
    const grams = parseTypedNumber(text) || basis.grams;
    fill(typedItem(portionOf(basis, grams)), FIGURES);
  }
  const figure = (field: (typeof FIGURES)[number]) => ({
    control: form.control,
    name: `${path}.${field}` as const,
    inputMode: "decimal" as const,
    onTyped: () => setBasis(undefined),
  });

  return (
    <Card aria-label={t("meals.editor.item", { number })}>
      <Row justify="space-between">
        <Text variant="overline" heading={2}>
          {t("meals.editor.item", { number })}
        </Text>
        {onRemove && (
          <IconButton
            variant="plain"
            icon="trash-outline"
            label={t("meals.editor.removeItem", { number })}
            onPress={onRemove}
          />
        )}
      </Row>
      <FormTextField
        control={form.control}
        name={`${path}.name`}
        label={t("meals.editor.name")}
        placeholder={t("meals.editor.nameHint")}
        onTyped={setSearch}
      />
      {search === "" && likely.length > 0 && (
        <LikelyDishes dishes={likely} chosen={name} onChoose={choose} />
      )}
      <FoodMatches typed={search} onChoose={choose} />
      <Row wrap align="flex-start">
        <FormTextField
          control={form.control}
          name={`${path}.grams`}
          label={t("meals.editor.grams")}
          unit="g"
          inputMode="decimal"
          onTyped={rescale}
          containerStyle={column}
        />
        <FormTextField
          {...figure("kcal")}
          label={t("meals.editor.kcal")}
          unit="kcal"
          containerStyle={column}
        />
      </Row>
      <Row wrap align="flex-start">
        {MACROS.map((macro) => (
          <FormTextField
            key={macro}
            {...figure(macro)}
            label={t(`meals.macro.${macro}`)}
            unit="g"
            containerStyle={column}
          />
        ))}
      </Row>
      {basis?.grams ? (
        <Text variant="caption">{t("meals.editor.follows")}</Text>
      ) : null}
    </Card>
  );
}
