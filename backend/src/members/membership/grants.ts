import type { SavedCard } from "#platform/providers/paymentGateway";
import { localDay } from "#platform/time/localDay";
import type { Cause, MembershipAccount } from "./membershipAccount";
import type { MembershipRow } from "./tables";

export interface ImportedMember {
  memberId: string;
  /** The last paid day, in the chain's zone. */
  paidUntil: string;
  /** The gateway's reference for a card that was moved there. */
  cardRef: string | null;
}

/** An import gives only the reference, so the rest is blank and is never shown. */
const unnamedCard = (ref: string): SavedCard => ({
  ref,
  brand: "",
  last4: "",
  expMonth: 0,
  expYear: 0,
});

/** The period that was paid for elsewhere counts as the first, and its end becomes the anchor. */
export function startImported(
  account: MembershipAccount,
  { paidUntil, cardRef }: ImportedMember,
): void {
  const { row, now, plan } = account;
  if (row.startedAt) return;
  const until = new Date(localDay(plan.zone, paidUntil).end);
  Object.assign(row, {
    ...account.priceNow(),
    startedAt: now,
    anchorAt: until,
    currentPeriodEnd: until,
    periodsPaid: 1,
    card: cardRef ? unnamedCard(cardRef) : null,
  } satisfies Partial<MembershipRow>);
  account.move("granted", "imported", now);
  account.planRenewal();
  if (!cardRef) account.news.push({ kind: "card_needed", until, at: now });
}

/** It has no period, so it runs until staff or the member end it. */
export function makeComplimentary(account: MembershipAccount, cause: Cause) {
  const { row, now } = account;
  if (row.complimentary) return;
  account.giveUpPending();
  if (!account.move("granted", "complimentary", now, cause))
    account.record("complimentary", cause);
  Object.assign(row, {
    complimentary: true,
    startedAt: row.endedAt ? now : (row.startedAt ?? now),
    currentPeriodEnd: null,
    endedAt: null,
    pauseUntil: null,
    stoppedBy: null,
    cardWarningAt: null,
  } satisfies Partial<MembershipRow>);
  account.planRenewal();
  account.news.push({ kind: "complimentary", at: now });
}

export function giveCredit(
  account: MembershipAccount,
  amount: number,
  cause?: Cause,
): void {
  const { currency } = account.priceNow();
  account.row.credit += amount;
  account.record("credited", { ...cause, amount });
  account.news.push({ kind: "credited", amount, currency, at: account.now });
}
