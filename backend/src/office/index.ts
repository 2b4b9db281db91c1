import { alertController } from "./alerts/controller";
import { chainController } from "./chain/controller";
import { officeController } from "./controller";
import { staffController } from "./staff/controller";

export const officeControllers = [
  staffController,
  alertController,
  officeController,
  chainController,
];

export { auditStaffWrites } from "./audit/hook";
export { createOffice, type Office } from "./wiring";
