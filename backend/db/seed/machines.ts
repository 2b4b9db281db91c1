import type { Wording } from "@gym/contract/platform/language";
import type { Muscle, Place } from "@gym/contract/habits/catalogue";

interface MachineSeed {
  name: Wording;
  place: Place;
  muscles: Muscle[];
  tips: { en: string[]; ja: string[] };
}

/** Each key names a clip in backend/assets/clips. */
export const MACHINE_SEEDS = {
  treadmill: {
    name: { en: "Treadmill", ja: "トレッドミル" },
    place: "gym",
    muscles: ["thighs", "calves"],
    tips: {
      en: [
        "Clip the safety key to your clothes, then start at a slow walk.",
        "Look ahead and let your arms swing.",
        "Choose a pace at which you can still talk.",
        "Let the belt stop before you step off.",
      ],
      ja: [
        "安全キーを服に付け、ゆっくり歩く速さから始めます。",
        "前を見て、腕を自然に振ります。",
        "会話ができるくらいの速さを保ちます。",
        "ベルトが止まってから降ります。",
      ],
    },
  },
  bike: {
    name: { en: "Exercise bike", ja: "バイク" },
    place: "gym",
    muscles: ["thighs", "calves"],
    tips: {
      en: [
        "Set the seat so that your knee is slightly bent at the lowest point.",
        "Press the pedals with the balls of your feet.",
        "Hold the handles lightly and keep your back long.",
      ],
      ja: [
        "ペダルが一番下のとき、ひざが少し曲がる高さにサドルを合わせます。",
        "足の指の付け根でペダルを踏みます。",
        "ハンドルは軽く握り、背すじを伸ばします。",
      ],
    },
  },
  "chest-press": {
    name: { en: "Chest press", ja: "チェストプレス" },
    place: "gym",
    muscles: ["chest", "arms", "shoulders"],
    tips: {
      en: [
        "Set the seat so that the handles are level with your chest.",
        "Breathe out and push, keeping your back on the pad.",
        "Stop just before your elbows lock, then come back slowly.",
      ],
      ja: [
        "グリップが胸の高さになるようにシートを合わせます。",
        "背中をパッドに付けたまま、息を吐きながら押します。",
        "ひじが伸びきる手前で止め、ゆっくり戻します。",
      ],
    },
  },
  "lat-pulldown": {
    name: { en: "Lat pulldown", ja: "ラットプルダウン" },
    place: "gym",
    muscles: ["back", "arms"],
    tips: {
      en: [
        "Hold the bar a little wider than your shoulders.",
        "Lift your chest and pull the bar to your collarbones, never behind your neck.",
        "Let the bar rise slowly without leaving the seat.",
      ],
      ja: [
        "肩幅より少し広くバーを握ります。",
        "胸を張り、鎖骨に向かって引きます。首の後ろには下ろしません。",
        "お尻を浮かせず、ゆっくり戻します。",
      ],
    },
  },
  "seated-row": {
    name: { en: "Seated row", ja: "シーテッドロー" },
    place: "gym",
    muscles: ["back", "arms"],
    tips: {
      en: [
        "Sit tall with both feet flat.",
        "Pull your elbows back and squeeze your shoulder blades together.",
        "Keep your shoulders low and your body still.",
      ],
      ja: [
        "足の裏を床に付け、背すじを伸ばして座ります。",
        "ひじを後ろに引き、肩甲骨を寄せます。",
        "肩をすくめず、上体は動かしません。",
      ],
    },
  },
  "shoulder-press": {
    name: { en: "Shoulder press", ja: "ショルダープレス" },
    place: "gym",
    muscles: ["shoulders", "arms"],
    tips: {
      en: [
        "Set the seat so that the handles are just above your shoulders.",
        "Breathe out and push up without arching your back.",
        "Lower slowly. Stop if your shoulder hurts.",
      ],
      ja: [
        "グリップが肩の少し上になるようにシートを合わせます。",
        "腰を反らさず、息を吐きながら押し上げます。",
        "ゆっくり下ろします。肩が痛むときは中止してください。",
      ],
    },
  },
  "leg-press": {
    name: { en: "Leg press", ja: "レッグプレス" },
    place: "gym",
    muscles: ["thighs", "glutes"],
    tips: {
      en: [
        "Place your feet hip-width apart, with your knees at a right angle.",
        "Push through your heels, with your knees in line with your toes.",
        "Never lock your knees, and keep your hips on the seat.",
      ],
      ja: [
        "足を腰幅に開き、ひざが直角になる位置に置きます。",
        "ひざとつま先の向きをそろえ、かかとで押します。",
        "ひざは伸ばしきらず、お尻はシートに付けたままにします。",
      ],
    },
  },
  "leg-extension": {
    name: { en: "Leg extension", ja: "レッグエクステンション" },
    place: "gym",
    muscles: ["thighs"],
    tips: {
      en: [
        "Line your knees up with the pivot, and rest the pad just above your ankles.",
        "Straighten your legs smoothly, without kicking.",
        "Count to three as you lower them.",
      ],
      ja: [
        "ひざを回転軸に合わせ、パッドを足首の少し上に当てます。",
        "反動をつけず、なめらかに脚を伸ばします。",
        "3つ数えながら下ろします。",
      ],
    },
  },
  "abdominal-crunch": {
    name: { en: "Abdominal crunch", ja: "アブドミナルクランチ" },
    place: "gym",
    muscles: ["abs"],
    tips: {
      en: [
        "Rest the pad on your upper chest and hold it lightly.",
        "Breathe out and curl forward, as if to look at your navel.",
        "Use your stomach, not your arms, and come back slowly.",
      ],
      ja: [
        "パッドを胸の上部に当て、軽く抱えます。",
        "息を吐きながら、おへそをのぞくように背中を丸めます。",
        "腕ではなくお腹の力で動かし、ゆっくり戻します。",
      ],
    },
  },
  "hip-abduction": {
    name: { en: "Hip abduction", ja: "ヒップアブダクション" },
    place: "gym",
    muscles: ["glutes"],
    tips: {
      en: [
        "Sit well back, with the pads outside your knees.",
        "Open your legs as far as is comfortable and pause.",
        "Close them slowly, so that the weights land quietly.",
      ],
      ja: [
        "深く座り、ひざの外側にパッドを当てます。",
        "無理のないところまで脚を開き、一瞬止めます。",
        "ウエイトの音がしないよう、ゆっくり閉じます。",
      ],
    },
  },
  squat: {
    name: { en: "Squat", ja: "スクワット" },
    place: "home",
    muscles: ["thighs", "glutes"],
    tips: {
      en: [
        "Stand with your feet shoulder-width apart.",
        "Send your hips back, as if to sit on a chair.",
        "Keep your heels down and your knees in line with your toes.",
      ],
      ja: [
        "足を肩幅に開いて立ちます。",
        "いすに座るように、お尻を後ろに引きます。",
        "かかとは床に付け、ひざとつま先の向きをそろえます。",
      ],
    },
  },
  "knee-push-up": {
    name: { en: "Knee push-up", ja: "ひざつき腕立て伏せ" },
    place: "home",
    muscles: ["chest", "arms"],
    tips: {
      en: [
        "Kneel, with your hands a little wider than your shoulders.",
        "Keep a straight line from your head to your knees.",
        "Lower your chest slowly, then breathe out and push.",
      ],
      ja: [
        "ひざをつき、手を肩幅より少し広く置きます。",
        "頭からひざまでを一直線に保ちます。",
        "胸をゆっくり下ろし、息を吐きながら押し上げます。",
      ],
    },
  },
  "glute-bridge": {
    name: { en: "Glute bridge", ja: "ヒップリフト" },
    place: "home",
    muscles: ["glutes", "thighs"],
    tips: {
      en: [
        "Lie on your back with your knees bent.",
        "Lift your hips until your shoulders, hips and knees are in line.",
        "Squeeze your buttocks at the top; don't arch your back.",
      ],
      ja: [
        "あお向けになり、ひざを立てます。",
        "肩からひざが一直線になるまでお尻を上げます。",
        "腰を反らさず、上でお尻を締めます。",
      ],
    },
  },
  "bird-dog": {
    name: { en: "Bird dog", ja: "バードドッグ" },
    place: "home",
    muscles: ["back", "abs", "glutes"],
    tips: {
      en: [
        "Start on all fours, with your hands under your shoulders.",
        "Reach out one arm and the opposite leg.",
        "Keep your hips level, then change sides.",
      ],
      ja: [
        "肩の真下に手をつき、四つんばいになります。",
        "片腕と、反対側の脚を伸ばします。",
        "骨盤を水平に保ち、左右交互に行います。",
      ],
    },
  },
  march: {
    name: { en: "March in place", ja: "その場足踏み" },
    place: "home",
    muscles: ["thighs", "abs"],
    tips: {
      en: [
        "Stand tall and lift each knee towards hip height.",
        "Swing the opposite arm.",
        "Land softly, and hold a chair if you feel unsteady.",
      ],
      ja: [
        "背すじを伸ばし、ひざを腰の高さに向けて上げます。",
        "反対側の腕を振ります。",
        "静かに着地します。ふらつくときはいすにつかまりましょう。",
      ],
    },
  },
  "wall-angel": {
    name: { en: "Wall angel", ja: "ウォールエンジェル" },
    place: "home",
    muscles: ["shoulders", "back"],
    tips: {
      en: [
        "Stand with your back against a wall and your arms in a W.",
        "Slide your arms up the wall as far as is comfortable.",
        "Draw your shoulder blades together on the way down.",
      ],
      ja: [
        "壁に背中を付け、腕をWの形にします。",
        "無理のない高さまで、腕を壁に沿って上げます。",
        "肩甲骨を寄せながら下ろします。",
      ],
    },
  },
  "shoulder-shrug": {
    name: { en: "Shoulder shrug", ja: "肩の上げ下げ" },
    place: "home",
    muscles: ["shoulders"],
    tips: {
      en: [
        "Let your arms hang loose.",
        "Breathe in and lift your shoulders towards your ears.",
        "Breathe out and let them sink.",
      ],
      ja: [
        "腕の力を抜いて立ちます。",
        "息を吸いながら、肩を耳に近づけます。",
        "息を吐きながら、力を抜いて下ろします。",
      ],
    },
  },
} satisfies Record<string, MachineSeed>;
