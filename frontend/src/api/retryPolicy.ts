// The server's tests run the log sender, so this file imports nothing of the phone.
import { MINUTE, SECOND } from "@gym/contract/platform/durations";
import type { Failure } from "./failure";

/** The server said no, and would say it again to the same request. */
export const isRefusal = ({ kind }: Failure) => kind === "refused";

const OUTAGE_STATUSES = [401, 408, 429, 502, 503, 504];

/** Unreachable, signed out, throttled or down: the request itself is not to blame. */
export const isOutage = ({ kind, code, status = 0 }: Failure) =>
  kind === "offline" ||
  kind === "timeout" ||
  code === "signed_out" ||
  OUTAGE_STATUSES.includes(status);

const FIRST_WAIT = SECOND;

const LONGEST_WAIT = {
  /** The member can do nothing until it works, as at the door. */
  blocking: 2 * SECOND,
  /** Somebody sees stale data until it works. */
  visible: 20 * SECOND,
  background: MINUTE,
};

export type Urgency = keyof typeof LONGEST_WAIT;

/** Waits double, and each is cut by up to half at random, so that a restarted server is not met by every phone at once. */
export const waitAfter = (earlierWaits: number, urgency: Urgency) =>
  Math.min(FIRST_WAIT * 2 ** earlierWaits, LONGEST_WAIT[urgency]) *
  (1 - Math.random() / 2);
