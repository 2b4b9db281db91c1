import { outlastsMembership } from "@gym/contract/booking/limits";
import type { Membership } from "@gym/contract/members/membership/membership";
import { STATE_RULES } from "@gym/contract/members/membership/state";
import { Card, SettingsGroup, ValueRow } from "@/components";
import { useUpcomingBookings } from "@/hooks/useUpcomingBookings";
import { useI18n } from "@/i18n";
import { Timeline } from "./Timeline";

/** When entry ends, that nothing more is charged, and the bookings that go. */
export function CancelConsequences({
  state,
  currentPeriodEnd,
  utcOffsetMinutes,
}: Membership) {
  const { t, format } = useI18n();
  const paidUntil =
    STATE_RULES[state].cancels === "atPeriodEnd" ? currentPeriodEnd : null;
  const released = useUpcomingBookings().filter(
    (booking) => !paidUntil || outlastsMembership(booking, paidUntil),
  );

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
            {
              icon: "archive-outline",
              title: t("membership.cancel.records"),
              detail: t("membership.cancel.recordsDetail"),
            },
          ]}
        />
      </Card>
      {released.length > 0 && (
        <SettingsGroup
          title={t("membership.cancel.released")}
          footnote={t("membership.cancel.releasedNote")}
        >
          {released.map((booking) => (
            <ValueRow
              key={booking.id}
              label={t(`common.facility.${booking.type}`)}
              detail={booking.locationName}
              value={format.dateTime(booking.startAt, booking.utcOffsetMinutes)}
            />
          ))}
        </SettingsGroup>
      )}
    </>
  );
}
