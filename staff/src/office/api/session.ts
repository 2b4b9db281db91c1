import type { TokenPair } from "@gym/contract/members/accounts/auth";

const KEY = "staff.session";
const CHANGE = "storage";

/** The tokens, read from storage each time so that every tab uses the latest pair. */
export const session = {
  get: () =>
    JSON.parse(localStorage.getItem(KEY) ?? "null") as TokenPair | null,
  set(tokens: TokenPair | null) {
    if (tokens) localStorage.setItem(KEY, JSON.stringify(tokens));
    else localStorage.removeItem(KEY);
    // The browser tells only the other tabs.
    dispatchEvent(new Event(CHANGE));
  },
  subscribe(listener: () => void) {
    addEventListener(CHANGE, listener);
    return () => removeEventListener(CHANGE, listener);
  },
};
