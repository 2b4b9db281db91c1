import type { Generated } from "kysely";

export interface Coverage {
  locationId: string;
  since: Date;
  checkedAt: Date;
}

declare module "#platform/db/tables" {
  interface Tables {
    crowdDay: { locationId: string; day: string; counts: (number | null)[] };
    crowdCoverage: Coverage;
    crowdRework: { id: Generated<number>; hour: Date; dueAt: Date };
  }
}
