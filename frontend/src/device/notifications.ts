import * as Notifications from "expo-notifications";
import { AppState, Linking, Platform } from "react-native";
import { translate } from "@/i18n/translate";
import { reportError } from "./crashReports";
import { permissionState, type Permission } from "./permission";
import type { PlannedNotification } from "./plannedNotification";

const CHANNEL = "reminders";
const ANDROID_14 = 34;

const createChannel = () =>
  Notifications.setNotificationChannelAsync(CHANNEL, {
    name: translate("common.notificationChannel"),
    importance: Notifications.AndroidImportance.HIGH,
  });

export const notificationPermission: Permission = {
  check: () => Notifications.getPermissionsAsync().then(permissionState),
  async request() {
    // Android 13 shows its prompt only once a channel exists.
    await createChannel();
    return permissionState(await Notifications.requestPermissionsAsync());
  },
};

function triggerFor({
  when,
}: PlannedNotification): Notifications.NotificationTriggerInput {
  const { DATE, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  return "at" in when
    ? { type: DATE, channelId: CHANNEL, date: new Date(when.at) }
    : { type: WEEKLY, channelId: CHANNEL, ...when, weekday: when.weekday + 1 };
}

const isAhead = ({ when }: PlannedNotification) =>
  !("at" in when) || Date.parse(when.at) > Date.now();

async function replaceGroup(group: string, planned: PlannedNotification[]) {
  const prefix = `${group}:`;
  const scheduled = await Notifications.getAllScheduledNotificationsAsync();
  for (const { identifier } of scheduled) {
    if (identifier.startsWith(prefix))
      await Notifications.cancelScheduledNotificationAsync(identifier);
  }

  const wanted = planned.filter(isAhead);
  if (
    wanted.length === 0 ||
    (await notificationPermission.check()) !== "granted"
  )
    return;
  await createChannel();
  for (const [index, notification] of wanted.entries()) {
    const { title, body, link } = notification;
    await Notifications.scheduleNotificationAsync({
      identifier: prefix + index,
      content: { title, body, sound: true, data: link ? { link } : {} },
      trigger: triggerFor(notification),
    });
  }
}

// Changes run one at a time, or an older list could be scheduled over a newer one.
let lastChange: Promise<unknown> = Promise.resolve();
function inTurn(change: () => Promise<void>): Promise<void> {
  const result = lastChange.then(change);
  lastChange = result.catch(() => {});
  return result;
}

const lastPlanned = new Map<string, PlannedNotification[]>();

/** Makes the scheduled notifications of `group` equal to `planned`, less any in the past. */
export function setNotifications(
  group: string,
  planned: PlannedNotification[],
) {
  lastPlanned.set(group, planned);
  return inTurn(() => replaceGroup(group, planned));
}

export function clearNotifications() {
  lastPlanned.clear();
  return inTurn(Notifications.cancelAllScheduledNotificationsAsync);
}

/** From Android 14 a reminder may come up to an hour late, until the member turns on "Alarms & reminders". */
export const remindersMayBeLate = () =>
  Platform.OS === "android" && Platform.Version >= ANDROID_14;

/** Opens that setting. An alarm stays inexact once it is set, so all are set again on returning. */
export async function openAlarmSettings(): Promise<void> {
  await Linking.sendIntent("android.settings.REQUEST_SCHEDULE_EXACT_ALARM");
  const watch = AppState.addEventListener("change", (state) => {
    if (state !== "active") return;
    watch.remove();
    for (const [group, planned] of lastPlanned)
      setNotifications(group, planned).catch(reportError);
  });
}

/** Reports the link of each tapped notification, the one that launched the app included. */
export function watchNotificationTaps(
  onLink: (link: string) => void,
): () => void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Without it, Android shows no banner either.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  const open = (response: Notifications.NotificationResponse | null) => {
    const link = response?.notification.request.content.data?.link;
    if (typeof link !== "string") return;
    Notifications.clearLastNotificationResponse();
    onLink(link);
  };
  open(Notifications.getLastNotificationResponse());
  const subscription =
    Notifications.addNotificationResponseReceivedListener(open);
  return () => subscription.remove();
}
