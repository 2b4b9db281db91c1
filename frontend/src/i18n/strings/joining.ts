import { defineStrings } from "../defineStrings";

export const joining = defineStrings({
  en: {
    haveAccount: "Already a member? Sign in",
    channel: { label: "Sign in with", email: "E-mail", phone: "Phone" },
    welcome: {
      headline: "Five minutes\nis a workout.",
      anyGym: "Every gym in the chain, starting today",
      price: "%{price} a month. Cancel any time",
      leave: "No joining fee. Cancel any time",
      join: "Join",
      resume: "Continue joining",
      browse: "Browse gyms",
    },
    details: {
      title: "Who's joining?",
      subtitle: "Three short steps, and you can walk in today.",
      adults: "Members are 18 or older.",
      checkBirthDate: "Check the date of birth above.",
    },
    gym: {
      title: "Which gym is closest?",
      subtitle: "You can use them all. This one shows on Home.",
      search: "Search by name or area",
      nearMe: "Show the nearest first",
      distance: "%{area} · %{km} km",
      noMatch: "No gym matches. Try a shorter name or a nearby area.",
      none: "No gyms have opened yet. Please come back soon.",
      required: "Choose a gym to continue.",
    },
    referral: {
      label: "Referral code (optional)",
      hint: "Invited by a friend? Enter their code before you pay.",
      accepted: "Code accepted. You each get %{credit} off your next bill.",
      noCredit: "Code accepted, but it brings no credit this time.",
      fixOrClear: "Correct the referral code, or clear it to continue.",
    },
    signIn: {
      title: "Sign in",
      heading: "Welcome back",
      forgot: "Forgot your password?",
      join: "New here? Join",
    },
    reset: {
      ask: {
        title: "Forgot your password?",
        subtitle: "We'll e-mail you a code to set a new one.",
        action: "Send code",
      },
      choose: {
        title: "Check your e-mail",
        subtitle: "If that address has an account, a code is on its way.",
        action: "Save and sign in",
      },
    },
  },
  ja: {
    haveAccount: "会員の方はサインイン",
    channel: { label: "サインイン方法", email: "メール", phone: "電話番号" },
    welcome: {
      headline: "1日5分から、\nはじめよう。",
      anyGym: "入会したその日から、全店舗が使えます",
      price: "月額%{price}。退会はいつでもアプリから",
      leave: "入会金なし。退会はいつでもアプリから",
      join: "入会する",
      resume: "入会手続きを続ける",
      browse: "店舗を見る",
    },
    details: {
      title: "お客様情報の入力",
      subtitle: "かんたん3ステップで、今日から通えます。",
      checkBirthDate: "上の生年月日をご確認ください。",
      adults: "18歳以上の方がご入会いただけます。",
    },
    gym: {
      title: "よく通う店舗は？",
      subtitle: "どの店舗も使えます。選んだ店舗はホームに表示されます。",
      search: "店舗名・エリアで検索",
      nearMe: "近い順に表示",
      distance: "%{area}・%{km} km",
      noMatch:
        "該当する店舗がありません。短い名前や近くのエリアでお試しください。",
      none: "まだ店舗がありません。オープンまでしばらくお待ちください。",
      required: "店舗を選んでください。",
    },
    referral: {
      label: "紹介コード（任意）",
      hint: "紹介を受けた方は、お支払いの前に入力してください。",
      accepted:
        "コードを確認しました。おふたりとも次回のご請求から%{credit}割引になります。",
      noCredit: "コードを確認しましたが、今回は割引の対象外です。",
      fixOrClear: "紹介コードを修正するか、空欄にしてお進みください。",
    },
    signIn: {
      title: "サインイン",
      heading: "おかえりなさい",
      forgot: "パスワードをお忘れの方",
      join: "はじめての方はこちら",
    },
    reset: {
      ask: {
        title: "パスワードの再設定",
        subtitle: "再設定用のコードをメールでお送りします。",
        action: "コードを送信",
      },
      choose: {
        title: "メールをご確認ください",
        subtitle: "ご登録のアドレスであれば、コードが届きます。",
        action: "保存してサインイン",
      },
    },
  },
});
