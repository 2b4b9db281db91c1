import type { Page } from "@gym/contract/platform/paging";
import type { ComponentProps } from "react";
import { itemsOf } from "@/api/defineService";
import { EmptyBox } from "./Notice";
import { QueryView, type QueryLike } from "./QueryView";
import { ListScreen } from "./Screen";

type ListProps<Item> = ComponentProps<typeof ListScreen<Item>>;

interface PagedQuery<Item> extends QueryLike<{ pages: Page<Item>[] }> {
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
}

interface PagedListScreenProps<Item> extends Omit<
  ListProps<Item>,
  "data" | "keyExtractor" | "paging" | "empty"
> {
  query: PagedQuery<Item>;
  emptyMessage: string;
}

/** A page that lists a `pagedList` query, with its loading, empty and failed states. */
export function PagedListScreen<Item extends { id: string | number }>({
  query,
  emptyMessage,
  ...list
}: PagedListScreenProps<Item>) {
  return (
    <ListScreen
      onRefresh={query.refetch}
      {...list}
      data={itemsOf(query.currentData)}
      keyExtractor={({ id }) => String(id)}
      paging={query}
      empty={
        // Under a header the list is one section of the page, so a failure must not fill it.
        <QueryView query={query} compact={Boolean(list.header)}>
          {() => <EmptyBox message={emptyMessage} />}
        </QueryView>
      }
    />
  );
}
