import { authRoutes } from "@gym/contract/members/accounts/auth";
import { privacyRoutes } from "@gym/contract/members/accounts/privacy";
import { bodyMetricRoutes } from "@gym/contract/habits/body/bodyMetric";
import { stepRoutes } from "@gym/contract/habits/body/steps";
import { bookingRoutes } from "@gym/contract/booking/bookings";
import { reportRoutes } from "@gym/contract/door/reports";
import { walkInRoutes } from "@gym/contract/booking/walkIns";
import { DAY, SECOND } from "@gym/contract/platform/durations";
import { commonErrors } from "@gym/contract/platform/errors";
import type { Route } from "@gym/contract/platform/route";
import { mealRoutes } from "@gym/contract/habits/meals/meal";
import { membershipRoutes } from "@gym/contract/members/membership/membership";
import { workoutRoutes } from "@gym/contract/habits/workout";
import type { preHandlerHookHandler } from "fastify";
import { LRUCache } from "lru-cache";
import type { Api, Callers } from "../http/api";
import { ApiError } from "../http/apiError";
import { networkOf } from "../http/client";
import type { Clock } from "../time/clock";

/** Routes that would let one caller add rows or work without end. Each figure is far above a person's use. */
const ALLOWANCES = new Map<Route, number>([
  [authRoutes.signUp, 5000],
  [workoutRoutes.create, 2000],
  [mealRoutes.create, 2000],
  [bodyMetricRoutes.create, 2000],
  [stepRoutes.create, 2000],
  [bookingRoutes.book, 1000],
  [bookingRoutes.move, 1000],
  [bookingRoutes.wait, 1000],
  [walkInRoutes.takeNow, 1000],
  // Cancelling is never refused, so the limit on its history and its e-mails is on undoing it.
  [membershipRoutes.resume, 300],
  [membershipRoutes.changeCard, 300],
  [reportRoutes.create, 300],
  [privacyRoutes.exportData, 300],
]);
const CALLERS_REMEMBERED = 20_000;

// @fastify/rate-limit's store reads the system's clock, and a store for the injected one would be this function.
function allowing(most: number, clock: Clock): preHandlerHookHandler {
  const days = new LRUCache<string, { used: number; endsAt: number }>({
    max: CALLERS_REMEMBERED,
  });
  return (request, reply, done) => {
    const member = request.caller as Callers["member"] | null;
    const caller = member?.memberId ?? networkOf(request.ip);
    const now = clock.now().getTime();
    let day = days.get(caller);
    if (!day || day.endsAt <= now) {
      day = { used: 0, endsAt: now + DAY };
      days.set(caller, day);
    }
    if (++day.used <= most) return done();
    reply.header("retry-after", Math.ceil((day.endsAt - now) / SECOND));
    done(new ApiError(commonErrors.too_many_today));
  };
}

/** Counted in each process's memory, so that booking pays for no query. It covers the routes added after this call. */
export function limitDailyUse({ http }: Api, clock: Clock): void {
  http.addHook("onRoute", (options) => {
    const route = options.config?.route;
    const most = route && ALLOWANCES.get(route);
    if (most)
      options.preHandler = [
        allowing(most, clock),
        options.preHandler ?? [],
      ].flat();
  });
}
