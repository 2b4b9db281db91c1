import { SECOND } from "@gym/contract/platform/durations";
import { serviceRoutes } from "@gym/contract/platform/service";
import { AppState } from "react-native";
import { watchNetwork } from "@/device/network";
import { store } from "@/store/store";
import { api } from "./api";
import { callRoute } from "./callRoute";
import { online } from "./httpClient";

const FIRST_WAIT = 2 * SECOND;
const LONGEST_WAIT = 30 * SECOND;

export const useOnline = online.useValue;

/** Fetches again everything that a mounted screen shows. */
export async function refreshShownData() {
  store.dispatch(api.internalActions.onFocus());
  await Promise.all(store.dispatch(api.util.getRunningQueriesThunk()));
}

const probe = () =>
  void callRoute(serviceRoutes.health, undefined, {
    timeout: 4 * SECOND,
  }).catch(() => {});

/** While offline, asks the server ever less often; on reconnecting or returning, refreshes. */
export function watchConnection(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const probeAfter = (wait: number) => {
    timer = setTimeout(() => {
      probe();
      probeAfter(Math.min(wait * 2, LONGEST_WAIT));
    }, wait);
  };

  const stopFollowing = online.subscribe((isOnline) => {
    clearTimeout(timer);
    if (isOnline) store.dispatch(api.internalActions.onOnline());
    else probeAfter(FIRST_WAIT);
  });
  const stopWatching = watchNetwork((connected) => {
    if (!connected) online.set(false);
    else if (!online.get()) probe();
  });
  const foreground = AppState.addEventListener("change", (state) => {
    if (state === "active") void refreshShownData();
  });

  return () => {
    clearTimeout(timer);
    stopFollowing();
    stopWatching();
    foreground.remove();
  };
}
