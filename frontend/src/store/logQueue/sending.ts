import { api } from "@/api/api";
import { toFailure } from "@/api/failure";
import { onWake, retrier, type Retrier } from "@/api/retrier";
import { store } from "../store";
import { isSameLog, without, withRetried, type LogChange } from "./changes";
import { sendChange } from "./logKind";
import { kindOf } from "./logKinds";
import {
  deliveredLogs,
  logQueue,
  queueIsStalled,
  lastQueueWrite,
  writeQueue,
} from "./queue";
import { LogSender } from "./sender";

const MOST_DELIVERED_KEPT = 200;

function releaseIfLast(change: LogChange, memberId?: string) {
  if (!logQueue.get(memberId).some((other) => isSameLog(other, change)))
    kindOf(change).release?.(change.log);
}

export const retryChange = ({ key }: LogChange) =>
  writeQueue(withRetried(logQueue.get(), key));

export async function discardChange(change: LogChange) {
  await writeQueue(without(logQueue.get(), change.key));
  releaseIfLast(change);
  // The refusal may mean that the list under it is out of date.
  store.dispatch(api.util.invalidateTags(kindOf(change).invalidates));
}

function senderFor(memberId: string, retry: Retrier): LogSender {
  const staleTags = new Set<string>();
  return new LogSender({
    read: () => logQueue.get(memberId),
    write: (changes) => void writeQueue(changes, memberId),
    saved: lastQueueWrite.get,
    toFailure,
    prepare: async (change) => kindOf(change).prepare?.(change.log, memberId),
    send: (change) => sendChange(kindOf(change), change, memberId),
    delivered(change) {
      releaseIfLast(change, memberId);
      if (store.getState().session.memberId !== memberId) return;
      void deliveredLogs.update((earlier) =>
        [...earlier, { ...change, deliveredAt: Date.now() }].slice(
          -MOST_DELIVERED_KEPT,
        ),
      );
      for (const tag of kindOf(change).invalidates) staleTags.add(tag);
    },
    // Lists are fetched again once for a whole backlog, not once for each change.
    stalled(isStalled) {
      queueIsStalled.set(isStalled);
      if (isStalled) return retry.later();
      retry.reset();
      if (staleTags.size === 0) return;
      store.dispatch(api.util.invalidateTags([...staleTags]));
      staleTags.clear();
    },
  });
}

/** Sends a member's logs now, after each save, on reconnecting and on returning to the app. */
export function keepSending(memberId: string): () => void {
  const retry = retrier("background", () => sender.flush());
  const sender: LogSender = senderFor(memberId, retry);
  const stops = [
    () => sender.stop(),
    retry.stop,
    lastQueueWrite.subscribe(retry.now),
    // Even when nothing has failed here: another browser tab may have left logs behind.
    onWake(retry.now),
  ];
  retry.now();
  return () => stops.forEach((stop) => stop());
}
