import type { BodyMetric } from "@gym/contract/habits/body/bodyMetric";
import type { StepDay } from "@gym/contract/habits/body/steps";
import type { LogColumns } from "../logs/tables";

declare module "#platform/db/tables" {
  interface Tables {
    bodyMetric: LogColumns &
      Pick<BodyMetric, "weightKg" | "bodyFatPct" | "source"> & {
        takenAt: Date;
      };
    stepDay: StepDay & {
      memberId: string;
      /** When `steps` arrived. */
      receivedAt: Date;
      /** The last value that arrived by the end of the next day, which is the one that challenges count. */
      timelySteps: number | null;
    };
  }
}
