import { Linking } from "react-native";
import { useConfigQuery } from "@/api/configService";
import { Button } from "@/components";
import { reportError } from "@/device/crashReports";
import { useI18n } from "@/i18n";

/** From the saved settings, so it is there with no connection. */
export function HelpLine() {
  const { t } = useI18n();
  const phone = useConfigQuery().data?.helpPhone;
  if (!phone) return null;
  const address = `tel:${phone.normalize("NFKC").replace(/[^\d+]/g, "")}`;
  return (
    <Button
      variant="text"
      icon="call-outline"
      label={t("entry.help", { phone })}
      onPress={() => void Linking.openURL(address).catch(reportError)}
    />
  );
}
