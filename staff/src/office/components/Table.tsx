import type { Page } from "@gym/contract/platform/paging";
import { Box, Button, Link as MuiLink } from "@mui/material";
import { useInfiniteQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import {
  DataTable,
  ListContextProvider,
  useList,
  type RaRecord,
} from "react-admin";
import { Link } from "react-router-dom";
import { useIsAdmin } from "../api/queries";
import { EmptyBox, Note } from "./Page";
import { QueryView } from "./QueryView";
import { t } from "../language/text";

export interface Column<Item> {
  label: string;
  render(item: Item): ReactNode;
  /** The server's name for this order. */
  sortBy?: string;
  align?: "right";
  adminOnly?: true;
}

export interface TableProps<Item> {
  columns: Column<Item>[];
  /** Says what to do when there are no rows. */
  empty: string;
}

/** The rows of the surrounding list. */
export const ListTable = <Item extends RaRecord>({
  columns,
  empty,
}: TableProps<Item>) => {
  const isAdmin = useIsAdmin();
  const shown = columns.filter(({ adminOnly }) => isAdmin || !adminOnly);
  return (
    <Box sx={{ overflowX: "auto" }}>
      <DataTable
        resource="rows"
        size="medium"
        rowClick={false}
        hover={false}
        bulkActionButtons={false}
        empty={<EmptyBox>{empty}</EmptyBox>}
      >
        {shown.map(({ label, render, sortBy, align }) => (
          <DataTable.Col<Item>
            key={label}
            label={label}
            source={sortBy}
            render={render}
            align={align}
          />
        ))}
      </DataTable>
    </Box>
  );
};

export const Table = <Item extends RaRecord>({
  rows,
  ...table
}: TableProps<Item> & { rows: Item[] }) => (
  <ListContextProvider
    value={useList({
      data: rows,
      perPage: Math.max(rows.length, 1),
      resource: "rows",
    })}
  >
    <ListTable {...table} />
  </ListContextProvider>
);

interface PagedProps<Item> extends TableProps<Item> {
  /** Names the rows in the cache. */
  name: string;
  load(query: { limit: number; cursor?: string }): Promise<Page<Item>>;
}

/** A table that grows by a page at a time. react-admin's infinite list needs page numbers, and these routes give cursors. */
export function PagedTable<Item extends RaRecord>({
  name,
  load,
  ...table
}: PagedProps<Item>) {
  const query = useInfiniteQuery({
    queryKey: [name],
    queryFn: ({ pageParam }) => load({ limit: 10, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
  return (
    <QueryView query={query}>
      {({ pages }) => (
        <>
          <Table {...table} rows={pages.flatMap((page) => page.items)} />
          {query.hasNextPage && (
            <Button
              fullWidth
              loading={query.isFetchingNextPage}
              onClick={() => query.fetchNextPage()}
            >
              {t("Show more", "もっと見る")}
            </Button>
          )}
        </>
      )}
    </QueryView>
  );
}

/** A row's name, as a link when it has a page, over a line of detail. */
export const Named = ({
  name,
  detail,
  to,
}: {
  name: string;
  detail?: ReactNode;
  to?: string;
}) => (
  <Box
    sx={{ fontWeight: 600, py: 0.5, overflowWrap: "anywhere", minWidth: 110 }}
  >
    {to ? (
      <MuiLink
        component={Link}
        to={to}
        sx={{
          textDecorationColor: (theme) => theme.palette.app.secondary,
          textUnderlineOffset: 3,
        }}
      >
        {name}
      </MuiLink>
    ) : (
      name
    )}
    {detail && <Note>{detail}</Note>}
  </Box>
);

export const gymPath = (id: string) => `/gyms/${id}/show`;
export const memberPath = (id: string) => `/members/${id}/show`;
