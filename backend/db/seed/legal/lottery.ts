export const LOTTERY = {
  en: `# Who runs it
{companyName} ({companyAddress}) is the only sponsor of the draws in the {name} app. Apple and Google are not sponsors, and are not involved in any way.

# Who can take part
Members aged 18 or older whose membership is running. Tickets cannot be bought, sold or transferred, and cost nothing beyond the membership.

# Getting a draw
Each daily challenge that you complete earns one ticket, up to three a day. Finishing a lap of the dice board earns one more draw.

# Prizes and chances
The app shows the prizes in stock and the chance of each. Our server decides each draw at random, and shows the result at once. A ticket can be drawn once. While no prize is in stock no draw is running, and you keep your tickets.

# Claiming a prize
A win comes with a claim code and instructions in the app. Prizes cannot be exchanged for money. Deleting your account gives up unused tickets and unclaimed prizes.

# Changes and misuse
We may change the prizes or end the draws, which does not affect a prize already won. We may refuse a prize that was won with false records.

# Questions
{helpEmail}, {helpPhone}`,
  ja: `# 主催者
{name}のアプリ内の抽選は、{companyName}（{companyAddress}）が単独で主催します。AppleおよびGoogleは本抽選のスポンサーではなく、一切関与していません。

# 参加資格
会員資格が有効な18歳以上の会員が対象です。抽選券の購入、販売、譲渡はできません。月会費以外の費用はかかりません。

# 抽選の機会
デイリーチャレンジを1つ達成するごとに抽選券を1枚、1日3枚まで獲得できます。すごろくを1周すると、さらに1回抽選されます。

# 景品と当選確率
在庫のある景品とそれぞれの当選確率は、アプリに表示します。抽選は当社のサーバーが無作為に行い、結果はその場で表示します。抽選券1枚につき抽選は1回です。景品の在庫がない間は抽選を行わず、抽選券はそのまま残ります。

# 景品の受け取り
当選すると、引換コードと受け取り方法がアプリに表示されます。景品の換金はできません。アカウントを削除すると、未使用の抽選券と未受領の景品は失効します。

# 変更と不正
当社は景品を変更し、または抽選を終了することがあります。当選済みの景品には影響しません。虚偽の記録による当選は無効とすることがあります。

# お問い合わせ
{helpEmail}、{helpPhone}`,
};
