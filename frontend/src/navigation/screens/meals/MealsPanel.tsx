import { SectionHeader } from "../../../components";
import { useI18n } from "../../../i18n";

export function MealsPanel() {
  const { t } = useI18n();
  return <SectionHeader title={t("common.log.meals")} />;
}
