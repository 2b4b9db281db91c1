import { createContext, useContext } from "react";
import { StyleSheet, View } from "react-native";
import Calendar from "react-native-calendars/src/calendar";
import { haptics } from "@/device/haptics";
import { useI18n } from "@/i18n";
import { radius, size, space, stroke, useTheme } from "@/theme";
import { IconButton } from "./IconButton";
import { Row } from "./Stack";
import { pressedState, Tappable } from "./Tappable";
import { Text } from "./Text";

/** Every day here is `YYYY-MM-DD`. */
export interface MonthCalendarProps {
  today: string;
  selected?: string | null;
  onSelect: (day: string) => void;
  /** Days with a soft fill, such as those with a workout. */
  marked?: readonly string[];
  /** What a screen reader says of a marked day, when that is not "has entries". */
  markedLabel?: string;
  min?: string;
  max?: string;
  isDisabled?: (day: string) => boolean;
  /** Gets `YYYY-MM`. */
  onMonthChange?: (month: string) => void;
}

const CalendarProps = createContext<MonthCalendarProps>({
  today: "",
  onSelect() {},
});
const WEEK = [0, 1, 2, 3, 4, 5, 6];
const SEE_THROUGH = {
  calendarBackground: "transparent",
  weekVerticalMargin: 0,
};

export function MonthCalendar(props: MonthCalendarProps) {
  return (
    <CalendarProps value={props}>
      <Calendar
        hideExtraDays
        current={props.selected ?? props.today}
        customHeader={MonthHeader}
        dayComponent={Day}
        theme={SEE_THROUGH}
        style={styles.calendar}
        onMonthChange={({ dateString }) =>
          props.onMonthChange?.(dateString.slice(0, 7))
        }
      />
    </CalendarProps>
  );
}

interface MonthHeaderProps {
  month: { toString(pattern: string): string };
  addMonth: (count: number) => void;
}

function MonthHeader({ month, addMonth }: MonthHeaderProps) {
  const { t, format } = useI18n();
  const { min, max } = useContext(CalendarProps);
  const shown = month.toString("yyyy-MM");

  return (
    <View>
      <Row gap="none">
        <Text
          variant="section"
          heading={2}
          aria-live="polite"
          style={styles.month}
        >
          {format.day(`${shown}-01`, "month")}
        </Text>
        <IconButton
          variant="plain"
          icon="chevron-back"
          label={t("common.previousMonth")}
          disabled={min !== undefined && shown <= min.slice(0, 7)}
          onPress={() => addMonth(-1)}
        />
        <IconButton
          variant="plain"
          icon="chevron-forward"
          label={t("common.nextMonth")}
          disabled={max !== undefined && shown >= max.slice(0, 7)}
          onPress={() => addMonth(1)}
        />
      </Row>
      <Row gap="none" aria-hidden style={styles.weekdays}>
        {WEEK.map((weekday) => (
          <Text
            key={weekday}
            variant="tiny"
            color="secondary"
            align="center"
            maxFontSizeMultiplier={1.4}
            style={styles.weekday}
          >
            {format.weekday(weekday)}
          </Text>
        ))}
      </Row>
    </View>
  );
}

function Day({ date }: { date?: { dateString: string; day: number } }) {
  const { colors } = useTheme();
  const { t, format } = useI18n();
  const {
    today,
    selected,
    onSelect,
    marked,
    markedLabel,
    min,
    max,
    isDisabled,
  } = useContext(CalendarProps);
  if (!date) return null;

  const day = date.dateString;
  const isSelected = day === selected;
  const isMarked = marked?.includes(day);
  const name = [
    format.day(day, "long"),
    day === today && t("common.today"),
    isMarked && (markedLabel ?? t("common.markedDay")),
  ];
  const choose = () => {
    haptics.tick();
    onSelect(day);
  };

  return (
    <Tappable
      aria-label={name.filter(Boolean).join(", ")}
      {...pressedState(isSelected)}
      disabled={day < (min ?? day) || day > (max ?? day) || isDisabled?.(day)}
      onPress={choose}
      style={styles.day}
    >
      <View
        style={[
          styles.disc,
          isMarked && { backgroundColor: colors.track },
          day === today && {
            borderWidth: stroke.choice,
            borderColor: colors.ink,
          },
          isSelected && { backgroundColor: colors.ink },
        ]}
      >
        <Text
          variant="row"
          tabular
          color={isSelected ? "onInk" : "ink"}
          maxFontSizeMultiplier={1.3}
        >
          {date.day}
        </Text>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  // Seven full targets fit the narrowest phone only by reaching into the gutters.
  calendar: {
    paddingLeft: 0,
    paddingRight: 0,
    alignSelf: "center",
    width: "100%",
    minWidth: WEEK.length * size.target,
  },
  month: { flex: 1, paddingLeft: space.md },
  weekdays: { paddingVertical: space.xs },
  weekday: { flex: 1 },
  day: {
    alignSelf: "stretch",
    height: size.target,
    alignItems: "center",
    justifyContent: "center",
  },
  disc: {
    width: size.disc,
    height: size.disc,
    borderRadius: radius.round,
    alignItems: "center",
    justifyContent: "center",
  },
});
