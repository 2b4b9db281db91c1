import { defineStrings } from "../defineStrings";

export const logs = defineStrings({
  en: {
    title: "Unsent logs",
    explanation:
      "They are safe on this phone and will be sent when you're back online.",
    waiting: {
      one: "%{count} log is waiting to be sent",
      other: "%{count} logs are waiting to be sent",
    },
    setAside: {
      one: "%{count} log couldn't be sent",
      other: "%{count} logs couldn't be sent",
    },
    notOnDisk:
      "Couldn't save on this phone. Keep the app open until your logs are sent.",
    state: { waiting: "Waiting", setAside: "Not sent" },
    kinds: {
      workout: "Workout",
      bodyMetric: "Weight and body fat",
      steps: "Steps",
      meal: "Meal",
    },
    actions: { create: "New entry", correct: "Correction", delete: "Deletion" },
    empty: {
      title: "Nothing is waiting",
      message: "Logs that can't be sent right away appear here.",
    },
    discard: {
      action: "Discard",
      title: "Discard this change?",
      message: "It is removed from this phone and never sent.",
    },
  },
  ja: {
    title: "未送信の記録",
    explanation:
      "記録はこの端末に保存されています。通信が戻ると自動で送信します。",
    waiting: { other: "%{count}件の記録が送信待ちです" },
    setAside: { other: "%{count}件の記録を送信できませんでした" },
    notOnDisk:
      "端末に保存できませんでした。送信が終わるまでアプリを閉じないでください。",
    state: { waiting: "送信待ち", setAside: "未送信" },
    kinds: {
      workout: "トレーニング",
      bodyMetric: "体重・体脂肪",
      steps: "歩数",
      meal: "食事",
    },
    actions: { create: "新しい記録", correct: "修正", delete: "削除" },
    empty: {
      title: "送信待ちはありません",
      message: "すぐに送信できなかった記録がここに表示されます。",
    },
    discard: {
      action: "破棄",
      title: "この変更を破棄しますか？",
      message: "この端末から削除され、送信されません。",
    },
  },
});
