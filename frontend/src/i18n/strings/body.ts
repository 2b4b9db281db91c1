import { defineStrings } from "../defineStrings";

export const body = defineStrings({
  en: {
    measure: { weight: "Weight", fat: "Body fat", steps: "Steps" },
    unit: { weight: "kg", fat: "%", steps: "steps" },
    span: { label: "Period", week: "Week", month: "Month", year: "Year" },
    source: {
      manual: "Typed in",
      scale: "Scale",
      watch: "Watch",
      health_store: "Phone",
    },
    stepsToday: "Steps today",
    latestWeight: "Latest weight",
    chart: {
      daily: "By day (%{unit})",
      monthly: "Monthly average (%{unit})",
      summary: "%{measure} chart: from %{first} to %{last} %{unit}",
      empty: "Nothing recorded in this period.",
    },
    history: "History",
    date: "Date",
    reading: {
      add: "Add weight",
      edit: "Edit reading",
      fat: "Body fat (optional)",
      saved: "Reading saved",
      tooSoon:
        "You saved a reading less than a minute ago. To change it, tap it under History.",
      delete: "Delete reading",
      deleteTitle: "Delete this reading?",
      deleted: "Reading deleted",
    },
    steps: {
      enter: "Enter steps",
      hint: "A count from your phone or watch is shown instead when the day has one.",
      saved: "Steps saved",
      delete: "Delete these steps",
      deleted: "Steps deleted",
    },
    access: {
      askTitle: "Count your steps automatically",
      ask: "We read today and the last 30 days from your phone. Nothing else is read.",
      deniedTitle: "Enable in Settings",
      healthKit:
        "No steps are coming from Health. In Settings, open Privacy & Security, then Health, and turn on Steps for this app.",
      healthConnect:
        "Step access is off. In Health Connect, open App permissions and allow Steps for this app.",
      browserTitle: "Enable in Settings on your phone",
      browser:
        "A browser can't read steps. Allow step access in the phone app, or enter them here.",
      missingTitle: "No health store on this device",
      missing:
        "Steps can't be read here. On Android, install or update Health Connect. You can also enter them yourself.",
    },
    devices: {
      title: "Devices",
      scale: "Body composition scale",
      watch: "Health watch",
      notPaired: "Not paired",
      paired: "Paired",
      pair: "Search for devices",
      nearby: "Nearby",
      unnamed: "Unnamed device",
      stop: "Stop",
      forget: "Forget this device",
      howToPair: {
        scale: "Put the scale in pairing mode and keep it close to your phone.",
        watch: "Put the watch in pairing mode and keep it close to your phone.",
      },
      read: { scale: "Weigh now", watch: "Get today's steps" },
      reading: {
        scale: "Step on the scale barefoot and stand still.",
        watch: "Keep the watch close to your phone.",
      },
      saved: "Saved: %{figures}",
      problem: {
        off: "Bluetooth is off. Turn it on and try again.",
        denied: "Allow Bluetooth for this app in Settings, then try again.",
        unavailable:
          "Pairing needs the phone app and Bluetooth. You can still enter weight and steps yourself.",
        noneFound: "No device found. Check that it is awake and try again.",
        noReading: "No reading arrived. Wake the device and try again.",
        failed: "Couldn't connect. Move closer and try again.",
      },
    },
  },
  ja: {
    measure: { weight: "体重", fat: "体脂肪率", steps: "歩数" },
    unit: { weight: "kg", fat: "%", steps: "歩" },
    span: { label: "期間", week: "週", month: "月", year: "年" },
    source: {
      manual: "手入力",
      scale: "体組成計",
      watch: "ウォッチ",
      health_store: "スマートフォン",
    },
    stepsToday: "今日の歩数",
    latestWeight: "最新の体重",
    chart: {
      daily: "日別（%{unit}）",
      monthly: "月平均（%{unit}）",
      summary: "%{measure}のグラフ：%{first}から%{last}%{unit}",
      empty: "この期間の記録はありません。",
    },
    history: "履歴",
    date: "日付",
    reading: {
      add: "体重を記録",
      edit: "記録を編集",
      fat: "体脂肪率（任意）",
      saved: "記録しました",
      tooSoon:
        "1分以内に記録したばかりです。変更するには履歴から選んでください。",
      delete: "記録を削除",
      deleteTitle: "この記録を削除しますか？",
      deleted: "記録を削除しました",
    },
    steps: {
      enter: "歩数を入力",
      hint: "スマートフォンやウォッチの歩数がある日は、そちらが表示されます。",
      saved: "歩数を記録しました",
      delete: "この歩数を削除",
      deleted: "歩数を削除しました",
    },
    access: {
      askTitle: "歩数を自動で記録",
      ask: "今日と過去30日分の歩数を読み取ります。歩数以外は読み取りません。",
      deniedTitle: "設定で有効にする",
      healthKit:
        "ヘルスケアの歩数を読み取れません。設定の「プライバシーとセキュリティ」→「ヘルスケア」で、このアプリの歩数をオンにしてください。",
      healthConnect:
        "歩数の読み取りがオフです。ヘルスコネクトの「アプリの権限」で、このアプリに歩数を許可してください。",
      browserTitle: "スマートフォンの設定で有効にする",
      browser:
        "ブラウザでは歩数を読み取れません。スマートフォンのアプリで許可するか、ここで入力してください。",
      missingTitle: "この端末では歩数を読み取れません",
      missing:
        "Android ではヘルスコネクトをインストールまたは更新してください。手入力もできます。",
    },
    devices: {
      title: "機器",
      scale: "体組成計",
      watch: "ヘルスウォッチ",
      notPaired: "未接続",
      paired: "ペアリング済み",
      pair: "機器を探す",
      nearby: "近くの機器",
      unnamed: "名前のない機器",
      stop: "停止",
      forget: "ペアリングを解除",
      howToPair: {
        scale: "体組成計をペアリングモードにして、近くに置いてください。",
        watch: "ウォッチをペアリングモードにして、近くに置いてください。",
      },
      read: { scale: "測定する", watch: "今日の歩数を取り込む" },
      reading: {
        scale: "素足で体組成計に乗り、動かずにお待ちください。",
        watch: "ウォッチを近づけたままお待ちください。",
      },
      saved: "記録しました：%{figures}",
      problem: {
        off: "Bluetooth がオフです。オンにしてからお試しください。",
        denied: "設定でこのアプリに Bluetooth を許可してください。",
        unavailable:
          "ペアリングにはスマートフォンのアプリと Bluetooth が必要です。体重と歩数は手入力もできます。",
        noneFound: "機器が見つかりません。電源を確認してお試しください。",
        noReading: "測定値が届きませんでした。もう一度お試しください。",
        failed: "接続できませんでした。機器に近づいてお試しください。",
      },
    },
  },
});
