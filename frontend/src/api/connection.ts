import { SECOND } from "@gym/contract/platform/durations";
import { serviceRoutes } from "@gym/contract/platform/service";
import { watchNetwork } from "@/device/network";
import { store } from "@/store/store";
import { api } from "./api";
import { callRoute } from "./callRoute";
import { online } from "./httpClient";
import { onWake, retrier } from "./retrier";

export const useOnline = online.useValue;

/** Fetches again everything that a mounted screen shows. */
export async function refreshShownData() {
  store.dispatch(api.internalActions.onFocus());
  await Promise.all(store.dispatch(api.util.getRunningQueriesThunk()));
}

async function probe() {
  await callRoute(serviceRoutes.health, undefined, {
    timeout: 4 * SECOND,
  }).catch(() => {});
}

/** Reads have no loops of their own: one probe asks while offline, and on waking RTK Query fetches what is shown. */
export function watchConnection(): () => void {
  const probing = retrier("visible", async ({ later }) => {
    await probe();
    if (!online.get()) later();
  });
  const stops = [
    probing.stop,
    online.subscribe((isOnline) =>
      isOnline ? probing.reset() : probing.later(),
    ),
    watchNetwork((connected) => {
      if (!connected) online.set(false);
      else if (!online.get()) probing.now();
    }),
    onWake(() => void refreshShownData()),
  ];
  return () => stops.forEach((stop) => stop());
}
