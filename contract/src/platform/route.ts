import type { z } from "zod";

/** `staff` admits operators and admins; `admin` admits admins alone. */
export type Access = "public" | "member" | "gate" | "staff" | "admin";

export interface Route {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  /** With `:name` for each path parameter. */
  path: string;
  access: Access;
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Left out when the answer is empty or is not JSON. */
  response?: z.ZodType;
  /** The usual status of success, when it is not 200. */
  status?: 201 | 202 | 204;
}

export const defineRoute = <const R extends Route>(route: R): R => route;

type Part = "params" | "query" | "body";

/** What a caller sends. */
export type RouteRequest<R extends Route> = {
  [P in Part & keyof R]: z.input<R[P]>;
};

/** A `RouteRequest` of any route, for the code that sends it. */
export interface RequestParts {
  params?: Record<string, unknown>;
  query?: object;
  body?: unknown;
}

/** What a handler receives once the request has been checked. */
export type RouteInput<R extends Route> = {
  [P in Part & keyof R]: z.output<R[P]>;
};

export type RouteResponse<R extends Route> = R extends { response: z.ZodType }
  ? z.output<R["response"]>
  : void;

export function routeUrl(
  route: Route,
  params: Record<string, unknown> = {},
): string {
  return route.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(params[name])),
  );
}
