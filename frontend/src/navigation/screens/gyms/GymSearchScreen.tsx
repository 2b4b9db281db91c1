import { Screen } from "../../../components";
import { useI18n } from "../../../i18n";

export function GymSearchScreen() {
  const { t } = useI18n();
  return <Screen title={t("common.tabs.gyms")} />;
}
