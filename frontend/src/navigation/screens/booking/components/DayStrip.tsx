import type { SlotDay } from "@gym/contract/booking/slots";
import { useDeferredValue, useEffect, useRef, useState } from "react";
import { StyleSheet, type ScrollView } from "react-native";
import { ChipRow } from "@/components";
import { useReduceMotion } from "@/hooks/useReduceMotion";
import { useI18n } from "@/i18n";
import { size, space } from "@/theme";
import { weekdayOf } from "@/utils/dates";
import type { SlotChoice } from "../useSlotChoice";
import { Tile } from "./Tile";

const DAYS_KEPT_BEHIND = 2;
/** About as many as fit across a phone. The rest are drawn a moment later. */
const DAYS_IN_VIEW = 6;

interface DayStripProps {
  days: SlotDay[];
  value: string;
  onChoose: (choice: SlotChoice) => void;
}

/** Every day open for booking, with how much is free. It scrolls to keep the chosen day in view. */
export function DayStrip({ days, value, onChoose }: DayStripProps) {
  const { t, format } = useI18n();
  const strip = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const animated = !useReduceMotion();
  const index = days.findIndex(({ date }) => date === value);
  const behind = Math.max(0, index - DAYS_KEPT_BEHIND);
  const shown = days.slice(
    0,
    useDeferredValue(Infinity, behind > 0 ? Infinity : DAYS_IN_VIEW),
  );
  const x = (behind * width) / days.length;
  const scrolledTo = useRef(0);
  useEffect(() => {
    if (x !== scrolledTo.current) strip.current?.scrollTo({ x, animated });
    scrolledTo.current = x;
  }, [x, animated]);

  function summary({ state, freeCount }: SlotDay) {
    if (state !== "open") return t(`booking.days.${state}`);
    return freeCount > 0
      ? t("booking.days.free", { count: freeCount })
      : t("booking.days.full");
  }

  return (
    <ChipRow
      ref={strip}
      label={t("booking.day")}
      onContentSizeChange={setWidth}
    >
      {shown.map((day) => (
        <Tile
          key={day.date}
          overline={format.weekday(weekdayOf(day.date))}
          title={String(Number(day.date.slice(-2)))}
          detail={summary(day)}
          label={`${format.day(day.date)}, ${summary(day)}`}
          look={day.freeCount > 0 ? "open" : "shut"}
          selected={day.date === value}
          date={day.date}
          onChoose={onChoose}
          style={styles.day}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  day: { minWidth: size.option, paddingVertical: space.sm },
});
