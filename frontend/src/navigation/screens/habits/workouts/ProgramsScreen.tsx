import type { Program } from "@gym/contract/habits/catalogue";
import { useNavigation } from "@react-navigation/native";
import { usePrograms } from "@/api/catalogueService";
import {
  Chevron,
  EmptyBox,
  FeatureCard,
  Pill,
  QueryView,
  RowCard,
  Screen,
  SectionHeader,
} from "@/components";
import { useI18n } from "@/i18n";
import { useWorkoutWords } from "./useWorkoutWords";
import { followedProgramId } from "./workoutDrafts";

export function ProgramsScreen() {
  const { t } = useI18n();
  const navigation = useNavigation();
  const query = usePrograms();
  return (
    <Screen
      title={t("workouts.programs.title")}
      subtitle={t("workouts.programs.subtitle")}
      onRefresh={query.refetch}
    >
      <RowCard
        icon="compass-outline"
        title={t("workouts.quiz.start")}
        detail={t("workouts.quiz.length")}
        onPress={() => navigation.navigate("GoalQuiz")}
      />
      <QueryView query={query}>
        {({ items }) => (
          <>
            <ProgramSection
              title={t("workouts.programs.courses")}
              programs={items.filter(({ goal }) => goal !== "home")}
            />
            <ProgramSection
              title={t("workouts.programs.homeMenus")}
              programs={items.filter(({ goal }) => goal === "home")}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function ProgramSection({
  title,
  programs,
}: {
  title: string;
  programs: Program[];
}) {
  const { t } = useI18n();
  const words = useWorkoutWords();
  const navigation = useNavigation();
  const followedId = followedProgramId.useValue();
  return (
    <>
      <SectionHeader title={title} count={programs.length} />
      {programs.length === 0 && (
        <EmptyBox message={t("workouts.programs.none")} />
      )}
      {programs.map(({ id, goal, title, items }) => (
        <FeatureCard
          key={id}
          overline={t(`workouts.goals.${goal}`)}
          title={title}
          detail={words.length(items)}
          trailing={<Chevron />}
          onPress={() => navigation.navigate("Program", { id })}
        >
          {id === followedId && (
            <Pill tone="ink" label={t("workouts.programs.followed")} />
          )}
        </FeatureCard>
      ))}
    </>
  );
}
