import {
  isOwnSubject,
  type OwnSubject,
  type Subject,
} from "@gym/contract/platform/changes";
import { DAY, SECOND } from "@gym/contract/platform/durations";
import type { Db } from "../db/tables";
import type { Platform } from "../platform";
import type { Keys } from "./topic";

/** Also gives the other processes time to drop what they remember, since a watcher may ask any of them. */
const GATHER_MILLISECONDS = 100;
/** When anything may have changed, watchers are told over this long, so that they do not all ask at once. */
const SPREAD_MILLISECONDS = 5 * SECOND;

interface Watcher {
  subjects: Map<string, Subject>;
  unsent: Set<Subject>;
  deliver: (changed: Subject[], now: number) => void;
  timer?: NodeJS.Timeout;
}

const ownKey = (subject: OwnSubject, memberId: string) =>
  `${subject}/${memberId}`;

/** Tells the apps that watch a subject, on any process, that it has changed. */
export class ChangeService {
  private readonly topic;
  private readonly watchers = new Map<string, Set<Watcher>>();

  constructor(private readonly platform: Platform) {
    this.topic = platform.memory.topic("live subjects", { recheckEvery: DAY });
    this.topic.onChange((keys) => this.pass(keys));
  }

  /** Anyone may watch this subject, so call it only for a change that the public can see. */
  announce(db: Db, subject: Exclude<Subject, OwnSubject>): void {
    this.topic.changed(subject, db);
  }

  tellMember(db: Db, memberId: string, subject: OwnSubject): void {
    this.topic.changed(ownKey(subject, memberId), db);
  }

  /** Without a member, own subjects are left out. Returns the way to stop. */
  watch(
    wanted: Subject[],
    memberId: string | null,
    deliver: Watcher["deliver"],
  ): () => void {
    const subjects = new Map<string, Subject>();
    for (const subject of wanted)
      if (!isOwnSubject(subject)) subjects.set(subject, subject);
      else if (memberId) subjects.set(ownKey(subject, memberId), subject);
    const watcher: Watcher = { subjects, unsent: new Set(), deliver };
    for (const key of subjects.keys())
      this.watchers.set(
        key,
        (this.watchers.get(key) ?? new Set()).add(watcher),
      );
    return () => {
      clearTimeout(watcher.timer);
      for (const key of subjects.keys()) {
        this.watchers.get(key)?.delete(watcher);
        if (this.watchers.get(key)?.size === 0) this.watchers.delete(key);
      }
    };
  }

  /** Tells this process's watchers alone, of something that every process notices for itself. */
  pass(keys: Keys): void {
    for (const key of keys ?? this.watchers.keys())
      for (const watcher of this.watchers.get(key) ?? []) {
        watcher.unsent.add(watcher.subjects.get(key)!);
        const spread = keys ? 0 : Math.random() * SPREAD_MILLISECONDS;
        watcher.timer ??= setTimeout(() => {
          watcher.timer = undefined;
          watcher.deliver([...watcher.unsent], +this.platform.clock.now());
          watcher.unsent.clear();
        }, GATHER_MILLISECONDS + spread);
      }
  }
}
