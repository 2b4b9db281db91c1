import { bookingAdminRoutes as routes } from "@gym/contract/office/bookings";
import { HOUR } from "@gym/contract/platform/durations";
import { call, serverNow } from "../api/client";
import { NOW_AND_THEN, useRoute } from "../api/queries";
import { ActionButton } from "../components/ActionButton";
import { Note } from "../components/Page";
import { t } from "../language/text";

/** Long enough for someone to go and look, and short enough to spare most bookings. */
const HOURS = 48;

/** One press takes a reported facility out. The gym's page can end that sooner, or add to it. */
export function OutOfOrderButton({
  locationId,
  facilityId,
}: {
  locationId: string;
  facilityId: string;
}) {
  const { data } = useRoute(
    routes.outages,
    { params: { id: locationId } },
    NOW_AND_THEN,
  );
  // An outage with a label is of one machine among many.
  const isOut = data?.items.some(
    (outage) =>
      outage.facilityId === facilityId &&
      !outage.label &&
      Date.parse(outage.startAt) <= serverNow(),
  );
  if (isOut) return <Note>{t("Out of order", "利用停止中")}</Note>;
  return (
    <ActionButton
      variant="outlined"
      color="error"
      disabled={!data}
      label={t("Put out of order", "利用停止にする")}
      send={(query) => {
        const now = serverNow();
        const endAt = new Date(
          Math.ceil(now / HOUR + HOURS) * HOUR,
        ).toISOString();
        return call(routes.addOutage, {
          params: { id: facilityId },
          query,
          body: { startAt: new Date(now).toISOString(), endAt },
        });
      }}
      done={t(
        `Out of order for ${HOURS} hours. Change that on the gym's page.`,
        `${HOURS}時間の利用停止にしました。期間は店舗のページで変更できます。`,
      )}
    />
  );
}
