import { MOST_ROWS_SKIPPED } from "@gym/contract/office/paging";
import type { Page } from "@gym/contract/platform/paging";
import type { Route } from "@gym/contract/platform/route";
import type { DataProvider, GetListParams, RaRecord } from "react-admin";
import { call } from "./client";
import type { OfficePage } from "../layout/officePage";

async function getList(
  route: Route,
  { pagination, sort, filter }: GetListParams,
) {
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
  // Members and the audit log are too many to count, but their last page gives the total.
  const isLast =
    nextCursor === null &&
    items.length > 0 &&
    skipped + perPage <= MOST_ROWS_SKIPPED;
  return {
    data: items,
    total: total ?? (isLast ? skipped + items.length : undefined),
    pageInfo: { hasPreviousPage: page > 1, hasNextPage: nextCursor !== null },
  };
}

/** Feeds react-admin's lists. Everything else calls its own route, and so is typed by the contract. */
export const dataProviderOf = (pages: OfficePage[]) =>
  ({
    getList: (resource: string, params: GetListParams) =>
      getList(pages.find(({ name }) => name === resource)!.rows!, params),
  }) as DataProvider;
