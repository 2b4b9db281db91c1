import { authRoutes, type SignedIn } from "@gym/contract/members/accounts/auth";
import {
  membershipRoutes,
  type Membership,
} from "@gym/contract/members/membership/membership";
import { store } from "@/store/store";
import { api } from "./api";
import { callRoute, type CallInput } from "./callRoute";
import { credentials, saveCredentials } from "./credentials";
import { defineService } from "./defineService";
import { toFailure } from "./failure";
import { httpClient } from "./httpClient";
import { memberReceived } from "./memberService";
import { membershipReceived } from "./membershipService";

/** Signs in with any route's answer. The membership is read first, so the wrong screen never flashes. */
async function startSession({ member, accessToken, refreshToken }: SignedIn) {
  const membership = await httpClient
    .get<Membership>(membershipRoutes.membership.path, {
      headers: { Authorization: `Bearer ${accessToken}` },
    })
    .catch(() => null);
  store.dispatch(memberReceived(member));
  if (membership) store.dispatch(membershipReceived(membership.data));
  await saveCredentials({ memberId: member.id, accessToken, refreshToken });
}

async function enter(answer: Promise<SignedIn>) {
  try {
    const signedIn = await answer;
    await startSession(signedIn);
    return { data: signedIn.member };
  } catch (error) {
    return { error: toFailure(error) };
  }
}

const authService = api.injectEndpoints({
  endpoints: (build) => ({
    signUp: build.mutation({
      queryFn: (input: CallInput<typeof authRoutes.signUp>) =>
        enter(callRoute(authRoutes.signUp, input)),
    }),
    signIn: build.mutation({
      queryFn: (input: CallInput<typeof authRoutes.logIn>) =>
        enter(callRoute(authRoutes.logIn, input)),
    }),
    resetPassword: build.mutation({
      queryFn: (input: CallInput<typeof authRoutes.resetPassword>) =>
        enter(callRoute(authRoutes.resetPassword, input)),
    }),
  }),
});

export const {
  useSignUpMutation,
  useSignInMutation,
  useResetPasswordMutation,
} = authService;

export const { useSendPhoneCodeMutation, useSendResetCodeMutation } =
  defineService((endpoint) => ({
    sendPhoneCode: endpoint.mutation(authRoutes.sendPhoneCode),
    sendResetCode: endpoint.mutation(authRoutes.sendResetCode),
  }));

/** Signs out at once, online or not; the server is told if it can be reached. */
export async function signOut() {
  const refreshToken = credentials.get()?.refreshToken;
  if (!refreshToken) return;
  await saveCredentials(null);
  callRoute(authRoutes.logOut, { body: { refreshToken } }).catch(() => {});
}
