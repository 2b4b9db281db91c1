import { defineStrings } from "../defineStrings";

export const inbox = defineStrings({ en: {}, ja: {} });
