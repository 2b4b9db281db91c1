import { accountController } from "./accounts/controller";
import { cardController } from "./cards/controller";
import { inboxController } from "./inbox/controller";
import { membershipController } from "./membership/controller";
import { referralController } from "./referrals/controller";

export const memberControllers = [
  accountController,
  membershipController,
  cardController,
  referralController,
  inboxController,
];

export type { MemberService } from "./accounts/memberService";
export type { NewNotice, NoticeService } from "./inbox/service";
export type { MembershipService } from "./membership/service";
export { createMembers, type Members } from "./wiring";
