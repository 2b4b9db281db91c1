import { useNavigation } from "@react-navigation/native";
import { useMachines, usePrograms } from "@/api/catalogueService";
import { refreshShownData } from "@/api/connection";
import {
  Button,
  FeatureCard,
  IconButton,
  Screen,
  SettingsGroup,
  SkeletonCards,
  ValueRow,
} from "@/components";
import { useI18n } from "@/i18n";
import { StartSession } from "./components/StartSession";
import { StreakTiles } from "./components/StreakTiles";
import { UnfinishedWorkouts } from "./components/UnfinishedWorkouts";
import { useOpenEditor } from "./useOpenEditor";
import { useWorkoutWords } from "./useWorkoutWords";
import { followedProgramId } from "./workoutDrafts";

export function TrainScreen() {
  const { t } = useI18n();
  const navigation = useNavigation();
  const openEditor = useOpenEditor();
  // Fetched here so that the editor has the exercises to offer in a gym with no signal.
  useMachines();

  return (
    <Screen
      title={t("common.tabs.train")}
      onRefresh={refreshShownData}
      actions={
        <IconButton
          icon="alarm-outline"
          label={t("reminders.title")}
          onPress={() => navigation.navigate("Reminders")}
        />
      }
    >
      <UnfinishedWorkouts />
      <TodaysSession />
      <StreakTiles />
      <SettingsGroup>
        <ValueRow
          icon="add"
          label={t("workouts.editor.new")}
          onPress={() => openEditor.blank()}
        />
        <ValueRow
          icon="calendar-outline"
          label={t("workouts.history.title")}
          onPress={() => navigation.navigate("WorkoutHistory")}
        />
        <ValueRow
          icon="list-outline"
          label={t("workouts.programs.title")}
          onPress={() => navigation.navigate("Programs")}
        />
        <ValueRow
          icon="play-circle-outline"
          label={t("workouts.machines.title")}
          onPress={() => navigation.navigate("Machines")}
        />
      </SettingsGroup>
    </Screen>
  );
}

function TodaysSession() {
  const { t } = useI18n();
  const words = useWorkoutWords();
  const navigation = useNavigation();
  const programId = followedProgramId.useValue();
  const { data, isLoading } = usePrograms();
  const program = data?.items.find(({ id }) => id === programId);

  if (programId && isLoading) return <SkeletonCards count={1} />;
  if (!program)
    return (
      <FeatureCard
        overline={t("workouts.today.overline")}
        title={t("workouts.today.title")}
        detail={t("workouts.today.detail")}
      >
        <Button
          label={t("workouts.quiz.start")}
          onPress={() => navigation.navigate("GoalQuiz")}
        />
      </FeatureCard>
    );

  return (
    <FeatureCard
      overline={t(`workouts.goals.${program.goal}`)}
      title={program.title}
      detail={words.exercises(program.items)}
    >
      <StartSession program={program} />
    </FeatureCard>
  );
}
