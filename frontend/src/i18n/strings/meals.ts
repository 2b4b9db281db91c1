import { defineStrings } from "../defineStrings";

export const meals = defineStrings({ en: {}, ja: {} });
