import { api } from "@/api/api";
import { refreshShownData, watchConnection } from "@/api/connection";
import { credentials, loadCredentials } from "@/api/credentials";
import { clockOffset } from "@/api/serverClock";
import { reportError } from "@/device/crashReports";
import { clearNotifications } from "@/device/notifications";
import { activeLanguage } from "@/i18n/activeLanguage";
import { keepCacheSaved, restoreCache, saveCache } from "./savedCache";
import {
  followOtherTabs,
  loadSavedValues,
  savedValue,
  wipeSessionValues,
} from "./savedValue";
import { memberChanged } from "./sessionSlice";
import { store } from "./store";

const savedClockOffset = savedValue({
  key: "clockOffset",
  version: 1,
  initial: 0,
  scope: "device",
});

/** Reads everything that the first screen needs from the phone. It never waits for the network. */
export async function restoreState() {
  await Promise.all([loadSavedValues(), loadCredentials()]);
  clockOffset.set(savedClockOffset.get());
  store.dispatch(memberChanged(credentials.get()?.memberId ?? null));
  await restoreCache();
}

function followCredentials() {
  const previous = store.getState().session.memberId;
  const memberId = credentials.get()?.memberId ?? null;
  if (memberId === previous) return;
  store.dispatch(memberChanged(memberId));
  if (previous) {
    store.dispatch(api.util.resetApiState());
    void wipeSessionValues();
    clearNotifications().catch(reportError);
  }
  void saveCache();
}

/** Keeps the store, the disk and the connection in step until the returned function is called. */
export function keepStateCurrent(): () => void {
  const stops = [
    credentials.subscribe(followCredentials),
    clockOffset.subscribe((offset) => void savedClockOffset.set(offset)),
    // The server words some answers, such as challenges and notices.
    activeLanguage.subscribe(() => void refreshShownData()),
    keepCacheSaved(),
    followOtherTabs(),
    watchConnection(),
  ];
  return () => stops.forEach((stop) => stop());
}
