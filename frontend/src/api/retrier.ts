import { AppState } from "react-native";
import { isRetryable } from "./failure";
import { online } from "./httpClient";
import { waitAfter, type Urgency } from "./retryPolicy";

/** Calls `wake` when the server is reachable again, or the app returns to the front. Returns the way to stop. */
export function onWake(wake: () => void): () => void {
  const stopFollowing = online.subscribe((isOnline) => isOnline && wake());
  const foreground = AppState.addEventListener("change", (state) => {
    if (state === "active") wake();
  });
  return () => {
    stopFollowing();
    foreground.remove();
  };
}

export interface Retrier {
  /** Runs the attempt at once, in place of one that is waiting. */
  now: () => void;
  /** Runs the attempt after the next wait, or on waking if that is sooner. */
  later: () => void;
  /** It worked: drops the waiting attempt, and makes the next wait the shortest again. */
  reset: () => void;
  stop: () => void;
  /** Aborted by `stop`. */
  signal: AbortSignal;
}

/** The app's one retry loop. Nothing runs until `now` or `later`, and an attempt asks for another with `later`. */
export function retrier(
  urgency: Urgency,
  attempt: (retry: Retrier) => unknown,
): Retrier {
  const stopping = new AbortController();
  let waits = 0;
  let endWait: (() => void) | undefined;

  function cancelWait() {
    endWait?.();
    endWait = undefined;
  }

  const retry: Retrier = {
    signal: stopping.signal,
    now() {
      cancelWait();
      if (!retry.signal.aborted) attempt(retry);
    },
    later() {
      cancelWait();
      if (retry.signal.aborted) return;
      const timer = setTimeout(retry.now, waitAfter(waits++, urgency));
      const stopWaking = onWake(retry.now);
      endWait = () => {
        clearTimeout(timer);
        stopWaking();
      };
    },
    reset() {
      cancelWait();
      waits = 0;
    },
    stop() {
      cancelWait();
      stopping.abort();
    },
  };
  return retry;
}

/** Sends a mutation that is safe to repeat until the server takes or refuses it. Returns the way to stop. */
export function sendUntilAnswered(
  urgency: Urgency,
  send: () => Promise<{ error?: unknown }>,
): () => void {
  const sending = retrier(urgency, async ({ later }) => {
    const { error } = await send();
    if (error && isRetryable(error)) later();
  });
  sending.now();
  return sending.stop;
}
