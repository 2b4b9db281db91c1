import { commonErrors } from "@gym/contract/platform/errors";
import {
  routeUrl,
  type RequestParts,
  type Route,
  type RouteRequest,
  type RouteResponse,
} from "@gym/contract/platform/route";
import type { AxiosRequestConfig } from "axios";
import { credentials, type Credentials } from "./credentials";
import { localFailure, toFailure } from "./failure";
import { httpClient } from "./httpClient";
import { renewTokens } from "./renewTokens";

type EmptyParts<Parts> = {
  [Part in keyof Parts]: object extends Parts[Part] ? Part : never;
}[keyof Parts];
type Relaxed<Parts> = Omit<Parts, EmptyParts<Parts>> & Partial<Parts>;

/** A route's `params`, `query` and `body`; a part that needs nothing may be left out. */
export type CallInput<R extends Route> = Relaxed<RouteRequest<R>>;
export type CallArgument<R extends Route> =
  object extends CallInput<R> ? CallInput<R> | void : CallInput<R>;

export interface CallOptions {
  signal?: AbortSignal;
  /** Sent as multipart, in place of a JSON body. */
  form?: FormData;
  /** Fails with `signed_out`, unsent, unless this member is the one signed in. */
  asMember?: string;
  responseType?: "text" | "blob" | "arraybuffer";
  timeout?: number;
}

function credentialsOf(memberId: string | undefined): Credentials {
  const current = credentials.get();
  if (!current || current.memberId !== memberId)
    throw localFailure("fault", "signed_out");
  return current;
}

async function sendAsMember(
  request: AxiosRequestConfig,
  memberId = credentials.get()?.memberId,
) {
  const send = ({ accessToken }: Credentials) =>
    httpClient.request({
      ...request,
      headers: { ...request.headers, Authorization: `Bearer ${accessToken}` },
    });

  const used = credentialsOf(memberId);
  try {
    return await send(used);
  } catch (error) {
    const { code, status } = toFailure(error);
    // The refusal of a file arrives as bytes, so its code cannot be read.
    const isExpired = request.responseType
      ? status === commonErrors.unauthenticated.status
      : code === commonErrors.unauthenticated.code;
    if (!isExpired) throw error;
    await renewTokens(used);
    return send(credentialsOf(memberId));
  }
}

/** Calls a route of the contract. Rejects with a `Failure`. */
export async function callRoute<R extends Route>(
  route: R,
  input: CallArgument<R>,
  { form, asMember, ...options }: CallOptions = {},
): Promise<RouteResponse<R>> {
  const { params, query, body } = (input ?? {}) as RequestParts;
  const data = form ?? body;
  const request: AxiosRequestConfig = {
    ...options,
    method: route.method,
    url: routeUrl(route, params),
    params: query,
    data,
    // On phones axios would otherwise label a form, or no body at all, as URL-encoded.
    headers: {
      "Content-Type": form
        ? "multipart/form-data"
        : data !== undefined && "application/json",
    },
  };
  const response = await (route.access === "member"
    ? sendAsMember(request, asMember)
    : httpClient.request(request));
  return response.data as RouteResponse<R>;
}
