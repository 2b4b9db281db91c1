import { CODE_LENGTH, parseCode } from "@gym/contract/door/entry/code";
import { SECOND } from "@gym/contract/platform/durations";
import { useEffect, useEffectEvent } from "react";

/** A scanner types a whole code in one burst; anything before a longer pause was a stray key. */
const LONGEST_PAUSE = SECOND;
const ENDS_A_SCAN = ["Enter", "NumpadEnter", "Tab"];

/** By the key's place, which neither the computer's layout nor its Japanese input changes. */
function characterOf({ code, key, ctrlKey, metaKey }: KeyboardEvent): string {
  if (ctrlKey || metaKey) return "";
  return /^Key([A-Z])$/.exec(code)?.[1] ?? (key.length === 1 ? key : "");
}

/** Takes codes from a USB scanner, which is a keyboard, whatever has the focus and whatever was typed before. */
export function useTypedCodes(onCode: (text: string) => unknown) {
  const report = useEffectEvent(onCode);

  useEffect(() => {
    let typed = "";
    let typedAt = 0;
    const onKey = (event: KeyboardEvent) => {
      if (event.timeStamp - typedAt > LONGEST_PAUSE) typed = "";
      typedAt = event.timeStamp;
      typed += characterOf(event);
      if (!ENDS_A_SCAN.includes(event.code)) return;
      const text = typed.trim().slice(-CODE_LENGTH);
      typed = "";
      const field = event.target instanceof HTMLInputElement && event.target;
      // In a field, anything but a code is a person typing.
      if (field ? !parseCode(text) : !text) return;
      event.preventDefault();
      if (field) {
        field.blur();
        field.form?.reset();
      }
      report(text);
    };
    window.addEventListener("keydown", onKey);
    return () => window.removeEventListener("keydown", onKey);
  }, []);
}

/** Takes what is pasted anywhere on the page. While `codesOnly`, other text goes to its field, as a gate's key must. */
export function usePastedCodes(
  onCode: (text: string) => unknown,
  codesOnly: boolean,
) {
  const onPaste = useEffectEvent((event: ClipboardEvent) => {
    const text = event.clipboardData?.getData("text") ?? "";
    if (codesOnly && !parseCode(text)) return;
    event.preventDefault();
    onCode(text);
  });
  useEffect(() => {
    const listener = (event: ClipboardEvent) => onPaste(event);
    window.addEventListener("paste", listener);
    return () => window.removeEventListener("paste", listener);
  }, []);
}
