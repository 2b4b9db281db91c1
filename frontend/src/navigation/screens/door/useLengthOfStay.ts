import { HOUR, MINUTE } from "@gym/contract/platform/durations";
import { useI18n } from "@/i18n";

/** Words a length in milliseconds: "25 min" or "1 h 5 min". */
export function useLengthOfStay() {
  const { t } = useI18n();
  return (length: number) => {
    const hours = Math.floor(length / HOUR);
    const minutes = Math.floor((length % HOUR) / MINUTE);
    if (hours > 0) return t("entry.stay.hours", { hours, minutes });
    return minutes > 0
      ? t("entry.stay.minutes", { minutes })
      : t("entry.stay.brief");
  };
}
