import { MINUTE, SECOND } from "@gym/contract/platform/durations";
import { randomUUID } from "node:crypto";
import pg from "pg";
import type { Logger } from "pino";
import { Topic, type Keys, type TopicOptions } from "./topic";

const CHANNEL = "gym_changes";
const BATCH_MILLISECONDS = 15;
// NOTIFY carries under 8,000 bytes; keys are at most 70 characters.
const MOST_KEYS = 100;
// Ticks rather than time, so that a stall of this process is not blamed on another.
const MOST_SILENT_TICKS = 3;
const USUAL = { recheckEvery: 5 * MINUTE };
const [ALL, ALIVE, LEAVING] = ["*", "alive", "leaving"];

type Message = [sender: string, topic: string, keys: string[]];

/**
 * Keeps this process's topics in step with the other processes'. A change is sent after its commit, since NOTIFY
 * inside a write halves its rate, so a process that dies can take news with it. Each therefore says every second
 * that it is alive, and when one falls silent the rest read everything again, once.
 */
export class Memory {
  private readonly id = randomUUID();
  private readonly topics = new Map<string, Topic>();
  private readonly doubted = new Set<Topic>();
  private readonly unsent = new Map<string, Set<string>>();
  private readonly lastHeard = new Map<string, number>();
  private ticks = 0;
  private link?: pg.Client;
  private healing?: Promise<void>;
  private ticker?: NodeJS.Timeout;
  private batch?: NodeJS.Timeout;

  /** The embedded database gives no connection, as it has no other processes. */
  constructor(
    private readonly connection: pg.ClientConfig | undefined,
    private readonly log: Logger,
  ) {}

  /** Call before the server starts. Topics are loaded in the order they were made. */
  topic(name: string, given?: Partial<TopicOptions>): Topic {
    if (this.topics.has(name)) throw new Error(`Two topics are named ${name}`);
    const topic = new Topic({ ...USUAL, ...given }, (id) =>
      this.send(name, id),
    );
    this.topics.set(name, topic);
    return topic;
  }

  /** Listens first and loads second, so that no change falls between the two. */
  async start(): Promise<void> {
    if (this.connection) await this.listen();
    for (const topic of this.topics.values()) await topic.refresh();
    this.ticker = setInterval(() => this.tick(), SECOND).unref();
  }

  async stop(): Promise<void> {
    clearInterval(this.ticker);
    await this.healing;
    this.send(LEAVING);
    await this.flush();
    await this.link?.end();
  }

  tick(): void {
    this.ticks++;
    this.send(ALIVE);
    for (const [peer, heardAt] of this.lastHeard) {
      if (this.ticks - heardAt <= MOST_SILENT_TICKS) continue;
      this.lastHeard.delete(peer);
      this.doubtAll();
    }
    for (const topic of this.topics.values())
      if ((this.ticks * SECOND) % topic.options.recheckEvery < SECOND)
        this.doubted.add(topic);
    this.healing ??= this.heal()
      .catch(this.warn)
      .finally(() => (this.healing = undefined));
  }

  private async heal(): Promise<void> {
    if (this.connection && !this.link) {
      await this.listen();
      // Messages were lost both ways.
      this.send(ALL);
      this.doubtAll();
    }
    for (const topic of this.topics.values())
      if (this.doubted.delete(topic)) await this.refresh(topic);
  }

  private async listen(): Promise<void> {
    const link = new pg.Client(this.connection).on("error", this.warn);
    link.on("notification", (note) => void this.receive(note).catch(this.warn));
    try {
      await link.connect();
      await link.query(
        `listen ${CHANNEL}; set application_name = '${CHANNEL} ${this.id}'`,
      );
      // Another process may die before this one has heard from it.
      const { rows } = await link.query<{ id: string }>(
        `select split_part(application_name, ' ', 2) as id from pg_stat_activity
         where datname = current_database() and application_name like '${CHANNEL} %' and pid <> pg_backend_pid()`,
      );
      for (const { id } of rows) this.lastHeard.set(id, this.ticks);
    } catch (error) {
      void link.end();
      throw error;
    }
    this.link = link.once("end", () => (this.link = undefined));
    this.send(ALIVE);
    await this.flush();
  }

  private async receive({ payload = "" }: pg.Notification): Promise<void> {
    const [sender, name, keys] = JSON.parse(payload) as Message;
    if (sender === this.id) return;
    if (name === ALIVE) this.lastHeard.set(sender, this.ticks);
    if (name === LEAVING) this.lastHeard.delete(sender);
    if (name === ALL) this.doubtAll();
    const topic = this.topics.get(name);
    if (topic) await this.refresh(topic, keys.includes(ALL) ? undefined : keys);
  }

  private refresh(topic: Topic, keys?: Keys): Promise<void> {
    return topic.refresh(keys).catch((error: unknown) => {
      this.doubted.add(topic);
      this.warn(error);
    });
  }

  private doubtAll(): void {
    for (const topic of this.topics.values()) this.doubted.add(topic);
  }

  private send(name: string, key = ALL): void {
    if (!this.link) return;
    const keys = this.unsent.get(name) ?? new Set<string>();
    this.unsent.set(name, keys.add(key));
    this.batch ??= setTimeout(() => void this.flush(), BATCH_MILLISECONDS);
  }

  /** A failure ends the link, after which every process reads everything again. */
  private async flush(): Promise<void> {
    clearTimeout(this.batch);
    this.batch = undefined;
    const { link, id } = this;
    const payloads: string[] = [];
    for (const [name, [...keys]] of this.unsent)
      while (keys.length > 0)
        payloads.push(JSON.stringify([id, name, keys.splice(0, MOST_KEYS)]));
    this.unsent.clear();
    await link
      ?.query("select pg_notify($1, unnest($2::text[]))", [CHANNEL, payloads])
      .catch(() => link.end());
  }

  private readonly warn = (err: unknown) =>
    this.log.warn({ err }, "Memory may be out of date, and will be read again");
}
