import type { Page } from "@gym/contract/platform/paging";
import type { Route } from "@gym/contract/platform/route";
import { staffAccountRoutes } from "@gym/contract/office/accounts";
import { auditRoutes } from "@gym/contract/office/audit";
import {
  machineAdminRoutes,
  programAdminRoutes,
} from "@gym/contract/office/catalogue";
import { memberAdminRoutes } from "@gym/contract/office/members";
import { overviewRoutes } from "@gym/contract/office/overview";
import { challengeAdminRoutes } from "@gym/contract/office/rewards";
import type { DataProvider, GetListParams, RaRecord } from "react-admin";
import { call } from "./client";

const LISTS: Record<string, Route> = {
  gyms: overviewRoutes.gyms,
  members: memberAdminRoutes.search,
  machines: machineAdminRoutes.list,
  programs: programAdminRoutes.list,
  challenges: challengeAdminRoutes.list,
  accounts: staffAccountRoutes.list,
  audit: auditRoutes.list,
};

async function getList(
  resource: string,
  { pagination, sort, filter }: GetListParams,
) {
  const route = LISTS[resource]!;
  const { page = 1, perPage = 25 } = pagination ?? {};
  const skipped = (page - 1) * perPage;
  // A route with no query answers with its whole list.
  if (!route.query) {
    const { items } = (await call(route)) as unknown as Page<RaRecord>;
    return {
      data: items.slice(skipped, skipped + perPage),
      total: items.length,
    };
  }
  const query = {
    ...filter,
    limit: perPage,
    cursor: skipped,
    sort: sort?.field,
    order: sort?.order.toLowerCase(),
  };
  const { items, nextCursor, total } = (await call(route, {
    query,
  })) as unknown as Page<RaRecord> & { total?: number };
  return {
    data: items,
    total,
    pageInfo: { hasPreviousPage: page > 1, hasNextPage: nextCursor !== null },
  };
}

/** Feeds react-admin's lists. Everything else calls its own route, and so is typed by the contract. */
export const dataProvider = { getList } as DataProvider;
