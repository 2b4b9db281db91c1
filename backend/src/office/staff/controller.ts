import { wholePage } from "@gym/contract/platform/paging";
import { staffAccountRoutes } from "@gym/contract/office/accounts";
import { staffSignInRoutes } from "@gym/contract/office/signIn";
import type { Security } from "#platform/security/wiring";
import type { Office } from "../wiring";
import type { Api } from "#platform/http/api";
import { clientOf } from "#platform/http/client";

type Services = Office & Security;

export function staffController(
  api: Api,
  { staff, staffAccounts, signIns }: Services,
): void {
  api.handle(staffSignInRoutes.logIn, ({ body, request }) =>
    staff.logIn(body.email, body.password, clientOf(request)),
  );
  api.handle(staffSignInRoutes.refresh, ({ body }) =>
    signIns.refresh("staff", body.refreshToken),
  );
  api.handle(staffSignInRoutes.logOut, ({ body }) =>
    signIns.close("staff", body.refreshToken),
  );

  api.handle(staffAccountRoutes.me, ({ staffId }) =>
    staffAccounts.get(staffId),
  );
  api.handle(staffAccountRoutes.changePassword, ({ staffId, signInId, body }) =>
    staffAccounts.changeOwnPassword({ staffId, signInId }, body),
  );
  api.handle(staffAccountRoutes.list, async () =>
    wholePage(await staffAccounts.list()),
  );
  api.handle(staffAccountRoutes.create, ({ body }) =>
    staffAccounts.create(body),
  );
  api.handle(staffAccountRoutes.change, ({ params, body, signInId }) =>
    staffAccounts.change(params.id, body, signInId),
  );
}
