export const TERMS = {
  en: `# Your membership
These terms are between you and {companyName}, which runs {name}. The membership is for you alone, and you must be 18 or older. It covers the machines at every gym during opening hours. Other facilities are booked in the app, within the booking limits.

# The monthly fee
The fee includes tax, and there is no joining fee. It is charged to your card when you join, and then on the same day each month (or the last day of a shorter month) until you cancel.

# If the fee changes
We tell you at least 30 days before a new fee starts. It applies to the months that begin on or after that date, and you can cancel before then. If you joined under version 1 of these terms, you keep your price for as long as you stay.

# Cancelling
Cancel at any time in the app or on the web, with no notice period and no fee. You can use the gyms until the end of the month that you paid for, and nothing more is charged. Part of a month is not refunded.

# Pausing
You can pause for 1 to 3 months, free of charge, from the end of the month that you paid for. While paused you cannot enter or book. When the pause ends, the fee is charged again; we remind you 7 days before.

# If a payment fails or is disputed
Entry and booking stop until a payment succeeds, which starts a new month. Those days are never billed. We try your card again over two weeks, and after 30 days the membership ends with nothing owed. If you dispute a payment with your card issuer, entry and booking stop too, or the membership ends if it was cancelled or paused, and we do not charge that card again unless you ask us to.

# Using the gyms
The gyms have no staff on site. Train only when you are well, and within your ability. In an emergency call {emergencyNumber}. Do not share your entry code or let anyone in with you. A booking that you do not come in for within 15 minutes of its start is released. We may change a gym's hours or facilities, or close it, and we tell you when that affects your booking or closes your home gym.

# When we end a membership
If you break these terms, damage a gym or put others at risk, we may end your membership at once and refuse to let you join again. Nothing more is then charged.

# Your card and your data
You type your card on the payment service's own page, so its number never reaches us. We keep only its brand, last four digits and expiry. You can export your data or delete your account in the app. The privacy policy says more.

# If these terms change
We tell you in the app and by e-mail, and earlier versions stay readable. If you do not agree, you can cancel at any time.`,
  ja: `# 会員資格
本規約は、{name}を運営する{companyName}（以下「当社」）とお客様との間に適用されます。会員資格は18歳以上のご本人のみご利用いただけます。全店舗のマシンを営業時間内にご利用いただけます。その他の設備は、予約上限の範囲内でアプリからご予約ください。

# 月会費
月会費は税込で、入会金はありません。入会時にご請求し、以降は退会まで毎月同じ日（その日がない月は末日）にカードへ自動でご請求します。

# 月会費の改定
月会費を改定する場合は、開始日の30日前までにお知らせします。新しい月会費は開始日以降に始まる期間から適用され、それまでに退会することもできます。本規約の第1版で入会された方は、在籍中は入会時の料金のままです。

# 退会
アプリまたはウェブからいつでも退会できます。予告期間や解約金はありません。お支払い済みの期間の終わりまでご利用いただけ、以降の請求はありません。日割りでの返金は行いません。

# 休会
お支払い済みの期間の終わりから、1〜3か月の休会が無料でできます。休会中は入館と予約ができません。休会が終わると月会費の請求を再開します。再開の7日前にお知らせします。

# お支払いができなかった場合・異議申し立て
お支払いが完了するまで入館と予約を停止し、完了した時点から新しい1か月が始まります。停止中の日数は請求しません。2週間にわたり再請求を行い、30日後に会員資格は終了します。未払い金は残りません。カード会社に支払いの異議を申し立てた場合も入館と予約を停止し（退会予定または休会中の場合は会員資格が終了します）、お客様の操作なしにそのカードへ請求することはありません。

# 店舗のご利用
店舗にスタッフは常駐していません。体調のよいときに、無理のない範囲でご利用ください。緊急時は{emergencyNumber}番に通報してください。入館コードの貸し借りや、ほかの方を一緒に入館させることは禁止します。開始から15分以内に入館のない予約は取り消されます。当社は営業時間や設備を変更し、または店舗を閉店することがあります。ご予約に影響する場合やホーム店舗が閉店する場合はお知らせします。

# 当社による会員資格の終了
本規約への違反、店舗の損壊、ほかの方に危険を及ぼす行為があった場合、当社は直ちに会員資格を終了し、再入会をお断りすることがあります。以降の請求はありません。

# カード情報と個人データ
カード番号は決済サービスのページで入力され、当社には届きません。当社が保存するのはブランド、下4桁、有効期限のみです。データの書き出しとアカウントの削除はアプリから行えます。詳しくはプライバシーポリシーをご覧ください。

# 規約の改定
本規約を改定したときは、アプリとメールでお知らせします。過去の版も引き続きご覧いただけます。ご同意いただけない場合は、いつでも退会できます。`,
};
