import type { MealItem } from "@gym/contract/meals/meal";
import type { Json } from "../db/tables";
import type { LogColumns } from "../memberLogs/tables";

declare module "../db/tables" {
  interface Tables {
    meal: LogColumns & {
      eatenAt: Date;
      photoRef: string | null;
      items: Json<MealItem[]>;
    };
    photo: {
      id: string;
      memberId: string;
      createdAt: Date;
      /** When the photo is deleted, unless a meal shows it by then. */
      reviewAt: Date | null;
    };
  }
}
