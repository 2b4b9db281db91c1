import { defineStrings } from "../defineStrings";

export const crowding = defineStrings({
  en: {
    people: "About %{people} people",
    closed: "Closed",
    few: "%{most} or fewer",
    room: "Capacity %{capacity}",
    meter: "How full the gym is",
    live: "Live · updated just now",
    justNow: "Updated just now",
    minutesAgo: "Updated %{minutes} min ago",
    silent: "We haven't heard from this gym's door lately.",
    offline: "Connect to see how busy it is now.",
  },
  ja: {
    people: "約%{people}人",
    closed: "営業時間外",
    few: "%{most}人以下",
    room: "定員%{capacity}人",
    meter: "定員に対する混み具合",
    live: "リアルタイム・たった今更新",
    justNow: "たった今更新",
    minutesAgo: "%{minutes}分前に更新",
    silent: "この店舗の入口から最新の情報が届いていません。",
    offline: "インターネットに接続すると、現在の混雑状況を確認できます。",
  },
});
