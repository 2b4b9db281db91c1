import { useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { BarChart, LineChart } from "react-native-chart-kit/v2";
import { Stack, Text } from "@/components";
import { useI18n } from "@/i18n";
import { radius, size, useTheme } from "@/theme";
import { weekdayOf } from "@/utils/dates";
import { DECIMALS, type Measure, type Span, type TrendPoint } from "./trend";

// An SVG's text is in a serif face in a browser unless it is told otherwise.
const fontFamily = Platform.select({ web: "system-ui, sans-serif" });

interface TrendChartProps {
  measure: Measure;
  span: Span;
  points: TrendPoint[];
}

export function TrendChart({ measure, span, points }: TrendChartProps) {
  const { t, format } = useI18n();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const values = points.flatMap(({ value }) => value ?? []);
  const figure = (value = 0) => format.number(value, DECIMALS[measure]);

  if (values.length === 0)
    return (
      <Stack justify="center" style={styles.plot}>
        <Text color="secondary" align="center">
          {t("body.chart.empty")}
        </Text>
      </Stack>
    );

  const labelOf = (date: string) =>
    span === "week"
      ? format.weekday(weekdayOf(date))
      : format.day(date, span === "month" ? "short" : "monthName");
  const chart = {
    data: points.map(({ date, value }) => ({ label: labelOf(date), value })),
    xKey: "label" as const,
    yKey: "value" as const,
    width,
    height: size.chart,
    showHorizontalGridLines: true,
    legend: false,
    formatYLabel: figure,
    theme: {
      background: colors.card,
      plotBackground: colors.card,
      grid: colors.separator,
      axis: colors.separator,
      text: colors.secondary,
      mutedText: colors.secondary,
      series: [colors.ink],
      typography: { fontFamily },
    },
  };
  const min = Math.floor(Math.min(...values) - 0.5);
  const max = Math.ceil(Math.max(...values) + 0.5);

  return (
    <View
      accessible
      role="img"
      aria-label={t("body.chart.summary", {
        measure: t(`body.measure.${measure}`),
        unit: t(`body.unit.${measure}`),
        first: figure(values[0]),
        last: figure(values.at(-1)),
      })}
      style={styles.plot}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {/* The line chart keeps its old axis labels when its scale changes, so each scale gets a new chart. */}
      <View
        key={`${measure}/${span}/${min}/${max}`}
        aria-hidden
        style={StyleSheet.absoluteFill}
      >
        {width > 0 &&
          (measure === "steps" ? (
            <BarChart {...chart} barRadius={radius.bar} />
          ) : (
            <LineChart {...chart} connectNulls showDots yDomain={[min, max]} />
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ plot: { height: size.chart } });
