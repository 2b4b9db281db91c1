// Runs in members' browsers. It keeps one release's files, so that the web app opens with no connection.
import { createHandlerBoundToURL, precacheAndRoute } from "workbox-precaching";
import { NavigationRoute, registerRoute } from "workbox-routing";

declare const RELEASE_FILES: { url: string; revision: string }[];
declare function skipWaiting(): Promise<void>;

precacheAndRoute(RELEASE_FILES);
registerRoute(new NavigationRoute(createHandlerBoundToURL("index.html")));

// A new release waits until a page says that nothing would be lost.
addEventListener("message", () => void skipWaiting());
