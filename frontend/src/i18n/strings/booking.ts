import { defineStrings } from "../defineStrings";

export const booking = defineStrings({ en: {}, ja: {} });
