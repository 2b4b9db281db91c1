import type { Meal, SentMeal } from "@gym/contract/habits/meals/meal";
import { totalKcalOf } from "@gym/contract/habits/meals/nutrition";
import type { Platform } from "#platform/platform";
import type { Db } from "#platform/db/tables";
import { transact } from "#platform/db/transaction";
import type { LogKey } from "../logs/tables";
import { LogService } from "../logs/service";
import { localDayAt } from "#platform/time/localDay";
import { reviewPhotoOfMeal } from "./photoRepository";

export class MealService extends LogService<"meal", Meal> {
  constructor(platform: Platform) {
    super(platform, {
      table: "meal",
      exportAs: "meals",
      toColumns: ({ eatenAt, photoRef, items }) => ({
        eatenAt: new Date(eatenAt),
        photoRef,
        items: JSON.stringify(items),
      }),
      present: ({ id, date, eatenAt, photoRef, items }) => ({
        id,
        date,
        eatenAt: eatenAt.toISOString(),
        photoRef,
        items,
        totalKcal: totalKcalOf(items),
      }),
      emptied: { photoRef: null, items: "[]" },
    });
  }

  override create(memberId: string, sent: SentMeal) {
    return super.create(memberId, this.completed(sent));
  }

  override correct(memberId: string, sent: SentMeal) {
    return this.releasingPhoto({ memberId, id: sent.id }, (tx) =>
      super.correct(memberId, this.completed(sent), tx),
    );
  }

  override remove(key: LogKey) {
    return this.releasingPhoto(key, (tx) => super.remove(key, tx));
  }

  /** The meal's photo is deleted if no meal shows it after `change`. */
  private releasingPhoto<Result>(
    key: LogKey,
    change: (tx: Db) => Promise<Result>,
  ): Promise<Result> {
    return transact(this.platform.db, async (tx) => {
      await reviewPhotoOfMeal(tx, key, this.platform.clock.now());
      return change(tx);
    });
  }

  private completed(sent: SentMeal): Meal {
    const eatenAt = new Date(sent.eatenAt);
    const zone = this.platform.settings.CHAIN_TIME_ZONE;
    return {
      ...sent,
      eatenAt: eatenAt.toISOString(),
      date: sent.date ?? localDayAt(zone, eatenAt).date,
      photoRef: sent.photoRef || null,
      totalKcal: totalKcalOf(sent.items),
    };
  }
}
