import { LRUCache } from "lru-cache";
import type { Db } from "../db/tables";
import { afterCommit } from "../db/transaction";

/** The keys that changed. Undefined means that any of them may have. */
export type Keys = string[] | undefined;

export interface TopicOptions {
  /** Reads what is held whole: at start, and after another process's change. The writer updates its own copy. */
  load?: (keys: Keys) => Promise<void> | void;
  /** How often to distrust all of it, in case of an edit by hand or a commit whose answer was lost. */
  recheckEvery: number;
}

/** One kind of thing that every process keeps in memory. Make one with `platform.memory.topic`. */
export class Topic {
  private readonly listeners: ((keys: Keys) => void)[] = [];

  constructor(
    readonly options: TopicOptions,
    private readonly tellOthers: (key?: string) => void,
  ) {}

  /** Call with each write. Given a transaction, it waits for the commit. With no key, everything changed. */
  changed(key?: string, db?: Db): void {
    if (db) return afterCommit(db, () => this.changed(key));
    this.tellOthers(key);
    const keys = key === undefined ? undefined : [key];
    for (const listener of this.listeners) listener(keys);
  }

  /** Hears of a change by any process, once memory shows it. */
  onChange(listener: (keys: Keys) => void): void {
    this.listeners.push(listener);
  }

  /** Values read when first asked for, and kept until their key changes or `version` differs. A failure is not kept. */
  cache<Value>(max: number) {
    const known = new LRUCache<string, [unknown, Promise<Value>]>({ max });
    this.onChange((keys) =>
      keys ? keys.forEach((key) => known.delete(key)) : known.clear(),
    );
    return (key: string, read: () => Promise<Value>, version?: unknown) => {
      const entry = known.get(key);
      if (entry && entry[0] === version) return entry[1];
      const value = read();
      known.set(key, [version, value]);
      value.catch(() => known.delete(key));
      return value;
    };
  }

  async refresh(keys?: Keys): Promise<void> {
    await this.options.load?.(keys);
    for (const listener of this.listeners) listener(keys);
  }
}
