import type { Direction } from "@gym/contract/door/entry/scan";

export interface Setup {
  key: string;
  direction: Direction;
}

const STORED_AS = "gym.kiosk";

/** Kept in the link's own notation, so that one function reads both. */
function parse(text: string): Setup | null {
  const fields = new URLSearchParams(text);
  const key = fields.get("key");
  const direction = fields.get("direction") === "out" ? "out" : "in";
  return key ? { key, direction } : null;
}

/** A tab's own set-up comes first, so that one computer can show an entry and an exit. */
export const loadSetup = () =>
  parse(
    sessionStorage.getItem(STORED_AS) ?? localStorage.getItem(STORED_AS) ?? "",
  );

export function saveSetup(setup: Setup): void {
  const text = new URLSearchParams({ ...setup }).toString();
  for (const storage of [sessionStorage, localStorage])
    storage.setItem(STORED_AS, text);
}

/** Takes the set-up from `#key=…&direction=…`, and takes the key out of the address, where passers-by could read it. */
export function adoptLink(): boolean {
  const setup = parse(location.hash.slice(1));
  if (!setup) return false;
  saveSetup(setup);
  history.replaceState(null, "", location.pathname);
  return true;
}
