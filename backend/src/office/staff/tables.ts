import type { StaffRole } from "@gym/contract/staff/signIn";
import type { Generated } from "kysely";

declare module "../db/tables" {
  interface Tables {
    staffUser: {
      id: Generated<string>;
      email: string;
      name: string;
      passwordHash: string;
      role: StaffRole;
      active: Generated<boolean>;
      version: Generated<number>;
      createdAt: Date;
    };
  }
}
