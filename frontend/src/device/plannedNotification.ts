export interface PlannedNotification {
  title: string;
  body: string;
  /** The app's path that a tap opens, such as `/bookings`. */
  link?: string;
  /** An ISO instant, or a time on the phone's clock every week; weekday 0 is Sunday. */
  when: { at: string } | { weekday: number; hour: number; minute: number };
}
