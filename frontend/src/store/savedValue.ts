import AsyncStorage from "@react-native-async-storage/async-storage";
import { reportError } from "@/device/crashReports";
import { watchOtherTabs } from "@/device/otherTabs";
import { valuesLoaded, valuesRemoved, valueSet } from "./savedSlice";
import { store, useAppSelector, type RootState } from "./store";

const PREFIX = "saved/";

interface SavedValueOptions<Value> {
  key: string;
  /** Raise it when the shape changes: what an older version saved is then ignored. */
  version: number;
  initial: Value;
  /**
   * `device`: one for the phone. `session`: one for each member, wiped at sign-out.
   * `member`: one for each member, kept for their next sign-in.
   */
  scope: "device" | "session" | "member";
}

/** Store state that survives a restart. It is read at launch, so it is there from the first render. */
export function savedValue<Value>({
  key,
  version,
  initial,
  scope,
}: SavedValueOptions<Value>) {
  const storageKey = (state: RootState, memberId?: string) => {
    const owner =
      scope === "device"
        ? "all"
        : (memberId ?? state.session.memberId ?? "guest");
    return `${PREFIX}${scope}/${owner}/${key}/v${version}`;
  };
  const select = (state: RootState, memberId?: string) => {
    const value = state.saved[storageKey(state, memberId)];
    return value === undefined ? initial : (value as Value);
  };
  const get = (memberId?: string) => select(store.getState(), memberId);

  /** Shows at once. Resolves to whether it also reached the disk. */
  function set(value: Value, memberId?: string): Promise<boolean> {
    const fullKey = storageKey(store.getState(), memberId);
    store.dispatch(valueSet({ key: fullKey, value }));
    return succeeded(AsyncStorage.setItem(fullKey, JSON.stringify(value)));
  }

  return {
    get,
    set,
    update: (change: (value: Value) => Value, memberId?: string) =>
      set(change(get(memberId)), memberId),
    clear: (memberId?: string) =>
      remove([storageKey(store.getState(), memberId)]),
    useValue: () => useAppSelector((state) => select(state)),
  };
}

const succeeded = (write: Promise<void>) =>
  write.then(
    () => true,
    (error: unknown) => {
      reportError(error);
      return false;
    },
  );

async function remove(keys: string[]) {
  if (keys.length === 0) return true;
  store.dispatch(valuesRemoved(keys));
  return succeeded(AsyncStorage.multiRemove(keys));
}

const removeUnder = (folder: string) =>
  remove(
    Object.keys(store.getState().saved).filter((key) =>
      key.startsWith(PREFIX + folder),
    ),
  );

export const wipeSessionValues = () => removeUnder("session/");

/** For a deleted account: what sign-out would have kept for their return. */
export const wipeMemberValues = (memberId: string) =>
  removeUnder(`member/${memberId}/`);

function parsed([key, text]: readonly [string, string | null]): [
  string,
  unknown,
][] {
  try {
    return text === null ? [] : [[key, JSON.parse(text)]];
  } catch (error) {
    reportError(error);
    return [];
  }
}

export async function loadSavedValues() {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) =>
    key.startsWith(PREFIX),
  );
  const entries = await AsyncStorage.multiGet(keys);
  store.dispatch(valuesLoaded(Object.fromEntries(entries.flatMap(parsed))));
}

/** Without this, a second browser tab would write its own copy of the log queue over the first's. */
export const followOtherTabs = () =>
  watchOtherTabs((key, text) => {
    if (!key.startsWith(PREFIX)) return;
    const [entry] = parsed([key, text]);
    store.dispatch(
      entry ? valueSet({ key, value: entry[1] }) : valuesRemoved([key]),
    );
  });
