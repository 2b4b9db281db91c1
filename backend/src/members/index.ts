import { accountController } from "./accounts/controller";
import { announcementController } from "./announcements/controller";
import { billingAdminController } from "./books/controller";
import { cardController } from "./cards/controller";
import { inboxController } from "./inbox/controller";
import { legalController } from "./legal/controller";
import { membershipController } from "./membership/controller";
import { gatewayEventController } from "./membership/gatewayEventController";
import { referralController } from "./referrals/controller";
import { rosterController } from "./roster/controller";

export const memberControllers = [
  accountController,
  rosterController,
  membershipController,
  gatewayEventController,
  billingAdminController,
  cardController,
  referralController,
  inboxController,
  announcementController,
  legalController,
];

export type { MemberService } from "./accounts/memberService";
export type { NewNotice, NoticeService } from "./inbox/service";
export type { BroadcastService } from "./inbox/broadcastService";
export type { LegalService } from "./legal/service";
export type { BarService } from "./membership/barService";
export type { MembershipService } from "./membership/service";
export { createMembers, type Members } from "./wiring";
