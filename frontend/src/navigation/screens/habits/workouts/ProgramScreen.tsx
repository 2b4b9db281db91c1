import type { StaticScreenProps } from "@react-navigation/native";
import { usePrograms } from "@/api/catalogueService";
import { EmptyBox, QueryView, Screen, Text } from "@/components";
import { useI18n } from "@/i18n";
import { ProgramOutline } from "./components/ProgramOutline";
import { StartSession } from "./components/StartSession";

export function ProgramScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { t } = useI18n();
  const query = usePrograms();
  const program = query.currentData?.items.find(
    ({ id }) => id === route.params.id,
  );
  return (
    <Screen
      overline={program && t(`workouts.goals.${program.goal}`)}
      title={program?.title ?? t("workouts.programs.title")}
      subtitle={program?.summary}
      footer={program && <StartSession program={program} />}
    >
      <QueryView query={query}>
        {() =>
          program ? (
            <>
              <ProgramOutline program={program} />
              <Text variant="caption">{t("workouts.programs.caution")}</Text>
            </>
          ) : (
            <EmptyBox message={t("workouts.withdrawn")} />
          )
        }
      </QueryView>
    </Screen>
  );
}
