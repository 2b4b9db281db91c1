import type { Gyms } from "#gyms";
import type { Platform } from "#platform/platform";
import type { Security } from "#platform/security/wiring";
import { AuthService } from "./accounts/authService";
import { CodeService } from "./accounts/codeService";
import { CredentialService } from "./accounts/credentialService";
import { MemberService } from "./accounts/memberService";
import { PrivacyService } from "./accounts/privacyService";
import { AnnouncementService } from "./announcements/service";
import { CardService } from "./cards/service";
import { BroadcastService } from "./inbox/broadcastService";
import { DeliveryService } from "./inbox/deliveryService";
import { NoticeService } from "./inbox/service";
import { LegalService } from "./legal/service";
import { ChargeService } from "./membership/chargeService";
import { CheckoutService } from "./membership/checkoutService";
import { LedgerService } from "./membership/ledgerService";
import { PaymentService } from "./membership/paymentService";
import { MembershipService } from "./membership/service";
import { ReferralService } from "./referrals/service";

export function createMembers(
  platform: Platform,
  { signIns, tries, directory }: Security & Gyms,
) {
  const members = new MemberService(platform, directory);
  const codes = new CodeService(platform, tries);
  const credentials = new CredentialService(platform, signIns, tries, codes);
  const notices = new NoticeService(platform);
  const broadcasts = new BroadcastService(platform);
  const legal = new LegalService(platform, broadcasts);
  const ledger = new LedgerService(platform, notices, legal);
  const charges = new ChargeService(platform, ledger);
  const memberships = new MembershipService(platform, ledger, charges);
  const referrals = new ReferralService(
    platform,
    members,
    memberships,
    notices,
  );
  return {
    members,
    codes,
    credentials,
    auth: new AuthService(platform, members, signIns, tries, codes),
    privacy: new PrivacyService(
      platform,
      members,
      credentials,
      signIns,
      memberships,
    ),
    referrals,
    notices,
    broadcasts,
    announcements: new AnnouncementService(platform, directory, broadcasts),
    legal,
    deliveries: new DeliveryService(platform),
    charges,
    memberships,
    cards: new CardService(platform, memberships),
    checkout: new CheckoutService(
      platform,
      ledger,
      charges,
      memberships,
      referrals,
    ),
    payments: new PaymentService(platform, charges),
  };
}

export type Members = ReturnType<typeof createMembers>;
