import { toByteArray } from "base64-js";
import { del, get, set } from "idb-keyval";
import type { photoFiles as onPhone } from "./files";

// In IndexedDB, so that photos cannot fill the small store that holds the queue of logs.
export const photoFiles: typeof onPhone = {
  keep: (name, { base64 }) => set(name, base64),
  async uriOf(name) {
    const base64 = await get<string>(name);
    return base64 ? `data:image/jpeg;base64,${base64}` : null;
  },
  async partOf(name) {
    const base64 = await get<string>(name);
    if (!base64) return null;
    const bytes = new Uint8Array(toByteArray(base64));
    return new Blob([bytes], { type: "image/jpeg" });
  },
  remove: del,
};
