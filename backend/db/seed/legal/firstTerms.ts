/** What members who joined under 1.0.0 agreed to, word for word. */
export const FIRST_TERMS = {
  en: `# Your membership
It is for you alone, and you must be 18 or older. It covers the machines at every gym during opening hours. Other facilities are booked in the app, within the booking limits.

# The monthly fee
The fee includes tax. It is charged to your card today, and then on the same day each month (or the last day of a shorter month) until you cancel. There is no joining fee, and you keep your price for as long as you stay.

# Cancelling
Cancel at any time in the app or on the web, with no notice period and no fee. You can use the gyms until the end of the month that you paid for, and nothing more is charged. Part of a month is not refunded.

# If a payment fails
Entry and booking pause until a payment succeeds, which starts a new month. Paused days are never billed. We try your card again over two weeks, and after 30 days the membership ends with nothing owed.

# Your card and your data
Your card number goes straight to the payment service. We keep only its brand, last four digits and expiry. You can export your data or delete your account in the app.`,
  ja: `# 会員資格
会員資格は18歳以上のご本人のみご利用いただけます。全店舗のマシンを営業時間内にご利用いただけます。その他の設備は、予約上限の範囲内でアプリからご予約ください。

# 月会費
月会費は税込です。本日ご請求し、以降は退会まで毎月同じ日（その日がない月は末日）にカードへ自動でご請求します。入会金はなく、在籍中は入会時の料金のままです。

# 退会
アプリまたはウェブからいつでも退会できます。予告期間や解約金はありません。お支払い済みの期間の終わりまでご利用いただけ、以降の請求はありません。日割りでの返金は行いません。

# お支払いができなかった場合
お支払いが完了するまで入館と予約を停止し、完了した時点から新しい1か月が始まります。停止中の日数は請求しません。2週間にわたり再請求を行い、30日後に会員資格は終了します。未払い金は残りません。

# カード情報と個人データ
カード番号は決済サービスへ直接送信されます。当社が保存するのはブランド、下4桁、有効期限のみです。データの書き出しとアカウントの削除はアプリから行えます。`,
};
