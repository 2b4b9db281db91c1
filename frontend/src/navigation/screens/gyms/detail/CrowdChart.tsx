import {
  CROWD_LEVELS,
  isQuieter,
  LEVEL_STARTS,
  type CrowdLevel,
} from "@gym/contract/door/crowding/occupancy";
import {
  FILL_STEPS,
  type CrowdPoint,
} from "@gym/contract/door/crowding/outlook";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { CROWD_TONES, Row, Stack, Text } from "@/components";
import { useI18n } from "@/i18n";
import { radius, size, space, stroke, useTheme, type Theme } from "@/theme";
import { levelRuns, type ChartColumn, type LevelRun } from "./chartColumns";

const PLOT_HEIGHT = size.chart - size.target;
const LABELLED_HOURS = [0, 6, 12, 18];
const SERIES = ["usual", "counted", "forecast"] as const;
type Series = (typeof SERIES)[number];

/** The usual crowd is a grey ground; what was counted is solid, and a forecast is hollow. */
function barLook(series: Series, color: string, { colors }: Theme): ViewStyle {
  if (series === "usual") return { backgroundColor: colors.track };
  if (series === "counted") return { backgroundColor: color };
  return { borderColor: color, borderWidth: stroke.choice };
}

function Bar({ series, point }: { series: Series; point: CrowdPoint }) {
  const theme = useTheme();
  const color = theme.colors[`${CROWD_TONES[point.level]}Text`];
  const height = (point.fill / FILL_STEPS) * PLOT_HEIGHT;
  return (
    <View
      style={[
        styles.bar,
        series !== "usual" && styles.narrow,
        barLook(series, color, theme),
        { height },
      ]}
    />
  );
}

/** Where each level's band ends, from the top of the plot. */
const BANDS = CROWD_LEVELS.map((level, index) => {
  const next = CROWD_LEVELS[index + 1];
  return { level, top: (1 - (next ? LEVEL_STARTS[next] : 1)) * PLOT_HEIGHT };
});

function Legend({ columns }: { columns: ChartColumn[] }) {
  const theme = useTheme();
  const { t } = useI18n();
  const drawn = SERIES.filter((series) =>
    columns.some((column) => column[series]),
  );
  return (
    <Row wrap gap="lg" style={{ rowGap: space.xs }}>
      {drawn.map((series) => (
        <Row key={series} gap="xs">
          <View
            style={[styles.swatch, barLook(series, theme.colors.ink, theme)]}
          />
          <Text variant="caption">{t(`gyms.chart.${series}`)}</Text>
        </Row>
      ))}
    </Row>
  );
}

interface CrowdChartProps {
  columns: ChartColumn[];
  /** On today's chart, the hour to mark. */
  thisHour?: number;
  /** On today's chart, the level right now. */
  liveLevel?: CrowdLevel | null;
  /** The date, when the gym is closed on it. */
  closedOn?: string;
}

export function CrowdChart({
  columns,
  thisHour,
  liveLevel,
  closedOn,
}: CrowdChartProps) {
  const { colors } = useTheme();
  const { t, format } = useI18n();
  const runs = levelRuns(columns);
  const span = ({ from, to }: LevelRun) => `${from}:00–${to}:00`;
  const inWords = runs.map(
    (run) => `${span(run)} ${t(`common.crowd.${run.level}`)}`,
  );
  const peak = CROWD_LEVELS.findLast((level) =>
    runs.some((run) => run.level === level),
  );
  const peakHours = runs.filter(({ level }) => level === peak).map(span);
  const summary =
    liveLevel && isQuieter(peak, liveLevel)
      ? t("gyms.chart.busierNow")
      : peak && peak !== "low"
        ? t("gyms.chart.busiest", { hours: peakHours.join(", ") })
        : t(peak ? "gyms.chart.quietAllDay" : "gyms.chart.nothing");

  return (
    <>
      <Text variant="row">
        {closedOn
          ? t("gyms.chart.closedOn", { day: format.day(closedOn) })
          : summary}
      </Text>
      <Stack
        gap="xs"
        accessible
        role="img"
        aria-label={t("gyms.chart.label", { hours: inWords.join(", ") })}
      >
        <View style={[styles.plot, { borderColor: colors.border }]}>
          {BANDS.map(({ level, top }) => (
            <View
              key={level}
              style={[styles.line, { top, borderColor: colors.separator }]}
            />
          ))}
          {columns.map((column) => (
            <View
              key={column.hour}
              style={[
                styles.column,
                column.hour === thisHour && { backgroundColor: colors.wash },
              ]}
            >
              {SERIES.map((series) => {
                const point = column[series];
                return point && <Bar key={series} {...{ series, point }} />;
              })}
            </View>
          ))}
          {BANDS.map(({ level, top }) => (
            <Text
              key={level}
              variant="tiny"
              color="secondary"
              style={[styles.bandName, { top, backgroundColor: colors.card }]}
            >
              {t(`common.crowd.${level}`)}
            </Text>
          ))}
        </View>
        <Row gap="none">
          {LABELLED_HOURS.map((hour) => (
            <Text
              key={hour}
              variant="tiny"
              color="secondary"
              tabular
              style={styles.column}
            >
              {`${hour}:00`}
            </Text>
          ))}
        </Row>
      </Stack>
      <Legend columns={columns} />
    </>
  );
}

const styles = StyleSheet.create({
  plot: {
    height: PLOT_HEIGHT + stroke.thin,
    flexDirection: "row",
    borderBottomWidth: stroke.thin,
  },
  column: { flex: 1 },
  bar: {
    position: "absolute",
    bottom: 0,
    left: stroke.thin / 2,
    right: stroke.thin / 2,
    borderTopLeftRadius: radius.bar,
    borderTopRightRadius: radius.bar,
  },
  narrow: { left: "20%", right: "20%" },
  line: {
    position: "absolute",
    left: 0,
    right: 0,
    borderTopWidth: stroke.thin,
  },
  bandName: {
    position: "absolute",
    marginTop: space.xxs,
    paddingRight: space.xxs,
  },
  swatch: {
    width: size.dot,
    height: size.iconSmall - space.xs,
    borderRadius: space.xxs,
  },
});
