import { useNavigation } from "@react-navigation/native";
import { Button } from "@/components";
import { useI18n } from "@/i18n";
import { radius, size } from "@/theme";

/** Home's main action. */
export function EntryButton() {
  const { t } = useI18n();
  const navigation = useNavigation();
  return (
    <Button
      icon="qr-code-outline"
      label={t("entry.title")}
      onPress={() => navigation.navigate("EntryQr")}
      style={{ minHeight: size.ring, borderRadius: radius.group }}
    />
  );
}
