import { StyleSheet, View } from "react-native";
import { itemsOf } from "@/api/defineService";
import { useVisitsInfiniteQuery } from "@/api/entryService";
import { Icon, Row, RowCard, Stack, Text } from "@/components";
import { useOpenLink } from "@/hooks/useOpenLink";
import { useToday } from "@/hooks/useToday";
import { useI18n } from "@/i18n";
import { radius, size, stroke, useTheme } from "@/theme";
import { addDays, dayOf, weekdayOf } from "@/utils/dates";
import { useWorkouts } from "../useWorkouts";

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
/** More than anyone makes in a week. */
const LATEST_VISITS = { query: { limit: 50 } };

/** The days of this week on which the member came to a gym or logged a workout. */
export function ThisWeek() {
  const { t } = useI18n();
  const openLink = useOpenLink();
  const today = useToday();
  const { query, workouts } = useWorkouts();
  const visits = useVisitsInfiniteQuery(LATEST_VISITS).data;
  const active = new Set([
    ...workouts.map(({ date }) => date),
    ...itemsOf(visits).map((visit) =>
      dayOf(visit.entryAt, visit.utcOffsetMinutes),
    ),
  ]);
  const days = WEEKDAYS.map((day) => addDays(today, day - weekdayOf(today)));
  const count = days.filter((day) => active.has(day)).length;
  // Without both answers, "none" could be untrue.
  const isKnown = Boolean(query.currentData && visits);

  return (
    <RowCard
      overline={t("workouts.today.overline")}
      title={
        count > 0
          ? t("workouts.week.days", { count })
          : t(isKnown ? "workouts.week.none" : "workouts.week.title")
      }
      onPress={() => openLink("/train")}
    >
      <Row justify="space-between" gap="none">
        {days.map((day) => (
          <Day
            key={day}
            day={day}
            isToday={day === today}
            isActive={active.has(day)}
          />
        ))}
      </Row>
    </RowCard>
  );
}

function Day({
  day,
  isToday,
  isActive,
}: {
  day: string;
  isToday: boolean;
  isActive: boolean;
}) {
  const { t, format } = useI18n();
  const { colors } = useTheme();
  const name = format.weekday(weekdayOf(day));
  return (
    <Stack
      accessible
      role="img"
      aria-label={isActive ? t("workouts.week.active", { name }) : name}
      gap="xs"
      align="center"
    >
      <View
        style={[
          styles.disc,
          { borderColor: isActive || isToday ? colors.ink : colors.border },
          isActive && { backgroundColor: colors.ink },
        ]}
      >
        {isActive && (
          <Icon name="checkmark" size={size.iconSmall} color="onInk" />
        )}
      </View>
      <Text
        variant="caption"
        color={isToday ? "ink" : "secondary"}
        maxFontSizeMultiplier={1.3}
      >
        {name}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: size.badge,
    height: size.badge,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    borderWidth: stroke.choice,
  },
});
