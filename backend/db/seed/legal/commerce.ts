/** The items that Japan's Specified Commercial Transactions Act asks of a mail-order seller. */
export const COMMERCE = {
  en: `# Seller
{companyName}

# Person responsible
{representative}

# Address
{companyAddress}

# Contact
Phone: {helpPhone}
E-mail: {helpEmail}

# Price
Membership of {name}: {price} a month, including tax. There is no joining fee.

# Other costs
Your own internet charges.

# How and when you pay
By credit card, when you join and then on the same day each month (or the last day of a shorter month).

# When the service starts
As soon as the first payment succeeds.

# Length of the contract
One month, renewed each month until you cancel. There is no minimum term.

# Cancelling and refunds
Cancel at any time under Account in the app or on the web, with no fee. A cancellation made before the next billing time stops that charge, and you can use the gyms until then. A month that has begun is not refunded, and there is no cooling-off period.

# Conditions
You must be 18 or older, and need a smartphone with an internet connection to show your entry code.`,
  ja: `# 販売事業者
{companyName}

# 代表者
{representative}

# 所在地
{companyAddress}

# お問い合わせ先
電話：{helpPhone}
メール：{helpEmail}

# 役務の対価
{name}の月会費：{price}（税込）。入会金はありません。

# 対価以外に必要な費用
インターネットの通信料はお客様のご負担となります。

# お支払いの方法と時期
クレジットカード払いです。入会時にご請求し、以降は毎月同じ日（その日がない月は末日）にご請求します。

# 役務の提供時期
初回のお支払いの完了後、すぐにご利用いただけます。

# 契約期間
1か月ごとに、退会まで自動で更新されます。最低利用期間はありません。

# 解約と返金
アプリまたはウェブの「アカウント」から、いつでも無料で退会できます。次回の請求日時より前に退会された場合、その請求は行わず、その日時までご利用いただけます。開始済みの期間の返金は行いません。クーリング・オフの適用はありません。

# ご利用条件
18歳以上の方に限ります。入館コードの表示には、インターネットに接続できるスマートフォンが必要です。`,
};
