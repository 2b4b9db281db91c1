import { cardName } from "@gym/contract/members/membership/card";
import type { Membership } from "@gym/contract/members/membership/membership";
import { STATE_RULES } from "@gym/contract/members/membership/state";
import { useEffect, useEffectEvent, useState } from "react";
import { Screen, showToast } from "@/components";
import { useGoBack } from "@/hooks/useGoBack";
import { useI18n } from "@/i18n";
import { CardPageNote } from "./CardPageNote";
import { PayAgain } from "./PayAgain";
import { CheckoutFooter, useCheckout } from "./useCheckout";
import { WithMembership } from "./WithMembership";

export function UpdateCardScreen() {
  return (
    <WithMembership>
      {(membership) => <CardOrPayment membership={membership} />}
    </WithMembership>
  );
}

export function EndPauseScreen() {
  return (
    <WithMembership>
      {(membership) => <CardOrPayment membership={membership} endsPause />}
    </WithMembership>
  );
}

interface CardOrPaymentProps {
  membership: Membership;
  /** Otherwise a paused member changes their card and stays paused. */
  endsPause?: boolean;
}

/** Leaves when access returns, whether by this payment, a reply that was lost, or an automatic retry. */
function CardOrPayment({ membership, endsPause }: CardOrPaymentProps) {
  const { t } = useI18n();
  const goBack = useGoBack();
  const { paysTo } = STATE_RULES[membership.state];
  const pays = paysTo && (paysTo !== "resume" || endsPause);
  const [unpaid, setUnpaid] = useState<Membership>();
  if (pays && unpaid?.state !== membership.state) setUnpaid(membership);

  const isBackIn = !paysTo && unpaid !== undefined;
  const leave = useEffectEvent(() => {
    showToast(t("membership.backIn"));
    goBack();
  });
  useEffect(() => {
    if (isBackIn) leave();
  }, [isBackIn]);

  if (!unpaid) return <ChangeCard {...membership} />;
  return <PayAgain {...(pays ? membership : unpaid)} />;
}

function ChangeCard({ card }: Membership) {
  const { t } = useI18n();
  const goBack = useGoBack();
  const footer = useCheckout({
    purpose: "change",
    onDone() {
      showToast(t("membership.change.saved"));
      goBack();
    },
  });

  return (
    <Screen
      title={t(card ? "membership.change.title" : "membership.change.first")}
      subtitle={
        card
          ? t("membership.change.subtitle", { card: cardName(card) })
          : t("membership.change.firstSubtitle")
      }
      footer={<CheckoutFooter {...footer} />}
    >
      <CardPageNote />
    </Screen>
  );
}
