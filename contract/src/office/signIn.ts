import {
  passwordLoginSchema,
  refreshSchema,
  tokenPairSchema,
} from "../members/accounts/auth";
import { defineRoute } from "../platform/route";

export const STAFF_ROLES = ["admin", "operator"] as const;
export type StaffRole = (typeof STAFF_ROLES)[number];

export const staffSignInRoutes = {
  logIn: defineRoute({
    method: "POST",
    path: "/admin/login",
    access: "public",
    summary: "Sign in as staff",
    body: passwordLoginSchema,
    response: tokenPairSchema,
  }),
  refresh: defineRoute({
    method: "POST",
    path: "/admin/refresh",
    access: "public",
    summary: "Trade a staff refresh token for a new pair",
    body: refreshSchema,
    response: tokenPairSchema,
  }),
  logOut: defineRoute({
    method: "POST",
    path: "/admin/logout",
    access: "public",
    summary: "End a staff sign-in",
    body: refreshSchema,
    status: 204,
  }),
};
