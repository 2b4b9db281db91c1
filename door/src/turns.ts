/** Runs the work for each key one piece at a time, in order. */
export class Turns {
  private readonly last = new Map<string, Promise<unknown>>();

  take<Result>(key: string, work: () => Promise<Result>): Promise<Result> {
    const turn = (this.last.get(key) ?? Promise.resolve()).then(work, work);
    this.last.set(key, turn);
    const forget = () => this.last.get(key) === turn && this.last.delete(key);
    turn.then(forget, forget);
    return turn;
  }
}
