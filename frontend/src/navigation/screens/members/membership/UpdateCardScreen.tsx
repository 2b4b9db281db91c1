import { cardName } from "@gym/contract/members/membership/card";
import type { Membership } from "@gym/contract/members/membership/membership";
import { STATE_RULES } from "@gym/contract/members/membership/state";
import { useEffect, useEffectEvent, useState } from "react";
import { changeCard } from "@/api/membershipService";
import { Button, RetryBanner, Screen, showToast } from "@/components";
import { useGoBack } from "@/hooks/useGoBack";
import { useI18n } from "@/i18n";
import { CardFields } from "./CardFields";
import { PayAgain } from "./PayAgain";
import { useMembershipAction } from "./useMembershipAction";
import { useCardForm } from "./useCheckout";
import { WithMembership } from "./WithMembership";

export function UpdateCardScreen() {
  return (
    <WithMembership>
      {(membership) => <CardOrPayment {...membership} />}
    </WithMembership>
  );
}

/** Leaves when access returns, whether by this payment, a reply that was lost, or an automatic retry. */
function CardOrPayment(membership: Membership) {
  const { t } = useI18n();
  const goBack = useGoBack();
  const hasAccess = !STATE_RULES[membership.state].paysTo;
  const [unpaid, setUnpaid] = useState<Membership>();
  if (!hasAccess && unpaid?.state !== membership.state) setUnpaid(membership);

  const isBackIn = hasAccess && unpaid !== undefined;
  const leave = useEffectEvent(() => {
    showToast(t("membership.backIn"));
    goBack();
  });
  useEffect(() => {
    if (isBackIn) leave();
  }, [isBackIn]);

  return unpaid ? <PayAgain {...unpaid} /> : <ChangeCard {...membership} />;
}

function ChangeCard({ card }: Membership) {
  const { t } = useI18n();
  const goBack = useGoBack();
  const form = useCardForm();
  const { run, busy, error, clearError } = useMembershipAction(() => {
    showToast(t("membership.change.saved"));
    goBack();
  });
  const submit = form.handleSubmit(async (details) => {
    const failure = await run(() => changeCard(details));
    if (failure && form.showFieldErrors(failure)) clearError();
  });

  return (
    <Screen
      title={t("membership.change.title")}
      subtitle={
        card
          ? t("membership.change.subtitle", { card: cardName(card) })
          : undefined
      }
      footer={
        <>
          <RetryBanner error={error} onRetry={submit} />
          <Button
            label={t("membership.change.save")}
            onPress={submit}
            busy={busy}
          />
        </>
      }
    >
      <CardFields form={form} onSubmit={submit} />
    </Screen>
  );
}
