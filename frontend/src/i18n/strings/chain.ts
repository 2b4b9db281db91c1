import { defineStrings } from "../defineStrings";

export const chain = defineStrings({
  en: {
    legal: "Terms and privacy",
    writeTo: "Write to %{email}",
    machinesOnly: "Easy machines, each with a how-to video",
    booths: "Also included: %{list}",
    listComma: ", ",
    noDraw: "No draw is running just now. Your tickets are kept.",
    gym: {
      findingIt: "Getting there",
      openInMaps: "Open in Maps",
      photo: "%{name}, photo %{n}",
      retired: "This gym has closed for good",
      retiredDetail: "A membership covers all our other gyms.",
      homeRetired: "%{name} has closed",
      chooseAnother: "Choose a new home gym",
    },
    guide: {
      title: "Your first time",
      subtitle: "Four things to know before you go",
      door: {
        title: "The door",
        body: "Press Entry QR on Home and hold the code up to the reader by the door. Come in alone, as everyone scans their own code. There are no staff and no front desk.",
      },
      clothes: {
        title: "What to wear",
        body: "Anything that you can move in, with closed shoes. Five minutes on one machine is a good start, and Train has a video for each. Wipe the machine when you finish.",
      },
      booths: {
        title: "Booths",
        body: "Machines need no booking. For anything else, book a time on the gym's page. Scan in within 15 minutes of its start, or the booth goes to someone else.",
      },
      leaving: {
        title: "Leaving",
        body: "Show your code at the exit reader, or press “I've left” on Home. The door always opens from inside, even with no phone.",
      },
    },
  },
  ja: {
    legal: "規約とプライバシー",
    writeTo: "%{email} にメール",
    machinesOnly: "マシンはすべて使い方の動画つき",
    booths: "%{list}も追加料金なし",
    listComma: "・",
    noDraw: "現在、抽選は行っていません。チケットはそのまま残ります。",
    gym: {
      findingIt: "アクセス",
      openInMaps: "マップで開く",
      photo: "%{name}の写真%{n}",
      retired: "この店舗は閉店しました",
      retiredDetail: "ほかの店舗は引き続きご利用いただけます。",
      homeRetired: "%{name}は閉店しました",
      chooseAnother: "新しいホーム店舗を選ぶ",
    },
    guide: {
      title: "はじめてのご利用",
      subtitle: "来館前に知っておきたい4つのこと",
      door: {
        title: "入り方",
        body: "ホームの「入館QR」を押し、ドア横のリーダーにかざします。お一人ずつご自分のコードで入館してください。スタッフや受付はありません。",
      },
      clothes: {
        title: "服装",
        body: "動きやすい服と、つま先の隠れる靴でお越しください。まずはマシン1台を5分から。使い方は動画で確認できます。使ったあとはマシンを拭いてください。",
      },
      booths: {
        title: "ブース",
        body: "マシンは予約不要です。そのほかの設備は店舗のページから予約します。開始から15分以内に入館がないと、予約は取り消されます。",
      },
      leaving: {
        title: "帰り方",
        body: "出口のリーダーにコードをかざすか、ホームの「退館しました」を押します。ドアは内側からいつでも、スマートフォンなしで開きます。",
      },
    },
  },
});
