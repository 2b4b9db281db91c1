import type { Machine } from "@gym/contract/habits/catalogue";
import { workoutEntrySchema } from "@gym/contract/habits/workout";
import { holdsAll, searchWords } from "@gym/contract/platform/searchText";
import { useState } from "react";
import { EmptyBox, RowCard, SearchField, Stack } from "@/components";
import { useI18n } from "@/i18n";
import { useWorkoutWords } from "../useWorkoutWords";
import { ExerciseRow } from "./ExerciseRow";

const folded = (text: string) => searchWords(text).join(" ");

/** The gym's machines, or any name that the member types. */
export function ExerciseChooser({
  machines,
  onChoose,
}: {
  machines: Machine[];
  onChoose: (exercise: string) => void;
}) {
  const { t } = useI18n();
  const words = useWorkoutWords();
  const [typed, setTyped] = useState("");
  const matches = machines.filter(({ names }) =>
    holdsAll(names.flatMap(searchWords), searchWords(typed)),
  );
  const ownName = workoutEntrySchema.shape.exercise.safeParse(typed).data;
  const offersOwn =
    ownName !== undefined &&
    !matches.some(({ names }) => names.map(folded).includes(folded(ownName)));

  return (
    <Stack gap="sm">
      <SearchField
        label={t("workouts.editor.search")}
        value={typed}
        onChangeText={setTyped}
      />
      {matches.map((machine) => (
        <ExerciseRow
          key={machine.id}
          machine={machine}
          title={machine.name}
          detail={words.muscles(machine)}
          icon="add"
          onPress={() => onChoose(machine.name)}
        />
      ))}
      {offersOwn && (
        <RowCard
          icon="add"
          title={t("workouts.editor.addOwn", { name: ownName })}
          onPress={() => onChoose(ownName)}
        />
      )}
      {!offersOwn && matches.length === 0 && (
        <EmptyBox message={t("workouts.editor.typeName")} />
      )}
    </Stack>
  );
}
