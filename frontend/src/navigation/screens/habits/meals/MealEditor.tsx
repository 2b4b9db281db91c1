import { parseTypedNumber } from "@gym/contract/habits/logs/typedNumber";
import {
  MOST_MEAL_ITEMS,
  type MealItem,
} from "@gym/contract/habits/meals/meal";
import { totalKcalOf } from "@gym/contract/habits/meals/nutrition";
import moment from "moment";
import { useState, type ReactNode } from "react";
import { useFieldArray, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { mealLog, type LocalMeal } from "@/api/mealService";
import {
  Button,
  ConfirmSheet,
  FormDateField,
  Row,
  Screen,
  showToast,
  Text,
} from "@/components";
import { haptics } from "@/device/haptics";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { useToday } from "@/hooks/useToday";
import { useI18n } from "@/i18n";
import { size } from "@/theme";
import { CLOCK_FORMAT } from "@/utils/dates";
import { ItemFields } from "./ItemFields";
import { mealFormSchema, typedItem, type MealFormState } from "./mealForm";
import { MealPhoto } from "./MealPhoto";

interface MealEditorProps {
  meal: LocalMeal;
  isNew?: boolean;
  /** What came of reading its photo. */
  note?: ReactNode;
  /** What the photo may show, offered for the first item. */
  likely?: MealItem[];
}

export function MealEditor({ meal, isNew, note, likely }: MealEditorProps) {
  const { t } = useI18n();
  const today = useToday();
  const [deleting, setDeleting] = useState(false);
  const form = useSchemaForm(mealFormSchema, {
    date: meal.date,
    time: moment(meal.eatenAt).format(CLOCK_FORMAT),
    items: meal.items.length > 0 ? meal.items.map(typedItem) : [typedItem()],
  });
  const { control, formState } = form;
  const rows = useFieldArray({ control, name: "items" });
  const hasNewPhoto = Boolean(isNew && meal.localPhoto);
  const guard = useLeaveGuard(formState.isDirty || hasNewPhoto);

  const save = form.handleSubmit(async ({ date, time, items }) => {
    const eatenAt = moment(`${date}T${time}`).toISOString();
    const saved = {
      ...meal,
      date,
      eatenAt,
      items,
      totalKcal: totalKcalOf(items),
    };
    await (isNew ? mealLog.create(saved) : mealLog.correct(saved));
    haptics.success();
    showToast(t("meals.editor.saved"));
    guard.leave();
  });
  async function remove() {
    setDeleting(false);
    await mealLog.remove(meal);
    showToast(t("meals.editor.deleted"));
    guard.leave();
  }

  return (
    <Screen
      title={t(isNew ? "meals.editor.add" : "meals.editor.edit")}
      leave="close"
      footer={
        <>
          <Total control={control} />
          <Button
            label={t("meals.editor.save")}
            busy={formState.isSubmitting}
            onPress={() => void save()}
          />
        </>
      }
    >
      {meal.localPhoto || meal.photoRef ? (
        <Row justify="center">
          <MealPhoto
            side={size.hero}
            localPhoto={meal.localPhoto}
            photoRef={meal.photoRef}
          />
        </Row>
      ) : null}
      {note}
      {rows.fields.map(({ id }, index) => (
        <ItemFields
          key={id}
          form={form}
          index={index}
          likely={index === 0 ? likely : undefined}
          onRemove={
            rows.fields.length > 1 ? () => rows.remove(index) : undefined
          }
        />
      ))}
      {rows.fields.length < MOST_MEAL_ITEMS && (
        <Button
          variant="outlined"
          icon="add"
          label={t("meals.editor.addItem")}
          onPress={() => rows.append(typedItem())}
        />
      )}
      <Row wrap align="flex-start">
        <FormDateField
          control={control}
          name="date"
          label={t("meals.editor.date")}
          max={today}
          containerStyle={styles.half}
        />
        <FormDateField
          control={control}
          name="time"
          mode="time"
          label={t("meals.editor.time")}
          containerStyle={styles.half}
        />
      </Row>
      {!isNew && (
        <Button
          variant="dangerText"
          label={t("meals.editor.delete")}
          onPress={() => setDeleting(true)}
        />
      )}
      <ConfirmSheet
        danger
        visible={deleting}
        title={t("meals.editor.deleteTitle")}
        confirmLabel={t("common.delete")}
        onConfirm={() => void remove()}
        onClose={() => setDeleting(false)}
      />
      <ConfirmSheet
        danger
        visible={guard.isAsking}
        title={t("meals.editor.discardTitle")}
        confirmLabel={t("meals.editor.discard")}
        cancelLabel={t("meals.editor.keep")}
        onConfirm={guard.leave}
        onClose={guard.stay}
      />
    </Screen>
  );
}

function Total({ control }: Pick<MealFormState, "control">) {
  const { t, format } = useI18n();
  const total = useWatch({ control, name: "items" }).reduce(
    (sum, { kcal }) => sum + (parseTypedNumber(kcal) ?? 0),
    0,
  );
  return (
    <Row justify="space-between">
      <Text variant="overline">{t("meals.editor.total")}</Text>
      <Text variant="metric">
        {t("meals.kcal", { kcal: format.number(total) })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, flexBasis: size.hero + size.option },
});
