import {
  crowdingRoutes,
  MOST_WATCHED_GYMS,
  type GymOccupancy,
} from "@gym/contract/door/crowding/live";
import type { Occupancy } from "@gym/contract/door/crowding/occupancy";
import { AppState } from "react-native";
import { observable } from "@/utils/observable";
import { callRoute } from "./callRoute";
import { readCrowdingStream } from "./crowdingStream";
import { online } from "./httpClient";
import { retrier } from "./retrier";
import { noteServerTime, serverNow } from "./serverClock";

/** Scrolling changes the gyms on screen many times a second; the connection follows this often. */
const SETTLE_MS = 200;

interface Reading {
  occupancy: Occupancy;
  receivedAt: number;
}

export const readings = observable<Readonly<Record<string, Reading>>>({});
/** Whether changes are arriving as they happen, rather than by polling or not at all. */
export const streaming = observable(false);

const interests = new Set<{ ids: string[] }>();
let link: { ids: string[]; close: () => void } | null = null;
let settling: ReturnType<typeof setTimeout> | undefined;

function keep(items: GymOccupancy[]) {
  const next = { ...readings.get() };
  for (const { locationId, ...occupancy } of items)
    next[locationId] = { occupancy, receivedAt: serverNow() };
  readings.set(next);
}

/** Streams, and whenever the stream is down, polls once and tries it again a little later. */
function connect(gymIds: string[]): () => void {
  const ids = gymIds.join(",");
  const stream = retrier("visible", async ({ signal, reset, later }) => {
    await readCrowdingStream(ids, signal, ({ now, items }) => {
      reset();
      noteServerTime(now);
      keep(items);
      streaming.set(true);
    });
    if (signal.aborted) return;
    streaming.set(false);
    const polled = await callRoute(
      crowdingRoutes.occupancies,
      { query: { ids } },
      { signal },
    ).catch(() => null);
    if (signal.aborted) return;
    if (polled) keep(polled.items);
    later();
  });
  stream.now();
  return stream.stop;
}

function relink(ids: string[]) {
  link?.close();
  link = ids.length > 0 ? { ids, close: connect(ids) } : null;
  if (!link) streaming.set(false);
}

function followInterests() {
  settling = undefined;
  const newestFirst = [...interests].reverse().flatMap(({ ids }) => ids);
  const wanted = [...new Set(newestFirst)].slice(0, MOST_WATCHED_GYMS);
  const covered = wanted.every((id) => link?.ids.includes(id));
  if (wanted.length === 0 || !covered) relink(wanted);
}

function interestsChanged() {
  // The first connection does not wait, nor does closing it in the background, where timers stop.
  if (!link || AppState.currentState === "background") followInterests();
  else settling ??= setTimeout(followInterests, SETTLE_MS);
}

// A stream can look open long after the connection under it has changed.
online.subscribe(() => {
  if (link) relink(link.ids);
});

/** Keeps `readings` current for these gyms, over the app's one connection. Returns the way to stop. */
export function watchCrowding(ids: string[]): () => void {
  const interest = { ids };
  interests.add(interest);
  interestsChanged();
  return () => {
    interests.delete(interest);
    interestsChanged();
  };
}
