import type { AuditEdit } from "@gym/contract/office/audit";
import type { OpenHours } from "@gym/contract/gyms/openHours";
import { statusInWords } from "../components/Pill";
import { weekInWords } from "../gyms/hours";
import { language, t } from "../language/text";
import { timeInWords, type Zone } from "../time";
import { listed } from "../words";

const RECORDS: Record<string, string> = {
  alert: t("Alert", "アラート"),
  announcement: t("Announcement", "お知らせ"),
  booking: t("Booking", "予約"),
  booking_wait: t("Wait", "キャンセル待ち"),
  challenge: t("Challenge", "チャレンジ"),
  facility: t("Facility", "設備"),
  facility_outage: t("Outage", "利用停止"),
  gate: t("Gate", "ゲート"),
  legal_page: t("Legal page", "規約類"),
  location: t("Gym", "店舗"),
  machine: t("Machine", "マシン"),
  member: t("Member", "会員"),
  membership: t("Membership", "会員資格"),
  payment: t("Payment", "支払い"),
  prize: t("Prize", "景品"),
  program: t("Program", "プログラム"),
  program_item: t("Exercise", "種目"),
  server_state: t("Setting", "設定"),
  staff_user: t("Staff", "スタッフ"),
  ticket: t("Win", "当選"),
  visit: t("Visit", "来館"),
};

/** The English of a field is its own name, spaced. */
const FIELDS_IN_JAPANESE: Record<string, string> = {
  active: "有効",
  address: "住所",
  amount: "金額",
  area: "エリア",
  birthDate: "生年月日",
  bookable: "予約可",
  capacity: "定員",
  claim: "受け取り方法",
  closedAt: "完了日時",
  closedBy: "退館の理由",
  closedDates: "休業日",
  code: "コード",
  companyAddress: "所在地",
  companyName: "会社名",
  credit: "クレジット",
  currentPeriodEnd: "期間の終了",
  doorNote: "入口の案内",
  email: "メールアドレス",
  emergencyNumber: "緊急通報番号",
  endAt: "終了",
  endsAt: "終了日時",
  exitAt: "退館",
  handedOverAt: "引き渡し",
  helpEmail: "問い合わせメール",
  helpPhone: "問い合わせ電話",
  kind: "種類",
  lat: "緯度",
  lng: "経度",
  name: "名前",
  note: "メモ",
  openHours: "営業時間",
  passwordHash: "パスワード",
  phone: "電話番号",
  photoIds: "写真",
  price: "料金",
  reason: "理由",
  representative: "代表者",
  retired: "閉店・廃止",
  reviewedAt: "確認日時",
  revokedAt: "無効化日時",
  role: "権限",
  slotMinutes: "枠の長さ（分）",
  startAt: "開始",
  state: "状態",
  stock: "在庫",
  target: "目標",
  taxRegistrationNumber: "登録番号",
  timeZone: "タイムゾーン",
  tips: "ポイント",
  title: "タイトル",
  type: "種類",
  videoUrl: "動画",
  weight: "重み",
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
  return (field === "state" && statusInWords(text)) || text;
}
