import type { Route } from "@gym/contract/platform/route";
import { callRoute } from "@/api/callRoute";
import type { LanguageTools, TextKey } from "@/i18n";
import type { DatedLog, LogChange } from "./changes";
import { enqueue } from "./queue";

export interface LogKind<Log extends DatedLog = DatedLog> {
  /** Stored with each queued change, so it must never be renamed. */
  name: string;
  label: TextKey;
  /** One line that tells it from the day's other logs, for the list of unsent ones. */
  describe(log: Log, i18n: LanguageTools): string;
  /** A kind that is only ever created needs no other route. */
  routes: { create: Route; correct?: Route; remove?: Route };
  /** The tags of the queries that a delivery makes stale. */
  invalidates: string[];
  /** Runs before each try, such as to upload a photo. The fields that it returns are saved into the queued log. */
  prepare?(log: Log, memberId: string): Promise<Partial<Log> | undefined>;
  /** Runs once no change to this log is left in the queue, such as to delete a local file. */
  release?(log: Log): void;
}

/** Each of the three shows at once, resolves when it is on disk, and is sent by itself. */
export function defineLogKind<Log extends DatedLog>(kind: LogKind<Log>) {
  const queue = (action: LogChange["action"]) => (log: Log) =>
    enqueue({ kind: kind.name, action, id: log.id, log });
  return {
    ...kind,
    create: queue("create"),
    correct: queue("correct"),
    remove: queue("delete"),
  };
}

export function sendChange(
  { routes }: LogKind,
  { action, id, log }: LogChange,
  asMember: string,
) {
  const route = routes[action === "delete" ? "remove" : action];
  if (!route)
    return Promise.reject(new Error(`This kind of log has no ${action}`));
  const input = {
    params: { ...log, id },
    body: action === "delete" ? undefined : log,
  };
  return callRoute(route, input as object, { asMember });
}
