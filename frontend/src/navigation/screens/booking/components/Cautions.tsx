import type { Caution } from "@gym/contract/booking/cautions";
import { Text } from "@/components";
import { useI18n } from "@/i18n";
import { Advice } from "./Advice";

export function Cautions({ caution }: { caution: Caution }) {
  const { t, language } = useI18n();
  const lines = caution.texts[language].split(/\s*\n\s*/);
  return (
    <>
      <Text variant="overline">{t(`common.facility.${caution.type}`)}</Text>
      {lines.map((line, index) => (
        <Advice key={index} icon="alert-circle-outline" text={line} />
      ))}
    </>
  );
}
