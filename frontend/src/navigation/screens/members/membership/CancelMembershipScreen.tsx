import {
  CANCEL_REASONS,
  MOST_NOTE_LENGTH,
  type CancelReason,
  type Membership,
} from "@gym/contract/members/membership/membership";
import { STATE_RULES } from "@gym/contract/members/membership/state";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { billing } from "@/api/billingService";
import {
  Banner,
  Button,
  ChoiceGroup,
  Notice,
  RetryBanner,
  Screen,
  StepFrame,
  TextField,
} from "@/components";
import { useGoBack } from "@/hooks/useGoBack";
import { useI18n } from "@/i18n";
import { savedValue } from "@/store/savedValue";
import { useStage } from "@/store/session";
import { joinIntent } from "@/navigation/onboarding/draft";
import { NotFoundScreen } from "@/navigation/screens/NotFoundScreen";
import { CancelConsequences } from "./CancelConsequences";
import { canPause } from "./PauseScreen";
import { useMembershipAction } from "./useMembershipAction";
import { useUndoCancellation } from "./useUndoCancellation";
import { WithMembership } from "./WithMembership";

const STEPS = 3;

/** Saved as they are given, so that leaving the flow loses nothing typed. */
const answers = savedValue<{ reason?: CancelReason; note: string }>({
  key: "cancelAnswers",
  version: 1,
  scope: "session",
  initial: { note: "" },
});

/** Receipts link here, so it also opens for someone who is not signed in. */
export function CancelMembershipScreen() {
  const stage = useStage();
  const [hasCancelled, setCancelled] = useState(false);
  if (stage === "guest") return <SignInFirst />;
  if (stage === "joining") return <NotFoundScreen />;
  return (
    <WithMembership>
      {(membership) => {
        const { cancels, isLeaving } = STATE_RULES[membership.state];
        if (cancels)
          return (
            <Questions
              membership={membership}
              onCancelled={() => setCancelled(true)}
            />
          );
        return isLeaving || hasCancelled ? (
          <Finished {...membership} />
        ) : (
          <AlreadyOver />
        );
      }}
    </WithMembership>
  );
}

function SignInFirst() {
  const { t } = useI18n();
  const navigation = useNavigation();
  const signIn = () => {
    void joinIntent.set({ returnTo: "/membership/cancel" });
    navigation.navigate("SignIn");
  };
  return (
    <Screen title={t("membership.cancel.label")}>
      <Notice
        icon="person-outline"
        title={t("membership.cancel.signInTitle")}
        message={t("membership.cancel.signInMessage")}
        action={{
          label: t("membership.cancel.signIn"),
          onPress: signIn,
        }}
      />
    </Screen>
  );
}

function AlreadyOver() {
  const { t } = useI18n();
  return (
    <Screen title={t("membership.section.title")}>
      <Notice
        icon="checkmark"
        title={t("membership.notice.ended.title")}
        message={t("membership.cancel.nothingToCancel")}
      />
    </Screen>
  );
}

function Questions({
  membership,
  onCancelled,
}: {
  membership: Membership;
  onCancelled: () => void;
}) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const [isConfirming, setConfirming] = useState(false);
  const { reason, note } = answers.useValue();
  const { run, busy, error } = useMembershipAction(() => {
    void answers.clear();
    onCancelled();
  });
  const cancel = () => void run(() => billing.cancel({ reason, note }));

  if (isConfirming)
    return (
      <StepFrame
        step={2}
        total={STEPS}
        title={t("membership.cancel.confirmTitle")}
        onBack={() => setConfirming(false)}
        banner={<RetryBanner error={error} onRetry={cancel} />}
        action={{
          label: t("membership.cancel.confirm"),
          variant: "danger",
          onPress: cancel,
          busy,
        }}
        // It takes Continue's place, so that a double tap there cannot cancel.
        secondary={
          <Button variant="text" label={t("common.notNow")} onPress={goBack} />
        }
      >
        <CancelConsequences {...membership} />
        {canPause(membership) && !membership.pause && (
          <Banner
            icon="pause"
            message={t("membership.pause.mention")}
            action={{
              label: t("membership.pause.instead"),
              onPress: () =>
                navigation.dispatch(StackActions.replace("PauseMembership")),
            }}
          />
        )}
      </StepFrame>
    );

  return (
    <StepFrame
      step={1}
      total={STEPS}
      title={t("membership.cancel.reasonTitle")}
      subtitle={t("membership.cancel.reasonSubtitle")}
      action={{ onPress: () => setConfirming(true) }}
    >
      <ChoiceGroup
        label={t("membership.cancel.reasonTitle")}
        options={CANCEL_REASONS.map((value) => ({
          value,
          label: t(`membership.cancel.reason.${value}`),
        }))}
        value={reason}
        onChange={(chosen) =>
          void answers.set({
            note,
            reason: chosen === reason ? undefined : chosen,
          })
        }
      />
      <TextField
        multiline
        label={t("membership.cancel.note")}
        maxLength={MOST_NOTE_LENGTH}
        value={note}
        onChangeText={(text) => void answers.set({ reason, note: text })}
      />
    </StepFrame>
  );
}

function Finished({ state, endsAt, utcOffsetMinutes }: Membership) {
  const { t, format } = useI18n();
  const goBack = useGoBack();
  const undo = useUndoCancellation(goBack);
  const lastEntry = STATE_RULES[state].isLeaving && endsAt;

  return (
    <StepFrame
      step={STEPS}
      total={STEPS}
      leave="close"
      title={t("membership.cancel.doneTitle")}
      subtitle={t("membership.cancel.thanks")}
      banner={<RetryBanner error={undo.error} onRetry={undo.action.onPress} />}
      action={{ label: t("common.done"), onPress: goBack }}
      secondary={lastEntry && <Button variant="text" {...undo.action} />}
    >
      <Notice
        icon="checkmark"
        title={
          lastEntry
            ? t("membership.cancel.entryUntil", {
                time: format.dateTime(lastEntry, utcOffsetMinutes),
              })
            : t("membership.notice.ended.title")
        }
        message={t("membership.cancel.doneMessage")}
      />
    </StepFrame>
  );
}
