import { wholePage, type Page } from "@gym/contract/platform/paging";
import type {
  RequestParts,
  Route,
  RouteResponse,
} from "@gym/contract/platform/route";
import type { ThunkDispatch, UnknownAction } from "@reduxjs/toolkit";
import type {
  EndpointBuilder,
  EndpointDefinitions,
} from "@reduxjs/toolkit/query";
import { api, type RouteQuery } from "./api";
import type { CallArgument } from "./callRoute";
import type { Failure } from "./failure";

type Builder = EndpointBuilder<RouteQuery, string, "api">;
type Dispatch = ThunkDispatch<unknown, unknown, UnknownAction>;

interface ReadOptions {
  provides?: string[];
  /** False keeps the answer off the disk, and drops it once no screen shows it. */
  saved?: boolean;
}

interface Sliding {
  /** Names a range that moves with the date, such as "week", so that yesterday's answer shows until today's comes. */
  keptAs?: string;
}

interface WriteOptions<R extends Route> {
  invalidates?: string[];
  /** For putting the answer straight into another endpoint's cache. */
  onSuccess?: (answer: RouteResponse<R>, dispatch: Dispatch) => unknown;
}

function declared(tags: string[] = []) {
  api.enhanceEndpoints({ addTagTypes: tags });
  return tags;
}

const caching = ({ provides, saved = true }: ReadOptions) => ({
  providesTags: declared(provides),
  ...(!saved && { keepUnusedDataFor: 0 }),
});

function withCursor(input: unknown, cursor: string | null): RequestParts {
  const parts = (input ?? {}) as RequestParts;
  return { ...parts, query: { ...parts.query, cursor: cursor ?? undefined } };
}

const endpointsOn = (build: Builder) => ({
  query: <R extends Route>(route: R, options: ReadOptions = {}) =>
    build.query<RouteResponse<R>, CallArgument<R>>({
      query: (input) => ({ route, input, saved: options.saved }),
      ...caching(options),
    }),

  /** A list that is read a page at a time, by its `nextCursor`. */
  pagedList: <R extends Route>(route: R, options: ReadOptions = {}) =>
    build.infiniteQuery<RouteResponse<R>, CallArgument<R>, string | null>({
      query: ({ queryArg, pageParam }) => ({
        route,
        input: withCursor(queryArg, pageParam),
        saved: options.saved,
      }),
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (page) => (page as Page<unknown>).nextCursor,
      },
      ...caching(options),
    }),

  /** A short list, such as a month of logs, with all its pages read at once. */
  wholeList: <R extends Route>(route: R, options: ReadOptions = {}) =>
    build.query<RouteResponse<R>, CallArgument<R> & Sliding>({
      serializeQueryArgs: ({ queryArgs }) =>
        queryArgs.keptAs ? { keptAs: queryArgs.keptAs } : queryArgs,
      async queryFn(input, _api, _extra, fetch) {
        const items: unknown[] = [];
        let cursor: string | null = null;
        do {
          const { data, error } = await fetch({
            route,
            input: withCursor(input, cursor),
            saved: options.saved,
          });
          if (error) return { error };
          const page = data as Page<unknown>;
          items.push(...page.items);
          cursor = page.nextCursor;
        } while (cursor);
        return { data: wholePage(items) as RouteResponse<R> };
      },
      ...caching(options),
    }),

  mutation<R extends Route>(
    route: R,
    { invalidates, onSuccess }: WriteOptions<R> = {},
  ) {
    const tags = declared(invalidates);
    return build.mutation<RouteResponse<R>, CallArgument<R>>({
      query: (input) => ({ route, input }),
      // A refusal or a timeout may mean that our copy is stale. Offline, it is all we have.
      invalidatesTags: (_answer, failure?: Failure) =>
        failure?.kind === "offline" ? [] : tags,
      async onQueryStarted(_input, { queryFulfilled, dispatch }) {
        const result = await queryFulfilled.catch(() => null);
        if (result) onSuccess?.(result.data, dispatch);
      },
    });
  },
});

/** Declares a resource's endpoints from routes of the contract. Their names are shared by the whole app. */
export const defineService = <Endpoints extends EndpointDefinitions>(
  endpoints: (endpoint: ReturnType<typeof endpointsOn>) => Endpoints,
) =>
  api.injectEndpoints({ endpoints: (build) => endpoints(endpointsOn(build)) });

/** The items of every loaded page of a `pagedList`. */
export const itemsOf = <Item>(
  data: { pages: Page<Item>[] } | undefined,
): Item[] => data?.pages.flatMap((page) => page.items) ?? [];
