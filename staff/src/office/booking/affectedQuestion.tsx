import type { AffectedBooking } from "@gym/contract/office/affectedBookings";
import type { Question } from "../components/Questions";
import { t } from "../language/text";
import { counted, figure } from "../words";
import { AffectedBookings } from "./AffectedBookings";

/** `hasChanged` when staff agreed to an earlier list, and members have booked or cancelled since. */
export function affectedQuestion(
  count: number,
  bookings: AffectedBooking[],
  hasChanged: boolean,
): Question {
  const some = t(counted(count, "booking"), `予約${figure(count)}件`);
  const action = bookings.some(({ outcome }) => outcome === "retimed")
    ? t(`Change ${some}`, `${some}を変更`)
    : t(`Cancel ${some}`, `${some}をキャンセル`);
  const changed = t(
    "The bookings changed while you were reading, so nothing was saved. ",
    "確認中に予約が変わったため、まだ保存していません。",
  );
  return {
    title: t(`${action}?`, `${action}しますか？`),
    message:
      (hasChanged ? changed : "") +
      t(
        "Each member is told at once, and undoing the change does not bring a booking back.",
        "会員にはすぐに通知され、変更を元に戻しても予約は復元されません。",
      ),
    details: bookings.length > 0 && <AffectedBookings bookings={bookings} />,
    yes: action,
  };
}
