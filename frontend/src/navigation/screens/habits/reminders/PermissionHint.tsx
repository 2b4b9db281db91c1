import { Banner } from "@/components";
import {
  notificationPermission,
  openAlarmSettings,
  remindersMayBeLate,
} from "@/device/notifications";
import { openSystemSettings } from "@/device/systemSettings";
import { usePermission } from "@/hooks/usePermission";
import { useI18n } from "@/i18n";

export function PermissionHint() {
  const { t } = useI18n();
  const { state, request } = usePermission(notificationPermission);
  if (state === "granted" && remindersMayBeLate())
    return (
      <Banner
        icon="alarm-outline"
        message={t("reminders.mayBeLate")}
        action={{
          label: t("common.openSettings"),
          onPress: () => void openAlarmSettings(),
        }}
      />
    );
  if (!state || state === "granted") return null;
  const actions = {
    askable: { label: t("common.continue"), onPress: () => void request() },
    denied: openSystemSettings
      ? { label: t("common.openSettings"), onPress: openSystemSettings }
      : undefined,
    unavailable: undefined,
  };
  return (
    <Banner
      tone="caution"
      icon="notifications-off-outline"
      message={t(`reminders.permission.${state}`)}
      action={actions[state]}
    />
  );
}
