import { phrase, type Language } from "@gym/contract/platform/language";
import { useEffect, type ReactNode } from "react";
import { Camera } from "./Camera";
import type { Setup } from "./setup";
import { useLink } from "./useLink";
import { useScans } from "./useScans";
import { useTypedCodes } from "./useTypedCodes";
import { VerdictView } from "./VerdictView";
import { HELP_LINE, WORDS } from "./words";

/** A sleeping screen would stop the camera and the heartbeats. The browser drops the lock whenever the page is hidden. */
function useScreenAwake() {
  useEffect(() => {
    const wakeLock: WakeLock | undefined = navigator.wakeLock;
    const hold = () => void wakeLock?.request("screen").catch(() => undefined);
    hold();
    document.addEventListener("visibilitychange", hold);
    return () => document.removeEventListener("visibilitychange", hold);
  }, []);
}

interface DoorScreenProps {
  setup: Setup;
  language: Language;
  controls: ReactNode;
}

export function DoorScreen({ setup, language, controls }: DoorScreenProps) {
  const words = WORDS[language];
  const { state, setState, gate, helpPhone } = useLink(setup.key);
  const { outcome, scan } = useScans(setup, language, setState);
  useTypedCodes(scan);
  useScreenAwake();

  const submitTyped = (form: FormData) => {
    void scan(form.get("code") as string);
    (document.activeElement as HTMLElement | null)?.blur();
  };

  return (
    <>
      <header>
        <p className="overline">
          {[words[setup.direction], gate?.locationName, gate?.name]
            .filter(Boolean)
            .join(" · ")}
        </p>
        {controls}
      </header>
      <main className="door">
        <section>
          <h1 className="giant">{words.prompt[setup.direction]}</h1>
          <p className="lead">{words.hint}</p>
          {state !== "up" && (
            <p role="alert" className="notice trouble">
              <strong>{words.link[state].title}</strong>
              {words.link[state].advice}
            </p>
          )}
          {setup.direction === "out" && (
            <p className="notice">
              <strong>{words.neverShutIn.title}</strong>
              {words.neverShutIn.advice}
            </p>
          )}
          {helpPhone && (
            <p className="lead">
              {phrase(HELP_LINE, language, { phone: helpPhone })}
            </p>
          )}
        </section>
        <section>
          <Camera words={words} onCode={scan} />
          <form className="inline" action={submitTyped}>
            <label>
              <span className="overline">{words.pasteLabel}</span>
              <input name="code" autoComplete="off" spellCheck={false} />
            </label>
            <button>{words.check}</button>
          </form>
        </section>
        <VerdictView outcome={outcome} words={words} />
      </main>
    </>
  );
}
