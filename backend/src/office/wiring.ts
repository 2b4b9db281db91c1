import type { Door } from "#door";
import type { Gyms } from "#gyms";
import type { Members } from "#members";
import type { Platform } from "#platform/platform";
import type { Security } from "#platform/security/wiring";
import { AlertMessageService } from "./alerts/messageService";
import { ReportService } from "./alerts/reportService";
import { AlertService } from "./alerts/service";
import { AuditService } from "./audit/service";
import { IdentityService } from "./chain/identityService";
import { OpeningService } from "./chain/openingService";
import { RetirementService } from "./chain/retirementService";
import { MemberLookupService } from "./lookup/service";
import { GymStatusService } from "./overview/gymStatusService";
import { OverviewService } from "./overview/service";
import { StaffAccountService } from "./staff/accountService";
import { StaffService } from "./staff/service";

export function createOffice(
  platform: Platform,
  below: Security & Gyms & Members & Door,
) {
  const { signIns, tries, directory, gates, crowding, forecast } = below;
  const memberLookup = new MemberLookupService(platform, below.memberships);
  return {
    staff: new StaffService(platform, signIns, tries),
    staffAccounts: new StaffAccountService(platform, signIns, tries),
    memberLookup,
    alerts: new AlertService(platform, directory),
    alertMessages: new AlertMessageService(platform, directory),
    reports: new ReportService(platform, directory),
    identity: new IdentityService(platform),
    opening: new OpeningService(platform, directory, gates, below.legal),
    retirement: new RetirementService(below.locations, gates, below.broadcasts),
    audit: new AuditService(platform),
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

export type Office = ReturnType<typeof createOffice>;
