import { cardExpiry, cardName } from "@gym/contract/members/membership/card";
import type { Membership } from "@gym/contract/members/membership/membership";
import {
  STATE_RULES,
  type MembershipState,
} from "@gym/contract/members/membership/state";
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

/** `ends` names the row that shows the membership's end. */
const STATE_LOOKS = {
  pending_payment: { tone: "neutral", ends: null },
  active: { tone: "good", ends: null },
  cancel_scheduled: { tone: "caution", ends: "cancel_scheduled" },
  suspended: { tone: "danger", ends: "suspended" },
  paused: { tone: "caution", ends: null },
  ended: { tone: "neutral", ends: "ended" },
} as const satisfies Record<MembershipState, object>;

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
  const { autoCharge, cancels, isLeaving, isOver } = STATE_RULES[state];
  const { tone, ends } = STATE_LOOKS[state];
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
          trailing={<Pill label={t(`membership.state.${state}`)} tone={tone} />}
        />
        {nextCharge && (
          <ValueRow
            label={t(
              `membership.section.${autoCharge === "renewal" ? "nextCharge" : "nextTry"}`,
            )}
            detail={format.date(nextCharge.at, offset, "full")}
            value={money(nextCharge.amount)}
          />
        )}
        {endsAt && ends && (
          <ValueRow
            label={t(`membership.section.ends.${ends}`)}
            value={
              isOver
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
        {isOver ? (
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
        {cancels && (
          <ValueRow
            label={t("membership.cancel.label")}
            onPress={() => navigation.navigate("CancelMembership")}
          />
        )}
      </SettingsGroup>
      <RetryBanner error={undo.error} onRetry={undo.action.onPress} />
      {isLeaving && <Button variant="outlined" {...undo.action} />}
    </>
  );
}
