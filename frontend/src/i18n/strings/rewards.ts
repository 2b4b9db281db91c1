import { defineStrings } from "../defineStrings";

export const rewards = defineStrings({ en: {}, ja: {} });
