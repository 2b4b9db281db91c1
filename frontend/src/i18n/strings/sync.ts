import { defineStrings } from "../defineStrings";

export const sync = defineStrings({ en: {}, ja: {} });
