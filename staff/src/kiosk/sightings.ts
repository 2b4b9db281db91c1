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

/** A scanner cannot say that a phone was taken away, so the next codes of whoever has just gone through are ignored while their welcome shows. */
export class HeldPhone {
  private memberId?: string;
  private until = -Infinity;

  opened(memberId: string | undefined, until: number): void {
    this.memberId = memberId;
    this.until = until;
  }

  isStillThere(memberId: string | undefined, now: number): boolean {
    if (memberId !== this.memberId || now >= this.until) return false;
    this.until = Math.max(this.until, now + GONE_AFTER);
    return true;
  }
}
