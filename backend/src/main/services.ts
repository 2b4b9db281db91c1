import type { Sweep } from "../../jobs/sweeper";
import type { Platform } from "../platform";
import { accountServices } from "./account";
import { billingServices } from "./billing";
import { bodyAndMealServices } from "./bodyAndMeals";
import { bookingServices } from "./booking";
import { coreServices } from "./core";
import { doorServices } from "./door";
import { noticeServices } from "./notices";
import { officeServices } from "./office";
import { rewardServices } from "./rewards";
import { trainingServices } from "./training";

/** Builds each area after those that it calls. Listeners of a `Hook` run in this order. */
export function createServices(platform: Platform) {
  const core = coreServices(platform);
  const training = trainingServices(platform, core);
  const notices = noticeServices(platform, core);
  const billing = billingServices(platform, core, notices);
  const door = doorServices(platform, core);
  const booking = bookingServices(platform, core, notices, billing, door);
  const bodyAndMeals = bodyAndMealServices(platform, core, billing);
  const account = accountServices(platform, core, notices, billing);
  const office = officeServices(platform, core, billing, door);
  const rewards = rewardServices(platform, core, billing);

  // Services start and stop in this order, and it breaks ties between sweeps when the sandbox's clock jumps.
  return {
    ...core,
    ...office,
    ...account,
    ...training,
    ...bodyAndMeals,
    ...notices,
    ...rewards,
    ...booking,
    ...billing,
    ...door,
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
