import type {
  Booking,
  CancelCause,
  PassingRefusal,
} from "@gym/contract/booking/bookings";
import type { Caution, CautionedType } from "@gym/contract/booking/cautions";
import type { BookableType } from "@gym/contract/gyms/location";
import type { Generated } from "kysely";
import type { Json } from "#platform/db/tables";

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
      plannedEndAt: Date | null;
      excused: Generated<boolean>;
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
      passedOver: PassingRefusal | null;
      retryAt: Date | null;
    };
    bookingConfirmation: {
      id: Generated<number>;
      bookingId: string;
      byStaff: boolean;
      dueAt: Date;
    };
    boothCaution: {
      type: CautionedType;
      texts: Json<Caution["texts"]>;
      version: number;
    };
    cautionReading: {
      memberId: string;
      type: CautionedType;
      version: number;
      readAt: Date;
    };
    facilityOutage: {
      id: Generated<string>;
      facilityId: string;
      startAt: Date;
      endAt: Date;
      note: string;
      label: string;
    };
  }
}
