import { useNavigation } from "@react-navigation/native";
import { useConfigQuery } from "@/api/configService";
import { useMeQuery } from "@/api/memberService";
import { RowCard } from "@/components";
import { useI18n } from "@/i18n";

export function VerifyEmailCard() {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { data: me } = useMeQuery();
  const { data: config } = useConfigQuery();
  if (!me?.email || me.emailVerified || !config?.sendsMail) return null;
  return (
    <RowCard
      icon="mail-outline"
      title={t("account.verify.title")}
      detail={t("account.verify.why", { email: me.email })}
      onPress={() => navigation.navigate("VerifyEmail")}
    />
  );
}
