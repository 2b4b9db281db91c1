import { SECOND } from "@gym/contract/platform/durations";
import type { Language } from "@gym/contract/platform/language";
import { parseCode } from "@gym/contract/door/entry/code";
import { LONGEST_SCANNED_TEXT } from "@gym/contract/door/entry/scan";
import { useEffect, useRef, useState } from "react";
import { newScanId, sendScan, type ScanRoute } from "./gateClient";
import type { Setup } from "./setup";
import { HeldPhone } from "./sightings";
import { play } from "./sound";
import { stateAfter, type LinkState } from "./useLink";

const SHOWN_FOR = 3 * SECOND;

export type Outcome =
  | { kind: "checking" | "unanswered" | "keyRefused" }
  | { kind: "open" | "refused"; message: string };

/** Sends what the readers read, one scan at a time, and holds each verdict on screen for a moment. */
export function useScans(
  { key, direction }: Setup,
  language: Language,
  route: ScanRoute,
  onLink: (state: LinkState) => void,
) {
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const lastScan = useRef<Promise<unknown>>(Promise.resolve());
  const [heldPhone] = useState(() => new HeldPhone());
  // The server may have spent this code. Shown again, it keeps its id and gets the answer that was lost.
  const unanswered = useRef<{ token: string; scanId: string } | null>(null);

  async function judge(token: string): Promise<Outcome> {
    if (unanswered.current?.token !== token)
      unanswered.current = { token, scanId: newScanId() };
    try {
      const { open, message } = await sendScan(
        route,
        { key, language },
        { ...unanswered.current, direction },
      );
      unanswered.current = null;
      onLink("up");
      return { kind: open ? "open" : "refused", message };
    } catch (error) {
      const state = stateAfter(error);
      onLink(state);
      return { kind: state === "refused" ? "keyRefused" : "unanswered" };
    }
  }

  /** Resolves to whether the door opened. What is entered by hand is always meant, and so is always sent. */
  function scan(text: string, by: "reader" | "hand"): Promise<boolean> {
    const token = text.trim().slice(0, LONGEST_SCANNED_TEXT);
    if (!token) return Promise.resolve(false);
    const opened = lastScan.current.then(async () => {
      const memberId = parseCode(token)?.memberId;
      if (
        by === "reader" &&
        heldPhone.isStillThere(memberId, performance.now())
      )
        return true;
      setOutcome({ kind: "checking" });
      const result = await judge(token);
      if (result.kind === "open")
        heldPhone.opened(memberId, performance.now() + SHOWN_FOR);
      setOutcome(result);
      play(result.kind === "open" ? "open" : "refused");
      return result.kind === "open";
    });
    lastScan.current = opened;
    return opened;
  }

  useEffect(() => {
    if (!outcome || outcome.kind === "checking") return;
    const timer = setTimeout(() => setOutcome(null), SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [outcome]);

  return { outcome, scan };
}
