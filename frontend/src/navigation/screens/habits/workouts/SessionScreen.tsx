import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from "@react-navigation/native";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import {
  Button,
  EmptyBox,
  IconButton,
  Row,
  Screen,
  StepFrame,
  Text,
} from "@/components";
import { haptics } from "@/device/haptics";
import { useI18n } from "@/i18n";
import { EntryFigures } from "./components/EntryCard";
import { Clip, FormTips } from "./components/HowTo";
import { useExercises } from "./useExercises";
import { useWorkoutForm } from "./useWorkoutForm";
import { useWorkoutWords } from "./useWorkoutWords";
import { typedEntrySchema } from "./workoutDrafts";

/** Today's session, one exercise at a time. The last "Done" saves it. */
export function SessionScreen({
  route,
}: StaticScreenProps<{ id?: string } | undefined>) {
  const { t } = useI18n();
  const words = useWorkoutWords();
  const navigation = useNavigation();
  const { machineOf } = useExercises();
  const id = route.params?.id;
  const form = useWorkoutForm(id);
  const { control, entries } = form;
  const index = Math.min(form.doneCount, entries.length - 1);
  const typed = useWatch({ control, name: "entries" })[index];
  const [editedId, setEditedId] = useState<string>();

  const row = entries[index];
  if (!row)
    return (
      <Screen title={t("workouts.session.title")} leave="close">
        {!form.isFinished && <EmptyBox message={t("workouts.session.over")} />}
      </Screen>
    );

  const { exercise } = row;
  const machine = machineOf(exercise);
  const figures = typedEntrySchema.safeParse(typed).data;
  const isLast = index === entries.length - 1;

  const done = () => {
    haptics.tick();
    return isLast ? form.save() : form.advanceTo(index + 1);
  };
  function skip() {
    form.remove(index);
    if (isLast) void (index === 0 ? form.drop() : form.save());
  }

  return (
    <StepFrame
      // Each exercise has buttons of its own, so that a double tap cannot finish two.
      key={row.id}
      step={index + 1}
      total={entries.length}
      title={exercise}
      leave="close"
      actions={
        <IconButton
          icon="list-outline"
          label={t("workouts.session.all")}
          onPress={() =>
            navigation.dispatch(StackActions.replace("WorkoutEditor", { id }))
          }
        />
      }
      action={{
        label: t("common.done"),
        busy: form.isFinished,
        onPress: () => void done(),
      }}
      secondary={
        <Button
          variant="text"
          label={t("workouts.session.skip")}
          onPress={skip}
        />
      }
    >
      {machine && <Clip machine={machine} />}
      {figures && editedId !== row.id ? (
        <Row justify="space-between">
          <Text variant="row">{words.effort(figures, machine)}</Text>
          <IconButton
            icon="pencil-outline"
            label={t("workouts.session.change")}
            onPress={() => setEditedId(row.id)}
          />
        </Row>
      ) : (
        <EntryFigures
          {...{ control, index, exercise }}
          isTimed={machine?.isTimed}
          onFocus={() => setEditedId(row.id)}
        />
      )}
      {machine && <FormTips machine={machine} />}
    </StepFrame>
  );
}
