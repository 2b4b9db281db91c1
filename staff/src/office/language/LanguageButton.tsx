import { Button } from "@mui/material";
import { useI18nProvider } from "react-admin";
import { language } from "./text";

const OTHER = {
  en: { code: "ja", name: "日本語" },
  ja: { code: "en", name: "English" },
}[language];

/** Names the other language in that language, for someone who cannot read this one. */
export function LanguageButton() {
  const i18n = useI18nProvider();
  return (
    <Button lang={OTHER.code} onClick={() => i18n.changeLocale(OTHER.code)}>
      {OTHER.name}
    </Button>
  );
}
