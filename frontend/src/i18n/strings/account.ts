import { defineStrings } from "../defineStrings";

export const account = defineStrings({
  en: {
    title: "Account",
    profile: "Profile",
    signingIn: "Signing in",
    preferences: "App",
    data: "Your data",
    homeGym: "Home gym",
    reminders: "Reminders",
    notSet: "Not set",
    nameTitle: "Your name",
    export: "Export my data",
    exportDetail: "All your records, in one file",
    exportPhotos: "Export my meal photos",
    field: {
      name: "Name",
      birthDate: "Date of birth",
      email: "E-mail address",
      phone: "Mobile number",
      password: "Password",
      passwordHint: "At least 8 characters.",
      currentPassword: "Current password",
      newPassword: "New password",
      code: "6-digit code",
    },
    code: {
      send: "Send code",
      resend: "Send a new code",
      resendIn: "Send a new code in %{seconds} s",
      sentTo: "Sent to %{to}. It works for 10 minutes.",
      sentEarlier:
        "We sent a code a moment ago. If it doesn't work, ask for a new one in a minute.",
      sandbox: "Sandbox: the code is printed in the server's terminal.",
    },
    proof: {
      title: "Confirm it's you",
      useCode: "Use a code instead",
      usePassword: "Use my password instead",
    },
    setUp: {
      title: "Set up your sign-in",
      subtitle: "We'll e-mail you a code, and then you choose a password.",
    },
    verify: {
      birthDateWhy:
        "This address isn't confirmed yet, so we also need the date of birth on the account.",
      title: "Confirm your e-mail address",
      why: "Is %{email} right? Confirm or correct it, so that receipts reach you.",
    },
    contact: {
      confirm: "Confirm",
      email: {
        edit: "Wrong address? Correct it",
        title: "New e-mail address",
        subtitle:
          "We'll send a code to it. Nothing changes until you enter that.",
        confirm: "Confirm your e-mail address",
        done: "E-mail address confirmed",
      },
      phone: {
        edit: "Wrong number? Correct it",
        title: "New mobile number",
        subtitle:
          "We'll text a code to it. Nothing changes until you enter that.",
        confirm: "Confirm your number",
        done: "Mobile number confirmed",
      },
    },
    password: {
      title: "Choose a password",
      subtitle: "Your other devices will be signed out.",
      changed: "Password changed",
    },
    devices: {
      title: "Signed-in devices",
      subtitle: "Don't know one? Sign it out, then change your password.",
      name: "%{client} on %{system}",
      app: "App",
      unknown: "Unknown device",
      current: "This device",
      lastUsed: "Last used %{when}",
      signOut: "Sign out %{name}",
      signOutOthers: "Sign out all other devices",
    },
    language: {
      label: "Language",
      system: "Automatic",
      en: "English",
      ja: "日本語",
    },
    appearance: {
      label: "Appearance",
      system: "Automatic",
      light: "Light",
      dark: "Dark",
    },
    signOut: {
      action: "Sign out",
      title: "Sign out of this device?",
      message:
        "This doesn't cancel a membership. Sign in again to show your entry code.",
      unsent: {
        one: "1 log hasn't been sent yet. It stays on this device, and is sent when you next sign in.",
        other:
          "%{count} logs haven't been sent yet. They stay on this device, and are sent when you next sign in.",
      },
    },
    deletion: {
      row: "Delete my account",
      title: "Delete your account?",
      subtitle: "This can't be undone.",
      paidDays: {
        one: "You give up 1 paid day",
        other: "You give up %{count} paid days",
      },
      cancelInstead:
        "To use them first, cancel your membership and delete later.",
      ends: "Your membership ends now",
      endsDetail: "Bookings are released, and nothing more is charged.",
      erased: "Your data is erased",
      erasedDetail: "Your profile, logs and photos.",
      kept: "Payments and visits stay, anonymised",
      keptDetail: "For 12 months, joining again earns no referral credit.",
      action: "Delete my account",
      done: "Your account has been deleted",
    },
  },
  ja: {
    title: "アカウント",
    profile: "プロフィール",
    signingIn: "サインイン情報",
    preferences: "アプリ設定",
    data: "データの管理",
    homeGym: "ホーム店舗",
    reminders: "リマインダー",
    notSet: "未設定",
    nameTitle: "お名前の変更",
    export: "データを書き出す",
    exportDetail: "お預かりしている情報を1つのファイルにまとめます",
    exportPhotos: "食事の写真を書き出す",
    field: {
      name: "お名前",
      birthDate: "生年月日",
      email: "メールアドレス",
      phone: "携帯電話番号",
      password: "パスワード",
      passwordHint: "8文字以上で入力してください。",
      currentPassword: "現在のパスワード",
      newPassword: "新しいパスワード",
      code: "確認コード（6桁）",
    },
    code: {
      send: "コードを送信",
      resend: "コードを再送",
      resendIn: "再送まであと%{seconds}秒",
      sentTo: "%{to} に送信しました。10分間有効です。",
      sentEarlier:
        "先ほどコードをお送りしました。使えない場合は、1分後に再送してください。",
      sandbox: "テスト環境では、コードはサーバーのターミナルに表示されます。",
    },
    proof: {
      title: "ご本人確認",
      useCode: "確認コードを使う",
      usePassword: "パスワードを使う",
    },
    setUp: {
      title: "サインインの設定",
      subtitle:
        "メールでお送りするコードを入力し、パスワードを決めてください。",
    },
    verify: {
      birthDateWhy:
        "このアドレスは未確認のため、ご登録の生年月日も入力してください。",
      title: "メールアドレスを確認しましょう",
      why: "%{email} でお間違いありませんか？領収書が届くよう、確認または修正してください。",
    },
    contact: {
      confirm: "確認する",
      email: {
        edit: "アドレスを修正する",
        title: "新しいメールアドレス",
        subtitle: "確認コードをお送りします。入力すると変更が完了します。",
        confirm: "メールアドレスの確認",
        done: "メールアドレスを確認しました",
      },
      phone: {
        edit: "電話番号を修正する",
        title: "新しい携帯電話番号",
        subtitle: "確認コードをSMSでお送りします。入力すると変更が完了します。",
        confirm: "電話番号の確認",
        done: "電話番号を確認しました",
      },
    },
    password: {
      title: "パスワードの設定",
      subtitle: "他の端末はサインアウトされます。",
      changed: "パスワードを変更しました",
    },
    devices: {
      title: "サインイン中の端末",
      subtitle:
        "心当たりのない端末はサインアウトし、パスワードを変更してください。",
      name: "%{system}の%{client}",
      app: "アプリ",
      unknown: "不明な端末",
      current: "この端末",
      lastUsed: "最終利用 %{when}",
      signOut: "%{name}をサインアウト",
      signOutOthers: "他の端末をすべてサインアウト",
    },
    language: { label: "言語", system: "自動", en: "English", ja: "日本語" },
    appearance: {
      label: "外観",
      system: "自動",
      light: "ライト",
      dark: "ダーク",
    },
    signOut: {
      action: "サインアウト",
      title: "サインアウトしますか？",
      message:
        "退会にはなりません。入館コードを表示するには、もう一度サインインしてください。",
      unsent: {
        other:
          "未送信の記録が%{count}件あります。この端末に残り、次回のサインイン時に送信されます。",
      },
    },
    deletion: {
      row: "アカウントを削除",
      title: "アカウントの削除",
      subtitle: "この操作は取り消せません。",
      paidDays: { other: "お支払い済みの残り%{count}日分が失われます" },
      cancelInstead:
        "最後まで使うには、先に退会手続きをして、あとで削除してください。",
      ends: "会員資格はすぐに終了します",
      endsDetail: "予約は取り消され、今後のご請求はありません。",
      erased: "データは消去されます",
      erasedDetail: "プロフィール、記録、写真が対象です。",
      kept: "支払い・来館履歴は匿名で残ります",
      keptDetail: "12か月以内の再入会は、紹介特典の対象外です。",
      action: "アカウントを削除する",
      done: "アカウントを削除しました",
    },
  },
});
