import * as Notifications from "expo-notifications";
import { translate } from "@/i18n/translate";
import { permissionState, type Permission } from "./permission";
import type { PlannedNotification } from "./plannedNotification";

const CHANNEL = "reminders";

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
      content: { title, body, data: link ? { link } : {} },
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

/** Makes the scheduled notifications of `group` equal to `planned`, less any in the past. */
export const setNotifications = (
  group: string,
  planned: PlannedNotification[],
) => inTurn(() => replaceGroup(group, planned));

export const clearNotifications = () =>
  inTurn(Notifications.cancelAllScheduledNotificationsAsync);

/** Reports the link of each tapped notification, the one that launched the app included. */
export function watchNotificationTaps(
  onLink: (link: string) => void,
): () => void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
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
