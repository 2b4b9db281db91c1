export interface CalendarEntry {
  title: string;
  location: string;
  notes: string;
  startAt: string;
  endAt: string;
  /** The same event in iCalendar. */
  file: { name: string; fetch: () => Promise<string> };
}
