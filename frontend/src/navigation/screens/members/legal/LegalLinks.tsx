import { LEGAL_TITLES, type LegalKind } from "@gym/contract/members/legal";
import { Button, Row } from "@/components";
import { useLegalPage } from "@/hooks/useLegalPage";
import { useI18n } from "@/i18n";

export function LegalLinks({ kinds }: { kinds: LegalKind[] }) {
  const { language } = useI18n();
  const openLegalPage = useLegalPage();
  return (
    <Row wrap justify="center" gap="none">
      {kinds.map((kind) => (
        <Button
          key={kind}
          small
          variant="text"
          label={LEGAL_TITLES[kind][language]}
          onPress={() => openLegalPage(kind)}
        />
      ))}
    </Row>
  );
}
