import { defineStrings } from "../defineStrings";

export const help = defineStrings({
  en: {
    title: "Help",
    open: "Help and emergencies",
    youAreAt: "You are at",
    homeGym: "Your home gym",
    callEmergency: "Call %{number}",
    noEmergencyService:
      "This app is not an emergency service, and nobody works at the gym. If anyone is hurt or in danger, call %{number} first.",
    callChain: "Need help? Call %{phone}",
    tellStaff: "Tell staff",
    neverShutIn: "The door always opens from inside, with no code.",
    somethingElse: "Report something else",
    kinds: {
      emergency: "There is an emergency",
      door: "The door won't open",
      broken: "Something is broken",
      occupied: "Someone is in my booth",
      cleaning: "It needs cleaning",
      other: "Something else",
    },
    report: {
      gym: "Gym",
      what: "What is wrong",
      which: "Which one",
      note: "Details (optional)",
      send: "Send to staff",
      sent: "Sent to staff",
      sentDetail:
        "They may not see it at once. This is not an emergency service.",
    },
  },
  ja: {
    title: "ヘルプ",
    open: "ヘルプ・緊急時",
    youAreAt: "現在の店舗",
    homeGym: "ホーム店舗",
    callEmergency: "%{number}に電話",
    noEmergencyService:
      "このアプリは緊急通報サービスではなく、店舗にスタッフはいません。けが人がいるときや危険なときは、まず%{number}に電話してください。",
    callChain: "お困りの際は %{phone}",
    tellStaff: "スタッフに連絡",
    neverShutIn: "ドアは内側からいつでも、コードなしで開きます。",
    somethingElse: "その他の連絡",
    kinds: {
      emergency: "緊急事態が起きている",
      door: "ドアが開かない",
      broken: "故障している",
      occupied: "予約したブースに人がいる",
      cleaning: "清掃が必要",
      other: "その他",
    },
    report: {
      gym: "店舗",
      what: "連絡の内容",
      which: "対象の設備",
      note: "詳細（任意）",
      send: "スタッフに送信",
      sent: "送信しました",
      sentDetail:
        "すぐに確認できない場合があります。緊急通報サービスではありません。",
    },
  },
});
