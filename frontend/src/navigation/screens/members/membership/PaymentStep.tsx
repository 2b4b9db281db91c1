import { useOfferQuery } from "@/api/membershipService";
import { QueryView, StepFrame } from "@/components";
import { useI18n } from "@/i18n";
import { CardPageNote } from "./CardPageNote";
import { OfferCard } from "./OfferCard";
import { ReceiptAddress } from "./ReceiptAddress";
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
  const footer = useCheckout({ purpose: "join", offer: offer.currentData });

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
            <ReceiptAddress />
            <CardPageNote />
            <Terms terms={data.terms} />
          </>
        )}
      </QueryView>
    </StepFrame>
  );
}
