import type { CalendarEntry } from "./calendarEntry";
import { saveFile } from "./saveFile";

/** A browser reaches the calendar through a file. */
export async function addToCalendar({ file }: CalendarEntry): Promise<boolean> {
  await saveFile(file.name, "text/calendar", await file.fetch());
  return true;
}
