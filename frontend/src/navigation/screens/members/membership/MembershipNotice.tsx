import { cardExpiry, cardName } from "@gym/contract/members/membership/card";
import { membershipErrors } from "@gym/contract/members/membership/membership";
import { DECLINE_WORDING } from "@gym/contract/members/membership/payments";
import {
  STATE_RULES,
  type MembershipState,
} from "@gym/contract/members/membership/state";
import { useNavigation } from "@react-navigation/native";
import { dataOnly } from "@/api/readOptions";
import { useMembershipQuery } from "@/api/membershipService";
import { Banner, Button, FeatureCard } from "@/components";
import { useI18n } from "@/i18n";
import { useStage } from "@/store/session";

const NOTICES = {
  pending_payment: null,
  active: null,
  cancel_scheduled: null,
  suspended: "suspended",
  paused: "paused",
  ended: "ended",
} as const satisfies Record<MembershipState, string | null>;

function useOwnMembership() {
  const navigation = useNavigation();
  const skip = useStage() !== "member";
  const { data } = useMembershipQuery(undefined, {
    skip,
    selectFromResult: dataOnly,
  });
  return {
    membership: skip ? undefined : data,
    updateCard: () => navigation.navigate("UpdateCard"),
    endPause: () => navigation.navigate("EndPause"),
  };
}

/** Why a suspended, paused or ended member has no access, and the one button that restores it. Nothing for anyone else. */
export function MembershipNotice() {
  const { t, format, language } = useI18n();
  const { membership, updateCard, endPause } = useOwnMembership();
  const notice = membership && NOTICES[membership.state];
  if (!notice) return null;
  const { pause, disputed, declineReason, utcOffsetMinutes } = membership;
  if (membership.barred)
    return (
      <FeatureCard
        overline={t("membership.section.title")}
        title={t("membership.notice.ended.title")}
        detail={membershipErrors.barred[language]}
      />
    );

  return (
    <FeatureCard
      overline={t(`membership.notice.${notice}.overline`)}
      title={t(`membership.notice.${notice}.title`)}
      detail={t(`membership.notice.${notice}.detail`, {
        why: disputed
          ? t("membership.notice.disputed")
          : DECLINE_WORDING[declineReason ?? "declined"][language],
        date: pause ? format.date(pause.until, utcOffsetMinutes, "full") : "",
      })}
    >
      <Button
        label={t(`membership.notice.${notice}.action`)}
        onPress={pause ? endPause : updateCard}
      />
    </FeatureCard>
  );
}

/** For Home: lost access, or a card that is missing or about to fail. */
export function MembershipAlert() {
  const { t, format } = useI18n();
  const { membership, updateCard } = useOwnMembership();
  if (membership?.needsCard && membership.endsAt)
    return (
      <Banner
        tone="caution"
        icon="card-outline"
        title={t("membership.notice.needsCard.title")}
        message={t("membership.notice.needsCard.detail", {
          time: format.dateTime(membership.endsAt, membership.utcOffsetMinutes),
        })}
        action={{
          label: t("membership.notice.needsCard.action"),
          onPress: updateCard,
        }}
      />
    );
  if (
    !membership?.card?.expiresSoon ||
    STATE_RULES[membership.state].cancels !== "atPeriodEnd"
  )
    return <MembershipNotice />;

  return (
    <Banner
      tone="caution"
      icon="card-outline"
      title={t("membership.notice.expiring.title")}
      message={t("membership.notice.expiring.detail", {
        card: cardName(membership.card),
        expiry: cardExpiry(membership.card),
      })}
      action={{
        label: t("membership.notice.suspended.action"),
        onPress: updateCard,
      }}
    />
  );
}
