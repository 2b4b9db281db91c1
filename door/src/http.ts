import fastifyStatic from "@fastify/static";
import { gateRoutes, verdictFor } from "@gym/contract/door/entry/scan";
import { commonErrors, type ErrorKind } from "@gym/contract/platform/errors";
import type { Language } from "@gym/contract/platform/language";
import { serviceRoutes } from "@gym/contract/platform/service";
import Fastify, { type FastifyReply, type FastifyRequest } from "fastify";
import { hash, timingSafeEqual } from "node:crypto";
import { CannotJudge, type Door } from "./door";

const languageOf = ({ headers }: FastifyRequest): Language =>
  /^\s*ja\b/i.test(headers["accept-language"] ?? "") ? "ja" : "en";

const refuse = (reply: FastifyReply, kind: ErrorKind) =>
  reply
    .code(kind.status)
    .send({ code: kind.code, message: kind[languageOf(reply.request)] });

const digest = (text: string) => hash("sha256", text, "buffer");

/** The gate protocol and the kiosk, as the server has them, so that a reader needs only another address. */
export function createDoorHttp(door: Door, gateKey: string, kiosk: string) {
  const http = Fastify({ bodyLimit: 64 * 1024, forceCloseConnections: "idle" });
  // As text, because a heartbeat may name a type and have no body.
  http.removeAllContentTypeParsers();
  http.addContentTypeParser("*", { parseAs: "string" }, (_, body, done) =>
    done(null, body),
  );
  http.setNotFoundHandler((_, reply) => refuse(reply, commonErrors.not_found));
  http.setErrorHandler((error: Error & { statusCode?: number }, _, reply) => {
    if (error instanceof SyntaxError || (error.statusCode ?? 500) < 500)
      return refuse(reply, commonErrors.unreadable_request);
    if (!(error instanceof CannotJudge)) console.error(error);
    const { unauthenticated, unavailable } = commonErrors;
    return refuse(
      reply,
      door.status.keyRefused ? unauthenticated : unavailable,
    );
  });

  const guarded = {
    async onRequest({ headers }: FastifyRequest, reply: FastifyReply) {
      const key = /^Bearer (\S+)$/i.exec(headers.authorization ?? "")?.[1];
      if (!timingSafeEqual(digest(key ?? ""), digest(gateKey)))
        return refuse(reply, commonErrors.unauthenticated);
    },
  };
  async function freshRules() {
    const rules = await door.freshRules();
    if (!rules) throw new CannotJudge();
    return rules;
  }

  http.post<{ Body?: string }>(
    gateRoutes.scan.path,
    guarded,
    async (request, reply) => {
      const scan = gateRoutes.scan.body.safeParse(
        JSON.parse(request.body ?? ""),
      );
      if (!scan.success) return refuse(reply, commonErrors.invalid_input);
      return verdictFor(await door.scan(scan.data), languageOf(request));
    },
  );
  // The door sends its own heartbeats. This one tells the reader whether codes can be judged.
  http.post(gateRoutes.heartbeat.path, guarded, async (_, reply) => {
    await freshRules();
    return reply.code(204).send();
  });
  http.get(
    gateRoutes.identity.path,
    guarded,
    async () => (await freshRules()).gate,
  );
  http.get(serviceRoutes.config.path, () => ({
    chainName: door.rules?.chainName,
    helpPhone: door.rules?.helpPhone,
  }));
  http.get(serviceRoutes.health.path, () => ({ status: "ok", ...door.status }));

  for (const path of ["/", "/gate"])
    http.get(path, (_, reply) => reply.redirect("/gate/"));
  void http.register(fastifyStatic, { root: kiosk, prefix: "/gate/" });
  return http;
}
