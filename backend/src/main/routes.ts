import { bookingControllers } from "#booking";
import { doorControllers } from "#door";
import { gymControllers } from "#gyms";
import { habitControllers } from "#habits";
import { memberControllers } from "#members";
import { auditStaffWrites, officeControllers } from "#office";
import type { Api, Authenticators } from "#platform/http/api";
import type { Platform } from "#platform/platform";
import { limitDailyUse } from "#platform/security/dailyAllowances";
import type { Services } from "./services";
import { statusController } from "./statusController";

export function authenticators({
  signIns,
  staff,
  gates,
}: Services): Authenticators {
  return {
    member(token) {
      const signIn = signIns.identify("member", token);
      return signIn && { memberId: signIn.ownerId, signInId: signIn.signInId };
    },
    gate: (key) => gates.identify(key),
    staff: (token) => staff.identify(token, "operator"),
    admin: (token) => staff.identify(token, "admin"),
  };
}

export function addRoutes(
  api: Api,
  platform: Platform,
  services: Services,
): void {
  auditStaffWrites(api, services);
  limitDailyUse(api, platform.clock);
  statusController(api, platform, services);
  for (const addTo of [
    ...memberControllers,
    ...gymControllers,
    ...doorControllers,
    ...bookingControllers,
    ...habitControllers,
    ...officeControllers,
  ])
    addTo(api, services);
}
