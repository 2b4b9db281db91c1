import { useState } from "react";
import { StyleSheet } from "react-native";
import { haptics } from "@/device/haptics";
import { useI18n } from "@/i18n";
import { size, space } from "@/theme";
import { addDays, daysBetween } from "@/utils/dates";
import { BottomSheet } from "./BottomSheet";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { MonthCalendar, type MonthCalendarProps } from "./MonthCalendar";
import { Row } from "./Stack";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

const NEARBY = ["common.yesterday", "common.today", "common.tomorrow"] as const;

/** Names a day as "Today", "Tomorrow" or "Yesterday" where it can, and else by its date. */
export function useDayName() {
  const { t, format } = useI18n();
  return (day: string, today: string) => {
    const nearby = NEARBY[daysBetween(today, day) + 1];
    return nearby
      ? `${t(nearby)} · ${format.day(day, "short")}`
      : format.day(day);
  };
}

interface DateRowProps extends Omit<
  MonthCalendarProps,
  "selected" | "onSelect"
> {
  value: string;
  onChange: (day: string) => void;
}

/** Arrows either side of a day, which opens a calendar. */
export function DateRow({ value, onChange, ...calendar }: DateRowProps) {
  const { t } = useI18n();
  const dayName = useDayName()(value, calendar.today);
  const [open, setOpen] = useState(false);
  const { min, max, today } = calendar;

  const step = (days: number) => {
    haptics.tick();
    onChange(addDays(value, days));
  };
  const choose = (day: string) => {
    setOpen(false);
    onChange(day);
  };

  return (
    <Row>
      <IconButton
        icon="chevron-back"
        label={t("common.previousDay")}
        disabled={min !== undefined && value <= min}
        onPress={() => step(-1)}
      />
      <Tappable
        aria-label={`${dayName}. ${t("common.chooseDate")}`}
        onPress={() => setOpen(true)}
        style={styles.day}
      >
        <Text variant="option" align="center">
          {dayName}
        </Text>
        <Icon name="chevron-down" size={size.iconSmall} color="secondary" />
      </Tappable>
      <IconButton
        icon="chevron-forward"
        label={t("common.nextDay")}
        disabled={max !== undefined && value >= max}
        onPress={() => step(1)}
      />
      <BottomSheet
        visible={open}
        title={t("common.chooseDate")}
        onClose={() => setOpen(false)}
        footer={
          <Button
            variant="outlined"
            label={t("common.today")}
            onPress={() => choose(today)}
          />
        }
      >
        {open && (
          <MonthCalendar {...calendar} selected={value} onSelect={choose} />
        )}
      </BottomSheet>
    </Row>
  );
}

const styles = StyleSheet.create({
  day: {
    flex: 1,
    minHeight: size.target,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
  },
});
