import { Notice, Screen } from "@/components";
import { useGoBack } from "@/hooks/useGoBack";
import { useI18n } from "@/i18n";

export function NotFoundScreen() {
  const { t } = useI18n();
  const goBack = useGoBack();
  return (
    <Screen>
      <Notice
        icon="compass-outline"
        title={t("common.notFound.title")}
        message={t("common.notFound.message")}
        action={{ label: t("common.notFound.action"), onPress: goBack }}
      />
    </Screen>
  );
}
