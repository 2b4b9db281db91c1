import { LANGUAGES, type Language } from "@gym/contract/platform/language";

// Outside react-admin's store, which signing out empties.
const KEY = "staff.language";

/** Fixed while the page lives, so a text may stand in a constant as well as in a component. */
export const language: Language =
  [localStorage.getItem(KEY), ...navigator.languages]
    .map((tag) => LANGUAGES.find((known) => known === tag?.split("-")[0]))
    .find(Boolean) ?? "en";

export function switchLanguage(chosen: string) {
  localStorage.setItem(KEY, chosen);
  location.reload();
}

/** Every text of the back office is written with this, where it is used. */
export const t = (en: string, ja: string): string => ({ en, ja })[language];
