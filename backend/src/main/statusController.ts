import { BOOKABLE_TYPES, type GymLocation } from "@gym/contract/gyms/location";
import { serviceRoutes } from "@gym/contract/platform/service";
import { sql } from "kysely";
import type { Gyms } from "#gyms";
import type { Members } from "#members";
import { remembered } from "#platform/remembered";
import type { Api } from "#platform/http/api";
import { utcOffsetMinutes } from "#platform/time/localDay";
import type { Platform } from "#platform/platform";

const boothTypesAt = remembered((gyms: readonly GymLocation[]) =>
  BOOKABLE_TYPES.filter((type) =>
    gyms.some(
      ({ retired, facilities }) =>
        !retired && facilities.some((booth) => booth.type === type),
    ),
  ),
);

export function statusController(
  api: Api,
  { urgentDb, watchdog, settings, clock, providers, chain }: Platform,
  { directory, prices }: Gyms & Members,
): void {
  api.handle(serviceRoutes.health, async () => {
    // The watchdog's connection has no queue. The embedded database has no watchdog, and no locks to wait on.
    await (watchdog?.check() ?? sql`select 1`.execute(urgentDb));
    return { status: "ok" as const };
  });
  api.handle(serviceRoutes.config, () => ({
    mode: settings.mode,
    price: prices.feeAt(clock.now()),
    currency: settings.CURRENCY,
    timeZone: settings.CHAIN_TIME_ZONE,
    utcOffsetMinutes: utcOffsetMinutes(settings.CHAIN_TIME_ZONE, clock.now()),
    bookingDays: settings.BOOKING_DAYS,
    chainName: chain.profile.name,
    logoUrl: chain.logo?.url ?? null,
    boothTypes: boothTypesAt(directory.all()),
    helpEmail: chain.profile.helpEmail || null,
    helpPhone: chain.profile.helpPhone || null,
    emergencyNumber: chain.profile.emergencyNumber,
    sendsMail: providers.mailer !== null,
    sendsTexts: providers.texts !== null,
  }));
}
