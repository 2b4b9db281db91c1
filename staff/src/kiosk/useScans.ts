import { SECOND } from "@gym/contract/platform/durations";
import type { Language } from "@gym/contract/platform/language";
import { LONGEST_SCANNED_TEXT } from "@gym/contract/door/entry/scan";
import { useEffect, useRef, useState } from "react";
import { newScanId, sendScan } from "./gateClient";
import type { Setup } from "./setup";
import { play } from "./sound";
import { stateAfter, type LinkState } from "./useLink";

const SHOWN_FOR = 3 * SECOND;

export type Outcome =
  | { kind: "checking" | "unanswered" }
  | { kind: "open" | "refused"; message: string };

/** Sends what the readers read, one scan at a time, and holds each verdict on screen for a moment. */
export function useScans(
  { key, direction }: Setup,
  language: Language,
  onLink: (state: LinkState) => void,
) {
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const lastScan = useRef<Promise<unknown>>(Promise.resolve());
  // The server may have spent this code. Shown again, it keeps its id and gets the answer that was lost.
  const unanswered = useRef<{ token: string; scanId: string } | null>(null);

  async function judge(token: string): Promise<Outcome> {
    if (unanswered.current?.token !== token)
      unanswered.current = { token, scanId: newScanId() };
    try {
      const { open, message } = await sendScan(
        { key, language },
        { ...unanswered.current, direction },
      );
      unanswered.current = null;
      onLink("up");
      return { kind: open ? "open" : "refused", message };
    } catch (error) {
      onLink(stateAfter(error));
      return { kind: "unanswered" };
    }
  }

  /** Resolves to whether the door opened. */
  function scan(text: string): Promise<boolean> {
    const token = text.trim().slice(0, LONGEST_SCANNED_TEXT);
    if (!token) return Promise.resolve(false);
    const opened = lastScan.current.then(async () => {
      setOutcome({ kind: "checking" });
      const result = await judge(token);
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
