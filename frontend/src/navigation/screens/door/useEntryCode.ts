import { SECOND } from "@gym/contract/platform/durations";
import {
  CODE_REFRESH_EVERY,
  entryRoutes,
  type EntryCode,
  type Presence,
} from "@gym/contract/door/entry/visit";
import { standingErrors } from "@gym/contract/members/membership/state";
import { useEffect, useEffectEvent, useState } from "react";
import { callRoute } from "@/api/callRoute";
import { savedEntryCode } from "@/api/entryService";
import {
  isRetryable,
  localFailure,
  toFailure,
  type Failure,
} from "@/api/failure";
import { membershipService } from "@/api/membershipService";
import { retrier } from "@/api/retrier";
import { clockOffset, serverNow } from "@/api/serverClock";
import { useServerNow } from "@/hooks/useServerNow";
import { store } from "@/store/store";

/** The saved code is about to be replaced, so it is shown only when the answer is slow or fails. */
const SAVED_CODE_WAITS = SECOND;
/** A request that hangs is shown as no connection after this long, though it goes on. */
const COUNTS_AS_OFFLINE_AFTER = 2 * SECOND;

interface Outcome {
  failure?: Failure;
}

const isUnexpired = (code: EntryCode, now: number) =>
  Date.parse(code.expiresAt) > now;

/** The server spares the code on screen until the new one is confirmed, so a lost reply kills nothing. */
async function fetchCode(): Promise<Outcome> {
  const saved = savedEntryCode.get();
  const showing =
    saved && isUnexpired(saved, serverNow()) ? saved.token : undefined;
  try {
    const code = await callRoute(entryRoutes.issueCode, { body: { showing } });
    void savedEntryCode.set(code);
    // If this is lost, the old code merely lives out its minute.
    if (showing)
      callRoute(entryRoutes.confirmCode, { body: { token: code.token } }).catch(
        () => undefined,
      );
    return {};
  } catch (error) {
    const failure = toFailure(error);
    if (failure.code === standingErrors.membership_inactive.code) {
      void savedEntryCode.clear();
      store.dispatch(membershipService.util.invalidateTags(["Membership"]));
    }
    return { failure };
  }
}

// Shared: with two requests in flight, the dead code could be the one to arrive last.
let inFlight: Promise<Outcome> | null = null;
const requestCode = () =>
  (inFlight ??= fetchCode().finally(() => (inFlight = null)));

export const refreshTime = (code: EntryCode) =>
  Date.parse(code.issuedAt) + CODE_REFRESH_EVERY;

export const isUnscanned = (code: EntryCode, presence?: Presence) =>
  (presence?.lastScan?.at ?? "") <= code.issuedAt;

const waitForNext = (last: Outcome | null, code: EntryCode | null) =>
  last && code ? Math.max(0, refreshTime(code) - serverNow()) : 0;

/** While `active`, keeps a live code: a new one on opening, every 30 s, and as soon as one is scanned. */
export function useEntryCode(active: boolean, presence?: Presence) {
  const saved = savedEntryCode.useValue();
  const offset = clockOffset.useValue();
  const now = useServerNow(SECOND / 2);
  const [last, setLast] = useState<Outcome | null>(null);
  const [busy, setBusy] = useState(false);
  const [waitedOut, setWaitedOut] = useState(false);

  const unspent = saved && isUnscanned(saved, presence) ? saved : null;
  const replaced = Boolean(
    saved && (presence?.codesFrom ?? "") > saved.issuedAt,
  );
  // Asking again would kill the other device's code, and the two would take turns for ever.
  const elsewhere = replaced && last !== null && !last.failure && !busy;

  async function renew() {
    setBusy(true);
    const outcome = await requestCode();
    setLast(outcome);
    setBusy(false);
    return outcome;
  }
  const renewWhenDue = useEffectEvent(renew);

  useEffect(() => {
    if (!active || busy || elsewhere || last?.failure) return;
    const wait = waitForNext(last, unspent);
    const timer = setTimeout(() => void renewWhenDue(), wait);
    return () => clearTimeout(timer);
  }, [active, busy, elsewhere, last, unspent, offset]);

  useEffect(() => {
    if (!busy) return;
    const timer = setTimeout(
      () => setLast({ failure: localFailure("timeout") }),
      COUNTS_AS_OFFLINE_AFTER,
    );
    return () => clearTimeout(timer);
  }, [busy]);

  // Coming back to the screen is like opening it.
  useEffect(() => (active ? () => setLast(null) : undefined), [active]);

  const failing = last?.failure !== undefined && isRetryable(last.failure);
  useEffect(() => {
    if (!active || !failing) return;
    const retry = retrier("blocking", async ({ later }) => {
      if ((await renewWhenDue()).failure) later();
    });
    retry.later();
    return retry.stop;
  }, [active, failing]);

  useEffect(() => {
    const timer = setTimeout(() => setWaitedOut(true), SAVED_CODE_WAITS);
    return () => clearTimeout(timer);
  }, []);

  const shown =
    (last || waitedOut) && unspent && !replaced && isUnexpired(unspent, now);
  return {
    code: shown ? unspent : null,
    failure: last?.failure,
    elsewhere,
    now,
    retry: () => void renew(),
  };
}
