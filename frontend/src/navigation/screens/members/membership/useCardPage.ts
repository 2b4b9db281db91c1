import { cardPageRoutes } from "@gym/contract/members/membership/cardPage";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import type { ShownOffer } from "@/api/billingService";
import { callRoute } from "@/api/callRoute";
import { toFailure, type Failure } from "@/api/failure";
import { retrier } from "@/api/retrier";
import { prepareCardSheet } from "@/device/cardSheet";
import { saveCache } from "@/store/savedCache";
import {
  cardVisit,
  payingScreens,
  tokenFrom,
  type CardVisit,
  type Purpose,
} from "./cardVisit";

export interface GivenCard {
  visit: CardVisit;
  cardToken: string;
}

/** Opens the gateway's card page, and reports once the card given there, even if the app was closed meanwhile. */
export function useCardPage(
  purpose: Purpose,
  onCard: (card: GivenCard) => void,
) {
  const saved = cardVisit.useValue();
  const visit = saved?.purpose === purpose ? saved : null;
  const [given, setGiven] = useState<GivenCard>();
  const [stage, setStage] = useState<"opening" | "open">();
  const [error, setError] = useState<Failure>();
  const isOpening = useRef(false);
  const card = given?.visit.pageId === visit?.pageId ? given : undefined;
  const report = useEffectEvent(onCard);

  useEffect(() => {
    const screen = Symbol();
    payingScreens.add(screen);
    return () => void payingScreens.delete(screen);
  }, []);

  useEffect(() => {
    if (!visit || card) return;
    const asking = retrier("blocking", async ({ signal, later }) => {
      const cardToken = await tokenFrom(visit);
      if (signal.aborted) return;
      if (!cardToken) return later();
      setGiven({ visit, cardToken });
      report({ visit, cardToken });
    });
    asking.now();
    return asking.stop;
  }, [visit, card]);

  async function showPage(shown: ShownOffer) {
    const sheet = prepareCardSheet();
    const { id: pageId, url } = await callRoute(cardPageRoutes.open, {
      body: { appScheme: sheet.appScheme, onlySaves: purpose === "change" },
    })
      .catch((failure: unknown) => {
        sheet.abandon();
        throw failure;
      })
      .finally(() => (isOpening.current = false));
    await cardVisit.set({ pageId, purpose, shown, isSheetOpen: true });
    // The app may not live through the page, and its next launch picks the first screen from this.
    await saveCache();
    setStage("open");
    await sheet.show(url);
    await cardVisit.update((now) => now && { ...now, isSheetOpen: false });
  }

  async function open(shown: ShownOffer) {
    if (isOpening.current) return;
    isOpening.current = true;
    setStage("opening");
    setError(undefined);
    setError(await showPage(shown).then(() => undefined, toFailure));
    setStage(undefined);
  }

  return {
    open,
    error,
    /** The card that was given and has not been used up. */
    card,
    isOpening: stage === "opening",
    isOpen: stage === "open" && visit !== null && !card,
  };
}
