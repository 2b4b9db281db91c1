import { cardPageRoutes } from "@gym/contract/members/membership/cardPage";
import type { StateRules } from "@gym/contract/members/membership/state";
import type { ShownOffer } from "@/api/billingService";
import { callRoute } from "@/api/callRoute";
import { isRetryable } from "@/api/failure";
import { savedValue } from "@/store/savedValue";

export type Purpose = NonNullable<StateRules["paysTo"]> | "change";

export interface CardVisit {
  pageId: string;
  purpose: Purpose;
  shown: ShownOffer;
  /** Changes when the sheet closes, which is the moment to ask how the page ended. */
  isSheetOpen: boolean;
}

/** The card page that the member was last sent to, until its card has been used. It outlives the app. */
export const cardVisit = savedValue<CardVisit | null>({
  key: "cardVisit",
  version: 1,
  initial: null,
  scope: "session",
});

/** The paying screens that are open. While there is one, it uses the card. */
export const payingScreens = new Set<symbol>();

export async function endVisit({ pageId }: CardVisit) {
  if (cardVisit.get()?.pageId === pageId) await cardVisit.clear();
}

/** Only the server's answer counts, so it does not matter how the member came back. A page that ended with no card ends the visit. */
export async function tokenFrom(visit: CardVisit): Promise<string | null> {
  const { isOpen, cardToken } = await callRoute(cardPageRoutes.result, {
    query: { id: visit.pageId },
  }).catch((error: unknown) => ({
    isOpen: isRetryable(error),
    cardToken: null,
  }));
  if (!isOpen && !cardToken) await endVisit(visit);
  return cardToken;
}
