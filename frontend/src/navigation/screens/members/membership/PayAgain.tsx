import { cardName } from "@gym/contract/members/membership/card";
import type { Membership } from "@gym/contract/members/membership/membership";
import { STATE_RULES } from "@gym/contract/members/membership/state";
import { useState } from "react";
import { billing } from "@/api/billingService";
import { useOfferQuery } from "@/api/membershipService";
import { Button, QueryView, Screen, Segmented } from "@/components";
import { useI18n } from "@/i18n";
import { CardFields } from "./CardFields";
import { OfferCard } from "./OfferCard";
import { Terms } from "./Terms";
import { useCheckout } from "./useCheckout";

/** Recovers a suspended membership or rejoins after an ended one, with a new card or the one on file. */
export function PayAgain({ state, card }: Membership) {
  const { t } = useI18n();
  const purpose = STATE_RULES[state].paysTo === "rejoin" ? "rejoin" : "recover";
  // The card on file has just failed a suspended member.
  const [source, setSource] = useState<"saved" | "new">(
    card && !card.expiresSoon && purpose === "rejoin" ? "saved" : "new",
  );
  const offer = useOfferQuery();
  const { form, submit, footer } = useCheckout({
    offer: offer.currentData,
    pay: purpose === "rejoin" ? billing.startSubscription : billing.recover,
    label: purpose,
    usesSavedCard: source === "saved",
  });

  return (
    <Screen
      title={t(`membership.${purpose}.title`)}
      subtitle={t(`membership.${purpose}.subtitle`)}
      footer={
        <>
          {footer.banner}
          <Button {...footer.action} />
          {footer.secondary}
        </>
      }
    >
      <QueryView query={offer} compact>
        {(data) => (
          <>
            {card && (
              <Segmented
                label={t("membership.card.payWith")}
                value={source}
                onChange={setSource}
                options={[
                  { value: "saved", label: cardName(card) },
                  { value: "new", label: t("membership.card.new") },
                ]}
              />
            )}
            {source === "new" && <CardFields form={form} onSubmit={submit} />}
            <OfferCard offer={data} />
            {purpose === "rejoin" && <Terms terms={data.terms} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
