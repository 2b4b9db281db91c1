import { defineStrings } from "../defineStrings";

export const reminders = defineStrings({
  en: {
    title: "Reminders",
    subtitle: "A nudge on the days you plan to come.",
    visits: "Visit days",
    time: "Time",
    timeMissing: "Choose a time.",
    bookings: "Bookings",
    beforeBooking: "30 minutes before each booking",
    saved: "Reminders saved",
    mayBeLate:
      "Android can deliver reminders up to an hour late unless “Alarms & reminders” is on for this app.",
    permission: {
      askable: "Reminders need your permission to send notifications.",
      denied:
        "Notifications are off, so reminders won't appear. Turn them on in Settings.",
      unavailable:
        "This browser can't show reminders. What you save here applies in the phone app.",
    },
    notification: {
      title: "Time for your five minutes",
      body: "Come as you are. Today's session is ready.",
    },
  },
  ja: {
    title: "リマインダー",
    subtitle: "通う予定の曜日にお知らせします。",
    visits: "通う曜日",
    time: "時刻",
    timeMissing: "時刻を選んでください。",
    bookings: "予約",
    beforeBooking: "予約の30分前に通知",
    saved: "リマインダーを保存しました",
    mayBeLate:
      "このアプリの「アラームとリマインダー」がオフだと、通知が最大1時間遅れることがあります。",
    permission: {
      askable: "リマインダーを受け取るには、通知の許可が必要です。",
      denied:
        "通知がオフのため、リマインダーは届きません。設定からオンにしてください。",
      unavailable:
        "ブラウザではリマインダーを表示できません。ここで保存した内容はスマホアプリに反映されます。",
    },
    notification: {
      title: "5分だけ、動いてみませんか",
      body: "着替えなくても大丈夫。今日のメニューができています。",
    },
  },
});
