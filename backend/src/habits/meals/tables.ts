import type { MealItem } from "@gym/contract/habits/meals/meal";
import type { Json } from "#platform/db/tables";
import type { LogColumns } from "../logs/tables";

declare module "#platform/db/tables" {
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
