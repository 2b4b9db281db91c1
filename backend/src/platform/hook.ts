/** Lets a feature call those that depend on it without importing them. Listeners run in turn, and a throw stops the caller. */
export class Hook<Args extends unknown[], Result = void> {
  private readonly listeners: ((...args: Args) => Promise<Result> | Result)[] =
    [];

  listen(listener: (...args: Args) => Promise<Result> | Result): void {
    this.listeners.push(listener);
  }

  async run(...args: Args): Promise<Result[]> {
    const results: Result[] = [];
    for (const listener of this.listeners)
      results.push(await listener(...args));
    return results;
  }
}
