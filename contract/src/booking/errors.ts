import { defineErrors } from "../platform/errors";
import { MOST_UPCOMING, MOST_WAITS } from "./limits";

const rule = (en: string, ja: string) => ({ status: 422, en, ja });

export const bookingErrors = defineErrors({
  slot_taken: {
    status: 409,
    en: "Someone else has this slot.",
    ja: "この枠はすでに予約されています。",
  },
  slot_free: {
    status: 409,
    en: "This slot is free, so you can book it now.",
    ja: "この枠は空いています。今すぐ予約できます。",
  },
  not_bookable: rule(
    "This can't be booked at this gym.",
    "この店舗では予約できない設備です。",
  ),
  not_a_slot: rule(
    "No slot starts at that time.",
    "その時刻に始まる枠はありません。",
  ),
  gym_closed: rule(
    "The gym is closed at that time.",
    "その時間は営業していません。",
  ),
  out_of_order: rule(
    "This is out of order at that time.",
    "その時間は設備を休止しています。",
  ),
  slot_past: rule(
    "This slot has already started.",
    "この枠はすでに始まっています。",
  ),
  too_far_ahead: rule(
    "That day isn't open for booking yet.",
    "その日の予約受付はまだ始まっていません。",
  ),
  past_membership_end: rule(
    "Your membership ends before then.",
    "会員期間の終了後の枠は予約できません。",
  ),
  daily_limit: rule(
    "You already have this kind of booking on that day.",
    "同じ種類の予約は1日1件までです。",
  ),
  time_clash: rule(
    "You have another booking at that time.",
    "同じ時間に別の予約があります。",
  ),
  booking_limit: rule(
    `You can hold ${MOST_UPCOMING} upcoming bookings at a time.`,
    `同時に持てる予約は${MOST_UPCOMING}件までです。`,
  ),
  booking_started: rule(
    "This booking has started, so it can't be changed.",
    "開始時刻を過ぎた予約は変更できません。",
  ),
  booking_cancelled: rule(
    "This booking has been cancelled.",
    "この予約はキャンセルされています。",
  ),
  already_booked: rule(
    "You already have this slot.",
    "この枠はすでにあなたが予約しています。",
  ),
  wait_limit: rule(
    `You can wait for ${MOST_WAITS} slots at a time.`,
    `キャンセル待ちは${MOST_WAITS}件までです。`,
  ),
  notice_too_long: rule(
    "This slot starts sooner than the notice you asked for.",
    "開始までの時間が、指定した通知時間より短くなっています。",
  ),
});
