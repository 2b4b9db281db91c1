import { DAY, SECOND } from "@gym/contract/platform/durations";
import type { Route } from "@gym/contract/platform/route";
import { createAction } from "@reduxjs/toolkit";
import {
  createApi,
  type BaseQueryFn,
  type CombinedState,
} from "@reduxjs/toolkit/query/react";
import { callRoute } from "./callRoute";
import { toFailure, type Failure } from "./failure";

interface RouteCall {
  route: Route;
  input: unknown;
  saved?: boolean;
}

export type CacheState = CombinedState<Record<never, never>, string, "api">;
export const cacheRestored = createAction<CacheState>("cache/restored");

/** Endpoints whose answers stay off the disk. Each is noted when first called. */
export const unsavedEndpoints = new Set<string>();

export type RouteQuery = BaseQueryFn<RouteCall, unknown, Failure>;

const baseQuery: RouteQuery = async (
  { route, input, saved = true },
  { signal, endpoint },
) => {
  if (!saved) unsavedEndpoints.add(endpoint);
  try {
    return { data: await callRoute(route, input as object, { signal }) };
  } catch (error) {
    return { error: toFailure(error) };
  }
};

/** Cached answers show at once and are then fetched again. Services add the endpoints. */
export const api = createApi({
  baseQuery,
  tagTypes: [] as string[],
  endpoints: () => ({}),
  keepUnusedDataFor: DAY / SECOND,
  refetchOnMountOrArgChange: true,
  // `refreshShownData` raises this, on reconnecting too.
  refetchOnFocus: true,
  extractRehydrationInfo: (action) =>
    cacheRestored.match(action) ? action.payload : undefined,
});
