import type { Offer } from "@gym/contract/members/membership/membership";
import { useState } from "react";
import { BottomSheet, Button, Row, Stack, Text } from "@/components";
import { useI18n } from "@/i18n";

/** Says that paying accepts the terms, and opens them. */
export function Terms({ terms }: Pick<Offer, "terms">) {
  const { t } = useI18n();
  const [isOpen, setOpen] = useState(false);
  return (
    <Row wrap justify="space-between" gap="none">
      <Text variant="caption">{t("membership.terms.agree")}</Text>
      <Button
        variant="text"
        label={t("membership.terms.read")}
        onPress={() => setOpen(true)}
      />
      <BottomSheet
        visible={isOpen}
        title={t("membership.terms.title")}
        onClose={() => setOpen(false)}
      >
        {terms.clauses.map(({ title, body }) => (
          <Stack key={title} gap="xs">
            <Text variant="row" heading={3}>
              {title}
            </Text>
            <Text color="secondary">{body}</Text>
          </Stack>
        ))}
        <Text variant="overline">
          {t("membership.terms.version", { version: terms.version })}
        </Text>
      </BottomSheet>
    </Row>
  );
}
