import {
  useNavigation,
  type StaticScreenProps,
} from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useMeQuery } from "@/api/memberService";
import { QueryView, Screen } from "@/components";
import { useStage } from "@/store/session";
import { joinIntent } from "@/navigation/onboarding/draft";
import { SIGN_UP_STEPS } from "@/navigation/onboarding/steps";

type Params = { referralCode?: string; returnTo?: string };

const [DETAILS, HOME_GYM, PAYMENT] = [1, 2, 3];

function useJoinIntent({ referralCode, returnTo }: Params = {}) {
  const navigation = useNavigation();
  useEffect(() => {
    void joinIntent.update((intent) => ({
      referralCode: referralCode ?? intent.referralCode,
      returnTo: returnTo ?? intent.returnTo,
    }));
  }, [referralCode, returnTo]);

  // Backing out gives up the slot, but not the friend's code.
  useEffect(
    () =>
      navigation.addListener(
        "beforeRemove",
        () => void joinIntent.update(({ referralCode }) => ({ referralCode })),
      ),
    [navigation],
  );
}

export function SignUpScreen({ route }: StaticScreenProps<Params | undefined>) {
  useJoinIntent(route.params);
  const isGuest = useStage() === "guest";
  const me = useMeQuery(undefined, { skip: isGuest });
  const { referralCode } = joinIntent.useValue();
  const [chosenStep, setChosenStep] = useState<number>();

  if (!isGuest && !me.data)
    return (
      <Screen leave="none">
        <QueryView query={me}>{() => null}</QueryView>
      </Screen>
    );

  // The server knows how far someone has come, so sign-up resumes on any device.
  const hasUnsentCode = Boolean(referralCode) && !me.data?.referredBy;
  const reached =
    me.data?.homeLocationId && !hasUnsentCode ? PAYMENT : HOME_GYM;
  const step = isGuest ? DETAILS : (chosenStep ?? reached);
  const Step = SIGN_UP_STEPS[step - 1];
  return (
    Step && (
      <Step
        step={step}
        total={SIGN_UP_STEPS.length}
        onBack={step === PAYMENT ? () => setChosenStep(HOME_GYM) : undefined}
        onNext={() => setChosenStep(step + 1)}
      />
    )
  );
}
