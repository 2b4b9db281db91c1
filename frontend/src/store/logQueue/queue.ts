import { randomUUID } from "expo-crypto";
import { observable } from "@/utils/observable";
import { savedValue } from "../savedValue";
import { withAdded, type LogChange } from "./changes";

/** Raising the version would drop members' unsent logs: read the old key into the new one first. */
export const logQueue = savedValue<LogChange[]>({
  key: "logQueue",
  version: 1,
  initial: [],
  scope: "member",
});

/** The latest changes that the server accepted. They are laid over any list that was fetched before them. */
export const deliveredLogs = savedValue<
  (LogChange & { deliveredAt: number })[]
>({
  key: "deliveredLogs",
  version: 1,
  initial: [],
  scope: "session",
});

/** False while the queue is only in memory, because the disk refused it. */
export const queueIsOnDisk = observable(true);
export const queueIsStalled = observable(false);

/** Resolves when the latest write has been tried on the disk. */
export const lastQueueWrite = observable(Promise.resolve());

export function writeQueue(
  changes: LogChange[],
  memberId?: string,
): Promise<void> {
  const written = logQueue.set(changes, memberId).then(queueIsOnDisk.set);
  lastQueueWrite.set(written);
  return written;
}

export const enqueue = (
  change: Pick<LogChange, "kind" | "action" | "id" | "log">,
) =>
  writeQueue(
    withAdded(logQueue.get(), { ...change, key: randomUUID(), faults: 0 }),
  );
