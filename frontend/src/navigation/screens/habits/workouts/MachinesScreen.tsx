import {
  MUSCLES,
  PLACES,
  type Machine,
  type Muscle,
} from "@gym/contract/training/catalogue";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useMachines } from "../../../api/catalogueService";
import {
  Chip,
  ChipRow,
  EmptyBox,
  QueryView,
  Screen,
  SectionHeader,
  Stack,
} from "../../../components";
import { useI18n } from "../../../i18n";
import { ExerciseRow } from "./components/ExerciseRow";
import { useTrainingWords } from "./useTrainingWords";

export function MachinesScreen() {
  const { t } = useI18n();
  const query = useMachines();
  const [chosen, setChosen] = useState<Muscle | null>(null);

  return (
    <Screen
      title={t("training.machines.title")}
      subtitle={t("training.machines.subtitle")}
      onRefresh={query.refetch}
    >
      <ChipRow label={t("training.machines.muscles")}>
        <Chip
          label={t("common.all")}
          selected={!chosen}
          onPress={() => setChosen(null)}
        />
        {MUSCLES.map((muscle) => (
          <Chip
            key={muscle}
            label={t(`training.muscles.${muscle}`)}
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
  const words = useTrainingWords();
  const navigation = useNavigation();
  if (machines.length === 0)
    return <EmptyBox message={t("training.machines.none")} />;

  return PLACES.map((place) => {
    const here = machines.filter((machine) => machine.place === place);
    if (here.length === 0) return null;
    return (
      <Stack key={place} gap="sm">
        <SectionHeader
          title={t(`training.places.${place}`)}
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
