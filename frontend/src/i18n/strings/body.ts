import { defineStrings } from "../defineStrings";

export const body = defineStrings({ en: {}, ja: {} });
