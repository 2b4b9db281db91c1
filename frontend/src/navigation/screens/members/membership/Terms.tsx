import type { Offer } from "@gym/contract/members/membership/membership";
import { useState } from "react";
import { BottomSheet, Button, Row, Stack, Text } from "@/components";
import { useI18n } from "@/i18n";
import { LegalLinks } from "../legal/LegalLinks";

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
      <LegalLinks kinds={["commerce"]} />
      <BottomSheet
        visible={isOpen}
        title={t("membership.terms.title")}
        onClose={() => setOpen(false)}
      >
        {terms.clauses.map(({ title, body }, place) => (
          <Stack key={place} gap="xs">
            {title ? (
              <Text variant="row" heading={3}>
                {title}
              </Text>
            ) : null}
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
