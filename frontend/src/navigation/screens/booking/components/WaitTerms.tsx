import {
  leavesNotice,
  USUAL_NOTICE_MINUTES,
} from "@gym/contract/booking/limits";
import type { SlotTime } from "@gym/contract/booking/slots";
import { HOUR } from "@gym/contract/platform/durations";
import { Segmented, Text } from "@/components";
import { useI18n } from "@/i18n";
import { useSlotWords } from "../useSlotWords";

const NOTICES = [USUAL_NOTICE_MINUTES, 60, 30, 0];
const WORTH_WAITING = HOUR;

const noticesLeft = (slot: SlotTime, now: number) =>
  NOTICES.filter((each) => leavesNotice(slot, each, now));

/** The notice that the member chose while that is possible, and until they choose, the longest that leaves a wait worth having. */
export const noticeFor = (slot: SlotTime, now: number, chosen?: number) =>
  chosen === undefined
    ? (noticesLeft(slot, now + WORTH_WAITING)[0] ?? 0)
    : (noticesLeft(slot, now).find((each) => each <= chosen) ?? 0);

interface WaitTermsProps {
  slot: SlotTime;
  now: number;
  notice: number;
  onChange: (notice: number) => void;
}

export function WaitTerms({ slot, now, notice, onChange }: WaitTermsProps) {
  const { t } = useI18n();
  const words = useSlotWords();

  function label(minutes: number) {
    if (minutes === 0) return t("booking.sheet.noNotice");
    return minutes < 60
      ? t("booking.sheet.minutes", { count: minutes })
      : t("booking.sheet.hours", { count: minutes / 60 });
  }

  return (
    <>
      <Text color="secondary">{t("booking.sheet.waitTerms")}</Text>
      <Text variant="overline">{t("booking.sheet.notice")}</Text>
      <Segmented
        label={t("booking.sheet.notice")}
        options={noticesLeft(slot, now).map((value) => ({
          value,
          label: label(value),
        }))}
        value={notice}
        onChange={onChange}
      />
      <Text variant="label" aria-live="polite">
        {t("booking.sheet.waitEnds", { until: words.waitEnd(slot, notice) })}
      </Text>
    </>
  );
}
