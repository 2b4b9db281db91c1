import { Card, ToggleButton } from "@mui/material";
import type { ReactNode } from "react";
import {
  FilterLiveForm,
  ListBase,
  Pagination,
  SearchInput,
  useListContext,
  type RaRecord,
  type SortPayload,
} from "react-admin";
import { Page, Row } from "./Page";
import { QueryView } from "./QueryView";
import { ListTable, type TableProps } from "./Table";

export function ListBody<Item extends RaRecord>(table: TableProps<Item>) {
  const list = useListContext<Item>();
  return (
    <QueryView query={list}>
      {() => (
        <>
          <ListTable {...table} />
          {(list.hasNextPage || list.hasPreviousPage) && (
            <Pagination rowsPerPageOptions={[]} />
          )}
        </>
      )}
    </QueryView>
  );
}

/** The list shows its own failures, so react-admin's toast is not wanted. */
export const QUIETLY = { onError() {} };

interface Props<Item> extends TableProps<Item> {
  overline: string;
  title: string;
  actions?: ReactNode;
  filters?: ReactNode;
  sort?: SortPayload;
  queryOptions?: { refetchInterval: number };
  /** Shown under the list. */
  children?: ReactNode;
}

export const ListPage = <Item extends RaRecord>({
  overline,
  title,
  actions,
  filters,
  sort,
  queryOptions,
  children,
  ...table
}: Props<Item>) => (
  // No store key: a search for a member is not to outlive the visit to the page.
  <ListBase
    perPage={25}
    sort={sort}
    storeKey={false}
    debounce={250}
    queryOptions={{ ...QUIETLY, ...queryOptions }}
  >
    <Page overline={overline} title={title} actions={actions}>
      {filters && <Row>{filters}</Row>}
      <Card>
        <ListBody {...table} />
      </Card>
      {children}
    </Page>
  </ListBase>
);

export const SearchFilter = ({ label }: { label: string }) => (
  <FilterLiveForm debounce={250}>
    <SearchInput
      source="q"
      placeholder={label}
      margin="none"
      helperText={false}
      sx={{ width: 360, maxWidth: "85vw", mt: 0 }}
      slotProps={{ htmlInput: { "aria-label": label, maxLength: 120 } }}
    />
  </FilterLiveForm>
);

/** react-admin's toggles are items of a sidebar, which these pages do not have. */
export function ToggleFilter({ name, label }: { name: string; label: string }) {
  const { filterValues, setFilters } = useListContext();
  const { [name]: value, ...others } = filterValues as Record<string, unknown>;
  return (
    <ToggleButton
      value={name}
      selected={Boolean(value)}
      onChange={() => setFilters(value ? others : { ...others, [name]: true })}
    >
      {label}
    </ToggleButton>
  );
}

export const filteredPath = (resource: string, filter: object) =>
  `/${resource}?filter=${encodeURIComponent(JSON.stringify(filter))}`;
