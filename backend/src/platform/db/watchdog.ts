import { SECOND } from "@gym/contract/platform/durations";
import { Socket } from "node:net";
import pg from "pg";
import type { Logger } from "pino";
import { DatabaseSilent, isSqlError } from "./failures";

const TICK = SECOND / 2;
// Ticks rather than time, so that a stall of this process is not blamed on the database.
const MOST_SILENT_TICKS = 7;

/**
 * Notices a database that hangs, which unlike one that refuses would keep callers waiting for many minutes.
 * It asks on a connection of its own, so a slow query or a long queue is never taken for silence.
 */
export class Watchdog {
  isSilent = false;
  /** Settings for any connection that should be cut when the database falls silent. */
  readonly connection: pg.ClientConfig;
  private readonly sockets = new Set<Socket>();
  private readonly probe: pg.Pool;
  private asking?: Promise<unknown>;
  private silentTicks = 0;
  private timer?: NodeJS.Timeout;

  constructor(
    url: string,
    private readonly log: Logger,
  ) {
    this.connection = {
      connectionString: url,
      connectionTimeoutMillis: 10 * SECOND,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10 * SECOND,
      stream: () => this.openSocket(),
    };
    this.probe = new pg.Pool(this.connection).on("error", () => undefined);
  }

  start(): void {
    this.timer = setInterval(() => this.tick(), TICK).unref();
  }

  stop(): void {
    clearInterval(this.timer);
    void this.probe.end();
  }

  /** Rejects unless the database answers. Callers share the question under way, so one connection serves them all. */
  async check(): Promise<void> {
    if (this.isSilent) throw new DatabaseSilent();
    await this.ask();
  }

  private ask(): Promise<unknown> {
    return (this.asking ??= this.probe
      .query("select 1")
      .finally(() => (this.asking = undefined)));
  }

  private tick(): void {
    if (++this.silentTicks > MOST_SILENT_TICKS) return this.cutEverything();
    this.ask().then(
      () => this.heard(),
      // A refusal, such as for too many connections, is an answer too.
      (error) => isSqlError(error) && this.heard(),
    );
  }

  private heard(): void {
    this.silentTicks = 0;
    if (this.isSilent) this.log.warn("The database answers again");
    this.isSilent = false;
  }

  private openSocket(): Socket {
    const socket = new Socket();
    this.sockets.add(socket);
    return socket.once("close", () => this.sockets.delete(socket));
  }

  private cutEverything(): void {
    if (!this.isSilent) this.log.error("The database does not answer");
    this.isSilent = true;
    this.silentTicks = 0;
    for (const socket of this.sockets) socket.destroy(new DatabaseSilent());
  }
}
