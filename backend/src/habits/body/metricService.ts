import type {
  BodyMetric,
  SentBodyMetric,
} from "@gym/contract/habits/body/bodyMetric";
import type { Platform } from "#platform/platform";
import { transact } from "#platform/db/transaction";
import { LogService, type LogDefinition } from "../logs/service";
import { localDayAt } from "#platform/time/localDay";
import { findTwin, lockReadings } from "./metricRepository";

const definition: LogDefinition<"bodyMetric", BodyMetric> = {
  table: "bodyMetric",
  exportAs: "bodyMetrics",
  toColumns: ({ takenAt, weightKg, bodyFatPct, source }) => ({
    takenAt: new Date(takenAt),
    weightKg,
    bodyFatPct,
    source,
  }),
  present: ({ id, date, takenAt, weightKg, bodyFatPct, source }) => ({
    id,
    date,
    takenAt: takenAt.toISOString(),
    weightKg,
    bodyFatPct,
    source,
  }),
  emptied: { weightKg: 0, bodyFatPct: null },
};

export class BodyMetricService extends LogService<"bodyMetric", BodyMetric> {
  constructor(platform: Platform) {
    super(platform, definition);
  }

  /** A reading within a minute of another from its source is answered with that other. */
  override create(memberId: string, sent: SentBodyMetric) {
    const reading = this.completed(sent);
    return transact(this.platform.db, async (tx) => {
      await lockReadings(tx, memberId);
      const created = await super.create(memberId, reading, tx);
      const twin = created.isNew && (await findTwin(tx, memberId, reading));
      if (!twin) return created;
      // Kept as a deleted log, so that a replay is still ignored once its twin has been deleted.
      await this.remove({ memberId, id: reading.id }, tx);
      return { isNew: false, log: definition.present(twin) };
    });
  }

  override correct(memberId: string, sent: SentBodyMetric) {
    return super.correct(memberId, this.completed(sent));
  }

  private completed(sent: SentBodyMetric): BodyMetric {
    const takenAt = new Date(sent.takenAt);
    const zone = this.platform.settings.CHAIN_TIME_ZONE;
    return {
      ...sent,
      takenAt: takenAt.toISOString(),
      date: sent.date ?? localDayAt(zone, takenAt).date,
    };
  }
}
