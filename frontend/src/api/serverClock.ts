import { SECOND } from "@gym/contract/platform/durations";
import { observable } from "@/utils/observable";

/** How far the server's clock is ahead of the phone's, in milliseconds. */
export const clockOffset = observable(0);

export const serverNow = () => Date.now() + clockOffset.get();

export function noteServerTime(header: unknown) {
  if (!header) return;
  const offset = Number(header) - Date.now();
  // Smaller differences are the network's jitter, and would make countdowns stutter.
  if (Math.abs(offset - clockOffset.get()) > SECOND) clockOffset.set(offset);
}
