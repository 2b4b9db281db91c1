import { shownSteps } from "@gym/contract/habits/body/steps";
import { useMemo } from "react";
import {
  readingLog,
  stepLog,
  useLatestReadingsQuery,
  useReadingsQuery,
  useStepDaysQuery,
} from "@/api/bodyService";
import { useLogs, useUnlistedChanges } from "@/hooks/useLogs";
import type { DayRange } from "@/store/logQueue/changes";

const latestFirst = <Reading extends { takenAt: string }>(
  readings: Reading[],
) =>
  [...readings].sort((a, b) => Date.parse(b.takenAt) - Date.parse(a.takenAt));

export function useReadings(range: DayRange) {
  const query = useReadingsQuery({ query: range });
  const logs = useLogs(readingLog, query, range);
  return { query, readings: useMemo(() => latestFirst(logs), [logs]) };
}

/** Several, since the last to arrive may not be the last taken, and may have no body fat. */
export function useLatestReadings() {
  const query = useLatestReadingsQuery({ query: { limit: 30 } });
  return latestFirst(useLogs(readingLog, query));
}

/** The value that each day shows, with this phone's unsent ones taken into account. */
export function useStepDays({ from, to }: Required<DayRange>) {
  const query = useStepDaysQuery({ query: { from, to } });
  const changes = useUnlistedChanges(stepLog, query);
  const listed = query.currentData?.items;
  const days = useMemo(
    () =>
      shownSteps([
        ...(listed ?? []).map((day) => ({ ...day, sync: "sent" as const })),
        ...changes.map(({ log, sync }) => ({ ...log, sync })),
      ]).filter(({ date }) => date >= from && date <= to),
    [listed, changes, from, to],
  );
  return { query, days };
}
