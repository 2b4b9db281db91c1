import type { Page } from "@gym/contract/platform/paging";
import {
  MOST_ROWS_SKIPPED,
  type NumberedPageRequest,
} from "@gym/contract/office/paging";

/** Makes a page from the rows that follow the cursor; one beyond the limit shows that there are more. */
export function numberedPage<Row>(
  rows: Row[],
  { limit, cursor }: NumberedPageRequest,
): Page<Row> {
  const next = cursor + limit;
  const hasMore = rows.length > limit && next <= MOST_ROWS_SKIPPED;
  return {
    items: rows.slice(0, limit),
    nextCursor: hasMore ? String(next) : null,
  };
}
