import type { CautionedType } from "@gym/contract/booking/cautions";
import type { Wording } from "@gym/contract/platform/language";

const ASK_FIRST = {
  en: "If you are pregnant, under a doctor's care or unsure, ask a doctor first.",
  ja: "妊娠中の方、通院中の方、不安のある方は、事前に医師にご相談ください。",
};
const STOP = {
  en: "Follow the instructions in the booth. If anything hurts, stop at once and tell us.",
  ja: "ブース内の説明に従ってください。痛みや異常を感じたらすぐに中止し、ご連絡ください。",
};

const cautions = (...own: Wording[]): Wording => {
  const lines = [...own, ASK_FIRST, STOP];
  return {
    en: lines.map(({ en }) => en).join("\n"),
    ja: lines.map(({ ja }) => ja).join("\n"),
  };
};

/** General cautions, which stand until staff write their own devices' in. */
export const SHIPPED_CAUTIONS: Record<CautionedType, Wording> = {
  hair_removal: cautions(
    {
      en: "Wear the goggles, and never use the light near your eyes.",
      ja: "必ずゴーグルを着用し、目の周りには照射しないでください。",
    },
    {
      en: "Do not use it on tanned, broken or tattooed skin, or on moles.",
      ja: "日焼けした肌、傷、タトゥー、ほくろには使用しないでください。",
    },
    {
      en: "Do not use it if you have epilepsy, or if light affects your skin or your medicine.",
      ja: "てんかんのある方、光過敏症の方、光に反応する薬を使用中の方はご利用いただけません。",
    },
  ),
  self_esthetic: cautions(
    {
      en: "Do not use it if you have a pacemaker, or any other device or metal in your body.",
      ja: "ペースメーカーなどの医療機器や金属が体内にある方はご利用いただけません。",
    },
    {
      en: "Take off jewellery, and keep the head moving so that it does not burn you.",
      ja: "アクセサリーを外し、やけどを防ぐためヘッドは常に動かしてください。",
    },
    {
      en: "Keep it away from your eyes, your throat and broken skin.",
      ja: "目の周り、のど、傷のある部分には使用しないでください。",
    },
  ),
  whitening: cautions(
    {
      en: "Wear the goggles, and do not swallow the gel.",
      ja: "必ずゴーグルを着用し、ジェルは飲み込まないでください。",
    },
    {
      en: "Do not use it if you have untreated teeth or gums or sores in your mouth, or if light affects your skin.",
      ja: "未治療の虫歯や歯周病、口内炎のある方、光過敏症の方はご利用いただけません。",
    },
  ),
};
