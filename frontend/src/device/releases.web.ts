import { HOUR, SECOND } from "@gym/contract/platform/durations";

const ROOT = "/app/";
/** Fetching the release's files must not slow the launch. */
const AFTER_LAUNCH = 3 * SECOND;

let wasTouched = false;

/** A reload loses nothing on a page that nobody has used, or on Home while the app is out of sight. A code at the door is never taken away. */
const mayReload = () =>
  location.pathname.replace(/\/?$/, "/") === ROOT &&
  (!wasTouched || document.hidden);

async function register(): Promise<void> {
  const { serviceWorker } = navigator;
  // A browser that blocks workers may answer with nothing.
  const registration = (await serviceWorker.register(`${ROOT}worker.js`)) as
    ServiceWorkerRegistration | undefined;
  if (!registration) return;
  let isOutdated = false;
  const moveOn = () => {
    if (!mayReload()) return;
    if (isOutdated) location.reload();
    else if (serviceWorker.controller) registration.waiting?.postMessage("now");
  };
  const followDownload = () =>
    registration.installing?.addEventListener("statechange", moveOn);
  const look = () => void registration.update().catch(() => undefined);

  serviceWorker.addEventListener("controllerchange", () => {
    isOutdated = true;
    moveOn();
  });
  registration.addEventListener("updatefound", followDownload);
  document.addEventListener("visibilitychange", () =>
    document.hidden ? moveOn() : look(),
  );
  setInterval(look, HOUR);
  followDownload();
  moveOn();
}

/** Keeps the web app's files for offline use, and moves to each new release. Browsers allow it over HTTPS and on loopback only. */
export function followReleases() {
  if (__DEV__ || !("serviceWorker" in navigator)) return;
  for (const use of ["pointerdown", "keydown"])
    addEventListener(use, () => (wasTouched = true), { capture: true });
  // Offline, the next launch tries again.
  setTimeout(() => void register().catch(() => undefined), AFTER_LAUNCH);
}
