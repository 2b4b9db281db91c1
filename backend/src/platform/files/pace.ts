import { setImmediate } from "node:timers/promises";

const MOST_MS_AT_ONCE = 2;

/** Await the result often in a long job. It lets waiting requests, such as a door's, run in between. */
export function pacer(): () => Promise<void> {
  let since = performance.now();
  return async () => {
    if (performance.now() - since < MOST_MS_AT_ONCE) return;
    await setImmediate();
    since = performance.now();
  };
}
