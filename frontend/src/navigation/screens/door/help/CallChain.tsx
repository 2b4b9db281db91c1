import { useConfigQuery } from "@/api/configService";
import { Button } from "@/components";
import { dial } from "@/device/dial";
import { useI18n } from "@/i18n";

/** From the saved settings, so it is there with no connection. */
export function CallChain() {
  const { t } = useI18n();
  const phone = useConfigQuery().data?.helpPhone;
  if (!phone) return null;
  return (
    <Button
      variant="text"
      icon="call-outline"
      label={t("help.callChain", { phone })}
      onPress={() => dial(phone)}
    />
  );
}
