import { defineStrings } from "../defineStrings";

export const entry = defineStrings({ en: {}, ja: {} });
