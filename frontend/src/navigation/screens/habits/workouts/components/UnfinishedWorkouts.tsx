import { useNavigation } from "@react-navigation/native";
import { RowCard } from "@/components";
import { useI18n } from "@/i18n";
import { useWorkoutWords } from "../useWorkoutWords";
import { workoutDrafts } from "../workoutDrafts";

export function UnfinishedWorkouts() {
  const { t, format } = useI18n();
  const words = useWorkoutWords();
  const navigation = useNavigation();
  return workoutDrafts
    .useValue()
    .filter(({ isBegun }) => isBegun)
    .map(({ id, date, entries, isCorrection }) => (
      <RowCard
        key={id}
        icon="barbell-outline"
        overline={format.day(date)}
        title={t(
          isCorrection
            ? "workouts.unfinished.correction"
            : "workouts.unfinished.workout",
        )}
        detail={words.exercises(entries)}
        onPress={() => navigation.navigate("WorkoutEditor", { id })}
      />
    ));
}
