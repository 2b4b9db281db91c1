import { SECOND } from "@gym/contract/platform/durations";
import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import pg from "pg";
import type { Logger } from "pino";

const CHANNEL = "gym_changes";
const BATCH_MILLISECONDS = 15;
// NOTIFY carries under 8,000 bytes; keys are at most 70 characters.
const KEYS_PER_MESSAGE = 100;

type Message = [sender: string, topic: string, keys: string[]];
const EVERYTHING = "*";

export interface Subscriber {
  /** Another process changed these keys. */
  changed(keys: string[]): Promise<void> | void;
  /** Changes may have been missed. */
  reload(): Promise<void> | void;
}

/** Tells the other processes which keys to read again. With the embedded database there are none. */
export class Bus {
  private readonly sender = randomUUID();
  private readonly subscribers = new Map<string, Subscriber>();
  private readonly unsent = new Map<string, Set<string>>();
  private client: pg.Client | null = null;
  private timer: NodeJS.Timeout | null = null;
  private stopped = false;

  constructor(
    private readonly connection: pg.ClientConfig | undefined,
    private readonly log: Logger,
  ) {}

  subscribe(topic: string, subscriber: Subscriber): void {
    this.subscribers.set(topic, subscriber);
  }

  /** Call once the change has committed. This process's own subscriber is not told. */
  publish(topic: string, key: string): void {
    if (!this.connection) return;
    this.unsent.set(
      topic,
      (this.unsent.get(topic) ?? new Set<string>()).add(key),
    );
    this.timer ??= setTimeout(() => void this.flush(), BATCH_MILLISECONDS);
  }

  /** Listens first and loads second, so that no change falls between the two. */
  async start(): Promise<void> {
    if (this.connection) await this.listen();
    await this.reloadAll();
  }

  async stop(): Promise<void> {
    this.stopped = true;
    await this.flush();
    await this.client?.end();
  }

  private async listen(): Promise<void> {
    const client = new pg.Client(this.connection);
    client.on("error", (error) =>
      this.log.warn(
        { reason: error.message },
        "The link to other processes was lost",
      ),
    );
    client.on(
      "notification",
      ({ payload }) => void this.receive(payload ?? ""),
    );
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    client.once("end", () => void this.reconnect());
    this.client = client;
  }

  private async reconnect(): Promise<void> {
    this.client = null;
    while (!this.stopped && !this.client) {
      await sleep(SECOND / 4);
      await this.listen().catch(() => undefined);
    }
    if (this.stopped) return this.stop();
    // What this process published around the break may have been lost too.
    this.publish(EVERYTHING, EVERYTHING);
    await this.recovering(() => this.reloadAll());
  }

  private async reloadAll(): Promise<void> {
    for (const subscriber of this.subscribers.values())
      await subscriber.reload();
  }

  private receive(payload: string): Promise<void> {
    return this.recovering(async () => {
      const [sender, topic, keys] = JSON.parse(payload) as Message;
      if (sender === this.sender) return;
      await (topic === EVERYTHING
        ? this.reloadAll()
        : this.subscribers.get(topic)?.changed(keys));
    });
  }

  private flush(): Promise<void> {
    if (this.timer) clearTimeout(this.timer);
    this.timer = null;
    const payloads: string[] = [];
    for (const [topic, keySet] of this.unsent) {
      const keys = [...keySet];
      while (keys.length > 0)
        payloads.push(
          JSON.stringify([
            this.sender,
            topic,
            keys.splice(0, KEYS_PER_MESSAGE),
          ] satisfies Message),
        );
    }
    this.unsent.clear();
    return this.recovering(async () => {
      if (payloads.length > 0)
        await this.client?.query("select pg_notify($1, unnest($2::text[]))", [
          CHANNEL,
          payloads,
        ]);
    });
  }

  /** After any failure, memory may be wrong; ending the link makes every process reload. */
  private async recovering(work: () => Promise<void>): Promise<void> {
    try {
      await work();
    } catch (error) {
      if (this.stopped) return;
      this.log.warn({ err: error }, "A change could not be shared; reloading");
      await this.client?.end();
    }
  }
}
