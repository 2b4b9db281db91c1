import {
  crowdingRoutes,
  MOST_WATCHED_GYMS,
  type GymOccupancy,
} from "@gym/contract/door/crowding/live";
import type { Occupancy } from "@gym/contract/door/crowding/occupancy";
import {
  MOST_WATCHED_SUBJECTS,
  type Subject,
} from "@gym/contract/platform/changes";
import { AppState } from "react-native";
import { observable } from "@/utils/observable";
import { callRoute } from "./callRoute";
import { credentials } from "./credentials";
import { readEventStream } from "./eventStream";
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

interface Wanted {
  ids: string[];
  subjects: Subject[];
}

const interests = new Set<Wanted & { onChange?: () => void }>();
/** Changes that came while the connection still carried their subject, but its screen was out of view. */
const unheard = new Set<Subject>();
let link: (Wanted & { memberId?: string; close: () => void }) | null = null;
let settling: ReturnType<typeof setTimeout> | undefined;

function keep(items: GymOccupancy[]) {
  if (items.length === 0) return;
  const next = { ...readings.get() };
  for (const { locationId, ...occupancy } of items)
    next[locationId] = { occupancy, receivedAt: serverNow() };
  readings.set(next);
}

function passOn(changed: Subject[]) {
  for (const subject of changed) unheard.add(subject);
  for (const { subjects, onChange } of interests) {
    if (!subjects.some((subject) => changed.includes(subject))) continue;
    for (const subject of subjects) unheard.delete(subject);
    onChange?.();
  }
}

/** Streams, and whenever the stream is down, polls once and tries it again a little later. */
function connect({ ids: gymIds, subjects }: Wanted): () => void {
  const ids = gymIds.join(",");
  const query = [
    ids && `ids=${ids}`,
    subjects.length > 0 && `watch=${subjects.join(",")}`,
  ]
    .filter(Boolean)
    .join("&");
  const stream = retrier("visible", async ({ signal, reset, later }) => {
    // Whatever changed before the stream opened was not announced.
    let missed = subjects;
    await readEventStream(query, signal, ({ now, items, changed = [] }) => {
      reset();
      noteServerTime(now);
      keep(items);
      streaming.set(true);
      passOn([...missed, ...changed]);
      missed = [];
    });
    if (signal.aborted) return;
    streaming.set(false);
    passOn(subjects);
    const polled =
      ids &&
      (await callRoute(
        crowdingRoutes.occupancies,
        { query: { ids } },
        { signal },
      ).catch(() => null));
    if (signal.aborted) return;
    if (polled) keep(polled.items);
    later();
  });
  stream.now();
  return stream.stop;
}

const isNothing = ({ ids, subjects }: Wanted) =>
  ids.length + subjects.length === 0;

function relink({ ids, subjects }: Wanted) {
  link?.close();
  unheard.clear();
  const wanted = { ids, subjects, memberId: credentials.get()?.memberId };
  link = isNothing(wanted) ? null : { ...wanted, close: connect(wanted) };
  if (!link) streaming.set(false);
}

function followInterests() {
  settling = undefined;
  const newestFirst = [...interests].reverse();
  const wanted = {
    ids: [...new Set(newestFirst.flatMap(({ ids }) => ids))].slice(
      0,
      MOST_WATCHED_GYMS,
    ),
    subjects: [
      ...new Set(newestFirst.flatMap(({ subjects }) => subjects)),
    ].slice(0, MOST_WATCHED_SUBJECTS),
  };
  const covered =
    wanted.ids.every((id) => link?.ids.includes(id)) &&
    wanted.subjects.every((subject) => link?.subjects.includes(subject));
  if (isNothing(wanted) || !covered) relink(wanted);
}

function interestsChanged() {
  // The first connection does not wait, nor does closing it in the background, where timers stop.
  if (!link || AppState.currentState === "background") followInterests();
  else settling ??= setTimeout(followInterests, SETTLE_MS);
}

// A stream can look open long after the connection under it has changed.
online.subscribe(() => {
  if (link) relink(link);
});
credentials.subscribe((member) => {
  if (link && link.memberId !== member?.memberId) relink(link);
});

function follow(interest: Wanted & { onChange?: () => void }): () => void {
  interests.add(interest);
  passOn(interest.subjects.filter((subject) => unheard.has(subject)));
  interestsChanged();
  return () => {
    interests.delete(interest);
    interestsChanged();
  };
}

/** Keeps `readings` current for these gyms, over the app's one connection. Returns the way to stop. */
export const watchCrowding = (ids: string[]) => follow({ ids, subjects: [] });

/** Calls `onChange` whenever one of the subjects may have changed, over the same connection. Returns the way to stop. */
export const watchSubjects = (subjects: Subject[], onChange: () => void) =>
  follow({ ids: [], subjects, onChange });
