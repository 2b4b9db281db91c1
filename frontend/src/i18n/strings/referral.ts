import { defineStrings } from "../defineStrings";

export const referral = defineStrings({
  en: {
    title: "Invite a friend",
    headline: "%{amount} for them,\n%{amount} for you",
    plainHeadline: "It's easier together",
    how: "When a friend joins for the first time with your code, you each get %{amount} off your next bill.",
    copy: "Copy code",
    share: "Share my invitation",
    message: "Join me at %{chain}. My code is %{code}: %{link}",
    codeCopied: "Code copied",
    messageCopied: "Invitation copied. Paste it into a message.",
    list: "Your referrals",
    empty: "Nobody has used your code yet. Share it to get started.",
    row: {
      pending: "A friend entered your code",
      rewarded: "A friend joined",
      withdrawn: "A friend's payment was refunded",
    },
    state: { pending: "Pending", rewarded: "Rewarded", withdrawn: "Withdrawn" },
    earned: "%{amount} credit",
  },
  ja: {
    title: "友だち紹介",
    headline: "友だちもあなたも\n%{amount}割引",
    plainHeadline: "一緒なら続けやすい",
    how: "あなたのコードで友だちが初めて入会すると、おふたりとも次回のご請求から%{amount}を割り引きます。",
    copy: "コードをコピー",
    share: "招待を送る",
    message:
      "%{chain}に一緒に通いませんか？紹介コードは %{code} です。 %{link}",
    codeCopied: "コードをコピーしました",
    messageCopied: "招待文をコピーしました。メッセージに貼り付けてください。",
    list: "紹介の履歴",
    empty: "まだコードは使われていません。友だちに送ってみましょう。",
    row: {
      pending: "友だちがコードを入力しました",
      rewarded: "友だちが入会しました",
      withdrawn: "友だちのお支払いが返金されました",
    },
    state: { pending: "入会待ち", rewarded: "特典獲得", withdrawn: "特典取消" },
    earned: "%{amount}の割引",
  },
});
