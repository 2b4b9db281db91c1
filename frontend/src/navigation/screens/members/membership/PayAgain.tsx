import { cardName } from "@gym/contract/members/membership/card";
import type { Membership } from "@gym/contract/members/membership/membership";
import { STATE_RULES } from "@gym/contract/members/membership/state";
import { useState } from "react";
import { useOfferQuery } from "@/api/membershipService";
import { QueryView, Screen, Segmented } from "@/components";
import { useI18n } from "@/i18n";
import { CardPageNote } from "./CardPageNote";
import { OfferCard } from "./OfferCard";
import { Terms } from "./Terms";
import { CheckoutFooter, useCheckout } from "./useCheckout";

/** Recovers, rejoins or ends a pause, with a new card or the one on file. */
export function PayAgain({ state, card }: Membership) {
  const { t } = useI18n();
  const { paysTo } = STATE_RULES[state];
  const purpose =
    paysTo === "rejoin" || paysTo === "resume" ? paysTo : "recover";
  // The card on file has just failed a suspended member.
  const [source, setSource] = useState<"saved" | "new">(
    card && !card.expiresSoon && purpose !== "recover" ? "saved" : "new",
  );
  const offer = useOfferQuery();
  const footer = useCheckout({
    purpose,
    offer: offer.currentData,
    usesSavedCard: source === "saved",
  });

  return (
    <Screen
      title={t(`membership.${purpose}.title`)}
      subtitle={t(`membership.${purpose}.subtitle`)}
      footer={<CheckoutFooter {...footer} />}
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
            {source === "new" && <CardPageNote />}
            <OfferCard offer={data} />
            {purpose === "rejoin" && <Terms terms={data.terms} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
