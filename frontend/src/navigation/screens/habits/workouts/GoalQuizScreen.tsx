import {
  GOALS,
  PLACES,
  type Goal,
  type Place,
} from "@gym/contract/habits/catalogue";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useMachines, usePrograms } from "@/api/catalogueService";
import {
  ChoiceGroup,
  EmptyBox,
  FeatureCard,
  QueryView,
  StepFrame,
} from "@/components";
import { useI18n } from "@/i18n";
import { ProgramOutline } from "./components/ProgramOutline";
import { suggestProgram } from "./suggestProgram";
import { followedProgramId } from "./workoutDrafts";

const AIMS = GOALS.filter((goal) => goal !== "home");

export function GoalQuizScreen() {
  const { t } = useI18n();
  const [step, setStep] = useState(1);
  const [goal, setGoal] = useState<Goal>();
  const [place, setPlace] = useState<Place>();
  const frame = {
    step,
    total: 3,
    onBack: step > 1 ? () => setStep(step - 1) : undefined,
  };
  const next = () => setStep(step + 1);

  if (step === 1 || !goal)
    return (
      <StepFrame
        {...frame}
        title={t("workouts.quiz.goal")}
        subtitle={t("workouts.quiz.goalHint")}
        action={{ onPress: next, disabled: !goal }}
      >
        <ChoiceGroup
          label={t("workouts.quiz.goal")}
          options={AIMS.map((value) => ({
            value,
            label: t(`workouts.quiz.aims.${value}`),
          }))}
          value={goal}
          onChange={setGoal}
        />
      </StepFrame>
    );
  if (step === 2 || !place)
    return (
      <StepFrame
        {...frame}
        title={t("workouts.quiz.place")}
        action={{ onPress: next, disabled: !place }}
      >
        <ChoiceGroup
          label={t("workouts.quiz.place")}
          options={PLACES.map((value) => ({
            value,
            label: t(`workouts.places.${value}`),
            hint: t(`workouts.quiz.placeHints.${value}`),
          }))}
          value={place}
          onChange={setPlace}
        />
      </StepFrame>
    );
  return <Suggestion {...frame} goal={goal} place={place} />;
}

interface SuggestionProps {
  goal: Goal;
  place: Place;
  step: number;
  total: number;
  onBack?: () => void;
}

function Suggestion({ goal, place, ...frame }: SuggestionProps) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const programs = usePrograms();
  const machines = useMachines();
  const program = suggestProgram(
    goal,
    place,
    programs.currentData?.items ?? [],
    machines.data?.items ?? [],
  );

  const follow = (id: string) => {
    void followedProgramId.set(id);
    navigation.dispatch(StackActions.replace("Program", { id }));
  };

  return (
    <StepFrame
      {...frame}
      title={t("workouts.quiz.result")}
      action={{
        label: t("workouts.quiz.choose"),
        disabled: !program,
        onPress: () => program && follow(program.id),
      }}
    >
      <QueryView query={programs}>
        {() =>
          program ? (
            <>
              <FeatureCard
                overline={t(`workouts.goals.${program.goal}`)}
                title={program.title}
                detail={program.summary}
              />
              <ProgramOutline program={program} />
            </>
          ) : (
            <EmptyBox message={t("workouts.quiz.noMatch")} />
          )
        }
      </QueryView>
    </StepFrame>
  );
}
