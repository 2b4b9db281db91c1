export interface DatedLog {
  id: string;
  /** The day on the phone when the log was made. */
  date: string;
}

/** One request that the server has yet to accept. Phones hold these on disk: see `queue.ts` before changing the shape. */
export interface LogChange<Log = DatedLog> {
  /** Names this change; `id` names the log that it is about. */
  key: string;
  kind: string;
  action: "create" | "correct" | "delete";
  id: string;
  log: Log;
  /** How often the server has broken on it. Being offline is not counted. */
  faults: number;
  /** Why it is no longer being sent. */
  setAside?: string;
}

export const isWaiting = (change: LogChange) => change.setAside === undefined;

export const isSameLog = (a: LogChange, b: LogChange) =>
  a.kind === b.kind && a.id === b.id;

/** A change that is set aside gives way to a later one to the same log, or Retry would undo that. */
const withoutOvertaken = (changes: LogChange[]) =>
  changes.filter(
    (change, index) =>
      isWaiting(change) ||
      !changes.slice(index + 1).some((later) => isSameLog(later, change)),
  );

const revived = ({ setAside: _, ...change }: LogChange): LogChange => ({
  ...change,
  faults: 0,
});

/** Creating a log again, as a day's steps do, replaces a creation that is still the last word on it. */
export function withAdded(changes: LogChange[], added: LogChange): LogChange[] {
  const last = changes.findLast((change) => isSameLog(change, added));
  const isRepeat = last?.action === "create" && added.action === "create";
  return withoutOvertaken([
    ...(isRepeat ? without(changes, last.key) : changes),
    added,
  ]);
}

export const without = (changes: LogChange[], key: string) =>
  changes.filter((change) => change.key !== key);

export const withPatched = (
  changes: LogChange[],
  key: string,
  patch: Partial<LogChange>,
) =>
  withoutOvertaken(
    changes.map((change) =>
      change.key === key ? { ...change, ...patch } : change,
    ),
  );

export const withRetried = (changes: LogChange[], key: string) =>
  changes.map((change) => (change.key === key ? revived(change) : change));

export type SyncState = "sent" | "waiting" | "setAside";
export type Synced<Log> = Log & { sync: SyncState };

export interface DayRange {
  from?: string;
  to?: string;
}

/** The server's list as it will be once `changes` have arrived, latest day first. */
export function mergeChanges<Log extends DatedLog>(
  listed: readonly Log[],
  changes: readonly Synced<LogChange<Log>>[],
  { from, to }: DayRange,
): Synced<Log>[] {
  const logs = new Map<string, Synced<Log>>(
    [...listed].reverse().map((log) => [log.id, { ...log, sync: "sent" }]),
  );
  for (const { action, id, log, sync } of changes) {
    if (action === "delete" && sync !== "setAside") logs.delete(id);
    else logs.set(id, { ...log, sync });
  }
  return [...logs.values()]
    .filter(({ date }) => date >= (from ?? date) && date <= (to ?? date))
    .reverse()
    .sort((a, b) => Date.parse(b.date) - Date.parse(a.date));
}
