import type { Workout } from "@gym/contract/habits/workout";
import { useState } from "react";
import { refreshShownData } from "@/api/connection";
import {
  Button,
  Card,
  Chevron,
  EmptyBox,
  ListScreen,
  MonthCalendar,
  QueryView,
  Row,
  SectionHeader,
  Stack,
  Text,
} from "@/components";
import { useToday } from "@/hooks/useToday";
import { useI18n } from "@/i18n";
import type { Synced } from "@/store/logQueue/changes";
import { UnsentMark } from "../logs/UnsentMark";
import { StreakTiles } from "./components/StreakTiles";
import { useExercises } from "./useExercises";
import { useOpenEditor } from "./useOpenEditor";
import { totalMinutes, useWorkoutWords } from "./useWorkoutWords";
import { monthOf, useWorkouts } from "./useWorkouts";

const CARDS_UNDER_CALENDAR = 2;

export function WorkoutHistoryScreen() {
  const { t, format } = useI18n();
  const today = useToday();
  const openEditor = useOpenEditor();
  const [month, setMonth] = useState(monthOf(today));
  const [day, setDay] = useState<string | null>(null);
  const { query, workouts } = useWorkouts(month);
  const shown = workouts.filter(({ date }) => date.startsWith(day ?? month));

  const showMonth = (next: string) => {
    setMonth(next);
    setDay(null);
  };

  return (
    <ListScreen
      title={t("workouts.history.title")}
      onRefresh={refreshShownData}
      header={
        <>
          <StreakTiles />
          <MonthCalendar
            today={today}
            max={today}
            selected={day}
            marked={workouts.map(({ date }) => date)}
            onSelect={(chosen) => setDay(chosen === day ? null : chosen)}
            onMonthChange={showMonth}
          />
          <SectionHeader
            title={
              day ? format.day(day, "long") : t("workouts.history.workouts")
            }
            count={shown.length || undefined}
          />
        </>
      }
      data={shown}
      initialNumToRender={CARDS_UNDER_CALENDAR}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <WorkoutCard
          workout={item}
          onPress={() => openEditor.correction(item)}
        />
      )}
      after={
        <QueryView compact query={query}>
          {() =>
            shown.length === 0 && (
              <EmptyBox
                message={t(
                  day
                    ? "workouts.history.noneThatDay"
                    : "workouts.history.noneThatMonth",
                )}
              />
            )
          }
        </QueryView>
      }
      footer={
        <Button
          label={t("workouts.editor.new")}
          onPress={() => openEditor.blank(day ?? today)}
        />
      }
    />
  );
}

function WorkoutCard({
  workout,
  onPress,
}: {
  workout: Synced<Workout>;
  onPress: () => void;
}) {
  const { format } = useI18n();
  const words = useWorkoutWords();
  const { machineOf } = useExercises();
  return (
    <Card onPress={onPress}>
      <Row>
        <Stack gap="xxs" grow>
          <Text variant="overline">{format.day(workout.date)}</Text>
          <Text variant="metric">
            {words.minutes(totalMinutes(workout.entries))}
          </Text>
        </Stack>
        <UnsentMark state={workout.sync} />
        <Chevron />
      </Row>
      {workout.entries.map((entry, index) => (
        <Row key={index} wrap gap="xs" justify="space-between">
          <Text variant="strong">{entry.exercise}</Text>
          <Text variant="caption" tabular>
            {words.effort(entry, machineOf(entry.exercise))}
          </Text>
        </Row>
      ))}
    </Card>
  );
}
