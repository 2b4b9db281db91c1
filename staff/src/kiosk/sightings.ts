import { SECOND } from "@gym/contract/platform/durations";

/** The view must be clear for this long before what was in it counts as gone. */
const GONE_AFTER = 1.5 * SECOND;

/**
 * A camera reads a code on every frame; this lets each showing through once.
 * A phone shows a new code as soon as one is used, so after an opening nothing passes until the phone is taken away.
 */
export class Sightings {
  private lastCode: string | null = null;
  private lastSeenAt = -Infinity;
  private opened = false;

  isNew(code: string, now: number): boolean {
    const stillThere = now - this.lastSeenAt < GONE_AFTER;
    const repeat = stillThere && (this.opened || code === this.lastCode);
    this.lastCode = code;
    this.lastSeenAt = now;
    return !repeat;
  }

  /** No frames are read while the server is asked, so that time does not count as a clear view. */
  answered(opened: boolean, now: number): void {
    this.opened = opened;
    this.lastSeenAt = now;
  }
}
