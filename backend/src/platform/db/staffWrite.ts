import { AsyncLocalStorage } from "node:async_hooks";

const storage = new AsyncLocalStorage<{ entry?: string }>();
let running = 0;

/** The audit entry of the staff request that is being served, as JSON. Its connections hand it to the audit trigger. */
export const staffWrite = (): string | undefined => storage.getStore()?.entry;

export async function asStaffWrite<Result>(
  entry: object,
  work: () => Result,
): Promise<Awaited<Result>> {
  const store: { entry?: string } = { entry: JSON.stringify(entry) };
  running++;
  try {
    return await storage.run(store, work);
  } finally {
    // A timer that the request started keeps its store, and must not write in its name.
    store.entry = undefined;
    // While it is enabled, every promise in the process costs more.
    if (--running === 0) storage.disable();
  }
}
