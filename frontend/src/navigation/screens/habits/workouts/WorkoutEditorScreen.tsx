import type { Machine } from "@gym/contract/habits/catalogue";
import { MOST_ENTRIES } from "@gym/contract/habits/workout";
import type { StaticScreenProps } from "@react-navigation/native";
import { useState } from "react";
import { Controller } from "react-hook-form";
import {
  BottomSheet,
  Button,
  ConfirmSheet,
  DateRow,
  EmptyBox,
  Screen,
} from "@/components";
import { useToday } from "@/hooks/useToday";
import { useI18n } from "@/i18n";
import { EntryCard } from "./components/EntryCard";
import { ExerciseChooser } from "./components/ExerciseChooser";
import { HowTo } from "./components/HowTo";
import { useExercises } from "./useExercises";
import { useWorkoutForm } from "./useWorkoutForm";

export function WorkoutEditorScreen({
  route,
}: StaticScreenProps<{ id?: string } | undefined>) {
  const { t } = useI18n();
  const today = useToday();
  const { machines, machineOf } = useExercises();
  const [isAdding, setIsAdding] = useState(false);
  const [explained, setExplained] = useState<Machine | null>(null);
  const form = useWorkoutForm(route.params?.id);
  const { control, entries } = form;
  const add = {
    label: t("workouts.editor.add"),
    onPress: () => setIsAdding(true),
  };

  return (
    <Screen
      leave="close"
      title={t(
        form.isCorrection ? "workouts.editor.correct" : "workouts.editor.new",
      )}
      footer={
        <Button
          label={t("workouts.editor.save")}
          disabled={entries.length === 0}
          busy={form.isFinished}
          onPress={() => void form.save()}
        />
      }
    >
      <Controller
        control={control}
        name="date"
        render={({ field }) => (
          <DateRow
            value={field.value}
            onChange={field.onChange}
            today={today}
            max={today}
          />
        )}
      />
      {entries.map(({ id, exercise }, index) => {
        const machine = machineOf(exercise);
        return (
          <EntryCard
            key={id}
            {...{ control, index, exercise }}
            isTimed={machine?.isTimed}
            onShowHow={machine && (() => setExplained(machine))}
            onRemove={() => form.remove(index)}
          />
        );
      })}
      {entries.length === 0 ? (
        <EmptyBox message={t("workouts.editor.empty")} action={add} />
      ) : (
        <Button
          variant="outlined"
          icon="add"
          disabled={entries.length >= MOST_ENTRIES}
          {...add}
        />
      )}
      {form.isCorrection && (
        <Button
          variant="text"
          label={t("workouts.editor.keepAsItWas")}
          onPress={() => void form.drop()}
        />
      )}
      {form.isCorrection ? (
        <Removal kind="delete" onConfirm={form.deleteWorkout} />
      ) : (
        entries.length > 0 && <Removal kind="discard" onConfirm={form.drop} />
      )}

      <BottomSheet
        visible={isAdding}
        title={add.label}
        onClose={() => setIsAdding(false)}
      >
        <ExerciseChooser
          machines={machines}
          onChoose={(exercise) => {
            setIsAdding(false);
            form.add(exercise);
          }}
        />
      </BottomSheet>
      <BottomSheet
        visible={explained !== null}
        title={explained?.name ?? ""}
        onClose={() => setExplained(null)}
      >
        {explained && <HowTo machine={explained} />}
      </BottomSheet>
    </Screen>
  );
}

function Removal({
  kind,
  onConfirm,
}: {
  kind: "delete" | "discard";
  onConfirm: () => Promise<void>;
}) {
  const { t } = useI18n();
  const [isAsking, setIsAsking] = useState(false);
  const label = t(`workouts.editor.${kind}.action`);
  const confirm = () => {
    setIsAsking(false);
    void onConfirm();
  };
  return (
    <>
      <Button
        variant="dangerText"
        label={label}
        onPress={() => setIsAsking(true)}
      />
      <ConfirmSheet
        danger
        visible={isAsking}
        title={t(`workouts.editor.${kind}.question`)}
        message={t("workouts.editor.noUndo")}
        confirmLabel={label}
        onConfirm={confirm}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
