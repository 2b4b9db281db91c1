import { authRoutes } from "@gym/contract/members/accounts/auth";
import { credentialRoutes } from "@gym/contract/members/accounts/credentials";
import { memberRoutes } from "@gym/contract/members/accounts/member";
import { privacyRoutes } from "@gym/contract/members/accounts/privacy";
import { wholePage } from "@gym/contract/platform/paging";
import type { Security } from "#platform/security/wiring";
import type { Members } from "../wiring";
import type { Api } from "#platform/http/api";
import { clientOf } from "#platform/http/client";

type Services = Members & Security;

function addAuthRoutes(api: Api, { auth, resets, signIns }: Services): void {
  api.handle(authRoutes.signUp, ({ body, request }) =>
    auth.signUp(body, clientOf(request)),
  );
  api.handle(authRoutes.logIn, ({ body, request }) =>
    auth.logIn(body, clientOf(request)),
  );
  api.handle(authRoutes.sendPhoneCode, ({ body, request }) =>
    auth.sendPhoneCode(body, clientOf(request)),
  );
  api.handle(authRoutes.sendResetCode, ({ body, request }) =>
    resets.sendCode(body.email, clientOf(request)),
  );
  api.handle(authRoutes.resetPassword, ({ body, request }) =>
    resets.reset(body, clientOf(request)),
  );
  api.handle(authRoutes.refresh, ({ body }) => auth.refresh(body));
  api.handle(authRoutes.logOut, ({ body }) =>
    signIns.close("member", body.refreshToken),
  );
}

function addCredentialRoutes(api: Api, { credentials }: Services): void {
  api.handle(credentialRoutes.sendIdentityCode, ({ memberId, request }) =>
    credentials.sendIdentityCode(memberId, clientOf(request)),
  );
  api.handle(credentialRoutes.changePassword, ({ body, ...caller }) =>
    credentials.changePassword(caller, body),
  );
  api.handle(credentialRoutes.sendContactCode, ({ memberId, body, request }) =>
    credentials.sendContactCode(memberId, body, clientOf(request)),
  );
  api.handle(credentialRoutes.confirmContact, ({ memberId, body }) =>
    credentials.confirmContact(memberId, body),
  );
  api.handle(credentialRoutes.devices, async (caller) =>
    wholePage(await credentials.devices(caller)),
  );
  api.handle(credentialRoutes.signOutDevice, ({ memberId, params }) =>
    credentials.signOutDevice(memberId, params.id),
  );
  api.handle(credentialRoutes.signOutOtherDevices, (caller) =>
    credentials.signOutOtherDevices(caller),
  );
}

export function accountController(api: Api, services: Services): void {
  const { members, privacy } = services;
  addAuthRoutes(api, services);
  addCredentialRoutes(api, services);
  api.handle(memberRoutes.me, ({ memberId }) => members.get(memberId));
  api.handle(memberRoutes.changeMe, ({ memberId, body }) =>
    members.change(memberId, body),
  );
  api.handle(privacyRoutes.exportData, (caller) => privacy.exportData(caller));
  api.handle(privacyRoutes.deletionPreview, async ({ memberId }) => ({
    paidDaysGivenUp: await privacy.paidDaysLeft(memberId),
  }));
  api.handle(privacyRoutes.deleteAccount, ({ memberId, body }) =>
    privacy.deleteAccount(memberId, body),
  );
}
