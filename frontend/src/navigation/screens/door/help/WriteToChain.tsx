import { Linking } from "react-native";
import { useConfigQuery } from "@/api/configService";
import { Button } from "@/components";
import { reportError } from "@/device/crashReports";
import { useI18n } from "@/i18n";

export function WriteToChain() {
  const { t } = useI18n();
  const email = useConfigQuery().data?.helpEmail;
  if (!email) return null;
  const address = encodeURIComponent(email).replace("%40", "@");
  return (
    <Button
      variant="text"
      icon="mail-outline"
      label={t("chain.writeTo", { email })}
      onPress={() =>
        void Linking.openURL(`mailto:${address}`).catch(reportError)
      }
    />
  );
}
