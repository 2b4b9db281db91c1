import { SECOND } from "@gym/contract/platform/durations";
import type { Route } from "@gym/contract/platform/route";
import { serviceRoutes } from "@gym/contract/platform/service";
import { staffAccountRoutes } from "@gym/contract/office/accounts";
import { useQuery } from "@tanstack/react-query";
import { call, type Request } from "./client";

export const LIVE = { refetchInterval: 5 * SECOND };
export const NOW_AND_THEN = { refetchInterval: 30 * SECOND };
const SETTLED = { staleTime: 60 * SECOND };

export const useRoute = <R extends Route>(
  route: R,
  request?: Request<R>,
  options?: { refetchInterval?: number; staleTime?: number },
) =>
  useQuery({
    queryKey: [route.path, request],
    queryFn: () => call(route, request),
    ...options,
  });

export const useMe = () => useRoute(staffAccountRoutes.me, {}, SETTLED).data;

/** Only decides what to offer: the server checks the role on every call. */
export const useIsAdmin = () => useMe()?.role === "admin";

export const useConfig = () => useRoute(serviceRoutes.config, {}, SETTLED).data;

export const useChainZone = () => useConfig()?.timeZone ?? "local";
