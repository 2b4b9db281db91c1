import { alertsPage } from "./alerts/AlertList";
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
  machinesPage,
  programsPage,
  challengesPage,
  prizesPage,
  staffPage,
  auditPage,
  sandboxPage,
];
