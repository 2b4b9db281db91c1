type Listener<Args extends unknown[], Result> = (
  ...args: Args
) => Promise<Result> | Result;

/** Lets a feature call those above it without importing them. `events.ts` lists every one. */
export class Event<Args extends unknown[], Result, Name extends string> {
  private readonly listeners: Map<Name, Listener<Args, Result>[]>;

  constructor(names: Name[]) {
    this.listeners = new Map(names.map((name) => [name, []]));
  }

  /** Those who are listed for this event and have not begun to listen. */
  get absent(): Name[] {
    return [...this.listeners.keys()].filter(
      (name) => this.listeners.get(name)!.length === 0,
    );
  }

  listen(name: Name, listener: Listener<Args, Result>): void {
    this.listeners.get(name)!.push(listener);
  }

  /** Listeners run in turn, in the listed order. A throw stops the caller. */
  async emit(...args: Args): Promise<Result[]> {
    const results: Result[] = [];
    for (const listener of [...this.listeners.values()].flat())
      results.push(await listener(...args));
    return results;
  }
}

export const event = <Args extends unknown[], Result = void>() => ({
  heardBy: <Name extends string>(...names: Name[]) =>
    new Event<Args, Result, Name>(names),
});
