import { shownSteps } from "@gym/contract/habits/body/steps";
import { useMemo } from "react";
import {
  readingLog,
  stepLog,
  useLatestReadingsQuery,
  useReadingsQuery,
  useStepDaysQuery,
  withStepId,
} from "@/api/bodyService";
import { useLogs, useUnlistedChanges } from "@/hooks/useLogs";
import { mergeChanges } from "@/store/logQueue/changes";
import { rangeOf, type Span } from "./trend";

const latestFirst = <Reading extends { takenAt: string }>(
  readings: Reading[],
) =>
  [...readings].sort((a, b) => Date.parse(b.takenAt) - Date.parse(a.takenAt));

export function useReadings(span: Span, today: string) {
  const range = rangeOf(span, today);
  const query = useReadingsQuery({ query: range, keptAs: span });
  const logs = useLogs(readingLog, query, range);
  return { query, readings: useMemo(() => latestFirst(logs), [logs]) };
}

/** Several, since the last to arrive may not be the last taken, and may have no body fat. */
export function useLatestReadings() {
  const query = useLatestReadingsQuery({ query: { limit: 30 } });
  return latestFirst(useLogs(readingLog, query));
}

/** The value that each day shows, with this phone's unsent ones taken into account. */
export function useStepDays(span: Span, today: string) {
  const { from, to } = rangeOf(span, today);
  const query = useStepDaysQuery({ query: { from, to }, keptAs: span });
  const changes = useUnlistedChanges(stepLog, query);
  const listed = query.currentData?.items;
  const days = useMemo(
    () =>
      shownSteps(
        mergeChanges((listed ?? []).map(withStepId), changes, { from, to }),
      ),
    [listed, changes, from, to],
  );
  return { query, days };
}
