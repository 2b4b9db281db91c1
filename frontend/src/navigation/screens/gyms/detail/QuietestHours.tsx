import { HOUR } from "@gym/contract/platform/durations";
import type {
  CrowdHour,
  CrowdOutlook,
} from "@gym/contract/door/crowding/outlook";
import type { GymDetail } from "@gym/contract/door/search";
import { useState } from "react";
import { StyleSheet } from "react-native";
import {
  CROWD_TONES,
  IconButton,
  Pill,
  Row,
  SettingsGroup,
  showToast,
  useDayName,
  ValueRow,
} from "@/components";
import { reportError } from "@/device/crashReports";
import { haptics } from "@/device/haptics";
import { notificationPermission } from "@/device/notifications";
import { usePermission } from "@/hooks/usePermission";
import { useI18n } from "@/i18n";
import { dayOf } from "@/utils/dates";
import { PermissionHint } from "@/navigation/screens/habits/reminders/PermissionHint";
import { useDropIfClosed, useQuietReminder } from "./useQuietReminder";

interface QuietestHoursProps {
  gym: GymDetail;
  outlook: CrowdOutlook;
  now: number;
}

export function QuietestHours({ gym, outlook, now }: QuietestHoursProps) {
  const { t, format } = useI18n();
  const dayName = useDayName();
  const permission = usePermission(notificationPermission);
  const reminder = useQuietReminder(gym);
  const [refused, setRefused] = useState(false);
  const canRemind = permission.state !== "unavailable";
  useDropIfClosed(gym.id, outlook, now);
  // The reminder's hour stays, with its bell, when others have become quieter.
  const shown = [reminder, ...outlook.quietest].map(({ startAt }) => startAt);
  const coming = outlook.forecast.filter(
    ({ startAt }) => shown.includes(startAt) && Date.parse(startAt) > now,
  );
  if (coming.length === 0) return null;

  async function toggle(hour: CrowdHour) {
    if (hour.startAt === reminder.startAt) return reminder.cancel();
    if ((await permission.request()) !== "granted") return setRefused(true);
    const ringAt = await reminder.set(hour);
    haptics.success();
    showToast(
      t("gyms.quiet.set", { time: format.time(ringAt, hour.utcOffsetMinutes) }),
    );
  }

  function fail(error: unknown) {
    reportError(error);
    showToast(t("common.failure.unexpected"));
  }

  function row(hour: CrowdHour) {
    const { startAt, utcOffsetMinutes: offset, level } = hour;
    const times = format.timeRange(startAt, Date.parse(startAt) + HOUR, offset);
    const isSet = startAt === reminder.startAt;
    return (
      <ValueRow
        key={startAt}
        label={times}
        detail={dayName(hour.date, dayOf(now, gym.utcOffsetMinutes))}
        trailing={
          <Row wrap justify="flex-end" style={styles.trailing}>
            <Pill
              label={t(`common.crowd.${level}`)}
              tone={CROWD_TONES[level]}
            />
            {canRemind && (
              <IconButton
                icon={isSet ? "notifications" : "notifications-outline"}
                label={t("gyms.quiet.remind", { times })}
                selected={isSet}
                onPress={() => void toggle(hour).catch(fail)}
              />
            )}
          </Row>
        }
      />
    );
  }

  return (
    <>
      <SettingsGroup
        title={t("gyms.quiet.title")}
        footnote={t(
          canRemind ? "gyms.quiet.footnote" : "gyms.quiet.noReminders",
        )}
      >
        {coming.map(row)}
      </SettingsGroup>
      {refused && <PermissionHint />}
    </>
  );
}

const styles = StyleSheet.create({ trailing: { maxWidth: "55%" } });
