import { z } from "zod";
import { id, instant } from "../platform/fields";
import { pageOf } from "../platform/paging";
import { defineRoute } from "../platform/route";
import { numberedPageQuery } from "./paging";

const auditEntrySchema = z.object({
  id: z.int(),
  at: instant,
  staffId: id,
  staffName: z.string(),
  action: z.string().describe("The route's method and pattern"),
  summary: z.string(),
  recordId: id.nullable(),
  recordName: z.string().nullable(),
  locationId: id.nullable(),
  locationName: z.string().nullable(),
  change: z
    .record(z.string(), z.unknown())
    .describe("What was sent, without secrets or files"),
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

const auditQuery = z.object({
  ...numberedPageQuery,
  staffId: id.optional(),
  recordId: id.optional(),
  locationId: id.optional(),
});
export type AuditQuery = z.infer<typeof auditQuery>;

export const auditRoutes = {
  list: defineRoute({
    method: "GET",
    path: "/admin/audit",
    access: "admin",
    summary: "Who changed what, newest first",
    query: auditQuery,
    response: pageOf(auditEntrySchema),
  }),
};
