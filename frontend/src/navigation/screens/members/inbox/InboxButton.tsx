import { MINUTE } from "@gym/contract/platform/durations";
import { useNavigation } from "@react-navigation/native";
import { useUnreadNoticesQuery } from "@/api/inboxService";
import { IconButton } from "@/components";
import { useI18n } from "@/i18n";

export function InboxButton() {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { data } = useUnreadNoticesQuery(undefined, {
    pollingInterval: MINUTE,
    skipPollingIfUnfocused: true,
  });
  const count = data?.count ?? 0;
  return (
    <IconButton
      icon="notifications-outline"
      label={count > 0 ? t("inbox.withUnread", { count }) : t("inbox.title")}
      badge={count > 0}
      onPress={() => navigation.navigate("Inbox")}
    />
  );
}
