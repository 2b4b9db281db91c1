import type { Booking } from "@gym/contract/booking/bookings";
import type { CrowdLevel } from "@gym/contract/door/crowding/occupancy";
import type { Payment } from "@gym/contract/members/membership/payments";
import type { MembershipState } from "@gym/contract/members/membership/state";
import type { GateHealth } from "@gym/contract/office/overview";
import { Box } from "@mui/material";
import { radius } from "../theme";
import { t } from "../language/text";

export type Tone = "good" | "caution" | "danger" | "secondary";

type Status =
  | CrowdLevel
  | "unavailable"
  | "closed"
  | GateHealth
  | MembershipState
  | Booking["state"]
  | Payment["state"];

const STATUSES: Record<Status, [word: string, tone: Tone]> = {
  low: [t("Low", "空いている"), "good"],
  medium: [t("Medium", "やや混雑"), "caution"],
  high: [t("High", "混雑"), "danger"],
  unavailable: [t("Unavailable", "情報なし"), "secondary"],
  closed: [t("Closed", "営業時間外"), "secondary"],

  working: [t("Working", "正常"), "good"],
  unused: [t("Not yet used", "未使用"), "secondary"],
  silent: [t("Silent", "応答なし"), "danger"],
  not_counting: [t("Counts nobody", "通過記録なし"), "danger"],

  pending_payment: [t("Not yet paid", "支払い待ち"), "secondary"],
  active: [t("Active", "有効"), "good"],
  cancel_scheduled: [t("Cancelling", "退会予定"), "caution"],
  suspended: [t("Suspended", "利用停止中"), "danger"],
  paused: [t("Paused", "休会中"), "caution"],
  ended: [t("Ended", "退会済み"), "secondary"],

  booked: [t("Booked", "予約中"), "secondary"],
  attended: [t("Attended", "利用済み"), "good"],
  no_show: [t("No-show", "無断キャンセル"), "danger"],
  cancelled: [t("Cancelled", "キャンセル済み"), "caution"],

  paid: [t("Paid", "支払い済み"), "good"],
  pending: [t("Pending", "処理中"), "caution"],
  failed: [t("Failed", "失敗"), "danger"],
  disputed: [t("Disputed", "異議申し立て"), "danger"],
  refunded: [t("Refunded", "返金済み"), "secondary"],
};

export const statusInWords = (status: string): string | undefined =>
  STATUSES[status as Status]?.[0];

export const Pill = ({ label, tone }: { label: string; tone: Tone }) => (
  <Box
    component="span"
    sx={{
      display: "inline-flex",
      alignItems: "center",
      gap: 0.75,
      px: 1.25,
      py: 0.4,
      borderRadius: radius.round,
      bgcolor: "app.wash",
      fontSize: "0.8125rem",
      fontWeight: 600,
      whiteSpace: "nowrap",
    }}
  >
    <Box
      component="span"
      sx={{
        width: 8,
        height: 8,
        borderRadius: radius.round,
        bgcolor: `app.${tone}`,
      }}
    />
    {label}
  </Box>
);

export function StatusPill({ status }: { status: Status }) {
  const [label, tone] = STATUSES[status];
  return <Pill label={label} tone={tone} />;
}
