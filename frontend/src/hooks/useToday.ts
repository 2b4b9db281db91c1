import { MINUTE } from "@gym/contract/platform/durations";
import { dayOf } from "@/utils/dates";
import { useServerNow } from "./useServerNow";

/** Today as `YYYY-MM-DD`, at a UTC offset or else in the phone's zone. It turns over at midnight. */
export const useToday = (utcOffsetMinutes?: number) =>
  dayOf(useServerNow(MINUTE), utcOffsetMinutes);
