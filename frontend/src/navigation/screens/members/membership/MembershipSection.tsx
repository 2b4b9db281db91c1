import { cardExpiry, cardName } from "@gym/contract/members/membership/card";
import type { Membership } from "@gym/contract/members/membership/membership";
import { useNavigation } from "@react-navigation/native";
import { useMembershipQuery } from "@/api/membershipService";
import {
  Button,
  Pill,
  QueryView,
  RetryBanner,
  SettingsGroup,
  ValueRow,
} from "@/components";
import { useI18n } from "@/i18n";
import { useUndoCancellation } from "./useUndoCancellation";

const STATE_TONES = {
  pending_payment: "neutral",
  active: "good",
  cancel_scheduled: "caution",
  suspended: "danger",
  ended: "neutral",
} as const;

/** The state, the next charge, the card and the way out. */
export function MembershipSection({ titled = true }: { titled?: boolean }) {
  return (
    <QueryView query={useMembershipQuery()} compact>
      {(membership) => <Details membership={membership} titled={titled} />}
    </QueryView>
  );
}

function Details({
  membership,
  titled,
}: {
  membership: Membership;
  titled: boolean;
}) {
  const { t, format } = useI18n();
  const navigation = useNavigation();
  const undo = useUndoCancellation();
  const { state, nextCharge, endsAt, card, credit } = membership;
  const offset = membership.utcOffsetMinutes;
  const money = (amount: number) => format.money(amount, membership.currency);
  const updateCard = () => navigation.navigate("UpdateCard");

  return (
    <>
      <SettingsGroup title={titled ? t("membership.section.title") : undefined}>
        <ValueRow
          label={t("membership.offer.plan")}
          detail={t("membership.section.price", {
            price: money(membership.price),
          })}
          trailing={
            <Pill
              label={t(`membership.state.${state}`)}
              tone={STATE_TONES[state]}
            />
          }
        />
        {nextCharge && (
          <ValueRow
            label={t(
              `membership.section.${state === "active" ? "nextCharge" : "nextTry"}`,
            )}
            detail={format.date(nextCharge.at, offset, "full")}
            value={money(nextCharge.amount)}
          />
        )}
        {endsAt && state !== "pending_payment" && state !== "active" && (
          <ValueRow
            label={t(`membership.section.ends.${state}`)}
            value={
              state === "ended"
                ? format.date(endsAt, offset, "full")
                : format.dateTime(endsAt, offset)
            }
          />
        )}
        {credit > 0 && (
          <ValueRow
            label={t("membership.section.credit")}
            detail={t("membership.section.creditDetail")}
            value={money(credit)}
          />
        )}
        {state === "ended" ? (
          <ValueRow
            label={t("membership.notice.ended.action")}
            onPress={updateCard}
          />
        ) : (
          <ValueRow
            label={t("membership.card.title")}
            detail={
              card
                ? t(
                    `membership.section.${card.expiresSoon ? "expiresSoon" : "expires"}`,
                    {
                      expiry: cardExpiry(card),
                    },
                  )
                : undefined
            }
            value={card ? cardName(card) : undefined}
            onPress={updateCard}
          />
        )}
        <ValueRow
          label={t("membership.payments.title")}
          onPress={() => navigation.navigate("Payments")}
        />
        {(state === "active" || state === "suspended") && (
          <ValueRow
            label={t("membership.cancel.label")}
            onPress={() => navigation.navigate("CancelMembership")}
          />
        )}
      </SettingsGroup>
      <RetryBanner error={undo.error} onRetry={undo.action.onPress} />
      {state === "cancel_scheduled" && (
        <Button variant="outlined" {...undo.action} />
      )}
    </>
  );
}
