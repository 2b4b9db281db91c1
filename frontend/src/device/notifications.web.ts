import type { Permission } from "./permission";
import type { PlannedNotification } from "./plannedNotification";

// A browser cannot schedule a notification for a time when its page is closed.
export const notificationPermission: Permission = {
  check: async () => "unavailable",
  request: async () => "unavailable",
};

export async function setNotifications(
  _group: string,
  _planned: PlannedNotification[],
) {}

export async function clearNotifications() {}

export const watchNotificationTaps =
  (_onLink: (link: string) => void) => () => {};

export const remindersMayBeLate = () => false;
export const openAlarmSettings = async () => {};
