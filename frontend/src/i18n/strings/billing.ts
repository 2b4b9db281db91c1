import { defineStrings } from "../defineStrings";

export const billing = defineStrings({ en: {}, ja: {} });
