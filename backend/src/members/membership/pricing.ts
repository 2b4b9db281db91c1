import { STATE_RULES } from "@gym/contract/members/membership/state";
import type { LegalService } from "../legal/service";
import type { MembershipRow } from "./tables";

/** The terms of 1.0.0, which promised a member their price for as long as they stay. */
export const PRICE_KEEPING_TERMS = "1";

export interface PriceChange {
  price: number;
  currency: string;
  startsAt: Date;
}

export interface Plan {
  legal: Pick<LegalService, "termsVersion" | "termsIn">;
  /** The fee before any change. */
  price: number;
  currency: string;
  /** Oldest first. */
  changes: PriceChange[];
  taxPercent: number;
  zone: string;
}

/** The price that a running membership was agreed at. Joining or rejoining starts from the plan's. */
function agreedPrice({ state, price, currency }: MembershipRow) {
  const isRunning = !STATE_RULES[state].isOver && price !== null && currency;
  return isRunning ? { price, currency } : null;
}

export function changesFor(row: MembershipRow, plan: Plan): PriceChange[] {
  const agreed = agreedPrice(row);
  if (row.complimentary) return [];
  if (agreed && row.termsVersion === PRICE_KEEPING_TERMS) return [];
  const { currency } = agreed ?? plan;
  return plan.changes.filter((change) => change.currency === currency);
}

/** What a period that starts at `start` costs this member. */
export function priceFor(row: MembershipRow, plan: Plan, start: Date) {
  const { price, currency } =
    changesFor(row, plan).findLast(({ startsAt }) => startsAt <= start) ??
    agreedPrice(row) ??
    plan;
  return { price, currency };
}
