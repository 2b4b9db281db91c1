import { defineStrings } from "../defineStrings";

export const joining = defineStrings({ en: {}, ja: {} });
