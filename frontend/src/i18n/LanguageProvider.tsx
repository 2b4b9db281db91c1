import { LANGUAGES } from "@gym/contract/platform/language";
import { useLocales } from "expo-localization";
import { useLayoutEffect, type PropsWithChildren } from "react";
import { LanguageContext } from ".";
import { announceLanguage } from "@/device/appearance";
import { languagePreference } from "@/store/preferences";
import { activeLanguage } from "./activeLanguage";

export function LanguageProvider({ children }: PropsWithChildren) {
  const preference = languagePreference.useValue();
  const [deviceLanguage = "en"] = useLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  const language = preference === "system" ? deviceLanguage : preference;

  // A layout effect runs before the screens' own effects send their first requests.
  useLayoutEffect(() => {
    activeLanguage.set(language);
    announceLanguage(language);
  }, [language]);

  return <LanguageContext value={language}>{children}</LanguageContext>;
}
