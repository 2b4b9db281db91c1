// Adds `summary` and its like to the type of a route's schema.
import type {} from "@fastify/swagger";
import { commonErrors, errorBodySchema } from "@gym/contract/platform/errors";
import type {
  Access,
  Route,
  RouteInput,
  RouteResponse,
} from "@gym/contract/platform/route";
import type { StaffRole } from "@gym/contract/office/signIn";
import type {
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
  FastifySchema,
  RouteShorthandOptions,
} from "fastify";
import { ApiError } from "./apiError";
import { isEssential, type Overload } from "./overload";

interface StaffCaller {
  staffId: string;
  role: StaffRole;
  signInId: string;
}

/** What a handler learns about each kind of caller. */
export interface Callers {
  public: object;
  member: { memberId: string; signInId: string };
  gate: { gateId: string; locationId: string };
  staff: StaffCaller;
  admin: StaffCaller;
}

type Guarded = Exclude<Access, "public">;

/** Each returns null for a token that is not a live one of its kind. */
export type Authenticators = {
  [A in Guarded]: (
    token: string,
  ) => Callers[A] | null | Promise<Callers[A] | null>;
};

export type HandlerContext<R extends Route> = RouteInput<R> &
  Callers[R["access"]] & { request: FastifyRequest; reply: FastifyReply };

/** A handler that streams, or sends a file or ready-made JSON, returns `reply`. */
type Answer<R extends Route> = RouteResponse<R> | FastifyReply;
export type Handler<R extends Route> = (
  context: HandlerContext<R>,
) => Answer<R> | Promise<Answer<R>>;

declare module "fastify" {
  interface FastifyRequest {
    caller: Callers[Access] | null;
  }
  interface FastifyContextConfig {
    route?: Route;
  }
}

function documentation(route: Route): FastifySchema {
  return {
    summary: route.summary,
    tags: [route.path.split("/")[1] ?? ""],
    security: route.access === "public" ? [] : [{ [route.access]: [] }],
    ...(route.params && { params: route.params }),
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    response: {
      ...(route.response && { [route.status ?? 200]: route.response }),
      default: errorBodySchema,
    },
  };
}

/** Binds the contract's routes to handlers, with the caller and the input checked first. */
export class Api {
  readonly routes: Route[] = [];

  constructor(
    readonly http: FastifyInstance,
    private readonly authenticators: Authenticators,
    private readonly overload: Overload,
  ) {
    http.decorateRequest("caller", null);
  }

  handle<R extends Route>(
    route: R,
    handler: Handler<R>,
    options: RouteShorthandOptions = {},
  ): void {
    this.routes.push(route);
    const { access, status = 200 } = route;
    const mayBeShed = !isEssential(route);
    this.http.route({
      ...options,
      method: route.method,
      url: route.path,
      schema: { ...documentation(route), ...options.schema },
      config: { route },
      onRequest:
        access === "public"
          ? []
          : (request, reply) => this.authenticate(access, request, reply),
      handler: (request, reply) => {
        if (mayBeShed && !this.overload.admit())
          throw new ApiError(commonErrors.unavailable);
        const { params, query, body, caller } = request;
        reply.code(status);
        const answer = handler({
          params,
          query,
          body,
          request,
          reply,
          ...caller,
        } as HandlerContext<R>);
        if (answer instanceof Promise) this.overload.track(answer);
        return answer ?? reply.send();
      },
    });
  }

  private async authenticate(
    access: Guarded,
    request: FastifyRequest,
    reply: FastifyReply,
  ): Promise<void> {
    const token = /^Bearer (\S+)$/i.exec(
      request.headers.authorization ?? "",
    )?.[1];
    request.caller = token ? await this.authenticators[access](token) : null;
    if (!request.caller) throw new ApiError(commonErrors.unauthenticated);
    reply.header("cache-control", "no-store");
  }
}
