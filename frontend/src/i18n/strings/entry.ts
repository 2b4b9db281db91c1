import { defineStrings } from "../defineStrings";

export const entry = defineStrings({
  en: {
    title: "Entry QR",
    scanIn: "Hold this up to the reader at the door.",
    scanOut: "Scan again when you leave %{gym}.",
    codeLabel: "Your entry code",
    loading: "Getting a code",
    refresh: "Refresh the code",
    newCodeIn: "New code in",
    validFor: "Offline · works for",
    seconds: "%{seconds} s",
    connect: "Connect to show your code",
    connectHint:
      "It appears as soon as you're back online. You never need a code to get out.",
    elsewhere: {
      title: "Your code is on another device",
      message: "Only the newest code opens the door.",
      action: "Show it here",
    },
    wayOut: {
      title: "The door opens from inside",
      message:
        "Your membership gives no code right now, and you don't need one to get out. Tap below as you leave %{gym}.",
    },
    passed: { in: "You're in", out: "See you next time" },
    checkedOut: "You're checked out.",
    demoDoor: {
      in: "Try it at the demo door",
      out: "Leave by the demo door",
      copy: "Copy the code",
      copied: "Copied. Paste it at the door kiosk.",
    },
    stay: {
      brief: "Under 1 min",
      minutes: "%{minutes} min",
      hours: "%{hours} h %{minutes} min",
    },
    visit: {
      label: "Current visit",
      inside: "Inside now",
      since: "Since %{time} · %{stay}",
      leave: "I've left",
    },
    nudge: {
      title: "Still at the gym?",
      body: "If you've left %{gym}, open the app and tap “I've left”.",
      why: "If you've gone, tap “I've left” so that others see how busy it really is.",
      offer: "Remind me if I forget to scan out",
    },
    history: {
      title: "Visits",
      empty: "No visits yet. Show your Entry QR at any gym's door to start.",
      from: "Since %{time}",
      noExit: "In at %{time} · no exit scan",
      lateExit: "%{range}, closed after 4 hours · scanned out at %{out}",
      elsewhere: "In at %{time} · length unknown, scanned out at another gym",
    },
  },
  ja: {
    title: "入館QR",
    scanIn: "入口のリーダーにかざしてください。",
    scanOut: "%{gym}を出るときも、かざしてください。",
    codeLabel: "入館用のコード",
    loading: "コードを取得中",
    refresh: "コードを更新",
    newCodeIn: "コード更新まで",
    validFor: "オフライン・有効期限まで",
    seconds: "%{seconds}秒",
    connect: "接続するとコードが表示されます",
    connectHint:
      "オンラインに戻るとすぐに表示されます。コードがなくても、いつでも外に出られます。",
    elsewhere: {
      title: "コードは別の端末に表示されています",
      message: "ドアを開けられるのは最新のコードだけです。",
      action: "この端末に表示する",
    },
    wayOut: {
      title: "ドアは内側から開きます",
      message:
        "現在の会員状態ではコードを表示できませんが、退館にコードは必要ありません。%{gym}を出るときに下のボタンを押してください。",
    },
    passed: { in: "入館しました", out: "おつかれさまでした" },
    checkedOut: "退館を記録しました。",
    demoDoor: {
      in: "デモ用の入口で試す",
      out: "デモ用の出口から退館する",
      copy: "コードをコピー",
      copied: "コピーしました。入口の端末に貼り付けてください。",
    },
    stay: {
      brief: "1分未満",
      minutes: "%{minutes}分",
      hours: "%{hours}時間%{minutes}分",
    },
    visit: {
      label: "現在のご利用",
      inside: "入館中",
      since: "%{time}から・%{stay}",
      leave: "退館しました",
    },
    nudge: {
      title: "まだジムにいますか？",
      body: "%{gym}を出た場合は、アプリで「退館しました」を押してください。",
      why: "すでに出た場合は「退館しました」を押すと、混雑状況が正しく表示されます。",
      offer: "退館を忘れたら通知する",
    },
    history: {
      title: "来館履歴",
      empty:
        "来館履歴はまだありません。どの店舗でも、入口で入館QRをかざすと入れます。",
      from: "%{time}から",
      noExit: "%{time}入館・退館の記録なし",
      lateExit: "%{range}（4時間で自動終了）・%{out}に退館",
      elsewhere: "%{time}入館・別の店舗で退館したため滞在時間は不明",
    },
  },
});
