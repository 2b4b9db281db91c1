import { useNavigation } from "@react-navigation/native";
import { useMeQuery } from "@/api/memberService";
import { RowCard } from "@/components";
import { useI18n } from "@/i18n";

/** Shown before paying, when a mistyped address is still cheap to correct. */
export function ReceiptAddress() {
  const { t } = useI18n();
  const navigation = useNavigation();
  const email = useMeQuery().data?.email;
  if (!email) return null;
  return (
    <RowCard
      icon="mail-outline"
      title={email}
      detail={t("membership.step.address")}
      onPress={() => navigation.navigate("AccountEmail")}
    />
  );
}
