import { SECOND } from "@gym/contract/platform/durations";
import { useEffect, useEffectEvent } from "react";

/** A scanner types a whole code in one burst; anything before a longer pause was a stray key. */
const LONGEST_PAUSE = SECOND;

/**
 * Takes codes from a USB scanner, which is a keyboard, and from pasting anywhere.
 * No field has the focus, so neither an on-screen keyboard nor Japanese input gets in the way.
 */
export function useTypedCodes(onCode: (text: string) => unknown) {
  const report = useEffectEvent(onCode);

  useEffect(() => {
    let typed = "";
    let typedAt = 0;
    const onKey = (event: KeyboardEvent) => {
      if (event.target instanceof HTMLInputElement) return;
      if (event.timeStamp - typedAt > LONGEST_PAUSE) typed = "";
      typedAt = event.timeStamp;
      if (event.key.length === 1 && !event.ctrlKey && !event.metaKey)
        typed += event.key;
      if (!typed.trim() || (event.key !== "Enter" && event.key !== "Tab"))
        return;
      event.preventDefault();
      report(typed);
      typed = "";
    };
    const onPaste = (event: ClipboardEvent) => {
      event.preventDefault();
      report(event.clipboardData?.getData("text") ?? "");
    };
    const listening = new AbortController();
    window.addEventListener("keydown", onKey, { signal: listening.signal });
    window.addEventListener("paste", onPaste, { signal: listening.signal });
    return () => listening.abort();
  }, []);
}
