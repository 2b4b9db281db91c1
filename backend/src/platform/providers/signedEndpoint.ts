import { SECOND } from "@gym/contract/platform/durations";
import { createHmac } from "node:crypto";
import { request } from "undici";
import { systemClock } from "../time/clock";
import { outside } from "./outside";

/** No usable answer came. The endpoint may or may not have acted. */
export class EndpointFailure extends Error {
  /** Set when the endpoint answered, but not with a 2xx. */
  status?: number;
}

export const signatureOf = (
  secret: string,
  timestamp: string,
  action: string,
  body: string,
): string =>
  createHmac("sha256", secret)
    .update(`${timestamp}.${action}.${body}`)
    .digest("hex");

/** An HTTP endpoint that the operator runs. docs/members/messages.md gives the signing scheme. */
export class SignedEndpoint {
  constructor(
    private readonly url: string,
    private readonly secret: string,
    private readonly timeout = 10 * SECOND,
  ) {}

  /** Posts JSON to `<url>/<action>` and returns the JSON of a 2xx answer, unchecked. */
  async post(
    action: string,
    payload: unknown,
    signedAt = systemClock.now(),
  ): Promise<unknown> {
    const body = JSON.stringify(payload);
    const timestamp = String(Math.floor(signedAt.getTime() / SECOND));
    let status: number | undefined;
    try {
      // Much cheaper than `fetch`, and it follows no redirect.
      const response = await request(
        `${this.url.replace(/\/$/, "")}/${action}`,
        {
          method: "POST",
          headers: {
            "content-type": "application/json",
            "x-timestamp": timestamp,
            "x-signature": signatureOf(this.secret, timestamp, action, body),
          },
          body,
          dispatcher: outside,
          signal: AbortSignal.timeout(this.timeout),
        },
      );
      const answer = await response.body.text();
      if (response.statusCode < 300) return answer ? JSON.parse(answer) : null;
      status = response.statusCode;
      throw new Error(`status ${status}`);
    } catch (cause) {
      // A parser's message quotes the answer, which does not belong in a log.
      const why =
        cause instanceof SyntaxError ? "not JSON" : (cause as Error).message;
      const message = `No usable answer to ${action} (${why})`;
      throw Object.assign(new EndpointFailure(message, { cause }), { status });
    }
  }
}
