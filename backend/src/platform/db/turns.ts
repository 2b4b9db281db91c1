/** The doors and the health check go in the urgent lane, so that no queue of other work holds them up. */
export type Lane = "ordinary" | "urgent";

interface Waiter {
  resolve(): void;
  reject(error: Error): void;
}

/** Shares the connections between two queues that take turns. `spare` more are kept for the urgent one alone. */
export class Turns {
  readonly busy: Record<Lane, number> = { ordinary: 0, urgent: 0 };
  readonly waiting: Record<Lane, Waiter[]> = { ordinary: [], urgent: [] };

  constructor(
    private readonly size: number,
    private readonly spare: number,
  ) {}

  /** Returns nothing when there is no need to wait. */
  take(lane: Lane): Promise<void> | undefined {
    if (!this.hasRoom(lane))
      return new Promise((resolve, reject) =>
        this.waiting[lane].push({ resolve, reject }),
      );
    this.busy[lane]++;
    return undefined;
  }

  give(lane: Lane): void {
    this.busy[lane]--;
    if (!this.wake(lane === "urgent" ? "ordinary" : "urgent")) this.wake(lane);
  }

  failWaiting(error: Error): void {
    for (const queue of Object.values(this.waiting))
      for (const waiter of queue.splice(0)) waiter.reject(error);
  }

  private hasRoom(lane: Lane): boolean {
    const { ordinary, urgent } = this.busy;
    return (
      ordinary + urgent < this.size + this.spare &&
      (lane === "urgent" || ordinary < this.size)
    );
  }

  private wake(lane: Lane): boolean {
    const waiter = this.hasRoom(lane) && this.waiting[lane].shift();
    if (!waiter) return false;
    this.busy[lane]++;
    waiter.resolve();
    return true;
  }
}
