import { defineErrors } from "../platform/errors";
import { MINUTE } from "../platform/durations";
import { MOST_UPCOMING, MOST_WAITS, SHORTEST_WALK_IN } from "./limits";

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
  not_inside: rule(
    "Scan in at this gym's door first.",
    "先にこの店舗に入館してください。",
  ),
  slot_ending: rule(
    `Less than ${SHORTEST_WALK_IN / MINUTE} minutes of this slot are left. Book the next one.`,
    `この枠の残り時間は${SHORTEST_WALK_IN / MINUTE}分未満です。次の枠をご予約ください。`,
  ),
  too_far_ahead: rule(
    "That day isn't open for booking yet.",
    "その日の予約受付はまだ始まっていません。",
  ),
  past_membership_end: rule(
    "Your membership ends or pauses before then.",
    "会員期間の終了後や休会中の枠は予約できません。",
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
