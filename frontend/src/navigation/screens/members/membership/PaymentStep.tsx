import { billing } from "@/api/billingService";
import { useOfferQuery } from "@/api/membershipService";
import { QueryView, StepFrame } from "@/components";
import { useI18n } from "@/i18n";
import { CardFields } from "./CardFields";
import { OfferCard } from "./OfferCard";
import { Terms } from "./Terms";
import { useCheckout } from "./useCheckout";

interface PaymentStepProps {
  step: number;
  total: number;
  onBack?: () => void;
}

/** The last step of sign-up. Once the membership is active, the navigator opens Home by itself. */
export function PaymentStep({ step, total, onBack }: PaymentStepProps) {
  const { t } = useI18n();
  const offer = useOfferQuery();
  const { form, submit, footer } = useCheckout({
    offer: offer.currentData,
    pay: billing.startSubscription,
    label: "join",
  });

  return (
    <StepFrame
      {...{ step, total, onBack }}
      {...footer}
      title={t("membership.step.title")}
    >
      <QueryView query={offer} compact>
        {(data) => (
          <>
            <OfferCard offer={data} />
            <CardFields form={form} onSubmit={submit} />
            <Terms terms={data.terms} />
          </>
        )}
      </QueryView>
    </StepFrame>
  );
}
