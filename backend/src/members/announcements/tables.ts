import type { Wording } from "@gym/contract/platform/language";
import type { Generated } from "kysely";
import type { Json } from "#platform/db/tables";

declare module "#platform/db/tables" {
  interface Tables {
    announcement: {
      id: Generated<string>;
      locationId: string | null;
      title: Json<Wording>;
      body: Json<Wording>;
      until: string;
      createdAt: Date;
    };
  }
}
