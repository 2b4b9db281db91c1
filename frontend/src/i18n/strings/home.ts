import { defineStrings } from "../defineStrings";

export const home = defineStrings({
  en: {
    lines: {
      five: "Five minutes is a real workout.",
      clothes: "Come as you are. Any shoes will do.",
      door: "The door is the heaviest lift.",
      small: "A little today, a little tomorrow.",
      pace: "Your pace is the right pace.",
      way: "Drop in on the way home.",
      first: "Everyone here had a first day.",
      one: "One machine is plenty.",
      rest: "Rest days count too.",
      again: "Starting again is still starting.",
      light: "Begin lighter than you think.",
    },
  },
  ja: {
    lines: {
      five: "5分でも、\n立派な運動。",
      clothes: "いつもの服で、\nいつもの靴で。",
      door: "いちばん重いのは、\n入口のドア。",
      small: "今日も少し、\n明日も少し。",
      pace: "自分のペースが、\nちょうどいい。",
      way: "帰り道に、\nちょっとだけ。",
      first: "誰にでも、\n初日はありました。",
      one: "マシン1台で、\nじゅうぶん。",
      rest: "休む日も、\n習慣のうち。",
      again: "何度でも、\nまた始めればいい。",
      light: "思ったより、\n軽めから。",
    },
  },
});
