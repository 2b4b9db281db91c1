import { defineStrings } from "../defineStrings";

export const training = defineStrings({ en: {}, ja: {} });
