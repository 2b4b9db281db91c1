/** Stands in for expo-notifications: `scheduled` holds what the phone would. */
export const scheduled = new Map();
export const permission = { granted: true, canAskAgain: true };

export function reset() {
  scheduled.clear();
  Object.assign(permission, { granted: true, canAskAgain: true });
}

export const SchedulableTriggerInputTypes = { DATE: "date", WEEKLY: "weekly" };
export const AndroidImportance = { HIGH: 6 };
export const getPermissionsAsync = async () => permission;
export const requestPermissionsAsync = async () => permission;
export const setNotificationChannelAsync = async () => null;
export const setNotificationHandler = () => {};
export const getAllScheduledNotificationsAsync = async () => [
  ...scheduled.values(),
];
export const scheduleNotificationAsync = async (request) =>
  void scheduled.set(request.identifier, request);
export const cancelScheduledNotificationAsync = async (identifier) =>
  void scheduled.delete(identifier);
export const cancelAllScheduledNotificationsAsync = async () =>
  scheduled.clear();
export const getLastNotificationResponse = jest.fn(() => null);
export const clearLastNotificationResponse = () => {};
export const addNotificationResponseReceivedListener = () => ({ remove() {} });
