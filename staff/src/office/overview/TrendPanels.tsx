import {
  overviewRoutes,
  TREND_DAYS,
  type Trends,
} from "@gym/contract/office/overview";
import { Typography, useTheme } from "@mui/material";
import {
  Bar,
  BarChart,
  CartesianGrid,
  LabelList,
  Tooltip,
  XAxis,
  YAxis,
} from "recharts";
import { NOW_AND_THEN, useRoute } from "../api/queries";
import { Columns, Padded, Panel } from "../components/Page";
import { QueryView } from "../components/QueryView";
import { shortDay } from "../time";
import { figure, REASON_WORDS } from "../words";
import { t } from "../language/text";

interface Point {
  label: string;
  count: number;
}

const CHART_HEIGHT = 200;
const REASONS = { ...REASON_WORDS, not_given: t("Not given", "回答なし") };

function ChartPanel({
  title,
  points,
  sideways,
}: {
  title: string;
  points: Point[];
  sideways?: boolean;
}) {
  const colors = useTheme().palette.app;
  const axis = {
    axisLine: false,
    tickLine: false,
    tick: { fill: colors.secondary, fontSize: 12 },
  };
  const labels = { ...axis, type: "category", dataKey: "label" } as const;
  const counts = { ...axis, type: "number", allowDecimals: false } as const;
  const total = points.reduce((sum, { count }) => sum + count, 0);
  return (
    <Panel
      title={title}
      actions={
        <Typography variant="overline" sx={{ pr: 1.25 }}>
          {sideways
            ? t(`Last ${TREND_DAYS} days`, `過去${TREND_DAYS}日間`)
            : t(
                `${figure(total)} in ${TREND_DAYS} days`,
                `${TREND_DAYS}日間で${figure(total)}件`,
              )}
        </Typography>
      }
    >
      <Padded>
        <BarChart
          responsive
          title={title}
          width="100%"
          height={CHART_HEIGHT}
          data={points}
          layout={sideways ? "vertical" : "horizontal"}
          margin={{ top: 8, right: sideways ? 48 : 8 }}
        >
          {!sideways && (
            <CartesianGrid vertical={false} stroke={colors.separator} />
          )}
          <XAxis
            {...(sideways ? counts : labels)}
            hide={sideways}
            minTickGap={32}
          />
          <YAxis {...(sideways ? labels : counts)} width="auto" interval={0} />
          <Tooltip
            cursor={{ fill: colors.wash }}
            contentStyle={{
              background: colors.card,
              borderColor: colors.hairline,
              borderRadius: 12,
            }}
          />
          <Bar
            dataKey="count"
            name={title}
            fill={colors.ink}
            radius={3}
            minPointSize={sideways ? 1 : 0}
            maxBarSize={16}
            isAnimationActive={false}
          >
            {sideways && (
              <LabelList position="right" fill={colors.ink} fontSize={12} />
            )}
          </Bar>
        </BarChart>
      </Padded>
    </Panel>
  );
}

const daily = (
  { days }: Trends,
  figureOf: "joins" | "cancellations" | "failedPayments",
) => days.map((day) => ({ label: shortDay(day.date), count: day[figureOf] }));

const byReason = ({ cancellationReasons }: Trends) =>
  Object.entries(REASONS)
    .map(([reason, label]) => ({
      label,
      count: cancellationReasons[reason as keyof typeof REASONS],
    }))
    .sort((a, b) => b.count - a.count);

export default function TrendPanels() {
  return (
    <QueryView query={useRoute(overviewRoutes.trends, {}, NOW_AND_THEN)}>
      {(trends) => (
        <Columns shares={[1, 1]}>
          <ChartPanel
            title={t("Joins", "入会")}
            points={daily(trends, "joins")}
          />
          <ChartPanel
            title={t("Failed payments", "決済の失敗")}
            points={daily(trends, "failedPayments")}
          />
          <ChartPanel
            title={t("Cancellations", "退会")}
            points={daily(trends, "cancellations")}
          />
          <ChartPanel
            title={t("Why members cancel", "退会理由")}
            points={byReason(trends)}
            sideways
          />
        </Columns>
      )}
    </QueryView>
  );
}
