import { SECOND } from "@gym/contract/platform/durations";
import type { Language } from "@gym/contract/platform/language";
import type { Route, RouteResponse } from "@gym/contract/platform/route";
import type { gateRoutes, Scan } from "@gym/contract/door/entry/scan";
import type { demoDoorRoutes } from "@gym/contract/sandbox/demoDoor";
import retry from "p-retry";

/** The door program may wait for the server, and then for the lock. */
const ANSWER_WITHIN = 4 * SECOND;
const SENDABLE_KEY = /^[!-~]{1,200}$/;

export class KeyRefused extends Error {}

export type ScanRoute =
  typeof gateRoutes.scan | typeof demoDoorRoutes.kioskScan;

interface Caller {
  key: string;
  language?: Language;
}

/** Rejects with `KeyRefused`, or with any other error when the server gave no usable answer. */
export async function call<R extends Route>(
  route: R,
  { key, language = "en" }: Caller,
  body?: unknown,
): Promise<RouteResponse<R>> {
  if (!SENDABLE_KEY.test(key)) throw new KeyRefused();
  const response = await fetch(route.path, {
    method: route.method,
    headers: {
      authorization: `Bearer ${key}`,
      "accept-language": language,
      "content-type": "application/json",
    },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(ANSWER_WITHIN),
  });
  if (response.status === 401) throw new KeyRefused();
  if (response.status !== (route.status ?? 200))
    throw new Error(`The server answered ${response.status}`);
  return (route.response && (await response.json())) as RouteResponse<R>;
}

/** Safe to send again: the server answers a repeated `scanId` as it did the first time. */
export const sendScan = (
  route: ScanRoute,
  caller: Caller,
  scan: Required<Scan>,
) =>
  retry(() => call(route, caller, scan), {
    retries: 2,
    minTimeout: SECOND / 4,
    shouldRetry: ({ error }) => !(error instanceof KeyRefused),
  });

// `randomUUID` is missing on plain HTTP, which a kiosk on the local network may use.
export const newScanId = () =>
  crypto.getRandomValues(new Uint32Array(4)).join("-");
