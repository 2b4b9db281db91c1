import type { Membership } from "@gym/contract/members/membership/membership";
import { STATE_RULES } from "@gym/contract/members/membership/state";
import { Card } from "@/components";
import { useI18n } from "@/i18n";
import { ReleasedBookings } from "./ReleasedBookings";
import { Timeline, type Milestone } from "./Timeline";

/** When entry ends, that nothing more is charged, and the bookings that go. */
export function CancelConsequences({
  state,
  pause,
  currentPeriodEnd,
  utcOffsetMinutes,
}: Membership) {
  const { t, format } = useI18n();
  const paidUntil =
    STATE_RULES[state].cancels === "atPeriodEnd" ? currentPeriodEnd : null;
  const droppedPause: Milestone = {
    icon: "pause",
    title: t("membership.cancel.dropsPause"),
    detail: t("membership.cancel.dropsPauseDetail"),
  };

  return (
    <>
      <Card>
        <Timeline
          milestones={[
            {
              icon: "card-outline",
              title: t("membership.cancel.noCharge"),
              detail: t("membership.cancel.noChargeDetail"),
            },
            {
              icon: "exit-outline",
              title: paidUntil
                ? t("membership.cancel.entryEnds", {
                    time: format.dateTime(paidUntil, utcOffsetMinutes),
                  })
                : t("membership.cancel.endsNow"),
              detail: t(
                `membership.cancel.${paidUntil ? "entryEndsDetail" : "endsNowDetail"}`,
              ),
            },
            ...(paidUntil && pause ? [droppedPause] : []),
            {
              icon: "archive-outline",
              title: t("membership.cancel.records"),
              detail: t("membership.cancel.recordsDetail"),
            },
          ]}
        />
      </Card>
      <ReleasedBookings
        from={paidUntil}
        footnote={t("membership.cancel.releasedNote")}
      />
    </>
  );
}
