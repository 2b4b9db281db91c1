import type { Route } from "@gym/contract/platform/route";
import type { FastifyReply, FastifyRequest } from "fastify";
import type { Office } from "../wiring";
import type { Api, Callers } from "#platform/http/api";
import type { Fields } from "./service";

const isStaffWrite = ({ method, access }: Route) =>
  method !== "GET" && (access === "staff" || access === "admin");

/** Logs every successful staff write before it is answered. It covers the routes added after this call. */
export function auditStaffWrites({ http }: Api, { audit }: Office): void {
  const recorder =
    (route: Route) =>
    async (request: FastifyRequest, reply: FastifyReply, payload: unknown) => {
      const query = request.query as Fields;
      if (reply.statusCode >= 300 || query.dryRun === true) return payload;
      await audit.record({
        staffId: (request.caller as Callers["staff"]).staffId,
        route,
        params: request.params as Fields,
        // Only what has passed a schema, which leaves files out.
        sent: {
          ...(route.query && query),
          ...(route.body && (request.body as Fields)),
        },
        answer:
          route.response && typeof payload === "string"
            ? (JSON.parse(payload) as Fields)
            : {},
      });
      return payload;
    };
  http.addHook("onRoute", (options) => {
    const route = options.config?.route;
    if (route && isStaffWrite(route))
      options.onSend = [options.onSend ?? [], recorder(route)].flat();
  });
}
