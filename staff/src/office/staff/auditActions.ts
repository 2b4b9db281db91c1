import type { AuditEntry } from "@gym/contract/office/audit";
import { t } from "../language/text";

/** The English is each route's own summary, which also stands in for a route that is missing here. */
const IN_JAPANESE: Record<string, string> = {
  "PUT /admin/me/password": "自分のパスワードを変更",
  "POST /admin/staff": "スタッフを追加",
  "PATCH /admin/staff/:id": "スタッフを変更",
  "POST /admin/facilities/:id/outages": "設備を利用停止",
  "DELETE /admin/outages/:id": "設備の利用を再開",
  "POST /admin/members/:id/bookings": "代理で予約",
  "POST /admin/members/:id/bookings/:bookingId/move": "会員の予約を変更",
  "DELETE /admin/members/:id/bookings/:bookingId": "会員の予約をキャンセル",
  "PUT /admin/cautions/:type": "注意事項を変更",
  "POST /admin/videos": "動画をアップロード",
  "POST /admin/gates": "ゲートを追加",
  "POST /admin/gates/:id/unlock": "ドアを遠隔で解錠",
  "POST /admin/gates/:id/revoke": "ゲートのキーを無効化",
  "POST /admin/occupancy/:locationId/empty": "在館人数をリセット",
  "POST /admin/locations/import": "店舗をインポート",
  "POST /admin/locations": "店舗を開設",
  "PATCH /admin/locations/:id": "店舗の情報を変更",
  "DELETE /admin/locations/:id": "店舗を閉店",
  "POST /admin/locations/:id/reopen": "店舗の営業を再開",
  "POST /admin/locations/:id/photos": "店舗の写真を追加",
  "DELETE /admin/locations/:id/photos/:photoId": "店舗の写真を削除",
  "DELETE /admin/facilities/:id": "設備を廃止",
  "PATCH /admin/chain": "チェーンの情報を変更",
  "PUT /admin/chain/logo": "ロゴを設定",
  "DELETE /admin/chain/logo": "ロゴを削除",
  "PUT /admin/legal/:kind": "規約類を公開",
  "POST /admin/announcements": "お知らせを投稿",
  "DELETE /admin/announcements/:id": "お知らせの掲載を終了",
  "POST /admin/opening/test-mail": "テストメールを送信",
  "POST /admin/opening/prizes-reviewed": "景品を確認",
  "POST /admin/facilities": "設備を追加",
  "PATCH /admin/facilities/:id": "設備を変更",
  "POST /admin/members/:id/cancel": "退会手続きを代行",
  "POST /admin/payments/:id/refund": "全額を返金",
  "POST /admin/wins/:id/hand-over": "景品を引き渡し",
  "POST /sandbox/clock": "時計を進める",
  "POST /sandbox/members": "テスト会員を作成",
  "POST /sandbox/billing": "テスト決済の結果を設定",
  "POST /admin/machines": "マシンを追加",
  "PATCH /admin/machines/:id": "マシンを変更",
  "DELETE /admin/machines/:id": "マシンを削除",
  "POST /admin/programs": "プログラムを追加",
  "PATCH /admin/programs/:id": "プログラムを変更",
  "DELETE /admin/programs/:id": "プログラムを削除",
  "POST /admin/challenges": "チャレンジを追加",
  "PATCH /admin/challenges/:id": "チャレンジを変更",
  "POST /admin/prizes": "景品を追加",
  "PATCH /admin/prizes/:id": "景品を変更",
};

export function actionInWords({ action, summary }: AuditEntry): string {
  // A route's summary goes on to address programmers.
  const english = summary.split(/[;:]|, from /)[0]!;
  return t(english, IN_JAPANESE[action] ?? english);
}
