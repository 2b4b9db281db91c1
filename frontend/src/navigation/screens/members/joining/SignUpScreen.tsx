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
      ...intent,
      referralCode: referralCode ?? intent.referralCode,
      returnTo: returnTo ?? intent.returnTo,
    }));
  }, [referralCode, returnTo]);

  // Backing out gives up the slot, but not the friend's code.
  useEffect(
    () =>
      navigation.addListener(
        "beforeRemove",
        () =>
          void joinIntent.update(({ returnTo: _slot, ...intent }) => intent),
      ),
    [navigation],
  );
}

export function SignUpScreen({ route }: StaticScreenProps<Params | undefined>) {
  useJoinIntent(route.params);
  const isGuest = useStage() === "guest";
  const me = useMeQuery(undefined, { skip: isGuest });
  const { referralCode, sentCode } = joinIntent.useValue();
  const [chosenStep, setChosenStep] = useState<number>();
  const [linkedCode, setLinkedCode] = useState(route.params?.referralCode);
  // A friend's link that arrives while this is open is shown, whatever step was chosen.
  if (linkedCode !== route.params?.referralCode) {
    setLinkedCode(route.params?.referralCode);
    setChosenStep(undefined);
  }

  if (!isGuest && !me.data)
    return (
      <Screen leave="none">
        <QueryView query={me}>{() => null}</QueryView>
      </Screen>
    );

  // The server knows how far someone has come, so sign-up resumes on any device.
  const hasUnsentCode = Boolean(referralCode) && referralCode !== sentCode;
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
