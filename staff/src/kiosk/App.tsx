import { MINUTE } from "@gym/contract/platform/durations";
import type { Language } from "@gym/contract/platform/language";
import { useEffect, useState } from "react";
import { DoorScreen } from "./DoorScreen";
import { loadSetup, saveSetup, type Setup } from "./setup";
import { SetupScreen } from "./SetupScreen";
import { WORDS } from "./words";

/** A passer-by may have opened the form and left. */
const SETUP_GIVES_UP_AFTER = 2 * MINUTE;

export function App() {
  const [setup, setSetup] = useState(loadSetup);
  const [changing, setChanging] = useState(false);
  const [language, setLanguage] = useState<Language>(
    navigator.language.startsWith("ja") ? "ja" : "en",
  );
  const words = WORDS[language];
  const other = language === "en" ? "ja" : "en";

  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);

  useEffect(() => {
    if (!changing) return;
    const timer = setTimeout(() => setChanging(false), SETUP_GIVES_UP_AFTER);
    return () => clearTimeout(timer);
  }, [changing]);

  function finish(next: Setup) {
    saveSetup(next);
    setSetup(next);
    setChanging(false);
  }

  const controls = (
    <nav>
      <button className="quiet" lang={other} onClick={() => setLanguage(other)}>
        {WORDS[other].languageName}
      </button>
      {setup && (
        <button className="quiet" onClick={() => setChanging(!changing)}>
          {changing ? words.setup.cancel : words.setup.open}
        </button>
      )}
    </nav>
  );

  const form = <SetupScreen words={words} onDone={finish} />;
  if (setup)
    return (
      <DoorScreen
        key={setup.key}
        setup={setup}
        language={language}
        controls={controls}
        setupForm={changing && form}
        onCode={() => setChanging(false)}
      />
    );
  return (
    <>
      <header>
        <p className="overline">{words.kiosk}</p>
        {controls}
      </header>
      <main className="door">{form}</main>
    </>
  );
}
