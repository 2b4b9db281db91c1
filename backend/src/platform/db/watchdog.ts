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
  private probe?: pg.Client;
  private isAsking = false;
  private silentTicks = 0;
  private timer?: NodeJS.Timeout;

  constructor(
    url: string,
    private readonly log: Logger,
    private readonly onSilence: (error: Error) => void,
  ) {
    this.connection = {
      connectionString: url,
      connectionTimeoutMillis: 10 * SECOND,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10 * SECOND,
      stream: () => this.openSocket(),
    };
  }

  start(): void {
    this.timer = setInterval(() => this.tick(), TICK).unref();
  }

  stop(): void {
    clearInterval(this.timer);
    this.dropProbe();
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

  private tick(): void {
    if (++this.silentTicks > MOST_SILENT_TICKS) this.cutEverything();
    else if (!this.isAsking) void this.ask();
  }

  private async ask(): Promise<void> {
    this.isAsking = true;
    try {
      if (!this.probe) {
        this.probe = new pg.Client(this.connection);
        await this.probe.on("error", () => undefined).connect();
      }
      await this.probe.query("select 1");
      this.heard();
    } catch (error) {
      // A refusal, such as for too many connections, is an answer too.
      if (isSqlError(error)) this.heard();
      this.dropProbe();
    }
    this.isAsking = false;
  }

  private dropProbe(): void {
    void this.probe?.end();
    this.probe = undefined;
  }

  private cutEverything(): void {
    if (!this.isSilent) this.log.error("The database does not answer");
    this.isSilent = true;
    this.silentTicks = 0;
    const error = new DatabaseSilent();
    this.onSilence(error);
    for (const socket of this.sockets) socket.destroy(error);
  }
}
