import type { BodyMetric } from "@gym/contract/habits/body/bodyMetric";
import type { StepDay } from "@gym/contract/habits/body/steps";
import { useState, type ReactNode } from "react";
import {
  Button,
  Card,
  Chip,
  RetryBanner,
  Row,
  Segmented,
  SettingsGroup,
  Skeleton,
  Text,
  ValueRow,
} from "@/components";
import type { QueryLike } from "@/components/QueryView";
import { useI18n } from "@/i18n";
import { describeReading, describeSteps } from "@/i18n/describeBody";
import { size } from "@/theme";
import { UnsentMark } from "../logs/UnsentMark";
import {
  MEASURES,
  SPANS,
  trendOf,
  type Measure,
  type Span,
  type TrendPoint,
} from "./trend";
import { TrendChart } from "./TrendChart";
import { useReadings, useStepDays } from "./useBodyLogs";

const ROWS_AT_FIRST = 5;
const ROWS_MORE = 30;

interface TrendsProps {
  today: string;
  measure: Measure;
  onMeasure: (measure: Measure) => void;
  onEdit: (reading: BodyMetric) => void;
  onEditSteps: (day: StepDay) => void;
}

/** The chart of one measure over one period, and the records behind it. */
export function Trends({
  today,
  measure,
  onMeasure,
  onEdit,
  onEditSteps,
}: TrendsProps) {
  const i18n = useI18n();
  const { t, format } = i18n;
  const [span, setSpan] = useState<Span>("week");
  const body = useReadings(span, today);
  const steps = useStepDays(span, today);
  const isSteps = measure === "steps";

  const values: TrendPoint[] = isSteps
    ? steps.days.map(({ date, steps }) => ({ date, value: steps }))
    : body.readings.map(({ date, weightKg, bodyFatPct }) => ({
        date,
        value: measure === "weight" ? weightKg : bodyFatPct,
      }));
  const query: QueryLike<unknown> = isSteps ? steps.query : body.query;
  // With no answer at hand, an empty chart would claim that nothing was recorded.
  const isKnown = query.currentData !== undefined || values.length > 0;

  return (
    <>
      <Card>
        <Row wrap>
          {MEASURES.map((option) => (
            <Chip
              key={option}
              label={t(`body.measure.${option}`)}
              selected={option === measure}
              onPress={() => onMeasure(option)}
            />
          ))}
        </Row>
        <Text variant="overline">
          {t(`body.chart.${span === "year" ? "monthly" : "daily"}`, {
            unit: t(`body.unit.${measure}`),
          })}
        </Text>
        {!isKnown && !query.error && <Skeleton height={size.chart} />}
        {isKnown && (
          <TrendChart
            measure={measure}
            span={span}
            points={trendOf(values, span, today)}
          />
        )}
        <Segmented
          label={t("body.span.label")}
          value={span}
          onChange={setSpan}
          options={SPANS.map((value) => ({
            value,
            label: t(`body.span.${value}`),
          }))}
        />
      </Card>
      <RetryBanner
        error={query.currentData ? undefined : query.error}
        onRetry={query.refetch}
        busy={query.isFetching}
      />
      {isSteps ? (
        <RecordList
          key={`steps/${span}`}
          records={steps.days}
          row={({ date, steps, source, sync }) => (
            <ValueRow
              key={date}
              label={describeSteps(steps, i18n)}
              detail={`${format.day(date)} · ${t(`body.source.${source}`)}`}
              trailing={<UnsentMark state={sync} />}
              onPress={
                source === "manual"
                  ? () => onEditSteps({ date, steps, source })
                  : undefined
              }
            />
          )}
        />
      ) : (
        <RecordList
          key={`readings/${span}`}
          records={body.readings}
          row={({ sync, ...reading }) => (
            <ValueRow
              key={reading.id}
              label={describeReading(reading, i18n)}
              detail={`${format.day(reading.date)} · ${t(`body.source.${reading.source}`)}`}
              trailing={<UnsentMark state={sync} />}
              onPress={() => onEdit(reading)}
            />
          )}
        />
      )}
    </>
  );
}

function RecordList<Item>({
  records,
  row,
}: {
  records: Item[];
  row: (record: Item) => ReactNode;
}) {
  const { t } = useI18n();
  const [count, setCount] = useState(ROWS_AT_FIRST);
  if (records.length === 0) return null;
  return (
    <>
      <SettingsGroup title={t("body.history")}>
        {records.slice(0, count).map(row)}
      </SettingsGroup>
      {records.length > count && (
        <Button
          variant="text"
          label={t("common.showMore")}
          onPress={() => setCount(count + ROWS_MORE)}
        />
      )}
    </>
  );
}
