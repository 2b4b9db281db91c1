import { defineStrings } from "../defineStrings";

export const inbox = defineStrings({
  en: {
    title: "Inbox",
    withUnread: "Inbox, %{count} unread",
    unread: "New",
    empty:
      "Nothing yet. Receipts and news about your bookings will arrive here.",
  },
  ja: {
    title: "お知らせ",
    withUnread: "お知らせ、未読%{count}件",
    unread: "新着",
    empty: "お知らせはまだありません。領収書や予約のご連絡がここに届きます。",
  },
});
