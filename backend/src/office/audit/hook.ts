import { auditErrors } from "@gym/contract/office/audit";
import type { Route } from "@gym/contract/platform/route";
import type { FastifyRequest, RouteHandlerMethod } from "fastify";
import { z } from "zod";
import { violates } from "#platform/db/failures";
import { asStaffWrite } from "#platform/db/staffWrite";
import type { Api, Callers } from "#platform/http/api";
import { ApiError } from "#platform/http/apiError";
import type { Office } from "../wiring";
import type { AuditService, Fields, StaffRequest } from "./service";

const headersSchema = z.object({
  "idempotency-key": z.string().min(1).max(100).optional(),
});

export const isStaffWrite = ({ method, access }: Route): boolean =>
  method !== "GET" && (access === "staff" || access === "admin");

const describe = (route: Route, request: FastifyRequest): StaffRequest => ({
  route,
  staffId: (request.caller as Callers["staff"]).staffId,
  key: headersSchema.parse(request.headers)["idempotency-key"],
  params: request.params as Fields,
  // Only what has passed a schema, which leaves files out.
  sent: {
    ...(route.query && (request.query as Fields)),
    ...(route.body && (request.body as Fields)),
  },
});

const audited = (
  audit: AuditService,
  route: Route,
  handler: RouteHandlerMethod,
): RouteHandlerMethod =>
  async function (request, reply) {
    const handle = () => handler.call(this, request, reply);
    if ((request.query as Fields).dryRun === true) return handle();
    const described = describe(route, request);
    const entry = await audit.begin(described);
    // A jump of the sandbox's clock runs everyone's due work, which is not the admin's doing.
    const isOwnWork = !route.path.startsWith("/sandbox/");
    try {
      const answer = await (isOwnWork ? asStaffWrite(entry, handle) : handle());
      await audit.complete(entry, described, (answer ?? {}) as Fields);
      return answer;
    } catch (error) {
      if (error instanceof ApiError) await audit.completeRefused(entry);
      throw violates(error, "uq_audit_entry_request")
        ? new ApiError(auditErrors.already_saved)
        : error;
    }
  };

/** Logs every staff write, and refuses one that repeats an Idempotency-Key. It covers the routes added after this call. */
export function auditStaffWrites({ http }: Api, { audit }: Office): void {
  http.addHook("onRoute", (options) => {
    const route = options.config?.route;
    if (route && isStaffWrite(route))
      options.handler = audited(audit, route, options.handler);
  });
}
