import { LEGAL_KINDS, LEGAL_TITLES } from "@gym/contract/members/legal";
import { phrase, type Language } from "@gym/contract/platform/language";
import type { PageRow } from "./repository";

const VERSION = { en: "Version {version}", ja: "第{version}版" };
const REPLACED = {
  en: "A later version has replaced this one.",
  ja: "この版は、新しい版に改定されています。",
};
const DRAFT = {
  en: "This is a draft, which the operator has yet to review.",
  ja: "運営者による確認前の草案です。",
};
const OTHER_LANGUAGE = {
  en: { lang: "ja", label: "日本語" },
  ja: { lang: "en", label: "English" },
};

/** What stands around a legal page's text: its title, its standing, and links to the other language, versions and pages. */
export function frameOf(
  { kind, version, reviewedAt }: PageRow,
  language: Language,
  { chainName, isCurrent }: { chainName: string; isCurrent: boolean },
) {
  const named = (version: number) => phrase(VERSION, language, { version });
  const link = (label: string, version: number, lang: string) => ({
    label,
    href: `/legal/${kind}?lang=${lang}&version=${version}`,
  });
  const other = OTHER_LANGUAGE[language];
  const links = [link(other.label, version, other.lang)];
  if (version > 1) links.push(link(named(version - 1), version - 1, language));
  for (const one of LEGAL_KINDS.filter((one) => one !== kind || !isCurrent))
    links.push({
      label: LEGAL_TITLES[one][language],
      href: `/legal/${one}?lang=${language}`,
    });
  const warning = isCurrent ? !reviewedAt && DRAFT : REPLACED;
  return {
    subtitle: `${chainName} · ${named(version)}`,
    title: LEGAL_TITLES[kind][language],
    warning: warning ? warning[language] : undefined,
    links,
  };
}
