import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { mealLog, type LocalMeal } from "@/api/mealService";
import {
  Card,
  Chevron,
  DateRow,
  EmptyBox,
  QueryView,
  Row,
  SectionHeader,
  Stack,
  Text,
} from "@/components";
import { useToday } from "@/hooks/useToday";
import { useI18n } from "@/i18n";
import type { Synced } from "@/store/logQueue/changes";
import { size } from "@/theme";
import { UnsentMark } from "../logs/UnsentMark";
import { AddMeal } from "./AddMeal";
import { DaySummary } from "./DaySummary";
import { MealPhoto } from "./MealPhoto";
import { useMeals } from "./useMeals";

export function MealsPanel() {
  const { t } = useI18n();
  const today = useToday();
  // Null follows today past midnight.
  const [chosen, setChosen] = useState<string | null>(null);
  const date = chosen ?? today;
  const { query, meals } = useMeals(date);

  return (
    <>
      <DateRow
        value={date}
        today={today}
        max={today}
        onChange={(day) => setChosen(day === today ? null : day)}
      />
      {(query.currentData || meals.length > 0) && <DaySummary meals={meals} />}
      <AddMeal date={date} />
      <SectionHeader
        title={t("meals.list")}
        count={meals.length || undefined}
      />
      {meals.map((meal) => (
        <MealRow key={meal.id} meal={meal} />
      ))}
      <QueryView query={query} compact>
        {() => meals.length === 0 && <EmptyBox message={t("meals.none")} />}
      </QueryView>
    </>
  );
}

function MealRow({ meal }: { meal: Synced<LocalMeal> }) {
  const i18n = useI18n();
  const { t, format } = i18n;
  const navigation = useNavigation();
  const { id, date, eatenAt, totalKcal, localPhoto, photoRef } = meal;
  const kcal = t("meals.kcal", { kcal: format.number(totalKcal) });
  return (
    <Card
      shape="row"
      onPress={() => navigation.navigate("MealEditor", { date, id })}
    >
      <Row gap="md">
        <MealPhoto
          side={size.field}
          localPhoto={localPhoto}
          photoRef={photoRef}
        />
        <Stack gap="xxs" align="flex-start" grow>
          <Text variant="row" numberOfLines={2}>
            {mealLog.describe(meal, i18n)}
          </Text>
          <Text variant="caption">{`${format.time(eatenAt)} · ${kcal}`}</Text>
          <UnsentMark state={meal.sync} />
        </Stack>
        <Chevron />
      </Row>
    </Card>
  );
}
