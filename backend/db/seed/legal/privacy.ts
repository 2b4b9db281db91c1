export const PRIVACY = {
  en: `# Who we are
{companyName} ({companyAddress}; represented by {representative}) runs {name} and is responsible for your personal data. Ask us anything about it at {helpEmail} or {helpPhone}.

# What we collect, and why
Your name, date of birth, e-mail address or phone number, language and home gym, and the devices that you are signed in on: to run your account, check your age and send you notices.

Your payments, and your card's brand, last four digits and expiry: to bill you. The card's number is typed on the payment service's page and never reaches us.

Your entries and exits, bookings and reports: to open the door, run bookings, keep the gyms safe and notice shared codes. Crowding is published only as a count, and not at all below four people.

The workouts, weight, body fat, steps, meals and meal photos that you choose to log, and your tickets, prizes and referrals: to show them to you and to run challenges.

# Health data
With your permission, the app reads your daily steps from Apple Health or Health Connect, and readings from a Bluetooth scale or watch that you pair. It reads nothing else there and writes nothing. The readings are sent to our server and stored with your account, only to show your trends and count your challenges. We never use health data for advertising, sell it or give it to others for their own use. You can withdraw the permission at any time in your phone's settings, and deleting your account deletes the readings.

# Location and photos
With your permission, your position is sent with a search to list the nearest gyms. Our server does not store it. A meal photo is stored without its position or other metadata, is shown only to you, and is analysed on our own server to suggest the dish.

# Who else handles it
We do not sell your data or show advertising. The companies that provide our hosting, payments, e-mail and text messages handle what they need on our behalf. The phone app may send crash reports, with technical details of the device, to Firebase Crashlytics (Google, in the United States), and loads its map from Apple or Google. We disclose data otherwise only where the law requires it.

# How we protect it
Connections and backups are encrypted, and passwords are stored only as hashes. Staff sign in with accounts of their own, and their changes are logged.

# How long we keep it
We keep your data until you delete your account. Payments and visits then remain without your name. A coded form of your e-mail address or phone number remains for 12 months to prevent repeated referral rewards, or for as long as you are barred from joining. Backups hold deleted data until they expire.

# Your choices
Under Account in the app or on the web you can correct your details, export your data and delete your account. For any other request, such as to stop using your data, or to complain, write to {helpEmail}.`,
  ja: `# 個人情報取扱事業者
{name}を運営する{companyName}（所在地：{companyAddress}、代表者：{representative}）が、お客様の個人情報を取り扱います。お問い合わせは {helpEmail} または {helpPhone} までお願いします。

# 取得する情報と利用目的
氏名、生年月日、メールアドレスまたは電話番号、言語、ホーム店舗、サインイン中の端末：アカウントの管理、年齢の確認、お知らせの送信のため。

お支払いの履歴と、カードのブランド・下4桁・有効期限：会費の請求のため。カード番号は決済サービスのページで入力され、当社には届きません。

入退館、予約、ご報告の記録：解錠、予約の管理、店舗の安全確保、入館コードの不正利用の検知のため。混雑状況は人数のみを公開し、3人以下のときは人数も公開しません。

お客様が記録した運動、体重、体脂肪率、歩数、食事、食事の写真と、抽選券、景品、紹介の履歴：お客様への表示とチャレンジの運営のため。

# 健康データ
お客様の許可がある場合に限り、Appleヘルスケアまたはヘルスコネクトから1日の歩数を、ペアリングしたBluetooth体組成計やウォッチから測定値を読み取ります。それ以外の読み取りや、書き込みは行いません。読み取った値は当社のサーバーに送信してアカウントに保存し、推移の表示とチャレンジの判定にのみ使用します。健康データを広告に利用したり、販売したり、第三者に提供したりすることはありません。許可は端末の設定からいつでも取り消せます。アカウントを削除すると、これらの値も削除されます。

# 位置情報と写真
お客様の許可がある場合、近い順に店舗を表示するため、検索の際に現在地を送信します。当社のサーバーには保存しません。食事の写真は位置情報などの付随情報を除いて保存し、ご本人にのみ表示します。料理名の推定は当社のサーバーで行います。

# 委託と第三者提供
個人情報の販売や広告の表示は行いません。サーバー、決済、メール、SMSの各事業者に、必要な範囲で取り扱いを委託します。スマートフォン版アプリは、障害の記録を端末の技術情報とともにFirebase Crashlytics（Google、米国）へ送信することがあり、地図はAppleまたはGoogleから読み込みます。このほかは、法令に基づく場合を除き第三者に提供しません。

# 安全管理措置
通信とバックアップは暗号化し、パスワードはハッシュ値のみを保存します。スタッフは各自のアカウントでサインインし、変更の操作は記録されます。

# 保存期間
アカウントの削除まで保存します。削除後も、お支払いと入退館の記録は氏名を除いて残ります。メールアドレスと電話番号は、紹介特典の重複を防ぐため12か月間（再入会をお断りしている場合はその期間）、符号化した形で保存します。バックアップには、その保存期限まで削除前の情報が残ります。

# 開示・訂正・削除のご請求
アプリまたはウェブの「アカウント」から、情報の訂正、データの書き出し、アカウントの削除ができます。利用停止などのご請求や苦情は {helpEmail} で受け付けます。`,
};
