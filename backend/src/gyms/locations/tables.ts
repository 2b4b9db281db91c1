import type { Facility, LocationFields } from "@gym/contract/gyms/location";
import type { OpenHours } from "@gym/contract/gyms/openHours";
import type { Generated } from "kysely";
import type { Json } from "#platform/db/tables";

declare module "#platform/db/tables" {
  interface Tables {
    location: Omit<LocationFields, "openHours" | "closedDates"> & {
      id: Generated<string>;
      position: Generated<number>;
      openHours: Json<OpenHours>;
      closedDates: Json<string[]>;
      photoIds: Generated<string[]>;
      retired: Generated<boolean>;
      simulated: Generated<boolean>;
      version: Generated<number>;
    };
    facility: Omit<Facility, "id"> & {
      id: Generated<string>;
      position: Generated<number>;
      retired: Generated<boolean>;
    };
  }
}
