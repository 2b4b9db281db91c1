import type { StaffRole } from "@gym/contract/office/signIn";
import type { Generated } from "kysely";

declare module "#platform/db/tables" {
  interface Tables {
    staffUser: {
      id: Generated<string>;
      email: string;
      name: string;
      passwordHash: string;
      role: StaffRole;
      active: Generated<boolean>;
      alertsByEmail: Generated<boolean>;
      alertPhone: string | null;
      version: Generated<number>;
      createdAt: Date;
    };
  }
}
