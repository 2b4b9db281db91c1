import type { BookableType } from "@gym/contract/gyms/location";
import { Chip, Row } from "@/components";
import { useI18n } from "@/i18n";

interface KindChipsProps {
  kinds: readonly BookableType[];
  value?: BookableType;
  onChange: (type: BookableType) => void;
}

/** They wrap, so that the chosen one is never out of sight. */
export function KindChips({ kinds, value, onChange }: KindChipsProps) {
  const { t } = useI18n();
  return (
    <Row wrap role="group" aria-label={t("booking.kind")} style={{ rowGap: 0 }}>
      {kinds.map((type) => (
        <Chip
          key={type}
          label={t(`common.facility.${type}`)}
          selected={type === value}
          onPress={() => onChange(type)}
        />
      ))}
    </Row>
  );
}
