import AsyncStorage from "@react-native-async-storage/async-storage";
import { QueryStatus } from "@reduxjs/toolkit/query";
import { cacheRestored, unsavedEndpoints, type CacheState } from "@/api/api";
import { reportError } from "@/device/crashReports";
import app from "../../package.json";
import { store } from "./store";

const STORAGE_KEY = "cache";
const SAVE_DELAY_MS = 500;
// Android cannot read back a value over 2 MB, and Japanese takes three bytes a character.
const MOST_CHARACTERS = 500_000;

/** A cache is for one member, and for the release whose shapes it holds. */
interface SavedCache {
  memberId: string | null;
  release: string;
  cache: CacheState;
}

const currentMember = () => store.getState().session.memberId;

/** The newest answers that fit, each as if it had just succeeded. */
function worthSaving({ queries, provided }: CacheState) {
  const newestFirst = Object.entries(queries).sort(
    ([, a], [, b]) =>
      (b?.fulfilledTimeStamp ?? 0) - (a?.fulfilledTimeStamp ?? 0),
  );
  const kept: Record<string, unknown> = {};
  let room = MOST_CHARACTERS;
  for (const [key, entry] of newestFirst) {
    if (
      entry?.data === undefined ||
      unsavedEndpoints.has(entry.endpointName ?? "")
    )
      continue;
    const { length } = JSON.stringify(entry);
    if (length > room) continue;
    room -= length;
    kept[key] = { ...entry, status: QueryStatus.fulfilled, error: undefined };
  }
  const keys = Object.entries(provided.keys).filter(([key]) => key in kept);
  return {
    queries: kept,
    mutations: {},
    provided: { tags: {}, keys: Object.fromEntries(keys) },
  };
}

export function saveCache() {
  const saved = {
    memberId: currentMember(),
    release: app.version,
    cache: worthSaving(store.getState().api),
  };
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(saved)).catch(
    reportError,
  );
}

export async function restoreCache() {
  try {
    const saved = JSON.parse(
      (await AsyncStorage.getItem(STORAGE_KEY)) ?? "null",
    ) as SavedCache | null;
    if (saved?.release === app.version && saved.memberId === currentMember())
      store.dispatch(cacheRestored(saved.cache));
  } catch (error) {
    reportError(error);
  }
}

export function keepCacheSaved(): () => void {
  let seen = store.getState().api.queries;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = store.subscribe(() => {
    const { queries } = store.getState().api;
    if (queries === seen) return;
    seen = queries;
    timer ??= setTimeout(() => {
      timer = undefined;
      void saveCache();
    }, SAVE_DELAY_MS);
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
