import type { StaticScreenProps } from "@react-navigation/native";
import { useMachines } from "@/api/catalogueService";
import { EmptyBox, QueryView, Screen } from "@/components";
import { useI18n } from "@/i18n";
import { HowTo } from "./components/HowTo";

export function MachineScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { t } = useI18n();
  const query = useMachines();
  const machine = query.currentData?.items.find(
    ({ id }) => id === route.params.id,
  );
  return (
    <Screen
      title={machine?.name ?? t("workouts.machines.title")}
      overline={machine && t(`workouts.places.${machine.place}`)}
    >
      <QueryView query={query}>
        {() =>
          machine ? (
            <HowTo machine={machine} />
          ) : (
            <EmptyBox message={t("workouts.withdrawn")} />
          )
        }
      </QueryView>
    </Screen>
  );
}
