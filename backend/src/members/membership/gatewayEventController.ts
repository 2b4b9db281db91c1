import {
  GATEWAY_EVENT_ACTION,
  gatewayEventRoutes,
} from "@gym/contract/members/membership/gatewayEvents";
import { MINUTE, SECOND } from "@gym/contract/platform/durations";
import { commonErrors } from "@gym/contract/platform/errors";
import type { FastifyRequest } from "fastify";
import { createHash, timingSafeEqual } from "node:crypto";
import { Readable } from "node:stream";
import type { Api } from "#platform/http/api";
import { ApiError } from "#platform/http/apiError";
import { signatureOf } from "#platform/providers/signedEndpoint";
import { systemClock } from "#platform/time/clock";
import type { Members } from "../wiring";

const MOST_CLOCK_DIFFERENCE = 5 * MINUTE;
const MOST_BYTES = 10_000;

const digest = (text: string) => createHash("sha256").update(text).digest();

function isSigned({ headers }: FastifyRequest, body: string, secret: string) {
  const timestamp = String(headers["x-timestamp"]);
  const age = Number(systemClock.now()) - Number(timestamp) * SECOND;
  const expected = signatureOf(secret, timestamp, GATEWAY_EVENT_ACTION, body);
  return (
    Math.abs(age) <= MOST_CLOCK_DIFFERENCE &&
    timingSafeEqual(digest(expected), digest(String(headers["x-signature"])))
  );
}

export function gatewayEventController(api: Api, { charges }: Members): void {
  // The signature covers the bytes as they were sent, so they are kept on their way to the parser.
  const bodies = new WeakMap<FastifyRequest, Buffer[]>();
  async function* keeping(request: FastifyRequest, payload: Readable) {
    const chunks: Buffer[] = [];
    bodies.set(request, chunks);
    for await (const chunk of payload) {
      chunks.push(chunk as Buffer);
      yield chunk;
    }
  }

  api.handle(gatewayEventRoutes.report, ({ body }) => charges.hear(body), {
    bodyLimit: MOST_BYTES,
    preParsing: async (request, _reply, payload) =>
      Readable.from(keeping(request, payload), { objectMode: false }),
    preValidation: async (request) => {
      const secret = charges.gatewaySecret;
      const body = Buffer.concat(bodies.get(request) ?? []).toString();
      if (!secret || !isSigned(request, body, secret))
        throw new ApiError(commonErrors.unauthenticated);
    },
  });
}
