import type { Generated } from "kysely";

declare module "../db/tables" {
  interface Tables {
    booking: {
      id: Generated<string>;
      memberId: string;
      facilityId: string;
      startAt: Date;
      endAt: Date;
      state: "booked" | "cancelled" | "attended" | "no_show";
      createdAt: Date;
    };
  }
}
