import { NumberInput } from "react-admin";
import { useWatch } from "react-hook-form";
import { useConfig } from "../api/queries";
import { t } from "../language/text";
import { money } from "../words";

/** Takes the currency's minor unit, and spells the sum out so that a slip is seen. */
export function AmountInput({
  source,
  label,
}: {
  source: string;
  label: string;
}) {
  const currency = useConfig()?.currency;
  const amount: unknown = useWatch({ name: source });
  return (
    <NumberInput
      source={source}
      label={label}
      min={1}
      step={1}
      helperText={
        currency && typeof amount === "number"
          ? t(
              `${money(amount, currency)}, with tax`,
              `${money(amount, currency)}（税込）`,
            )
          : undefined
      }
    />
  );
}
