import type { AuditEdit } from "@gym/contract/office/audit";
import type { OpenHours } from "@gym/contract/gyms/openHours";
import { statusInWords } from "../components/Pill";
import { weekInWords } from "../gyms/hours";
import { language, t } from "../language/text";
import { timeInWords, type Zone } from "../time";
import { FACILITY_WORDS, listed, REASON_WORDS, ROLE_WORDS } from "../words";

const RECORDS: Record<string, string> = {
  alert: t("Alert", "アラート"),
  announcement: t("Announcement", "お知らせ"),
  barred_contact: t("Barred contact", "利用禁止の連絡先"),
  booking: t("Booking", "予約"),
  booking_wait: t("Wait", "キャンセル待ち"),
  booth_caution: t("Safety note", "注意事項"),
  challenge: t("Challenge", "チャレンジ"),
  challenge_lineup: t("Daily challenges", "日替わりチャレンジ"),
  facility: t("Facility", "設備"),
  facility_outage: t("Outage", "利用停止"),
  gate: t("Gate", "ゲート"),
  gate_unlock: t("Unlock", "遠隔解錠"),
  legal_page: t("Legal page", "規約類"),
  location: t("Gym", "店舗"),
  machine: t("Machine", "マシン"),
  member: t("Member", "会員"),
  membership: t("Membership", "契約"),
  payment: t("Payment", "支払い"),
  price_change: t("Fee change", "月会費の改定"),
  prize: t("Prize", "景品"),
  program: t("Program", "プログラム"),
  program_item: t("Exercise", "種目"),
  referral: t("Referral", "友達紹介"),
  server_state: t("Setting", "設定"),
  staff_user: t("Staff", "スタッフ"),
  ticket: t("Win", "当選"),
  visit: t("Visit", "来館"),
};

/** The English of a field is its own name, spaced. */
const FIELDS_IN_JAPANESE: Record<string, string> = {
  active: "有効",
  address: "住所",
  alertPhone: "アラートの電話番号",
  alertsByEmail: "アラートをメールで受け取る",
  amount: "金額",
  area: "エリア",
  attempts: "請求の試行回数",
  barredAt: "利用禁止の日時",
  birthDate: "生年月日",
  birthDateTries: "生年月日の入力回数",
  body: "本文",
  bookable: "予約可",
  bookingsAffected: "影響する予約",
  brand: "ブランド",
  byEmail: "メールで受け取る",
  cancelledFor: "キャンセルの理由",
  capacity: "定員",
  card: "カード",
  cardDisputed: "カードへの異議申し立て",
  challenges: "チャレンジ",
  chargeAt: "請求予定",
  claim: "受け取り方法",
  clearedAt: "解消日時",
  closedAt: "完了日時",
  closedBy: "退館の理由",
  closedDates: "休業日",
  code: "コード",
  companyAddress: "所在地",
  companyName: "会社名",
  complimentary: "会費無料",
  confirm: "確認済み",
  created: "追加",
  createdAt: "作成日時",
  credit: "割引残高",
  creditUsed: "割引の適用額",
  currency: "通貨",
  currentPeriodEnd: "期間の終了",
  declineReason: "決済失敗の理由",
  doorNote: "入口の案内",
  dueCount: "請求対象の人数",
  email: "メールアドレス",
  emailVerified: "メールアドレス確認済み",
  emergencyNumber: "緊急通報番号",
  endAt: "終了",
  endedAt: "退会日時",
  endsAt: "終了日時",
  excused: "無断キャンセルの免除",
  exercise: "種目",
  exitAt: "退館",
  expMonth: "有効期限（月）",
  expYear: "有効期限（年）",
  facilityId: "設備",
  from: "改定日",
  goal: "目的",
  handedOverAt: "引き渡し",
  helpEmail: "問い合わせメール",
  helpPhone: "問い合わせ電話",
  homeLocationId: "ホーム店舗",
  isPrize: "当たり",
  items: "種目",
  key: "キー",
  kind: "種類",
  label: "表示名",
  landlines: "固定電話",
  language: "言語",
  last4: "下4桁",
  lastDate: "最終日",
  lat: "緯度",
  lng: "経度",
  locationId: "店舗",
  machineId: "マシン",
  memberId: "会員",
  minutes: "時間（分）",
  moves: "変更回数",
  muscles: "部位",
  name: "名前",
  newPassword: "新しいパスワード",
  note: "メモ",
  openHours: "営業時間",
  password: "パスワード",
  passwordHash: "パスワード",
  pauseUntil: "休会の終了",
  pendingPaymentId: "処理中の支払い",
  period: "対象の期間",
  periodsPaid: "支払い済みの期間数",
  phone: "電話番号",
  photoIds: "写真",
  place: "場所",
  plannedEndAt: "終了予定",
  price: "料金",
  programId: "プログラム",
  reason: "理由",
  ref: "参照番号",
  refundedAt: "返金日時",
  refundRequestedAt: "返金の依頼日時",
  releaseAt: "予約の取り消し予定",
  representative: "代表者",
  reps: "回数",
  retired: "閉店・廃止",
  reviewedAt: "確認日時",
  revokedAt: "無効化日時",
  role: "権限",
  sets: "セット数",
  slotMinutes: "枠の長さ（分）",
  startAt: "開始",
  startedAt: "入会日時",
  startsAt: "開始日時",
  state: "状態",
  stock: "在庫",
  stoppedBy: "停止の理由",
  summary: "概要",
  suspendedAt: "利用停止の日時",
  takenBy: "担当者",
  target: "目標",
  tax: "消費税",
  taxPercent: "税率（%）",
  taxRegistrationNumber: "登録番号",
  termsAcceptedAt: "規約への同意日時",
  text: "本文",
  texts: "内容",
  timeZone: "タイムゾーン",
  tips: "ポイント",
  title: "タイトル",
  type: "種類",
  unchanged: "変更なし",
  until: "掲載の最終日",
  updated: "更新",
  value: "値",
  videoUrl: "動画",
  weight: "重み",
  weightKg: "重さ（kg）",
  winsSinceEdit: "前回の編集後の当選数",
  withoutCard: "カードなし",
};

const VALUES: Record<string, Record<string, string>> = {
  reason: REASON_WORDS,
  role: ROLE_WORDS,
  state: { worked: t("Unlocked", "解錠済み") },
  type: FACILITY_WORDS,
};

const spaced = (name: string) =>
  name
    .replace(/[A-Z]/g, " $&")
    .replaceAll("_", " ")
    .toLowerCase()
    .replace(/^./, (first) => first.toUpperCase());

export const fieldInWords = (field: string): string =>
  t(spaced(field), FIELDS_IN_JAPANESE[field] ?? spaced(field));

export const recordInWords = ({ kind, name, memberName }: AuditEdit): string =>
  [RECORDS[kind] ?? spaced(kind), name, memberName].filter(Boolean).join(" · ");

export function valueInWords(
  field: string,
  value: unknown,
  zone: Zone,
): string {
  const inWords = (inner: unknown) => valueInWords("", inner, zone);
  if (value === null || value === "") return t("none", "なし");
  if (value === "(hidden)") return t(value, "（非表示）");
  if (typeof value === "boolean")
    return value ? t("yes", "はい") : t("no", "いいえ");
  if (Array.isArray(value)) return listed(value.map(inWords)) || inWords(null);
  if (typeof value === "object") {
    if (field === "openHours")
      return weekInWords(value as OpenHours).join("; ");
    if (language in value) return Object.values(value).map(inWords).join(" / ");
    return listed(
      Object.entries(value).map(
        ([name, inner]) => `${fieldInWords(name)} ${inWords(inner)}`,
      ),
    );
  }
  const text = String(value);
  if (/^\d{4}-\d\d-\d\dT\d\d:\d\d/.test(text)) return timeInWords(text, zone);
  const words = VALUES[field] ?? {};
  if (Object.hasOwn(words, text)) return words[text]!;
  return (field === "state" && statusInWords(text)) || text;
}
