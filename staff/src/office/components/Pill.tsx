import type { Booking } from "@gym/contract/booking/bookings";
import type { CrowdLevel } from "@gym/contract/door/crowding/occupancy";
import type { Payment } from "@gym/contract/members/membership/payments";
import type { MembershipState } from "@gym/contract/members/membership/state";
import type { GateHealth } from "@gym/contract/office/overview";
import { Box } from "@mui/material";
import { radius } from "../theme";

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
  low: ["Low", "good"],
  medium: ["Medium", "caution"],
  high: ["High", "danger"],
  unavailable: ["Unavailable", "secondary"],
  closed: ["Closed", "secondary"],

  working: ["Working", "good"],
  unused: ["Not yet used", "secondary"],
  silent: ["Silent", "danger"],
  not_counting: ["Counts nobody", "danger"],

  pending_payment: ["Not yet paid", "secondary"],
  active: ["Active", "good"],
  cancel_scheduled: ["Cancelling", "caution"],
  suspended: ["Suspended", "danger"],
  ended: ["Ended", "secondary"],

  booked: ["Booked", "secondary"],
  attended: ["Attended", "good"],
  no_show: ["No-show", "danger"],
  cancelled: ["Cancelled", "caution"],

  paid: ["Paid", "good"],
  pending: ["Pending", "caution"],
  failed: ["Failed", "danger"],
  refunded: ["Refunded", "secondary"],
};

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
