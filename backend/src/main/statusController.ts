import { serviceRoutes } from "@gym/contract/platform/service";
import { sql } from "kysely";
import type { Api } from "#platform/http/api";
import { utcOffsetMinutes } from "#platform/time/localDay";
import type { Platform } from "#platform/platform";

export function statusController(
  api: Api,
  { urgentDb, watchdog, settings, clock, providers, chain }: Platform,
): void {
  api.handle(serviceRoutes.health, async () => {
    // The watchdog's connection has no queue. The embedded database has no watchdog, and no locks to wait on.
    await (watchdog?.check() ?? sql`select 1`.execute(urgentDb));
    return { status: "ok" as const };
  });
  api.handle(serviceRoutes.config, () => ({
    mode: settings.mode,
    price: settings.MONTHLY_FEE,
    currency: settings.CURRENCY,
    cardTokenUrl:
      (settings.mode === "production" && settings.CARD_TOKEN_URL) ||
      "/sandbox/card-tokens",
    timeZone: settings.CHAIN_TIME_ZONE,
    utcOffsetMinutes: utcOffsetMinutes(settings.CHAIN_TIME_ZONE, clock.now()),
    chainName: chain.profile.name,
    helpPhone: chain.profile.helpPhone || null,
    emergencyNumber: chain.profile.emergencyNumber,
    sendsMail: providers.mailer !== null,
    sendsTexts: providers.texts !== null,
  }));
}
