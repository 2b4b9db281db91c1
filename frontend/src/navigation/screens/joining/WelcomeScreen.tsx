import { Screen } from "../../../components";
import { useI18n } from "../../../i18n";

export function WelcomeScreen() {
  const { t } = useI18n();
  return <Screen title={t("common.appName")} leave="none" />;
}
