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
import { canPause } from "./PauseScreen";
import { useUndoCancellation } from "./useUndoCancellation";

/** `ends` names the row that shows the membership's end. */
const STATE_LOOKS = {
  pending_payment: { tone: "neutral", ends: null },
  active: { tone: "good", ends: "active" },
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
  const { pause, priceChange, complimentary, needsCard } = membership;
  const { autoCharge, cancels, isLeaving, isOver, paysTo } = STATE_RULES[state];
  const { tone, ends } = STATE_LOOKS[state];
  const offset = membership.utcOffsetMinutes;
  const money = (amount: number) => format.money(amount, membership.currency);
  const updateCard = () => navigation.navigate("UpdateCard");

  return (
    <>
      <SettingsGroup title={titled ? t("membership.section.title") : undefined}>
        <ValueRow
          label={t("membership.offer.plan")}
          detail={
            complimentary
              ? t("membership.section.complimentary")
              : t("membership.section.price", {
                  price: money(membership.price),
                })
          }
          trailing={<Pill label={t(`membership.state.${state}`)} tone={tone} />}
        />
        {priceChange && cancels && (
          <ValueRow
            label={t("membership.section.newPrice")}
            detail={t("membership.section.newPriceFrom", {
              date: format.date(priceChange.from, offset, "full"),
            })}
            value={money(priceChange.price)}
          />
        )}
        {pause && (
          <ValueRow
            label={t("membership.pause.row")}
            value={`${format.date(pause.from, offset, "short")} – ${format.date(pause.until, offset, "short")}`}
            onPress={() =>
              navigation.navigate(paysTo ? "EndPause" : "PauseMembership")
            }
          />
        )}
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
        {isOver && !membership.barred && (
          <ValueRow
            label={t("membership.notice.ended.action")}
            onPress={updateCard}
          />
        )}
        {!isOver && !complimentary && (
          <ValueRow
            label={t("membership.card.title")}
            detail={
              needsCard
                ? t("membership.notice.needsCard.action")
                : card
                  ? t(
                      `membership.section.${card.expiresSoon ? "expiresSoon" : "expires"}`,
                      {
                        expiry: cardExpiry(card),
                      },
                    )
                  : undefined
            }
            value={
              card
                ? cardName(card)
                : nextCharge
                  ? t("membership.section.onFile")
                  : undefined
            }
            onPress={updateCard}
          />
        )}
        <ValueRow
          label={t("membership.payments.title")}
          onPress={() => navigation.navigate("Payments")}
        />
        {canPause(membership) && !pause && (
          <ValueRow
            label={t("membership.pause.label")}
            onPress={() => navigation.navigate("PauseMembership")}
          />
        )}
        {cancels && (
          <ValueRow
            label={t("membership.cancel.label")}
            onPress={() => navigation.navigate("CancelMembership")}
          />
        )}
      </SettingsGroup>
      <RetryBanner error={undo.error} onRetry={undo.action.onPress} />
      {isLeaving && <Button variant="outlined" {...undo.action} />}
      {pause && !paysTo && (
        <Button
          variant="outlined"
          {...undo.action}
          label={t("membership.pause.undo")}
        />
      )}
    </>
  );
}
