import { z } from "zod";
import { defineErrors } from "../core/errors";
import {
  calendarDate,
  email,
  givenPassword,
  newPassword,
  text,
} from "../core/fields";
import { defineRoute } from "../core/route";
import { memberName, memberSchema } from "./member";

export const tokenPairSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type TokenPair = z.infer<typeof tokenPairSchema>;

export const signedInSchema = tokenPairSchema.extend({ member: memberSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

export const passwordLoginSchema = z.object({ email, password: givenPassword });
export const refreshSchema = z.object({ refreshToken: text(500) });

export const signUpSchema = z.object({
  name: memberName,
  birthDate: calendarDate,
  email,
  password: newPassword,
});

export const authRoutes = {
  signUp: defineRoute({
    method: "POST",
    path: "/auth/signup",
    access: "public",
    summary: "Create an account",
    body: signUpSchema,
    response: signedInSchema,
    status: 201,
  }),
  logIn: defineRoute({
    method: "POST",
    path: "/auth/login",
    access: "public",
    summary: "Sign in",
    body: passwordLoginSchema,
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
});
