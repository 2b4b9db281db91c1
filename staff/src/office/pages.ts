import { alertsPage } from "./alerts/AlertList";
import { announcementsPage } from "./chain/AnnouncementsPanel";
import { chainPage } from "./chain/ChainPage";
import { cautionsPage } from "./booking/CautionPage";
import { paymentsPage } from "./billing/PaymentsPage";
import { gymsPage } from "./gyms/GymList";
import { challengesPage } from "./habits/ChallengeList";
import { machinesPage } from "./habits/MachineList";
import { prizesPage } from "./habits/PrizePage";
import { programsPage } from "./habits/ProgramList";
import { membersPage } from "./members/MemberList";
import { sandboxPage } from "./sandbox/SandboxPage";
import { auditPage } from "./staff/AuditList";
import { staffPage } from "./staff/StaffList";
import type { OfficePage } from "./layout/officePage";

/** The menu after the overview, in order. Routes and lists follow from it. */
export const PAGES: OfficePage[] = [
  alertsPage,
  gymsPage,
  membersPage,
  paymentsPage,
  announcementsPage,
  cautionsPage,
  machinesPage,
  programsPage,
  challengesPage,
  prizesPage,
  chainPage,
  staffPage,
  auditPage,
  sandboxPage,
];
