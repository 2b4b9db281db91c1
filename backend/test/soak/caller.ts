import type { Route } from "@gym/contract/platform/route";
import assert from "node:assert/strict";
import { setTimeout as sleep } from "node:timers/promises";
import type { Answer, CallOptions } from "../client";
import type { Chain } from "./chain";

/** No fault excuses these. Any other refusal is one of the product's rules. */
const NEVER = ["server_fault", "invalid_input", "unreadable_request"];

/** Tries until `attempt` gives something. A broken connection gives nothing. */
export async function untilAnswered<Result>(
  attempt: () => Promise<Result | false | null>,
): Promise<Result> {
  for (; ; await sleep(150)) {
    const result = await attempt().catch((error) => {
      if (error instanceof TypeError && error.cause) return null;
      throw error;
    });
    if (result) return result;
  }
}

/** As the app does, it repeats a request that got no answer, a 503 or "still confirming". */
export const insist = <R extends Route>(
  chain: Chain,
  route: R,
  options: CallOptions<R>,
): Promise<Answer<R>> =>
  untilAnswered(async () => {
    const answer = await chain.anyServer().send(route, options);
    const { code } = answer.body;
    assert(
      !NEVER.includes(code),
      `${route.method} ${route.path}: ${JSON.stringify(answer.body)}`,
    );
    return answer.status !== 503 && code !== "payment_pending" && answer;
  });

/** Someone who is signed in. `renew` gives them a new access token when time has outrun theirs. */
export function signedIn(chain: Chain, renew: () => Promise<string>) {
  let token: Promise<string> | undefined;
  return async <R extends Route>(route: R, options: CallOptions<R> = {}) => {
    const send = async () =>
      insist(chain, route, { ...options, as: await (token ??= renew()) });
    const answer = await send();
    if (answer.body.code !== "unauthenticated") return answer;
    token = undefined;
    return send();
  };
}

/** The body of an answer that must be a success. */
export async function granted<R extends Route>(asked: Promise<Answer<R>>) {
  const { status, body } = await asked;
  assert(status < 300, `Refused with ${status} ${JSON.stringify(body)}`);
  return body;
}
