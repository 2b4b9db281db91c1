import type { CardSheet } from "./cardSheet";

const WATCH_EVERY_MS = 100;

/** Browsers allow the window only during a press, so it opens empty. The app stays as it is behind it. */
export function prepareCardSheet(): CardSheet {
  const sheet = window.open("", "card", "popup,width=420,height=720");
  return {
    show: (url) =>
      new Promise<void>((closed) => {
        // Where windows are blocked this tab goes, and the app carries on when it is back.
        if (!sheet) return closed(location.assign(url));
        if (!sheet.closed) sheet.location.replace(url);
        const watching = setInterval(() => {
          if (sheet.closed) closed(clearInterval(watching));
        }, WATCH_EVERY_MS);
      }),
    abandon: () => sheet?.close(),
  };
}
