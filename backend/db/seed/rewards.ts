import type {
  ChallengeFields,
  PrizeFields,
} from "@gym/contract/office/rewards";

export const CHALLENGE_SEEDS: ChallengeFields[] = [
  {
    kind: "visit",
    target: 1,
    active: true,
    title: { en: "Drop in at any gym", ja: "ジムに立ち寄る" },
  },
  {
    kind: "workout",
    target: 5,
    active: true,
    title: {
      en: "Log five minutes of training",
      ja: "5分のトレーニングを記録する",
    },
  },
  {
    kind: "meal",
    target: 1,
    active: true,
    title: { en: "Log a meal", ja: "食事を記録する" },
  },
  {
    kind: "steps",
    target: 3000,
    active: true,
    title: { en: "Walk 3,000 steps", ja: "3,000歩あるく" },
  },
];

const BY_POST = {
  en: "Call the help line with your claim code, and we will post it to you.",
  ja: "引換コードをサポート窓口にお伝えください。郵送でお届けします。",
};

export const PRIZE_SEEDS: PrizeFields[] = [
  {
    isPrize: true,
    weight: 10,
    stock: 500,
    claim: BY_POST,
    name: { en: "Protein bar", ja: "プロテインバー" },
  },
  {
    isPrize: true,
    weight: 6,
    stock: 200,
    claim: BY_POST,
    name: { en: "Gym towel", ja: "スポーツタオル" },
  },
  {
    isPrize: true,
    weight: 3,
    stock: 100,
    claim: BY_POST,
    name: { en: "Water bottle", ja: "ウォーターボトル" },
  },
  {
    isPrize: true,
    weight: 1,
    stock: 20,
    claim: BY_POST,
    name: { en: "Yoga mat", ja: "ヨガマット" },
  },
  {
    isPrize: false,
    weight: 80,
    stock: 0,
    claim: { en: "", ja: "" },
    name: { en: "No prize", ja: "はずれ" },
  },
];
