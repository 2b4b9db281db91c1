import type { Gyms } from "#gyms";
import type { Platform } from "#platform/platform";
import type { Security } from "#platform/security/wiring";
import { AuthService } from "./accounts/authService";
import { CodeCapService } from "./accounts/codeCapService";
import { CodeService } from "./accounts/codeService";
import { CredentialService } from "./accounts/credentialService";
import { MemberService } from "./accounts/memberService";
import { PrivacyService } from "./accounts/privacyService";
import { AnnouncementService } from "./announcements/service";
import { HoldService } from "./books/holdService";
import { BookService } from "./books/service";
import { ResetService } from "./accounts/resetService";
import { CardService } from "./cards/service";
import { BroadcastService } from "./inbox/broadcastService";
import { DeliveryService } from "./inbox/deliveryService";
import { NoticeService } from "./inbox/service";
import { LegalService } from "./legal/service";
import { BarService } from "./membership/barService";
import { ChargeService } from "./membership/chargeService";
import { CheckoutService } from "./membership/checkoutService";
import { LedgerService } from "./membership/ledgerService";
import { PaymentService } from "./membership/paymentService";
import { PriceService } from "./membership/priceService";
import { ReversalService } from "./membership/reversalService";
import { MembershipService } from "./membership/service";
import { StaffMembershipService } from "./membership/staffService";
import { ReferralService } from "./referrals/service";
import { MemberDetailsService } from "./accounts/detailsService";
import { MemberImportService } from "./roster/importService";

export function createMembers(
  platform: Platform,
  { signIns, tries, directory }: Security & Gyms,
) {
  const members = new MemberService(platform, directory);
  const codeCaps = new CodeCapService(platform, tries);
  const codes = new CodeService(platform, tries, codeCaps);
  const auth = new AuthService(platform, members, signIns, tries, codes);
  const credentials = new CredentialService(platform, signIns, tries, codes);
  const notices = new NoticeService(platform);
  const broadcasts = new BroadcastService(platform);
  const prices = new PriceService(platform, broadcasts);
  const legal = new LegalService(platform, broadcasts, prices);
  const ledger = new LedgerService(platform, notices, legal, prices);
  const reversals = new ReversalService(platform, ledger);
  const bars = new BarService(platform, ledger);
  const charges = new ChargeService(platform, ledger, reversals);
  const memberships = new MembershipService(platform, ledger, charges, bars);
  const referrals = new ReferralService(
    platform,
    members,
    memberships,
    notices,
  );
  const memberDetails = new MemberDetailsService(
    platform,
    directory,
    members,
    credentials,
    codes,
    notices,
  );
  return {
    members,
    memberDetails,
    memberImport: new MemberImportService(
      platform,
      directory,
      members,
      memberships,
      memberDetails,
    ),
    codes,
    credentials,
    codeCaps,
    auth,
    resets: new ResetService(platform, auth, credentials, codes),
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
    prices,
    bars,
    staffMemberships: new StaffMembershipService(ledger, bars),
    books: new BookService(platform),
    hold: new HoldService(platform, ledger),
  };
}

export type Members = ReturnType<typeof createMembers>;
