import { useSyncExternalStore } from "react";

/** A value that both plain modules and components can follow. */
export function observable<Value>(initial: Value) {
  let value = initial;
  const listeners = new Set<(value: Value) => void>();

  const get = () => value;
  const subscribe = (listener: (value: Value) => void) => {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  };

  return {
    get,
    subscribe,
    set(next: Value) {
      if (Object.is(next, value)) return;
      value = next;
      listeners.forEach((listener) => listener(next));
    },
    useValue: () => useSyncExternalStore(subscribe, get),
  };
}
