import type { CardDetails } from "@gym/contract/members/membership/card";
import type {
  Membership,
  Offer,
} from "@gym/contract/members/membership/membership";
import { Keyboard } from "react-native";
import type { ShownOffer } from "@/api/billingService";
import { Banner, Button, RetryBanner, type ButtonProps } from "@/components";
import { haptics } from "@/device/haptics";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { useI18n } from "@/i18n";
import { cardFormSchema, EMPTY_CARD } from "./cardForm";
import { useBankCheck } from "./useBankCheck";
import { useMembershipAction } from "./useMembershipAction";

export const useCardForm = () => useSchemaForm(cardFormSchema, EMPTY_CARD);
export type CardForm = ReturnType<typeof useCardForm>;

interface CheckoutOptions {
  offer: Offer | undefined;
  pay: (card?: CardDetails, shown?: ShownOffer) => Promise<Membership>;
  label: "join" | "rejoin" | "recover";
  usesSavedCard?: boolean;
}

/** A card form and the footer that pays with it, through declines, retries and 3-D Secure. */
export function useCheckout({
  offer,
  pay,
  label,
  usesSavedCard,
}: CheckoutOptions) {
  const { t, format } = useI18n();
  const form = useCardForm();
  const { run, busy, error, clearError } = useMembershipAction(haptics.success);
  const openBank = useBankCheck(error, run);

  async function payWith(card?: CardDetails) {
    if (!offer) return;
    Keyboard.dismiss();
    const shown = { price: offer.price, termsVersion: offer.terms.version };
    const failure = await run(() => pay(card, shown));
    if (failure && form.showFieldErrors(failure)) clearError();
  }
  const submit = () =>
    void (usesSavedCard ? payWith() : form.handleSubmit(payWith)());

  const action: ButtonProps = openBank
    ? { label: t("membership.bank.open"), onPress: openBank }
    : {
        label: offer
          ? t(`membership.pay.${label}`, {
              amount: format.money(offer.today.amount, offer.currency),
            })
          : t("common.continue"),
        onPress: submit,
        disabled: !offer,
        busy,
      };
  const banner = openBank ? (
    <Banner
      icon="shield-checkmark-outline"
      title={t("membership.bank.title")}
      message={t("membership.bank.message")}
    />
  ) : (
    <RetryBanner error={error} onRetry={submit} />
  );
  const secondary = openBank && (
    <Button
      variant="text"
      label={t("membership.anotherCard")}
      onPress={clearError}
    />
  );

  return { form, submit, footer: { action, banner, secondary } };
}
