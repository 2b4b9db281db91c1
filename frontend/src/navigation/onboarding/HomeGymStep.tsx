import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";
import { toFailure } from "@/api/failure";
import { useChangeMeMutation, useMeQuery } from "@/api/memberService";
import {
  Icon,
  InlineError,
  RetryBanner,
  StepFrame,
  TextField,
} from "@/components";
import { useI18n } from "@/i18n";
import { space } from "@/theme";
import { AccountButton } from "../screens/members/account/AccountButton";
import { joinIntent } from "./draft";
import { GymPicker } from "./GymPicker";
import type { SignUpStepProps } from "./steps";
import { useReferralNote } from "./useReferralNote";

const gymIdIn = (path = "") =>
  /(?:locationId=|^\/gyms\/)([\da-f-]{36})/.exec(path)?.[1];

export function HomeGymStep({ step, total, onNext }: SignUpStepProps) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { referralCode, returnTo } = joinIntent.useValue();
  const { data: me } = useMeQuery();
  const [picked, setPicked] = useState<string>();
  const [askedForGym, setAskedForGym] = useState(false);
  const [save, { isLoading, error, reset }] = useChangeMeMutation();
  const note = useReferralNote(referralCode ?? "");
  const homeLocationId =
    picked ?? me?.homeLocationId ?? gymIdIn(returnTo) ?? null;
  const refusedCode = error && toFailure(error).fields?.referredByCode;

  async function submit() {
    if (!homeLocationId) return setAskedForGym(true);
    const result = await save({
      body: { homeLocationId, referredByCode: referralCode },
    });
    if (result.error) return;
    void joinIntent.update((intent) => ({ ...intent, sentCode: referralCode }));
    onNext();
  }

  function typeCode(text: string) {
    reset();
    void joinIntent.update((intent) => ({ ...intent, referralCode: text }));
  }

  return (
    <StepFrame
      {...{ step, total }}
      title={t("joining.gym.title")}
      subtitle={t("joining.gym.subtitle")}
      leave={navigation.canGoBack() ? "back" : "none"}
      actions={<AccountButton />}
      action={{ onPress: () => void submit(), busy: isLoading }}
      banner={
        askedForGym && !homeLocationId ? (
          <InlineError message={t("joining.gym.required")} />
        ) : refusedCode ? (
          <InlineError message={t("joining.referral.fixOrClear")} />
        ) : (
          <RetryBanner error={error} onRetry={() => void submit()} />
        )
      }
    >
      <GymPicker value={homeLocationId} onChange={setPicked} />
      <TextField
        label={t("joining.referral.label")}
        value={referralCode ?? ""}
        onChangeText={typeCode}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        maxLength={40}
        hint={note.hint}
        error={refusedCode ?? note.error}
        trailing={
          note.accepted && (
            <View style={{ paddingRight: space.sm }}>
              <Icon name="checkmark-circle" color="goodText" />
            </View>
          )
        }
      />
    </StepFrame>
  );
}
