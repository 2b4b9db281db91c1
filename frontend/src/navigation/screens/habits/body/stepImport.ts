import { stepCount } from "@gym/contract/habits/body/steps";
import { useEffect } from "react";
import { logSteps } from "@/api/bodyService";
import { serverNow } from "@/api/serverClock";
import { reportError } from "@/device/crashReports";
import { healthStore } from "@/device/health";
import type { Permission } from "@/device/permission";
import { useOnForeground } from "@/hooks/useOnForeground";
import { usePermission } from "@/hooks/usePermission";
import { savedValue } from "@/store/savedValue";
import { store } from "@/store/store";
import { addDays, dayOf } from "@/utils/dates";

const DAYS_BACK = 30;

// Neither store can say whether it has asked before.
const hasAsked = savedValue({
  key: "askedForSteps",
  version: 1,
  initial: false,
  scope: "device",
});

/** Each day's total as last queued, so that only changes are sent. */
const imported = savedValue<Record<string, number>>({
  key: "importedSteps",
  version: 1,
  initial: {},
  scope: "session",
});

function recentDays(): string[] {
  const today = dayOf(serverNow());
  return Array.from({ length: DAYS_BACK + 1 }, (_, index) =>
    addDays(today, index - DAYS_BACK),
  );
}

export const stepPermission: Permission = {
  async check() {
    if (!(await healthStore.isAvailable())) return "unavailable";
    if (await healthStore.canRead(recentDays())) return "granted";
    return hasAsked.get() ? "denied" : "askable";
  },
  async request() {
    await healthStore.ask();
    await hasAsked.set(true);
    return stepPermission.check();
  },
};

export async function importSteps(): Promise<void> {
  const memberNow = () => store.getState().session.memberId;
  const memberId = memberNow();
  // Access may have been taken away while the app was in the background.
  if ((await stepPermission.check()) !== "granted") return;
  const totals = await healthStore.totals(recentDays());
  if (memberNow() !== memberId) return;

  const earlier = imported.get();
  // A zero is never sent: it is also what a store says once access is taken away.
  const changed = totals.filter(
    ({ date, steps }) =>
      steps > 0 &&
      steps !== earlier[date] &&
      stepCount.safeParse(steps).success,
  );
  if (changed.length === 0) return;
  await Promise.all(
    changed.map((day) => logSteps({ ...day, source: "health_store" })),
  );
  await imported.set(
    Object.fromEntries(totals.map(({ date, steps }) => [date, steps])),
    memberId ?? undefined,
  );
}

/** Reads the health store when the app opens, when it returns to the front, and once access is given. */
export function StepImport() {
  const isGranted = usePermission(stepPermission).state === "granted";
  useEffect(() => {
    if (isGranted) importSteps().catch(reportError);
  }, [isGranted]);
  useOnForeground(() => {
    if (isGranted) importSteps().catch(reportError);
  });
  return null;
}
