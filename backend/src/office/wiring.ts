import { GymFileService } from "../../gymFiles/service";
import { AuditService } from "../../office/auditService";
import { GymStatusService } from "../../office/gymStatusService";
import { MemberLookupService } from "../../office/memberLookupService";
import { OverviewService } from "../../office/overviewService";
import { StaffAccountService } from "../../staff/accountService";
import type { Platform } from "../platform";
import type { Billing } from "./billing";
import type { Core } from "./core";
import type { Door } from "./door";

export function officeServices(
  platform: Platform,
  { signIns, tries, directory, locations, members }: Core,
  { memberships }: Billing,
  { gates, crowding, forecast }: Door,
) {
  const memberLookup = new MemberLookupService(platform, memberships);
  return {
    memberLookup,
    staffAccounts: new StaffAccountService(platform, signIns, tries),
    audit: new AuditService(platform, members),
    gymFiles: new GymFileService(platform, directory, locations),
    gymStatus: new GymStatusService(
      platform,
      directory,
      gates,
      crowding,
      forecast,
    ),
    overview: new OverviewService(platform, directory, crowding, memberLookup),
  };
}
