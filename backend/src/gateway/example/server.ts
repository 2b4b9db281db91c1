import Fastify, { type FastifyInstance } from "fastify";
import { mkdirSync } from "node:fs";
import { join } from "node:path";
import { actionsFor, type Actions } from "./actions";
import { Book } from "./book";
import { servePretendPages } from "./pretendPages";
import { PretendProcessor } from "./pretendProcessor";
import { isSigned, signed, type EventType } from "./protocol";

export interface ExampleSettings {
  /** PAYMENT_GATEWAY_SECRET. */
  secret: string;
  port: number;
  /** Where its books are kept. */
  folder: string;
  /** The chain's server, which is told of disputes and refunds. */
  serverUrl: () => string;
}

/** Answers `POST /<action>`, once the signature over the exact bytes is right. */
export function serveActions(
  http: FastifyInstance,
  secret: string,
  actions: Actions,
): void {
  http.addContentTypeParser(
    "application/json",
    { parseAs: "string" },
    (_request, body, done) => done(null, body),
  );
  for (const [action, act] of Object.entries(actions))
    http.post<{ Body: string }>(`/${action}`, ({ body, headers }, reply) =>
      isSigned(secret, action, body, headers)
        ? act(JSON.parse(body) as never)
        : reply.code(401).send(),
    );
}

/** Call this from your processor's webhook, and fail the webhook when it throws, so that the processor sends it again. */
async function report(settings: ExampleSettings, key: string, type: EventType) {
  const body = JSON.stringify({ key, type });
  const response = await fetch(`${settings.serverUrl()}/gateway/events`, {
    method: "POST",
    headers: {
      "content-type": "application/json",
      ...signed(settings.secret, "events", body),
    },
    body,
    signal: AbortSignal.timeout(10_000),
  });
  await response.body?.cancel();
  if (!response.ok) throw new Error(`The server answered ${response.status}`);
}

/** A whole gateway, on loopback, in front of a processor that moves no money. */
export async function startExampleGateway(settings: ExampleSettings) {
  const { secret, port, folder } = settings;
  mkdirSync(folder, { recursive: true });
  const http = Fastify({
    logger: { level: "error" },
    forceCloseConnections: true,
  });
  const processor = new PretendProcessor(folder, () => http.listeningOrigin);
  const cancelled = new Book<true>(join(folder, "cancelled-keys.jsonl"));
  serveActions(http, secret, actionsFor(processor, cancelled));
  servePretendPages(http, processor, (key, type) =>
    report(settings, key, type),
  );
  const url = await http.listen({ host: "127.0.0.1", port });
  return { url, processor, stop: () => http.close() };
}
