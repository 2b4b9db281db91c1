import type { BookableType } from "../gyms/location";
import type { Language } from "../platform/language";

/** The same words in the app, in a confirmation and in its calendar file. */
export const WHAT_TO_BRING = {
  en: {
    self_esthetic: "Bring a towel and a hair tie.",
    hair_removal: "Shave the day before and bring a towel.",
    whitening: "Brush first, and bring a toothbrush.",
    nail: "Come with bare nails; there's nothing to bring.",
    massage_chair: "Come as you are; there's nothing to bring.",
    golf: "Bring flat shoes, and a glove if you have one.",
  },
  ja: {
    self_esthetic: "タオルとヘアゴムをお持ちください。",
    hair_removal: "前日にシェービングし、タオルをお持ちください。",
    whitening: "歯みがきを済ませ、歯ブラシをお持ちください。",
    nail: "ネイルを落としてお越しください。持ち物は不要です。",
    massage_chair: "普段着のまま、手ぶらでどうぞ。",
    golf: "平らな靴と、あればグローブをお持ちください。",
  },
} satisfies Record<Language, Record<BookableType, string>>;
