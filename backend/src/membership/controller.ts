import { membershipRoutes } from "@gym/contract/membership/membership";
import type { Services } from "../app/services";
import type { Api } from "../http/api";

export function membershipController(
  api: Api,
  { memberships }: Services,
): void {
  api.handle(membershipRoutes.membership, ({ memberId }) =>
    memberships.get(memberId),
  );
}
