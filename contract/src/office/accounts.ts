import { z } from "zod";
import { defineErrors } from "../platform/errors";
import {
  email,
  givenPassword,
  id,
  idParams,
  instant,
  newPassword,
  text,
} from "../platform/fields";
import { pageOf } from "../platform/paging";
import { defineRoute } from "../platform/route";
import { seenVersion } from "./locations";
import { STAFF_ROLES } from "./signIn";

const staffFields = z.object({
  email,
  name: text(80),
  role: z.enum(STAFF_ROLES),
});

const staffAccountSchema = staffFields.extend({
  id,
  email: z.string(),
  active: z.boolean(),
  version: z.int(),
  createdAt: instant,
});
export type StaffAccount = z.infer<typeof staffAccountSchema>;

const newStaffSchema = staffFields.extend({ password: newPassword });
export type NewStaff = z.infer<typeof newStaffSchema>;

const staffChangesSchema = newStaffSchema
  .extend({ active: z.boolean() })
  .partial()
  .extend(seenVersion);
export type StaffChanges = z.infer<typeof staffChangesSchema>;

export const staffAccountRoutes = {
  me: defineRoute({
    method: "GET",
    path: "/admin/me",
    access: "staff",
    summary: "The signed-in member of staff",
    response: staffAccountSchema,
  }),
  changePassword: defineRoute({
    method: "PUT",
    path: "/admin/me/password",
    access: "staff",
    summary: "Change one's own password",
    body: z.object({ password: givenPassword, newPassword }),
    status: 204,
  }),
  list: defineRoute({
    method: "GET",
    path: "/admin/staff",
    access: "admin",
    summary: "Every staff account, in one page",
    response: pageOf(staffAccountSchema),
  }),
  create: defineRoute({
    method: "POST",
    path: "/admin/staff",
    access: "admin",
    summary: "Add a staff account",
    body: newStaffSchema,
    response: staffAccountSchema,
    status: 201,
  }),
  change: defineRoute({
    method: "PATCH",
    path: "/admin/staff/:id",
    access: "admin",
    summary: "Change, deactivate or reset a staff account",
    params: idParams,
    body: staffChangesSchema,
    response: staffAccountSchema,
  }),
};

export const staffAccountErrors = defineErrors({
  last_admin: {
    status: 409,
    en: "This is the only active admin. Make someone else an admin first.",
    ja: "有効な管理者はこのアカウントだけです。先に別の人を管理者にしてください。",
  },
});
