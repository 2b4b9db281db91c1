import {
  changedReminders,
  type ReminderChange,
  type ReminderSettings,
} from "@gym/contract/habits/reminders";
import { useRef, useState } from "react";
import {
  useRemindersQuery,
  useChangeRemindersMutation,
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
  const [save, { isLoading, error }] = useChangeRemindersMutation();
  const permission = usePermission(notificationPermission);
  const [unsaved, setUnsaved] = useState<ReminderChange | null>(null);
  const lastSave = useRef<Promise<unknown>>(Promise.resolve());
  const hasChanged = useRef(false);

  // Only what changed here is sent, so that another device's changes stay. Saves go in turn, so that an earlier one cannot arrive last.
  function change(next: ReminderChange) {
    const body = {
      ...unsaved,
      ...next,
      days: { ...unsaved?.days, ...next.days },
    };
    setUnsaved(body);
    if (body.time === "") return;
    lastSave.current = lastSave.current.then(async () => {
      if (!(await save({ body })).data) return;
      setUnsaved((latest) => (latest === body ? null : latest));
      showToast(t("reminders.saved"));
    });
    const settings = query.data && changedReminders(query.data, body);
    const wantsAny =
      settings && (settings.weekdays.length > 0 || settings.bookingReminder);
    if (!hasChanged.current && wantsAny && permission.state === "askable")
      void permission.request();
    hasChanged.current = true;
  }

  return (
    <Screen
      title={t("reminders.title")}
      subtitle={t("reminders.subtitle")}
      footer={
        error &&
        unsaved && (
          <RetryBanner
            error={error}
            onRetry={() => change({})}
            busy={isLoading}
          />
        )
      }
    >
      <QueryView query={query}>
        {(saved) => (
          <ReminderFields
            settings={changedReminders(saved, unsaved ?? {})}
            onChange={change}
          />
        )}
      </QueryView>
      <PermissionHint />
    </Screen>
  );
}

interface ReminderFieldsProps {
  settings: ReminderSettings;
  onChange: (change: ReminderChange) => void;
}

function ReminderFields({ settings, onChange }: ReminderFieldsProps) {
  const { t } = useI18n();
  return (
    <>
      <SectionHeader title={t("reminders.visits")} />
      <WeekdayDiscs
        label={t("reminders.visits")}
        value={settings.weekdays}
        onChange={(weekday, isOn) => onChange({ days: { [weekday]: isOn } })}
      />
      <TimeField
        label={t("reminders.time")}
        value={settings.time}
        error={settings.time ? undefined : t("reminders.timeMissing")}
        onChange={(time) => onChange({ time })}
      />
      <SettingsGroup title={t("reminders.bookings")}>
        <SwitchRow
          label={t("reminders.beforeBooking")}
          value={settings.bookingReminder}
          onChange={(bookingReminder) => onChange({ bookingReminder })}
        />
      </SettingsGroup>
    </>
  );
}
