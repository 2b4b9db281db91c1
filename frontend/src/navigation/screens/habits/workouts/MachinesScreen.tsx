import {
  MUSCLES,
  PLACES,
  type Machine,
  type Muscle,
} from "@gym/contract/habits/catalogue";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useMachines } from "@/api/catalogueService";
import {
  Chip,
  ChipRow,
  EmptyBox,
  QueryView,
  Screen,
  SectionHeader,
  Stack,
} from "@/components";
import { useI18n } from "@/i18n";
import { ExerciseRow } from "./components/ExerciseRow";
import { useWorkoutWords } from "./useWorkoutWords";

export function MachinesScreen() {
  const { t } = useI18n();
  const query = useMachines();
  const [chosen, setChosen] = useState<Muscle | null>(null);

  return (
    <Screen
      title={t("workouts.machines.title")}
      subtitle={t("workouts.machines.subtitle")}
      onRefresh={query.refetch}
    >
      <ChipRow label={t("workouts.machines.muscles")}>
        <Chip
          label={t("common.all")}
          selected={!chosen}
          onPress={() => setChosen(null)}
        />
        {MUSCLES.map((muscle) => (
          <Chip
            key={muscle}
            label={t(`workouts.muscles.${muscle}`)}
            selected={muscle === chosen}
            onPress={() => setChosen(muscle === chosen ? null : muscle)}
          />
        ))}
      </ChipRow>
      <QueryView query={query}>
        {({ items }) => (
          <MachineSections
            machines={items.filter(
              ({ muscles }) => !chosen || muscles.includes(chosen),
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}

function MachineSections({ machines }: { machines: Machine[] }) {
  const { t } = useI18n();
  const words = useWorkoutWords();
  const navigation = useNavigation();
  if (machines.length === 0)
    return <EmptyBox message={t("workouts.machines.none")} />;

  return PLACES.map((place) => {
    const here = machines.filter((machine) => machine.place === place);
    if (here.length === 0) return null;
    return (
      <Stack key={place} gap="sm">
        <SectionHeader
          title={t(`workouts.places.${place}`)}
          count={here.length}
        />
        {here.map((machine) => (
          <ExerciseRow
            key={machine.id}
            machine={machine}
            title={machine.name}
            detail={words.muscles(machine)}
            icon="play-circle-outline"
            onPress={() => navigation.navigate("Machine", { id: machine.id })}
          />
        ))}
      </Stack>
    );
  });
}
