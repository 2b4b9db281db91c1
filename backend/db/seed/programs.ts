import type { ProgramFields } from "@gym/contract/office/catalogue";
import type { MACHINE_SEEDS } from "./machines";

type ItemSeed = [
  machine: keyof typeof MACHINE_SEEDS,
  sets: number,
  reps: number,
  weightKg: number,
  minutes: number,
];

/** One set of one repetition marks an exercise that is only timed. */
export const PROGRAM_SEEDS: (Omit<ProgramFields, "items"> & {
  items: ItemSeed[];
})[] = [
  {
    goal: "fat_burn",
    title: { en: "Warm up and walk", ja: "温めて歩く" },
    summary: {
      en: "Wake your legs and back, then walk while you're warm.",
      ja: "脚と背中を動かして、温まった体で歩きます。",
    },
    items: [
      ["leg-press", 1, 15, 20, 1],
      ["lat-pulldown", 1, 15, 10, 1],
      ["treadmill", 1, 1, 0, 3],
    ],
  },
  {
    goal: "bulk",
    title: { en: "Push, pull, press", ja: "全身の基本" },
    summary: {
      en: "Three basic lifts. Add weight once the last rep feels easy.",
      ja: "基本の3種目です。最後の1回が楽になったら重さを増やしましょう。",
    },
    items: [
      ["chest-press", 2, 10, 15, 2],
      ["lat-pulldown", 2, 10, 15, 2],
      ["leg-press", 1, 12, 30, 1],
    ],
  },
  {
    goal: "shoulder",
    title: { en: "After the desk", ja: "仕事のあとに" },
    summary: {
      en: "Light, wide movements to get your shoulder blades moving.",
      ja: "軽い重さで大きく動かし、肩甲骨まわりをほぐします。",
    },
    items: [
      ["shoulder-shrug", 1, 15, 0, 1],
      ["lat-pulldown", 2, 12, 10, 2],
      ["shoulder-press", 2, 10, 5, 2],
    ],
  },
  {
    goal: "posture",
    title: { en: "Stand taller", ja: "背すじすっきり" },
    summary: {
      en: "Strengthen the back and stomach that hold you upright.",
      ja: "体をまっすぐ支える背中とお腹を鍛えます。",
    },
    items: [
      ["seated-row", 2, 12, 10, 2],
      ["abdominal-crunch", 2, 10, 10, 2],
      ["wall-angel", 1, 10, 0, 1],
    ],
  },
  {
    goal: "hip",
    title: { en: "Lift and shape", ja: "お尻を上向きに" },
    summary: {
      en: "Work your buttocks from the side and from behind.",
      ja: "お尻を横と後ろの両方から鍛えます。",
    },
    items: [
      ["hip-abduction", 2, 15, 15, 2],
      ["leg-press", 2, 12, 20, 2],
      ["squat", 1, 12, 0, 1],
    ],
  },
  {
    goal: "home",
    title: { en: "Whole body at home", ja: "おうちで全身" },
    summary: {
      en: "No equipment, and no more room than a mat.",
      ja: "道具は不要。マット1枚分のスペースでできます。",
    },
    items: [
      ["march", 1, 1, 0, 1],
      ["squat", 2, 10, 0, 2],
      ["knee-push-up", 1, 8, 0, 1],
      ["glute-bridge", 1, 12, 0, 1],
    ],
  },
  {
    goal: "home",
    title: { en: "Loosen up at home", ja: "おうちで肩と背中" },
    summary: {
      en: "Quiet moves for stiff shoulders and a tired back.",
      ja: "こった肩と疲れた背中に。静かにできる動きです。",
    },
    items: [
      ["shoulder-shrug", 1, 15, 0, 1],
      ["wall-angel", 2, 10, 0, 2],
      ["bird-dog", 2, 10, 0, 2],
    ],
  },
];
