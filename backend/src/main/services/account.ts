import { PrivacyService } from "../../accounts/privacyService";
import { ReferralService } from "../../referrals/service";
import type { Platform } from "../platform";
import type { Billing } from "./billing";
import type { Core } from "./core";
import type { Notices } from "./notices";

/** The parts of a member's account that depend on their membership. */
export const accountServices = (
  platform: Platform,
  { members, credentials, signIns }: Core,
  { notices }: Notices,
  { memberships }: Billing,
) => ({
  privacy: new PrivacyService(
    platform,
    members,
    credentials,
    signIns,
    memberships,
  ),
  referrals: new ReferralService(platform, members, memberships, notices),
});
