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
import { isRetryable, toFailure, type Failure } from "@/api/failure";
import { membershipService } from "@/api/membershipService";
import { retrier } from "@/api/retrier";
import { clockOffset, serverNow } from "@/api/serverClock";
import { useServerNow } from "@/hooks/useServerNow";
import { store } from "@/store/store";

/** Asking for a code kills the saved one, so that is shown only when the answer is slow or fails. */
const SAVED_CODE_WAITS = SECOND;

interface Outcome {
  failure?: Failure;
}

async function fetchCode(): Promise<Outcome> {
  try {
    void savedEntryCode.set(await callRoute(entryRoutes.issueCode, undefined));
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

const waitForNext = (last: Outcome | null, code: EntryCode | null) =>
  last && code ? Math.max(0, refreshTime(code) - serverNow()) : 0;

/** While `active`, keeps a live code: a new one on opening, every 30 s, and as soon as one is scanned. */
export function useEntryCode(active: boolean, lastScan?: Presence["lastScan"]) {
  const saved = savedEntryCode.useValue();
  const offset = clockOffset.useValue();
  const now = useServerNow(SECOND / 2);
  const [last, setLast] = useState<Outcome | null>(null);
  const [busy, setBusy] = useState(false);
  const [waitedOut, setWaitedOut] = useState(false);

  const spent = saved && lastScan && lastScan.at > saved.issuedAt;
  const unspent = spent ? null : saved;

  async function renew() {
    setBusy(true);
    const outcome = await requestCode();
    setLast(outcome);
    setBusy(false);
    return outcome;
  }
  const renewWhenDue = useEffectEvent(renew);

  useEffect(() => {
    if (!active || busy || last?.failure) return;
    const wait = waitForNext(last, unspent);
    const timer = setTimeout(() => void renewWhenDue(), wait);
    return () => clearTimeout(timer);
  }, [active, busy, last, unspent, offset]);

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
    (last || waitedOut) && unspent && Date.parse(unspent.expiresAt) > now;
  return {
    code: shown ? unspent : null,
    failure: last?.failure,
    now,
    retry: () => void renew(),
  };
}
