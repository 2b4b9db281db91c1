import { z } from "zod";
import { pageQuery } from "../platform/paging";

export const MOST_ROWS_SKIPPED = 10_000;

/** The back office jumps between pages, so the cursor of its own lists is the number of rows to skip. */
export const numberedPageQuery = {
  limit: pageQuery().limit,
  cursor: z.coerce
    .number<number | string>()
    .int()
    .min(0)
    .max(MOST_ROWS_SKIPPED)
    .default(0),
};

export interface NumberedPageRequest {
  limit: number;
  cursor: number;
}
