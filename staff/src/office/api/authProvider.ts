import { staffSignInRoutes } from "@gym/contract/office/signIn";
import type { AuthProvider } from "react-admin";
import { call } from "./client";
import { session } from "./session";

const checkSession = () =>
  session.get() ? Promise.resolve() : Promise.reject({ message: false });

export const authProvider: AuthProvider = {
  async login(body: { email: string; password: string }) {
    session.set(await call(staffSignInRoutes.logIn, { body }));
  },
  async logout() {
    const refreshToken = session.get()?.refreshToken;
    if (!refreshToken) return;
    session.set(null);
    // Offline, the tokens are still gone from this computer.
    await call(staffSignInRoutes.logOut, { body: { refreshToken } }).catch(
      () => undefined,
    );
  },
  checkAuth: checkSession,
  // The client ends the session when the server refuses to renew it, and no other failure signs anyone out.
  checkError: checkSession,
};
