import { MINUTE } from "@gym/contract/platform/durations";
import { useMemo } from "react";
import {
  isWaiting,
  mergeChanges,
  type DatedLog,
  type DayRange,
  type LogChange,
  type Synced,
} from "@/store/logQueue/changes";
import type { LogKind } from "@/store/logQueue/logKind";
import { deliveredLogs, logQueue } from "@/store/logQueue/queue";

interface TimedQuery {
  currentData?: unknown;
  startedTimeStamp?: number;
  fulfilledTimeStamp?: number;
}

/** When the answer on show was asked for. A later request overwrites that stamp, so then it is a safe guess. */
function askedAt({
  currentData,
  startedTimeStamp = 0,
  fulfilledTimeStamp = 0,
}: TimedQuery) {
  if (!currentData) return 0;
  return startedTimeStamp <= fulfilledTimeStamp
    ? startedTimeStamp
    : fulfilledTimeStamp - MINUTE;
}

/** The changes that a query's answer may not hold yet, oldest first. */
export function useUnlistedChanges<Log extends DatedLog>(
  { name }: LogKind<Log>,
  query: TimedQuery,
) {
  const queued = logQueue.useValue();
  const delivered = deliveredLogs.useValue();
  const since = askedAt(query);
  return useMemo(() => {
    const changes: Synced<LogChange>[] = [
      ...delivered
        .filter(({ deliveredAt }) => deliveredAt > since)
        .map((change) => ({ ...change, sync: "sent" as const })),
      ...queued.map((change) => ({
        ...change,
        sync: isWaiting(change) ? ("waiting" as const) : ("setAside" as const),
      })),
    ];
    return changes.filter(({ kind }) => kind === name) as Synced<
      LogChange<Log>
    >[];
  }, [queued, delivered, since, name]);
}

/** A list from the server with this phone's own changes laid over it. Offline with no list, it holds those alone. */
export function useLogs<Log extends DatedLog>(
  kind: LogKind<Log>,
  query: TimedQuery & { currentData?: { items: NoInfer<Log>[] } },
  { from, to }: DayRange = {},
): Synced<Log>[] {
  const changes = useUnlistedChanges(kind, query);
  const listed = query.currentData?.items;
  return useMemo(
    () => mergeChanges(listed ?? [], changes, { from, to }),
    [listed, changes, from, to],
  );
}
