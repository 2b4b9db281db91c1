import type { ReminderSettings } from "@gym/contract/reminders/reminders";
import { useState } from "react";
import {
  useRemindersQuery,
  useSaveRemindersMutation,
} from "../../../api/reminderService";
import {
  Button,
  QueryView,
  RetryBanner,
  Screen,
  SectionHeader,
  SettingsGroup,
  showToast,
  SwitchRow,
  TimeField,
} from "../../../components";
import { haptics } from "../../../device/haptics";
import { notificationPermission } from "../../../device/notifications";
import { usePermission } from "../../../hooks/usePermission";
import { useI18n } from "../../../i18n";
import { PermissionHint } from "./PermissionHint";
import { WeekdayDiscs } from "./WeekdayDiscs";

export function RemindersScreen() {
  const { t } = useI18n();
  const query = useRemindersQuery();
  const [save, { isLoading, error }] = useSaveRemindersMutation();
  const permission = usePermission(notificationPermission);
  const [edited, setEdited] = useState<ReminderSettings | null>(null);

  async function submit() {
    if (!edited?.time) return;
    const { data: saved } = await save({ body: edited });
    if (!saved) return;
    setEdited((latest) => (latest === edited ? null : latest));
    haptics.success();
    showToast(t("reminders.saved"));
    const wantsAny = saved.weekdays.length > 0 || saved.bookingReminder;
    if (wantsAny && permission.state === "askable") await permission.request();
  }

  return (
    <Screen
      title={t("reminders.title")}
      subtitle={t("reminders.subtitle")}
      footer={
        <>
          <RetryBanner error={error} onRetry={submit} busy={isLoading} />
          <Button
            label={t("common.save")}
            disabled={!edited?.time}
            busy={isLoading}
            onPress={submit}
          />
        </>
      }
    >
      <QueryView query={query}>
        {(saved) => (
          <ReminderFields settings={edited ?? saved} onChange={setEdited} />
        )}
      </QueryView>
      <PermissionHint />
    </Screen>
  );
}

interface ReminderFieldsProps {
  settings: ReminderSettings;
  onChange: (settings: ReminderSettings) => void;
}

function ReminderFields({ settings, onChange }: ReminderFieldsProps) {
  const { t } = useI18n();
  return (
    <>
      <SectionHeader title={t("reminders.visits")} />
      <WeekdayDiscs
        label={t("reminders.visits")}
        value={settings.weekdays}
        onChange={(weekdays) => onChange({ ...settings, weekdays })}
      />
      <TimeField
        label={t("reminders.time")}
        value={settings.time}
        error={settings.time ? undefined : t("reminders.timeMissing")}
        onChange={(time) => onChange({ ...settings, time })}
      />
      <SettingsGroup title={t("reminders.bookings")}>
        <SwitchRow
          label={t("reminders.beforeBooking")}
          value={settings.bookingReminder}
          onChange={(bookingReminder) =>
            onChange({ ...settings, bookingReminder })
          }
        />
      </SettingsGroup>
    </>
  );
}
