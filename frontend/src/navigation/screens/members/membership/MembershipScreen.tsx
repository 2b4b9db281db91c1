import { Screen } from "@/components";
import { useI18n } from "@/i18n";
import { MembershipAlert } from "./MembershipNotice";
import { MembershipSection } from "./MembershipSection";

export function MembershipScreen() {
  const { t } = useI18n();
  return (
    <Screen title={t("membership.section.title")}>
      <MembershipAlert />
      <MembershipSection titled={false} />
    </Screen>
  );
}
