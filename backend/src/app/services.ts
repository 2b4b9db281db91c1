import { AuthService } from "../accounts/authService";
import { CodeService } from "../accounts/codeService";
import { CredentialService } from "../accounts/credentialService";
import { MemberService } from "../accounts/memberService";
import { ClosureService } from "../booking/closureService";
import { FinderService } from "../booking/finderService";
import { PlacementService } from "../booking/placementService";
import { ReleaseService } from "../booking/releaseService";
import { BookingService } from "../booking/service";
import { SlotService } from "../booking/slotService";
import { WaitService } from "../booking/waitService";
import { CrowdingService } from "../crowding/crowdingService";
import { HeadcountService } from "../crowding/headcountService";
import { WatchService } from "../crowding/watchService";
import { EntryService } from "../entry/entryService";
import { VisitService } from "../entry/visitService";
import { PrivacyService } from "../accounts/privacyService";
import { ForecastService } from "../forecast/forecastService";
import { CrowdHistoryService } from "../forecast/historyService";
import { CatalogueEditingService } from "../catalogue/editingService";
import { CatalogueService } from "../catalogue/service";
import { VideoService } from "../catalogue/videoService";
import { GateService } from "../gates/service";
import { GymSearchService } from "../gymSearch/service";
import { GymFileService } from "../gymFiles/service";
import type { Sweep } from "../jobs/sweeper";
import { LocationDirectory } from "../locations/directoryService";
import { LocationService } from "../locations/service";
import { ChargeService } from "../membership/chargeService";
import { CheckoutService } from "../membership/checkoutService";
import { LedgerService } from "../membership/ledgerService";
import { PaymentService } from "../membership/paymentService";
import { MembershipService } from "../membership/service";
import { DeliveryService } from "../notices/deliveryService";
import { NoticeService } from "../notices/service";
import { ReminderService } from "../reminders/service";
import { ReferralService } from "../referrals/service";
import { ChallengeService } from "../rewards/challengeService";
import { DrawService } from "../rewards/drawService";
import { RewardEditingService } from "../rewards/editingService";
import { SignInService } from "../security/signInService";
import { TryService } from "../security/tryService";
import { AuditService } from "../office/auditService";
import { GymStatusService } from "../office/gymStatusService";
import { MemberLookupService } from "../office/memberLookupService";
import { OverviewService } from "../office/overviewService";
import { StaffAccountService } from "../staff/accountService";
import { StaffService } from "../staff/service";
import { BodyMetricService } from "../body/metricService";
import { StepService } from "../body/stepService";
import { FoodService } from "../meals/foodService";
import { RecognitionService } from "../meals/recognitionService";
import { MealService } from "../meals/mealService";
import { PhotoService } from "../meals/photoService";
import { WorkoutService } from "../workouts/service";
import type { Platform } from "./platform";

/** Builds each service after those that it calls. */
export function createServices(platform: Platform) {
  const signIns = new SignInService(platform);
  const tries = new TryService(platform);
  const staff = new StaffService(platform, signIns, tries);
  const directory = new LocationDirectory(platform);
  const locations = new LocationService(platform, directory);
  const gymFiles = new GymFileService(platform, directory, locations);

  const members = new MemberService(platform, directory);
  const codes = new CodeService(platform, tries);
  const auth = new AuthService(platform, members, signIns, tries, codes);
  const credentials = new CredentialService(platform, signIns, tries, codes);

  const catalogue = new CatalogueService(platform);
  const videos = new VideoService(platform);
  const catalogueEditing = new CatalogueEditingService(platform, videos);
  const workouts = new WorkoutService(platform, members);
  const reminders = new ReminderService(platform, members);

  const notices = new NoticeService(platform, members);
  const deliveries = new DeliveryService(platform);

  const ledger = new LedgerService(platform, notices);
  const charges = new ChargeService(platform, ledger);
  const memberships = new MembershipService(platform, ledger, charges, members);
  const checkout = new CheckoutService(platform, ledger, charges, memberships);
  const payments = new PaymentService(platform, charges, members);

  const gates = new GateService(platform, directory);
  const headcount = new HeadcountService(platform, directory);
  const crowding = new CrowdingService(platform, directory, gates, headcount);
  const watches = new WatchService(platform, crowding, gates, headcount);
  const entry = new EntryService(
    { ...platform, db: platform.urgentDb },
    directory,
    gates,
    headcount,
    members,
  );
  const visits = new VisitService(platform, directory, headcount, members);

  const slots = new SlotService(platform, directory);
  const placement = new PlacementService(platform, directory, slots);
  const waits = new WaitService(platform, directory, placement, notices);
  const releases = new ReleaseService(
    platform,
    slots,
    waits,
    notices,
    memberships,
  );
  const bookings = new BookingService(
    platform,
    directory,
    placement,
    releases,
    waits,
    members,
  );
  const closures = new ClosureService(
    platform,
    directory,
    locations,
    slots,
    waits,
    notices,
  );

  const bodyMetrics = new BodyMetricService(platform, members);
  const steps = new StepService(platform, members);
  const meals = new MealService(platform, members);
  const photos = new PhotoService(platform, members, memberships, tries);
  const foods = new FoodService();
  const recognition = new RecognitionService(platform, photos, foods, tries);

  const privacy = new PrivacyService(
    platform,
    members,
    credentials,
    signIns,
    memberships,
  );
  const referrals = new ReferralService(
    platform,
    members,
    memberships,
    notices,
  );

  const gymSearch = new GymSearchService(platform, directory, crowding);
  const crowdHistory = new CrowdHistoryService(platform, directory, crowding);
  const forecast = new ForecastService(platform, directory, crowdHistory);
  const slotFinder = new FinderService(directory, slots, gymSearch, forecast);

  const staffAccounts = new StaffAccountService(platform, signIns, tries);
  const audit = new AuditService(platform, members);
  const memberLookup = new MemberLookupService(platform, memberships);
  const gymStatus = new GymStatusService(
    platform,
    directory,
    gates,
    crowding,
    forecast,
  );
  const overview = new OverviewService(
    platform,
    directory,
    crowding,
    memberLookup,
  );

  const challenges = new ChallengeService(platform);
  const draws = new DrawService(platform, challenges, memberships, members);
  const rewardEditing = new RewardEditingService(platform);

  return {
    signIns,
    tries,
    staff,
    staffAccounts,
    audit,
    memberLookup,
    gymStatus,
    overview,
    directory,
    locations,
    gymFiles,

    members,
    codes,
    auth,
    credentials,
    privacy,
    referrals,

    catalogue,
    videos,
    catalogueEditing,
    workouts,
    reminders,

    bodyMetrics,
    steps,
    meals,
    photos,
    foods,
    recognition,

    notices,
    deliveries,

    challenges,
    draws,
    rewardEditing,

    slots,
    waits,
    releases,
    bookings,
    closures,
    slotFinder,

    charges,
    memberships,
    checkout,
    payments,

    gates,
    headcount,
    crowding,
    watches,
    entry,
    visits,

    gymSearch,
    crowdHistory,
    forecast,
  };
}

export type Services = ReturnType<typeof createServices>;

/** What the server looks for on each service. */
interface Lifecycle {
  /** Awaited before the server listens. */
  start?(): Promise<void>;
  /** Awaited once the last request has been answered. */
  stop?(): Promise<void> | void;
  sweeps?: Sweep[];
}

export const lifecyclesOf = (services: Services): Lifecycle[] =>
  Object.values<object>(services);
