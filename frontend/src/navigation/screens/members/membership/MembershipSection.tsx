import { cardExpiry, cardName } from "@gym/contract/membership/card";
import type { Membership } from "@gym/contract/membership/membership";
import { useNavigation } from "@react-navigation/native";
import { useMembershipQuery } from "../../../api/membershipService";
import {
  Button,
  Pill,
  QueryView,
  RetryBanner,
  SettingsGroup,
  ValueRow,
} from "../../../components";
import { useI18n } from "../../../i18n";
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
      <SettingsGroup title={titled ? t("billing.section.title") : undefined}>
        <ValueRow
          label={t("billing.offer.plan")}
          detail={t("billing.section.price", {
            price: money(membership.price),
          })}
          trailing={
            <Pill
              label={t(`billing.state.${state}`)}
              tone={STATE_TONES[state]}
            />
          }
        />
        {nextCharge && (
          <ValueRow
            label={t(
              `billing.section.${state === "active" ? "nextCharge" : "nextTry"}`,
            )}
            detail={format.date(nextCharge.at, offset, "full")}
            value={money(nextCharge.amount)}
          />
        )}
        {endsAt && state !== "pending_payment" && state !== "active" && (
          <ValueRow
            label={t(`billing.section.ends.${state}`)}
            value={
              state === "ended"
                ? format.date(endsAt, offset, "full")
                : format.dateTime(endsAt, offset)
            }
          />
        )}
        {credit > 0 && (
          <ValueRow
            label={t("billing.section.credit")}
            detail={t("billing.section.creditDetail")}
            value={money(credit)}
          />
        )}
        {state === "ended" ? (
          <ValueRow
            label={t("billing.notice.ended.action")}
            onPress={updateCard}
          />
        ) : (
          <ValueRow
            label={t("billing.card.title")}
            detail={
              card
                ? t(
                    `billing.section.${card.expiresSoon ? "expiresSoon" : "expires"}`,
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
          label={t("billing.payments.title")}
          onPress={() => navigation.navigate("Payments")}
        />
        {(state === "active" || state === "suspended") && (
          <ValueRow
            label={t("billing.cancel.label")}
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
