import { SECOND } from "@gym/contract/platform/durations";
import { STREAM_REPEATS_EVERY } from "@gym/contract/door/crowding/live";
import type { Occupancy } from "@gym/contract/door/crowding/occupancy";
import type { Platform } from "#platform/platform";
import type { CrowdingService } from "./crowdingService";

/** Changes this close together go out as one event. */
const GATHER_MILLISECONDS = 10;
/** Finds what no scan announces: a gate falling silent, a visit timing out, a new capacity, a sandbox clock jump. */
const LOOK_EVERY = SECOND / 2;

export interface Reading {
  locationId: string;
  occupancy: Occupancy;
}

export type Deliver = (readings: Reading[], now: number) => void;

interface Watcher {
  channels: Channel[];
  deliver: Deliver;
  repeatAt: number;
}

interface Channel extends Reading {
  watchers: Set<Watcher>;
}

const looksTheSame = (a: Occupancy, b: Occupancy) =>
  a.count === b.count && a.level === b.level && a.capacity === b.capacity;

/** Tells watchers when what the public may see of a gym changes. Each gym is read once, however many watch it. */
export class WatchService {
  private readonly channels = new Map<string, Channel>();
  private readonly watchers = new Set<Watcher>();
  private readonly touched = new Set<Channel>();
  private gatherTimer?: NodeJS.Timeout;
  private lookTimer?: NodeJS.Timeout;

  constructor(
    private readonly platform: Platform,
    private readonly crowding: CrowdingService,
  ) {
    crowding.onChange((locationId) => this.touch(locationId));
  }

  start(): Promise<void> {
    this.lookTimer = setInterval(() => this.look(), LOOK_EVERY).unref();
    return Promise.resolve();
  }

  stop(): void {
    clearInterval(this.lookTimer);
  }

  get watcherCount(): number {
    return this.watchers.size;
  }

  /** Delivers every gym at once, then each change, and every gym again each minute. Returns the way to stop. */
  watch(locationIds: string[], deliver: Deliver): () => void {
    const channels = locationIds.map((id) => this.channelOf(id));
    this.publish(channels);
    const watcher = { channels, deliver, repeatAt: 0 };
    this.watchers.add(watcher);
    for (const channel of channels) channel.watchers.add(watcher);
    this.repeat(watcher, this.now());
    return () => this.forget(watcher);
  }

  private now(): number {
    return this.platform.clock.now().getTime();
  }

  private channelOf(locationId: string): Channel {
    const channel = this.channels.get(locationId) ?? {
      locationId,
      occupancy: this.crowding.publicOccupancy(locationId),
      watchers: new Set<Watcher>(),
    };
    this.channels.set(locationId, channel);
    return channel;
  }

  private forget(watcher: Watcher): void {
    if (!this.watchers.delete(watcher)) return;
    for (const { locationId, watchers } of watcher.channels) {
      watchers.delete(watcher);
      if (watchers.size === 0) this.channels.delete(locationId);
    }
  }

  private touch(locationId: string): void {
    const channel = this.channels.get(locationId);
    if (!channel) return;
    this.touched.add(channel);
    this.gatherTimer ??= setTimeout(() => {
      this.gatherTimer = undefined;
      this.publish(this.touched);
      this.touched.clear();
    }, GATHER_MILLISECONDS);
  }

  private look(): void {
    this.publish(this.channels.values());
    const now = this.now();
    for (const watcher of this.watchers)
      if (watcher.repeatAt <= now) this.repeat(watcher, now);
  }

  private repeat(watcher: Watcher, now: number): void {
    watcher.repeatAt = now + STREAM_REPEATS_EVERY;
    watcher.deliver(watcher.channels, now);
  }

  private publish(channels: Iterable<Channel>): void {
    const news = new Map<Watcher, Reading[]>();
    for (const channel of channels) {
      const before = channel.occupancy;
      channel.occupancy = this.crowding.publicOccupancy(channel.locationId);
      if (looksTheSame(before, channel.occupancy)) continue;
      for (const watcher of channel.watchers)
        news.set(watcher, [...(news.get(watcher) ?? []), channel]);
    }
    const now = this.now();
    for (const [watcher, readings] of news) watcher.deliver(readings, now);
  }
}
