import type { Booking, CancelCause } from "@gym/contract/booking/bookings";
import type { BookableType } from "@gym/contract/gyms/location";
import type { Generated } from "kysely";

declare module "#platform/db/tables" {
  interface Tables {
    booking: {
      id: Generated<string>;
      memberId: string;
      facilityId: string;
      startAt: Date;
      endAt: Date;
      state: Booking["state"];
      cancelledFor: CancelCause | null;
      releaseAt: Date | null;
      moves: Generated<number>;
      createdAt: Date;
    };
    bookingGuard: { memberId: string; version: number };
    bookingWait: {
      id: Generated<string>;
      position: Generated<number>;
      memberId: string;
      locationId: string;
      type: BookableType;
      startAt: Date;
      endAt: Date;
      lapsesAt: Date;
    };
    facilityOutage: {
      id: Generated<string>;
      facilityId: string;
      startAt: Date;
      endAt: Date;
      note: string;
    };
  }
}
