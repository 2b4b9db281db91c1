import {
  useNavigation,
  type NavigationProp,
  type StaticScreenProps,
} from "@react-navigation/native";
import { refreshShownData } from "@/api/connection";
import { Screen, Segmented } from "@/components";
import { useI18n } from "@/i18n";
import { BodyPanel } from "../body/BodyPanel";
import { MealsPanel } from "../meals/MealsPanel";

type Params = { panel?: "body" | "meals" } | undefined;

export function LogScreen({ route }: StaticScreenProps<Params>) {
  const { t } = useI18n();
  const navigation = useNavigation<NavigationProp<{ Log: Params }, "Log">>();
  const panel = route.params?.panel === "meals" ? "meals" : "body";

  return (
    <Screen title={t("common.tabs.log")} onRefresh={refreshShownData}>
      <Segmented
        label={t("common.tabs.log")}
        value={panel}
        onChange={(next) => navigation.setParams({ panel: next })}
        options={[
          { value: "body", label: t("common.log.body") },
          { value: "meals", label: t("common.log.meals") },
        ]}
      />
      {panel === "body" ? <BodyPanel /> : <MealsPanel />}
    </Screen>
  );
}
