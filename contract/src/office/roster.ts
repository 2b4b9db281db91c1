import { z } from "zod";
import { birthDate } from "../members/accounts/auth";
import { phoneNumber } from "../members/accounts/contact";
import { memberName } from "../members/accounts/member";
import { defineErrors } from "../platform/errors";
import {
  calendarDate,
  email,
  id,
  idParams,
  queryFlag,
} from "../platform/fields";
import { LANGUAGES } from "../platform/language";
import { defineRoute } from "../platform/route";

export const MEMBER_FILE = { mostBytes: 24 * 1024 * 1024, mostRows: 100_000 };
export const MEMBERS_PREVIEWED = 100;
export const MEMBER_COLUMNS = [
  "name",
  "birth_date",
  "email",
  "phone",
  "home_gym",
  "paid_until",
  "card_ref",
] as const;
export type MemberColumn = (typeof MEMBER_COLUMNS)[number];

const language = z
  .enum(LANGUAGES)
  .optional()
  .describe("Of their messages, until they choose; by default the request's");

/** At least one of `email` and `phone` is needed. */
export const memberDetailsSchema = z.object({
  name: memberName,
  birthDate,
  email: email.nullish(),
  phone: phoneNumber.nullish(),
  homeLocationId: id.nullish(),
  language,
});
export type MemberDetails = z.infer<typeof memberDetailsSchema>;

const signInStatusSchema = z.object({
  id,
  emailVerified: z.boolean(),
  hasPassword: z.boolean(),
  resetNeedsStaff: z
    .boolean()
    .describe("The date of birth was wrong too often in resets"),
});
export type SignInStatus = z.infer<typeof signInStatusSchema>;

const importedMemberSchema = z.object({
  name: z.string(),
  birthDate: calendarDate,
  email: z.string().nullable(),
  phone: z.string().nullable(),
  homeGym: z.string().describe("The gym's code"),
  paidUntil: calendarDate,
  hasCard: z.boolean(),
  hasAccount: z.boolean(),
});
export type ImportedMemberLine = z.infer<typeof importedMemberSchema>;

const memberImportSchema = z.object({
  created: z.int(),
  unchanged: z.int().describe("People who already have an account"),
  withoutCard: z.int().describe("New members who will be asked for a card"),
  landlines: z.int().describe("Numbers left out, since they take no texts"),
  rows: z
    .array(importedMemberSchema)
    .describe(`The first ${MEMBERS_PREVIEWED} rows, as understood`),
});
export type MemberImport = z.infer<typeof memberImportSchema>;

export const rosterRoutes = {
  add: defineRoute({
    method: "POST",
    path: "/admin/members",
    access: "staff",
    summary: "Add a member; they are invited to set up their sign-in and pay",
    body: memberDetailsSchema,
    response: signInStatusSchema,
    status: 201,
  }),
  correct: defineRoute({
    method: "PATCH",
    path: "/admin/members/:id",
    access: "staff",
    summary: "Correct a member's details; null removes an address or a number",
    params: idParams,
    body: memberDetailsSchema.partial(),
    response: signInStatusSchema,
  }),
  signInStatus: defineRoute({
    method: "GET",
    path: "/admin/members/:id/sign-in",
    access: "staff",
    summary: "How a member can sign in",
    params: idParams,
    response: signInStatusSchema,
  }),
  invite: defineRoute({
    method: "POST",
    path: "/admin/members/:id/invitation",
    access: "staff",
    summary:
      "Invite a member to set up their sign-in; this also allows a reset again",
    params: idParams,
    response: signInStatusSchema,
  }),
  lockOut: defineRoute({
    method: "DELETE",
    path: "/admin/members/:id/sign-in",
    access: "staff",
    summary: "Sign a member out everywhere and remove their password",
    params: idParams,
    response: signInStatusSchema,
  }),
  importMembers: defineRoute({
    method: "POST",
    path: "/admin/members/import",
    access: "admin",
    summary:
      "Bring members over, from a file's bytes sent as `text/csv; charset=…`",
    query: z.object({ dryRun: queryFlag.optional(), language }),
    response: memberImportSchema,
  }),
};

export const rosterErrors = defineErrors({
  contact_needed: {
    status: 422,
    en: "Give an e-mail address or a mobile number.",
    ja: "メールアドレスか携帯電話番号のどちらかを入力してください。",
  },
  too_young: {
    status: 422,
    en: "Members must be 18 or older.",
    ja: "会員は18歳以上である必要があります。",
  },
});
