import { Icon, Row, Stack, Text } from "@/components";
import { useI18n } from "@/i18n";

/** Says where the card will be typed, so that the gateway's page is no surprise. */
export function CardPageNote() {
  const { t } = useI18n();
  return (
    <Row gap="md">
      <Icon name="lock-closed-outline" color="secondary" />
      <Stack grow>
        <Text variant="caption">{t("membership.card.where")}</Text>
      </Stack>
    </Row>
  );
}
