import { z } from "zod";
import { defineErrors } from "../../platform/errors";
import { calendarDate, id, idParams } from "../../platform/fields";
import { pageOf, pageQuery } from "../../platform/paging";
import { defineRoute } from "../../platform/route";

export const logErrors = defineErrors({
  log_deleted: {
    status: 404,
    en: "This was deleted on another device, so your change was not saved.",
    ja: "この記録はほかの端末で削除されたため、変更は保存されませんでした。",
  },
});

/** Both ends are days on the phone's calendar, and both are included. */
export const logRangeQuery = z.object({
  from: calendarDate.optional(),
  to: calendarDate.optional(),
  ...pageQuery(500, 1000),
});
export type LogRange = z.infer<typeof logRangeQuery>;

/** The routes that every log has. `fields` is what the phone sends beside its `id`, and `record` what is listed. */
export const defineLogRoutes = <
  Fields extends z.ZodRawShape,
  Record extends z.ZodType,
>(
  path: string,
  noun: string,
  fields: Fields,
  record: Record,
) => ({
  list: defineRoute({
    method: "GET",
    path,
    access: "member",
    summary: `List each ${noun}, latest day first`,
    query: logRangeQuery,
    response: pageOf(record),
  }),
  create: defineRoute({
    method: "POST",
    path,
    access: "member",
    summary: `Log a ${noun}; the same id again gets 200 and changes nothing`,
    body: z.object({ id, ...fields }),
    response: record,
    status: 201,
  }),
  correct: defineRoute({
    method: "PUT",
    path: `${path}/:id`,
    access: "member",
    summary: `Correct a ${noun}; 404 \`log_deleted\` once it has been deleted`,
    params: idParams,
    body: z.object(fields),
    response: record,
  }),
  remove: defineRoute({
    method: "DELETE",
    path: `${path}/:id`,
    access: "member",
    summary: `Delete a ${noun}; sending it again does not bring it back`,
    params: idParams,
    status: 204,
  }),
});
