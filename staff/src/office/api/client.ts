import {
  MINUTE,
  SECOND,
  SERVER_TIME_HEADER,
} from "@gym/contract/platform/durations";
import { commonErrors, type ErrorBody } from "@gym/contract/platform/errors";
import {
  routeUrl,
  type RequestParts,
  type Route,
  type RouteRequest,
  type RouteResponse,
} from "@gym/contract/platform/route";
import { staffSignInRoutes } from "@gym/contract/office/signIn";
import { session } from "./session";
import { language, t } from "../language/text";

const PATIENCE = { read: 15 * SECOND, write: 2 * MINUTE, file: 15 * MINUTE };
const NO_ANSWER = t(
  "The server didn't answer. Check your connection and try again.",
  "サーバーから応答がありません。接続を確認して、もう一度お試しください。",
);

export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly body: ErrorBody,
  ) {
    super(body.message);
  }
}

export const isRefusal = (error: unknown, code: string): error is Refusal =>
  error instanceof Refusal && error.body.code === code;

interface Parts extends RequestParts {
  /** Sent as it is, under its own type, in place of a JSON body. */
  file?: Blob;
}

export type Request<R extends Route> = Partial<RouteRequest<R>> &
  Pick<Parts, "file">;

let clockOffset = 0;

/** The sandbox's clock may be years ahead of this computer's. */
export const serverNow = () => Date.now() + clockOffset;

/** The Idempotency-Key of each write that got no clear answer, so that trying it again cannot do it twice. */
const unanswered = new Map<string, string>();

async function send(
  route: Route,
  { params, query = {}, body, file }: Parts,
  token?: string,
): Promise<Response> {
  const url = new URL(routeUrl(route, params), location.origin);
  for (const [name, value] of Object.entries(query))
    if (value !== undefined) url.searchParams.set(name, String(value));
  const attempt =
    route.method === "POST" &&
    token &&
    !file &&
    `${url.href} ${JSON.stringify(body)}`;
  // randomUUID is missing on a plain http address other than localhost.
  if (attempt && !unanswered.has(attempt))
    unanswered.set(
      attempt,
      crypto.getRandomValues(new Uint32Array(4)).join("-"),
    );
  const response = await fetch(url, {
    method: route.method,
    headers: {
      "accept-language": language,
      ...(token && { authorization: `Bearer ${token}` }),
      ...(attempt && { "idempotency-key": unanswered.get(attempt)! }),
      ...(body !== undefined && { "content-type": "application/json" }),
    },
    body: file ?? JSON.stringify(body),
    signal: AbortSignal.timeout(
      PATIENCE[file ? "file" : route.method === "GET" ? "read" : "write"],
    ),
  }).catch(() => {
    throw new Error(NO_ANSWER);
  });
  const serverTime = response.headers.get(SERVER_TIME_HEADER);
  if (serverTime) clockOffset = Number(serverTime) - Date.now();
  if (attempt && response.status < 500 && response.status !== 401)
    unanswered.delete(attempt);
  if (response.ok) return response;
  // A proxy's error page is not JSON.
  const refusal = await response.json().catch(() => ({
    code: "unavailable",
    message: commonErrors.unavailable[language],
  }));
  throw new Refusal(response.status, refusal as ErrorBody);
}

const isExpired = (error: unknown) =>
  isRefusal(error, commonErrors.unauthenticated.code);

async function refresh(): Promise<void> {
  const refreshToken = session.get()?.refreshToken;
  if (!refreshToken) return;
  const tokens = await call(staffSignInRoutes.refresh, {
    body: { refreshToken },
  }).catch((error: unknown) => {
    if (isExpired(error)) return null;
    throw error;
  });
  // Someone may have signed out meanwhile.
  if (session.get()?.refreshToken === refreshToken) session.set(tokens);
}

let refreshing: Promise<void> | undefined;

/** Calls that meet an expired token together share one refresh. */
export async function respondTo<R extends Route>(
  route: R,
  request: Request<R> = {},
): Promise<Response> {
  const parts = request as Parts;
  if (route.access === "public") return send(route, parts);
  const token = session.get()?.accessToken;
  try {
    return await send(route, parts, token);
  } catch (error) {
    if (!isExpired(error)) throw error;
    if (session.get()?.accessToken === token)
      await (refreshing ??= refresh().finally(() => (refreshing = undefined)));
    const renewed = session.get();
    if (!renewed) throw error;
    return send(route, parts, renewed.accessToken);
  }
}

export async function call<R extends Route>(
  route: R,
  request?: Request<R>,
): Promise<RouteResponse<R>> {
  const response = await respondTo(route, request);
  return (route.response && (await response.json())) as RouteResponse<R>;
}
