import { gateRoutes } from "@gym/contract/door/entry/scan";
import { phrase, type Language } from "@gym/contract/platform/language";
import { demoDoorRoutes } from "@gym/contract/sandbox/demoDoor";
import { useEffect, type ReactNode } from "react";
import { Camera } from "./Camera";
import { DemoDoorPanel } from "./DemoDoorPanel";
import type { Setup } from "./setup";
import { useDemoDoor } from "./useDemoDoor";
import { useLink } from "./useLink";
import { useScans } from "./useScans";
import { usePastedCodes, useTypedCodes } from "./useTypedCodes";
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
  /** Takes the place of the prompt. The readers go on working behind it. */
  setupForm: ReactNode;
  onCode: () => void;
}

export function DoorScreen({
  setup,
  language,
  controls,
  setupForm,
  onCode,
}: DoorScreenProps) {
  const words = WORDS[language];
  const { state, setState, gate, config } = useLink(setup.key);
  const { chainName, helpPhone, mode } = config ?? {};
  const demoDoor = useDemoDoor(setup.key, mode === "sandbox" && state === "up");
  const route = demoDoor ? demoDoorRoutes.kioskScan : gateRoutes.scan;
  const { outcome, scan } = useScans(setup, language, route, setState);
  const scanBy = (by: "reader" | "hand") => (text: string) => {
    onCode();
    return scan(text, by);
  };
  useTypedCodes(scanBy("reader"));
  usePastedCodes(scanBy("hand"), Boolean(setupForm));
  useEffect(() => {
    document.title = [words.kiosk, chainName].filter(Boolean).join(" · ");
  }, [words, chainName]);
  useScreenAwake();

  const submitTyped = (form: FormData) => {
    void scan(form.get("code") as string, "hand");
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
        {setupForm || (
          <section>
            {chainName && <p className="chain">{chainName}</p>}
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
            {demoDoor && <DemoDoorPanel door={demoDoor} words={words.demo} />}
          </section>
        )}
        <section>
          <Camera words={words} onCode={scanBy("reader")} />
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
