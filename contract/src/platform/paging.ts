import { z } from "zod";
import { text } from "./fields";

/** Spread into a route's query: `z.object({ ...pageQuery(), q })`. */
export const pageQuery = (usual = 50, most = 500) => ({
  limit: z.coerce
    .number<number>()
    .int()
    .min(1)
    .overwrite((limit) => Math.min(limit, most))
    .default(usual)
    .describe(`A page holds ${most} at most, whatever is asked.`),
  cursor: text(200).optional(),
});

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface PageRequest {
  limit: number;
  cursor?: string;
}

export const wholePage = <Item>(items: Item[]): Page<Item> => ({
  items,
  nextCursor: null,
});
