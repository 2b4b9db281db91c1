const en = {
  languageName: "English",
  kiosk: "Door kiosk",
  in: "Entry",
  out: "Exit",
  prompt: { in: "Show your code", out: "Scan as you leave" },
  hint: "Open Entry QR in the app and hold it up to the reader.",
  camera: "What the camera sees",
  noCamera: "The camera is off. A scanner and pasting still work.",
  useCamera: "Use the camera",
  pasteLabel: "Or paste a code",
  check: "Check",
  checking: "Checking…",
  unanswered: "No connection. Please try again",
  keyRefused: "This door is out of service",
  doorOpen: "You can go through.",
  link: {
    down: {
      title: "This door is offline",
      advice: "It can't check codes right now, and is trying to reconnect.",
    },
    refused: {
      title: "This door is out of service",
      advice: "Its key no longer works. Staff can set it up with a new one.",
    },
  },
  neverShutIn: {
    title: "The door always opens from inside",
    advice: "If you can't scan, just go, and tap “I've left” in the app.",
  },
  demo: {
    title: "Demo door",
    locked: "Locked",
    unlocked: "Unlocked",
    linked: "It asks the server about each code.",
    cut: "Its link is cut, so it checks codes by itself.",
    unsent: (count: number) => `Scans waiting to be sent: ${count}`,
    cutLink: "Cut its link",
    restoreLink: "Restore its link",
  },
  setup: {
    open: "Set up",
    cancel: "Cancel",
    title: "Set up this door",
    hint: "Make a gate for this gym in the back office, and enter its key.",
    key: "Gate key",
    side: "This side of the door",
    start: "Start",
    badKey: "That key isn't known, or has been revoked.",
    unreachable: "The server can't be reached. Check the connection.",
  },
};
export type Words = typeof en;

const ja: Words = {
  languageName: "日本語",
  kiosk: "入退館端末",
  in: "入口",
  out: "出口",
  prompt: { in: "コードをかざしてください", out: "退館時もかざしてください" },
  hint: "アプリで入館QRを開き、リーダーにかざしてください。",
  camera: "カメラの映像",
  noCamera: "カメラはオフです。スキャナーと貼り付けは使えます。",
  useCamera: "カメラを使う",
  pasteLabel: "またはコードを貼り付け",
  check: "確認",
  checking: "確認中…",
  unanswered: "通信できません。もう一度お試しください",
  keyRefused: "この端末は使用できません",
  doorOpen: "どうぞお通りください。",
  link: {
    down: {
      title: "この端末はオフラインです",
      advice: "現在コードを確認できません。再接続を試みています。",
    },
    refused: {
      title: "この端末は使用できません",
      advice: "キーが無効です。スタッフが新しいキーで設定してください。",
    },
  },
  neverShutIn: {
    title: "ドアは内側からいつでも開きます",
    advice:
      "読み取れないときはそのまま出て、アプリで「退館しました」を押してください。",
  },
  demo: {
    title: "デモ用のドア",
    locked: "施錠中",
    unlocked: "解錠中",
    linked: "コードを毎回サーバーに照会しています。",
    cut: "通信が切れているため、ドアだけでコードを確認しています。",
    unsent: (count) => `未送信の読み取り：${count}件`,
    cutLink: "通信を切る",
    restoreLink: "通信を戻す",
  },
  setup: {
    open: "設定",
    cancel: "キャンセル",
    title: "端末の設定",
    hint: "管理画面でこの店舗のゲートを作成し、キーを入力してください。",
    key: "ゲートキー",
    side: "設置場所",
    start: "開始",
    badKey: "キーが正しくないか、無効になっています。",
    unreachable: "サーバーに接続できません。通信状況を確認してください。",
  },
};

export const WORDS = { en, ja };

export const HELP_LINE = {
  en: "Need help? Call {phone}",
  ja: "お困りの際は {phone}",
};
