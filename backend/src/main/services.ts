import { createBooking } from "#booking";
import { createDoor } from "#door";
import { assertAllListen } from "#events";
import { createGyms } from "#gyms";
import { createHabits } from "#habits";
import { createMembers } from "#members";
import { createOffice } from "#office";
import type { Sweep } from "#platform/jobs/sweeper";
import { ChangeService } from "#platform/memory/changeService";
import type { Platform } from "#platform/platform";
import { createSecurity } from "#platform/security/wiring";

/** Builds each area after those that it calls. */
export function createServices(platform: Platform) {
  const base = {
    ...createSecurity(platform),
    ...createGyms(platform),
    changes: new ChangeService(platform),
  };
  const members = createMembers(platform, base);
  const door = createDoor(platform, base);
  const below = { ...base, ...members, ...door };
  const habits = createHabits(platform, below);
  const booking = createBooking(platform, below);
  const office = createOffice(platform, below);
  assertAllListen(platform.events);

  // Services start and stop in this order, and it breaks ties between sweeps when the sandbox's clock jumps.
  return { ...base, ...office, ...habits, ...booking, ...members, ...door };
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
