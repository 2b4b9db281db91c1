import { LEGAL_KINDS, LEGAL_TITLES } from "@gym/contract/members/legal";
import { Screen, SettingsGroup, ValueRow } from "@/components";
import { useLegalPage } from "@/hooks/useLegalPage";
import { useI18n } from "@/i18n";

export function LegalGroup({ title }: { title?: string }) {
  const { language } = useI18n();
  const openLegalPage = useLegalPage();
  return (
    <SettingsGroup title={title}>
      {LEGAL_KINDS.map((kind) => (
        <ValueRow
          key={kind}
          label={LEGAL_TITLES[kind][language]}
          onPress={() => openLegalPage(kind)}
        />
      ))}
    </SettingsGroup>
  );
}

/** Where a notice of new terms leads. */
export function LegalScreen() {
  const { t } = useI18n();
  return (
    <Screen title={t("chain.legal")}>
      <LegalGroup />
    </Screen>
  );
}
