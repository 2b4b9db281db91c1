import { says } from "@gym/contract/platform/fieldMessages";
import { calendarDate } from "@gym/contract/platform/fields";
import { serverNow } from "@/api/serverClock";
import { dayOf } from "@/utils/dates";

/** The day of a log in a form. A browser's date field lets a later one be typed. */
export const pastDay = calendarDate.refine(
  (day) => day <= dayOf(serverNow()),
  says({
    en: "Choose today or an earlier day.",
    ja: "今日までの日付を選んでください。",
  }),
);
