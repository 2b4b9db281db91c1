import type { BodyMetric } from "@gym/contract/body/bodyMetric";
import type { useI18n } from "../../../i18n";

/** "68.4 kg · 22.3 %" */
export function describeReading(
  { weightKg, bodyFatPct }: Pick<BodyMetric, "weightKg" | "bodyFatPct">,
  { t, format }: ReturnType<typeof useI18n>,
): string {
  const weight = `${format.number(weightKg, 1)} ${t("body.unit.weight")}`;
  if (bodyFatPct === null) return weight;
  return `${weight} · ${format.number(bodyFatPct, 1)} ${t("body.unit.fat")}`;
}
