import { useNavigation } from "@react-navigation/native";
import { RowCard } from "@/components";
import { useI18n } from "@/i18n";
import { useWorkoutWords } from "../useWorkoutWords";
import { screenOf, workoutDrafts } from "../workoutDrafts";

export function UnfinishedWorkouts() {
  const { t, format } = useI18n();
  const words = useWorkoutWords();
  const navigation = useNavigation();
  return workoutDrafts
    .useValue()
    .filter(({ isBegun }) => isBegun)
    .map((draft) => (
      <RowCard
        key={draft.id}
        icon="barbell-outline"
        overline={format.day(draft.date)}
        title={t(
          draft.isCorrection
            ? "workouts.unfinished.correction"
            : "workouts.unfinished.workout",
        )}
        detail={words.exercises(draft.entries)}
        onPress={() => navigation.navigate(screenOf(draft), { id: draft.id })}
      />
    ));
}
