import { ChargeService } from "../../membership/chargeService";
import { CheckoutService } from "../../membership/checkoutService";
import { LedgerService } from "../../membership/ledgerService";
import { PaymentService } from "../../membership/paymentService";
import { MembershipService } from "../../membership/service";
import type { Platform } from "../platform";
import type { Core } from "./core";
import type { Notices } from "./notices";

export function billingServices(
  platform: Platform,
  { members }: Core,
  { notices }: Notices,
) {
  const ledger = new LedgerService(platform, notices);
  const charges = new ChargeService(platform, ledger);
  const memberships = new MembershipService(platform, ledger, charges, members);
  return {
    charges,
    memberships,
    checkout: new CheckoutService(platform, ledger, charges, memberships),
    payments: new PaymentService(platform, charges, members),
  };
}

export type Billing = ReturnType<typeof billingServices>;
