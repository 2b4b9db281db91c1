import { z } from "zod";
import { defineErrors } from "../../platform/errors";
import {
  email,
  givenPassword,
  id,
  idParams,
  instant,
  newPassword,
} from "../../platform/fields";
import { pageOf } from "../../platform/paging";
import { defineRoute } from "../../platform/route";
import { codeSentSchema, oneTimeCode, phoneNumber } from "./contact";
import { memberSchema } from "./member";

/** A borrowed phone is signed in too, so changes that could lock the owner out ask for one of these. */
export const proofSchema = z.object({
  password: givenPassword.optional().describe("The current password"),
  code: oneTimeCode.optional().describe("A code from POST /me/identity-code"),
});
export type Proof = z.infer<typeof proofSchema>;

const deviceSchema = z.object({
  id,
  system: z.string().nullable(),
  browser: z.string().nullable().describe("Null for the phone app"),
  current: z.boolean(),
  signedInAt: instant,
  lastUsedAt: instant,
});
export type Device = z.infer<typeof deviceSchema>;

export const credentialRoutes = {
  sendIdentityCode: defineRoute({
    method: "POST",
    path: "/me/identity-code",
    access: "member",
    summary: "Send the member a code that stands in for their password",
    response: codeSentSchema,
    status: 202,
  }),
  changePassword: defineRoute({
    method: "PUT",
    path: "/me/password",
    access: "member",
    summary: "Set a new password, and sign the other devices out",
    body: proofSchema.extend({ newPassword }),
    response: memberSchema,
  }),
  sendContactCode: defineRoute({
    method: "POST",
    path: "/me/contact-code",
    access: "member",
    summary:
      "Send a code to a new e-mail address or phone number; the present one needs no password",
    body: z.union([
      proofSchema.extend({ email }),
      proofSchema.extend({ phone: phoneNumber }),
    ]),
    response: codeSentSchema,
    status: 202,
  }),
  confirmContact: defineRoute({
    method: "PUT",
    path: "/me/contact",
    access: "member",
    summary: "Verify an address with its code, and make it the member's own",
    body: z.union([
      z.object({ email, code: oneTimeCode }),
      z.object({ phone: phoneNumber, code: oneTimeCode }),
    ]),
    response: memberSchema,
  }),
  devices: defineRoute({
    method: "GET",
    path: "/me/devices",
    access: "member",
    summary: "The devices that are signed in, latest first",
    response: pageOf(deviceSchema),
  }),
  signOutDevice: defineRoute({
    method: "DELETE",
    path: "/me/devices/:id",
    access: "member",
    summary: "Sign one device out",
    params: idParams,
    status: 204,
  }),
  signOutOtherDevices: defineRoute({
    method: "DELETE",
    path: "/me/devices",
    access: "member",
    summary: "Sign every other device out",
    status: 204,
  }),
};

export const credentialErrors = defineErrors({
  proof_needed: {
    status: 422,
    en: "Enter your password or a code, so we know it's you.",
    ja: "ご本人確認のため、パスワードまたは確認コードを入力してください。",
  },
  wrong_password: {
    status: 422,
    en: "That isn't your current password.",
    ja: "現在のパスワードと一致しません。",
  },
  contact_taken: {
    status: 409,
    en: "Another account already uses this.",
    ja: "別のアカウントですでに使われています。",
  },
});
