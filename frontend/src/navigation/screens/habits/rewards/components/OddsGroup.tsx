import { usePrizeOddsQuery } from "@/api/rewardService";
import { SettingsGroup, ValueRow } from "@/components";
import { useI18n } from "@/i18n";

export function OddsGroup() {
  const { t, language } = useI18n();
  const outcomes = usePrizeOddsQuery().data?.items ?? [];
  if (outcomes.length === 0) return null;
  // Significant digits, so that a rare prize never reads as 0%.
  const percent = new Intl.NumberFormat(language, {
    style: "percent",
    maximumSignificantDigits: 3,
  });
  return (
    <SettingsGroup title={t("rewards.odds")}>
      {outcomes.map(({ id, name, chance }) => (
        <ValueRow key={id} label={name} value={percent.format(chance)} />
      ))}
    </SettingsGroup>
  );
}
