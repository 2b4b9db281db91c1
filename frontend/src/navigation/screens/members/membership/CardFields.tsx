import { useWatch } from "react-hook-form";
import { useConfigQuery } from "@/api/configService";
import { serverNow } from "@/api/serverClock";
import { Button, FormTextField, Row, SectionHeader, Stack } from "@/components";
import { useI18n } from "@/i18n";
import { size, useFontScale } from "@/theme";
import {
  brandOf,
  testCardValues,
  tidyCvc,
  tidyExpiry,
  tidyNumber,
} from "./cardForm";
import type { CardForm } from "./useCheckout";

interface CardFieldsProps {
  form: CardForm;
  onSubmit: () => void;
}

export function CardFields({ form, onSubmit }: CardFieldsProps) {
  const { t } = useI18n();
  const { control } = form;
  const { data: config } = useConfigQuery();
  const number = useWatch({ control, name: "number" });
  const half = { flexGrow: 1, flexBasis: size.hero * useFontScale() };
  const digits = { control, inputMode: "numeric", autoCorrect: false } as const;

  return (
    <Stack>
      <SectionHeader
        title={t("membership.card.title")}
        trailing={
          config?.mode === "sandbox" && (
            <Button
              variant="text"
              icon="flask-outline"
              label={t("membership.card.useTest")}
              onPress={() => form.reset(testCardValues(serverNow()))}
            />
          )
        }
      />
      <FormTextField
        {...digits}
        name="number"
        label={t("membership.card.number")}
        autoComplete="cc-number"
        tidy={tidyNumber}
        unit={brandOf(number)}
        onSubmitEditing={() => form.setFocus("expiry")}
      />
      <Row wrap gap="md" align="flex-start">
        <FormTextField
          {...digits}
          name="expiry"
          label={t("membership.card.expiry")}
          placeholder={t("membership.card.expiryPattern")}
          autoComplete="cc-exp"
          tidy={tidyExpiry}
          containerStyle={half}
          onSubmitEditing={() => form.setFocus("cvc")}
        />
        <FormTextField
          {...digits}
          name="cvc"
          label={t("membership.card.cvc")}
          autoComplete="cc-csc"
          tidy={tidyCvc}
          containerStyle={half}
          onSubmitEditing={onSubmit}
        />
      </Row>
    </Stack>
  );
}
