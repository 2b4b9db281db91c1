import { defineStrings } from "../defineStrings";

export const gyms = defineStrings({ en: {}, ja: {} });
