import { useNavigation } from "@react-navigation/native";
import { IconButton } from "@/components";
import { useI18n } from "@/i18n";

export function AccountButton() {
  const { t } = useI18n();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="person-outline"
      label={t("account.title")}
      onPress={() => navigation.navigate("Account")}
    />
  );
}
