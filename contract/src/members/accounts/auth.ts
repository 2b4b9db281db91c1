import { z } from "zod";
import { defineErrors } from "../../platform/errors";
import { says } from "../../platform/fieldMessages";
import {
  calendarDate,
  email,
  givenPassword,
  newPassword,
  text,
} from "../../platform/fields";
import { defineRoute } from "../../platform/route";
import { codeSentSchema, oneTimeCode, phoneNumber } from "./contact";
import { memberName, memberSchema } from "./member";

export const tokenPairSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type TokenPair = z.infer<typeof tokenPairSchema>;

const signedInSchema = tokenPairSchema.extend({ member: memberSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

export const passwordLoginSchema = z.object({ email, password: givenPassword });
export const refreshSchema = z.object({ refreshToken: text(500) });

export const phoneLoginSchema = z.object({
  phone: phoneNumber,
  code: oneTimeCode,
});

export const birthDate = z.iso
  .date(
    says({
      en: "Enter your date of birth.",
      ja: "生年月日を入力してください。",
    }),
  )
  .pipe(calendarDate);

const personSchema = z.object({ name: memberName, birthDate });
export const emailSignUpSchema = personSchema.extend({
  email,
  password: newPassword,
});
export const phoneSignUpSchema = personSchema.extend(phoneLoginSchema.shape);

export const passwordResetSchema = z.object({
  email,
  code: oneTimeCode,
  password: newPassword,
  birthDate: birthDate
    .optional()
    .describe(
      "Needed when the address is unverified and the account has had a membership",
    ),
});

export const authRoutes = {
  signUp: defineRoute({
    method: "POST",
    path: "/auth/signup",
    access: "public",
    summary: "Create an account",
    body: z.union([emailSignUpSchema, phoneSignUpSchema]),
    response: signedInSchema,
    status: 201,
  }),
  logIn: defineRoute({
    method: "POST",
    path: "/auth/login",
    access: "public",
    summary: "Sign in",
    body: z.union([passwordLoginSchema, phoneLoginSchema]),
    response: signedInSchema,
  }),
  sendPhoneCode: defineRoute({
    method: "POST",
    path: "/auth/phone-code",
    access: "public",
    summary: "Text a code for signing up or signing in",
    body: z.object({ phone: phoneNumber }),
    response: codeSentSchema,
    status: 202,
  }),
  sendResetCode: defineRoute({
    method: "POST",
    path: "/auth/reset-code",
    access: "public",
    summary: "E-mail a code for resetting a password",
    body: z.object({ email }),
    response: codeSentSchema,
    status: 202,
  }),
  resetPassword: defineRoute({
    method: "POST",
    path: "/auth/reset-password",
    access: "public",
    summary: "Set a new password with a code, and sign in on this device alone",
    body: passwordResetSchema,
    response: signedInSchema,
  }),
  refresh: defineRoute({
    method: "POST",
    path: "/auth/refresh",
    access: "public",
    summary: "Trade a refresh token for a new pair",
    body: refreshSchema,
    response: tokenPairSchema,
  }),
  logOut: defineRoute({
    method: "POST",
    path: "/auth/logout",
    access: "public",
    summary: "End the sign-in that a refresh token belongs to",
    body: refreshSchema,
    status: 204,
  }),
};

export const authErrors = defineErrors({
  under_age: {
    status: 422,
    en: "Members need to be 18 or older. We'd love to see you after your 18th birthday.",
    ja: "ご入会は18歳以上の方が対象です。18歳のお誕生日を迎えたら、ぜひお越しください。",
  },
  account_exists: {
    status: 409,
    en: "There is already an account with these details. Sign in instead.",
    ja: "すでにアカウントがあります。サインインしてください。",
  },
  wrong_credentials: {
    status: 401,
    en: "Those details don't match an account.",
    ja: "入力された情報に一致するアカウントがありません。",
  },
  no_account: {
    status: 401,
    en: "There is no account with this number yet. Join to make one.",
    ja: "この電話番号のアカウントはまだありません。新規入会からお進みください。",
  },
  account_deleted: {
    status: 401,
    en: "This account has been deleted.",
    ja: "このアカウントは削除されました。",
  },
  birth_date_needed: {
    status: 422,
    en: "This address has not been confirmed yet, so please also give the member's date of birth.",
    ja: "このメールアドレスは未確認のため、会員ご本人の生年月日も入力してください。",
  },
  wrong_birth_date: {
    status: 422,
    en: "That isn't the date of birth on this account.",
    ja: "ご登録の生年月日と一致しません。",
  },
  reset_needs_staff: {
    status: 422,
    en: "The date of birth was wrong too many times. Please contact us to get back in.",
    ja: "生年月日の入力を規定回数間違えたため、再設定を停止しました。サポートまでお問い合わせください。",
  },
  wrong_code: {
    status: 422,
    en: "That code is wrong or has expired. Check it, or ask for a new one.",
    ja: "コードが違うか、有効期限が切れています。ご確認いただくか、再送してください。",
  },
  code_sent_recently: {
    status: 429,
    en: "We sent a code a moment ago. Use that one, or wait a little for another.",
    ja: "先ほどコードをお送りしました。そちらを入力するか、少し待ってから再送してください。",
  },
  too_many_codes: {
    status: 429,
    en: "That is as many codes as we can send today. Please try again tomorrow.",
    ja: "本日お送りできるコードの上限に達しました。明日もう一度お試しください。",
  },
  country_not_served: {
    status: 422,
    en: "We can't text numbers in that country. Please use e-mail.",
    ja: "この国の電話番号にはSMSを送信できません。メールアドレスをご利用ください。",
  },
  channel_not_set_up: {
    status: 422,
    en: "We can't send codes that way. Please contact us for help.",
    ja: "この方法ではコードをお送りできません。サポートまでお問い合わせください。",
  },
  code_not_sent: {
    status: 503,
    en: "We couldn't send the code. Please try again.",
    ja: "コードを送信できませんでした。もう一度お試しください。",
  },
});
