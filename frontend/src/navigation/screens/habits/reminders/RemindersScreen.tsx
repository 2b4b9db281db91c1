import type { ReminderSettings } from "@gym/contract/habits/reminders";
import { useRef, useState } from "react";
import {
  useRemindersQuery,
  useSaveRemindersMutation,
} from "@/api/reminderService";
import {
  QueryView,
  RetryBanner,
  Screen,
  SectionHeader,
  SettingsGroup,
  showToast,
  SwitchRow,
  TimeField,
} from "@/components";
import { notificationPermission } from "@/device/notifications";
import { usePermission } from "@/hooks/usePermission";
import { useI18n } from "@/i18n";
import { PermissionHint } from "./PermissionHint";
import { WeekdayDiscs } from "./WeekdayDiscs";

export function RemindersScreen() {
  const { t } = useI18n();
  const query = useRemindersQuery();
  const [save, { isLoading, error }] = useSaveRemindersMutation();
  const permission = usePermission(notificationPermission);
  const [edited, setEdited] = useState<ReminderSettings | null>(null);
  const lastSave = useRef<Promise<unknown>>(Promise.resolve());

  // Each change is saved as it is made, in turn, so that an earlier one cannot arrive last.
  function change(settings: ReminderSettings) {
    setEdited(settings);
    if (!settings.time) return;
    lastSave.current = lastSave.current.then(async () => {
      if ((await save({ body: settings })).data)
        showToast(t("reminders.saved"));
    });
    const wantsAny = settings.weekdays.length > 0 || settings.bookingReminder;
    if (!edited && wantsAny && permission.state === "askable")
      void permission.request();
  }

  return (
    <Screen
      title={t("reminders.title")}
      subtitle={t("reminders.subtitle")}
      footer={
        error &&
        edited && (
          <RetryBanner
            error={error}
            onRetry={() => change(edited)}
            busy={isLoading}
          />
        )
      }
    >
      <QueryView query={query}>
        {(saved) => (
          <ReminderFields settings={edited ?? saved} onChange={change} />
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
