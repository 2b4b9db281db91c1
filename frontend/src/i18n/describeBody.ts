import type { BodyMetric } from "@gym/contract/habits/body/bodyMetric";
import type { LanguageTools } from ".";

/** "68.4 kg · 22.3 %" */
export function describeReading(
  { weightKg, bodyFatPct }: Pick<BodyMetric, "weightKg" | "bodyFatPct">,
  { t, format }: LanguageTools,
): string {
  const weight = `${format.number(weightKg, 1)} ${t("body.unit.weight")}`;
  if (bodyFatPct === null) return weight;
  return `${weight} · ${format.number(bodyFatPct, 1)} ${t("body.unit.fat")}`;
}

export const describeSteps = (steps: number, { t, format }: LanguageTools) =>
  `${format.number(steps)} ${t("body.unit.steps")}`;
