import {
  bodyMetricRoutes,
  type BodyMetric,
} from "@gym/contract/habits/body/bodyMetric";
import { stepRoutes, type StepDay } from "@gym/contract/habits/body/steps";
import { describeReading, describeSteps } from "@/i18n/describeBody";
import { defineLogKind } from "@/store/logQueue/logKind";
import { defineService } from "./defineService";

const bodyService = defineService((endpoint) => ({
  readings: endpoint.wholeList(bodyMetricRoutes.list, {
    provides: ["Readings"],
  }),
  latestReadings: endpoint.query(bodyMetricRoutes.list, {
    provides: ["Readings"],
  }),
  stepDays: endpoint.wholeList(stepRoutes.list, { provides: ["Steps"] }),
}));

export const { useReadingsQuery, useLatestReadingsQuery, useStepDaysQuery } =
  bodyService;

export const readingLog = defineLogKind<BodyMetric>({
  name: "bodyMetric",
  label: "logs.kinds.bodyMetric",
  describe: describeReading,
  routes: bodyMetricRoutes,
  invalidates: ["Readings"],
});

export const stepLog = defineLogKind<StepDay & { id: string }>({
  name: "steps",
  label: "logs.kinds.steps",
  describe: ({ steps }, i18n) => describeSteps(steps, i18n),
  routes: stepRoutes,
  invalidates: ["Steps"],
});

/** A day has one value from each source. */
export const withStepId = (day: StepDay) => ({
  ...day,
  id: `${day.date}/${day.source}`,
});

/** Replaces that source's value for the day. */
export const logSteps = (day: StepDay) => stepLog.create(withStepId(day));
