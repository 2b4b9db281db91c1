import type { Language } from "../platform/language";
import type { FacilityType } from "./location";

/** The same words in the app, in notices and in calendar files. */
export const FACILITY_NAMES = {
  en: {
    machines: "Machines",
    self_esthetic: "Self beauty",
    hair_removal: "Hair removal",
    whitening: "Whitening",
    nail: "Nail care",
    massage_chair: "Massage chair",
    golf: "Golf",
  },
  ja: {
    machines: "マシン",
    self_esthetic: "セルフエステ",
    hair_removal: "セルフ脱毛",
    whitening: "ホワイトニング",
    nail: "セルフネイル",
    massage_chair: "マッサージチェア",
    golf: "ゴルフ",
  },
} satisfies Record<Language, Record<FacilityType, string>>;
