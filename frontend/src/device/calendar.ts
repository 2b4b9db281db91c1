import {
  createEventInCalendarAsync,
  requestCalendarPermissionsAsync,
} from "expo-calendar/legacy";
import { Platform } from "react-native";
import type { CalendarEntry } from "./calendarEntry";

/** From this version on, the system's dialog needs no access to the calendar. Android's never does. */
const IOS_WITHOUT_PERMISSION = 17;

/** Opens the system's own "new event" dialog, filled in. False if the member has refused the access that it needs. */
export async function addToCalendar({
  title,
  location,
  notes,
  startAt,
  endAt,
}: CalendarEntry): Promise<boolean> {
  const mustAsk =
    Platform.OS === "ios" &&
    parseInt(Platform.Version, 10) < IOS_WITHOUT_PERMISSION;
  if (mustAsk && !(await requestCalendarPermissionsAsync()).granted)
    return false;
  // The library's newer call starts from a calendar, and so asks for access on every system.
  await createEventInCalendarAsync({
    title,
    location,
    notes,
    startDate: new Date(startAt),
    endDate: new Date(endAt),
  });
  return true;
}
