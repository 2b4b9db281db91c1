import { useDeferredValue } from "react";
import { RECENT_WILL_DO } from "@/api/readOptions";
import { useConfigQuery } from "@/api/configService";
import { Chip, ChipRow, useDayName } from "@/components";
import { useI18n } from "@/i18n";
import { addDays } from "@/utils/dates";

/** About as many as fit across a phone. The rest are drawn a moment later. */
const DAYS_IN_VIEW = 2;

interface DayChipsProps {
  today: string;
  value?: string;
  onChange: (date?: string) => void;
}

/** "Any day", and every day that is open for booking. */
export function DayChips({ today, value, onChange }: DayChipsProps) {
  const { t } = useI18n();
  const dayName = useDayName();
  const bookingDays =
    useConfigQuery(undefined, RECENT_WILL_DO).data?.bookingDays ?? DAYS_IN_VIEW;
  const length = useDeferredValue(bookingDays, DAYS_IN_VIEW);
  const days = Array.from({ length }, (_, n) => addDays(today, n));
  return (
    <ChipRow label={t("booking.day")}>
      {[undefined, ...days].map((day) => (
        <Chip
          key={day ?? "any"}
          label={day ? dayName(day, today) : t("booking.find.anyDay")}
          selected={day === value}
          onPress={() => onChange(day)}
        />
      ))}
    </ChipRow>
  );
}
