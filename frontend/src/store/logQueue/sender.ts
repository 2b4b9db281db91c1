import type { Failure } from "@/api/failure";
// A relative path, since the server's tests run this file without the alias.
import { isOutage, isRefusal } from "../../api/retryPolicy";
import {
  isSameLog,
  isWaiting,
  withPatched,
  without,
  type LogChange,
} from "./changes";

const MOST_FAULTS = 5;

/** What the sender needs of the phone and the server. */
export interface SenderPorts {
  read(): LogChange[];
  write(changes: LogChange[]): void;
  /** Resolves once every write so far has been tried on the disk. */
  saved(): Promise<unknown>;
  /** A step before sending. It gives fields to keep in the log, if any. */
  prepare(change: LogChange): Promise<object | undefined>;
  send(change: LogChange): Promise<unknown>;
  delivered(change: LogChange): void;
  /** Whether the first in line has failed, and needs another `flush` later. */
  stalled(isStalled: boolean): void;
  toFailure(error: unknown): Failure;
}

/** Sends one member's queue in order, one change at a time. */
export class LogSender {
  private running?: Promise<void>;
  private stopped = false;

  constructor(private readonly ports: SenderPorts) {}

  /** Resolves when nothing more can be sent for the moment. */
  flush(): Promise<void> {
    return (this.running ??= this.drain());
  }

  stop(): void {
    this.stopped = true;
  }

  private async drain(): Promise<void> {
    let isStalled = false;
    while (!isStalled) {
      const change = await this.nextSaved();
      if (this.stopped) return;
      if (!change) break;
      isStalled = !(await this.settle(change));
    }
    this.running = undefined;
    if (this.stopped) return;
    this.ports.stalled(isStalled);
    if (!isStalled && this.ports.read().some(isWaiting)) await this.flush();
  }

  private async nextSaved(): Promise<LogChange | undefined> {
    const next = this.ports.read().find(isWaiting);
    await this.ports.saved();
    return next;
  }

  /** True when the change is out of the way: delivered or set aside. */
  private async settle(change: LogChange): Promise<boolean> {
    try {
      await this.deliver(change);
      return true;
    } catch (error) {
      return this.noteFailure(change, this.ports.toFailure(error));
    }
  }

  private async deliver(queued: LogChange): Promise<void> {
    const change =
      queued.action === "delete" ? queued : await this.prepared(queued);
    await this.ports.send(change).catch(async (error: unknown) => {
      const isMissing = this.ports.toFailure(error).code === "not_found";
      if (!isMissing || change.action === "create") throw error;
      // Its creation was refused. One that was deleted gets another code, and is set aside with that reason.
      if (change.action === "correct")
        await this.ports.send({ ...change, action: "create" });
    });
    this.ports.write(without(this.ports.read(), change.key));
    this.ports.delivered(change);
  }

  /** What the step gave is saved in every change to that log, so that it never runs twice. */
  private async prepared(change: LogChange): Promise<LogChange> {
    const fields = await this.ports.prepare(change);
    if (!fields) return change;
    const withFields = (other: LogChange) =>
      isSameLog(other, change)
        ? { ...other, log: { ...other.log, ...fields } }
        : other;
    this.ports.write(this.ports.read().map(withFields));
    await this.ports.saved();
    return withFields(change);
  }

  private noteFailure(change: LogChange, failure: Failure): boolean {
    if (isOutage(failure)) return false;
    const { message, fields = {} } = failure;
    const faults = change.faults + 1;
    const givesUp = isRefusal(failure) || faults >= MOST_FAULTS;
    const patch = givesUp
      ? { setAside: Object.values(fields)[0] ?? message }
      : { faults };
    this.ports.write(withPatched(this.ports.read(), change.key, patch));
    return givesUp;
  }
}
