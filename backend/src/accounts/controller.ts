import { authRoutes } from "@gym/contract/accounts/auth";
import { memberRoutes } from "@gym/contract/accounts/member";
import type { Services } from "../app/services";
import type { Api } from "../http/api";
import { clientOf } from "../http/client";

export function accountController(
  api: Api,
  { auth, signIns, members }: Services,
): void {
  api.handle(authRoutes.signUp, ({ body, request }) =>
    auth.signUp(body, clientOf(request)),
  );
  api.handle(authRoutes.logIn, ({ body, request }) =>
    auth.logIn(body, clientOf(request)),
  );
  api.handle(authRoutes.refresh, ({ body }) =>
    signIns.refresh("member", body.refreshToken),
  );
  api.handle(authRoutes.logOut, ({ body }) =>
    signIns.close("member", body.refreshToken),
  );
  api.handle(memberRoutes.me, ({ memberId }) => members.get(memberId));
  api.handle(memberRoutes.changeMe, ({ memberId, body }) =>
    members.change(memberId, body),
  );
}
