import { staffSignInRoutes } from "@gym/contract/staff/signIn";
import type { Services } from "../app/services";
import type { Api } from "../http/api";
import { clientOf } from "../http/client";

export function staffController(api: Api, { staff, signIns }: Services): void {
  api.handle(staffSignInRoutes.logIn, ({ body, request }) =>
    staff.logIn(body.email, body.password, clientOf(request)),
  );
  api.handle(staffSignInRoutes.refresh, ({ body }) =>
    signIns.refresh("staff", body.refreshToken),
  );
  api.handle(staffSignInRoutes.logOut, ({ body }) =>
    signIns.close("staff", body.refreshToken),
  );
}
