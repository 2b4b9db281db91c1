import { STATE_RULES } from "@gym/contract/members/membership/state";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";
import { isRetryable } from "@/api/failure";
import { changeCard, useMembershipQuery } from "@/api/membershipService";
import { onWake } from "@/api/retrier";
import { showToast } from "@/components";
import { useI18n } from "@/i18n";
import {
  cardVisit,
  endVisit,
  payingScreens,
  tokenFrom,
  type CardVisit,
} from "./cardVisit";
import { useMembershipAction } from "./useMembershipAction";

/** Uses a card that was given after its screen had gone: the app was closed, or another payment got there first. */
export function UnfinishedCard() {
  const { t } = useI18n();
  const navigation = useNavigation();
  const visit = cardVisit.useValue();
  const state = useMembershipQuery().currentData?.state;
  const reopened = useRef<string>(undefined);
  const { run } = useMembershipAction(() =>
    showToast(t("membership.change.saved")),
  );

  const finish = useEffectEvent(async (visit: CardVisit, cardToken: string) => {
    if (!state || payingScreens.size > 0) return;
    const { paysTo } = STATE_RULES[state];
    if (paysTo === visit.purpose) {
      // Once, so that a payment that keeps failing does not trap the member.
      if (reopened.current !== visit.pageId)
        navigation.navigate(paysTo === "resume" ? "EndPause" : "UpdateCard");
      reopened.current = visit.pageId;
      return;
    }
    // Saving a suspended member's card would charge it, which they did not agree to here.
    const isWanted =
      visit.purpose === "change" ? paysTo !== "recover" : !paysTo;
    if (!isWanted) return endVisit(visit);
    const failure = await run(() => changeCard(cardToken));
    if (failure && isRetryable(failure)) return;
    if (failure) showToast(failure.message);
    await endVisit(visit);
  });

  useEffect(() => {
    if (!visit) return;
    let isCurrent = true;
    async function ask(visit: CardVisit) {
      const cardToken = payingScreens.size > 0 ? null : await tokenFrom(visit);
      if (cardToken && isCurrent) await finish(visit, cardToken);
    }
    void ask(visit);
    const stop = onWake(() => void ask(visit));
    return () => {
      isCurrent = false;
      stop();
    };
  }, [visit]);
  return null;
}
