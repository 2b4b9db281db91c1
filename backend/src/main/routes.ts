import { accountController } from "../accounts/controller";
import { bodyController } from "../body/controller";
import { bookingController } from "../booking/controller";
import { catalogueAdminController } from "../catalogue/adminController";
import { catalogueController } from "../catalogue/controller";
import { crowdingController } from "../crowding/controller";
import { entryController } from "../entry/controller";
import { forecastController } from "../forecast/controller";
import { gateController } from "../gates/controller";
import { gymFileController } from "../gymFiles/controller";
import { gymSearchController } from "../gymSearch/controller";
import type { Api, Authenticators } from "../http/api";
import { locationAdminController } from "../locations/adminController";
import { mealController } from "../meals/mealController";
import { photoController } from "../meals/photoController";
import { membershipController } from "../membership/controller";
import { inboxController } from "../notices/controller";
import { auditStaffWrites } from "../office/auditHook";
import { officeController } from "../office/controller";
import { referralController } from "../referrals/controller";
import { reminderController } from "../reminders/controller";
import { rewardAdminController, rewardController } from "../rewards/controller";
import { limitDailyUse } from "../security/dailyAllowances";
import { staffController } from "../staff/controller";
import { workoutController } from "../workouts/controller";
import type { Platform } from "./platform";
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
  statusController(api, platform);
  inboxController(api, services);
  rewardController(api, services);
  rewardAdminController(api, services);
  staffController(api, services);
  officeController(api, services);
  locationAdminController(api, services);
  gymFileController(api, services);
  gymSearchController(api, services);
  forecastController(api, services);
  catalogueController(api, services);
  catalogueAdminController(api, services);
  workoutController(api, services);
  reminderController(api, services);
  bookingController(api, services);
  bodyController(api, services);
  mealController(api, services);
  photoController(api, services);
  accountController(api, services);
  referralController(api, services);
  membershipController(api, services);
  gateController(api, services);
  entryController(api, services);
  crowdingController(api, services);
}
