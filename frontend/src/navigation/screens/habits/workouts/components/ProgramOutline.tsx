import type { Program } from "@gym/contract/habits/catalogue";
import { useNavigation } from "@react-navigation/native";
import { useMachines } from "@/api/catalogueService";
import { SectionHeader, Stack } from "@/components";
import { useWorkoutWords } from "../useWorkoutWords";
import { ExerciseRow } from "./ExerciseRow";

/** A program's exercises in order, each leading to its video. */
export function ProgramOutline({ program }: { program: Program }) {
  const words = useWorkoutWords();
  const navigation = useNavigation();
  const machines = useMachines().data?.items;
  return (
    <Stack gap="sm">
      <SectionHeader title={words.length(program.items)} />
      {program.items.map(({ machineId, ...item }, index) => (
        <ExerciseRow
          key={index}
          machine={machines?.find(({ id }) => id === machineId)}
          title={`${index + 1}. ${item.exercise}`}
          detail={words.effort(item)}
          icon="play-circle-outline"
          onPress={
            machineId
              ? () => navigation.navigate("Machine", { id: machineId })
              : undefined
          }
        />
      ))}
    </Stack>
  );
}
