import type { Language } from "@gym/contract/platform/language";
import { observable } from "@/utils/observable";

/** For code outside components, which should use `useI18n`. */
export const activeLanguage = observable<Language>("en");
