import { z } from "zod";
import { defineErrors } from "../platform/errors";
import { id, instant } from "../platform/fields";
import { pageOf } from "../platform/paging";
import { defineRoute } from "../platform/route";
import { numberedPageQuery } from "./paging";

export const MOST_EDITS_LISTED = 20;

const auditEditSchema = z.object({
  kind: z.string().describe("The kind of record, such as location"),
  name: z.string().nullable(),
  memberId: id.nullable(),
  memberName: z.string().nullable(),
  fields: z.array(
    z.object({ field: z.string(), from: z.unknown(), to: z.unknown() }),
  ),
});
export type AuditEdit = z.infer<typeof auditEditSchema>;

const auditEntrySchema = z.object({
  id: z.int(),
  at: instant,
  staffId: id,
  staffName: z.string(),
  action: z.string().describe("The route's method and pattern"),
  summary: z.string(),
  recordId: id.nullable(),
  recordName: z.string().nullable(),
  memberName: z.string().nullable().describe("Set when the record is a member"),
  locationId: id.nullable(),
  locationName: z.string().nullable(),
  change: z
    .record(z.string(), z.unknown())
    .describe("What was sent, without secrets or files"),
  edits: z
    .array(auditEditSchema)
    .describe("The first 20 records that it changed or deleted"),
  editCount: z.int(),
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

export const auditErrors = defineErrors({
  already_saved: {
    status: 409,
    en: "This was already saved the first time.",
    ja: "最初の操作ですでに保存されています。",
  },
});
