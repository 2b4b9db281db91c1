import type { Wording } from "@gym/contract/platform/language";

interface Message {
  title: Wording;
  body: Wording;
  /** It goes by text to a member with no verified e-mail address. */
  urgent?: true;
}

const CANCELLED = {
  en: "Your booking was cancelled",
  ja: "予約がキャンセルされました",
};
const WAIT_ENDED = {
  en: "Your wait has ended",
  ja: "キャンセル待ちを終了しました",
};

/** Every notice about a booking or a wait, by its kind. */
export const MESSAGES = {
  confirmed_booking: {
    title: { en: "Your booking is confirmed", ja: "予約が確定しました" },
    body: {
      en: "{kind} at {gym}, {booth}, on {when}.",
      ja: "{gym}の{kind}（{booth}）、{when}です。",
    },
  },
  confirmed_move: {
    title: { en: "Your booking has moved", ja: "予約を変更しました" },
    body: {
      en: "It is now {kind} at {gym}, {booth}, on {when}.",
      ja: "変更後は{gym}の{kind}（{booth}）、{when}です。",
    },
  },
  confirmed_cancellation: {
    title: CANCELLED,
    body: {
      en: "{kind} at {gym} on {when} is cancelled.",
      ja: "{gym}の{kind}（{when}）の予約をキャンセルしました。",
    },
  },
  slot_won: {
    urgent: true,
    title: { en: "You got your slot", ja: "キャンセル待ちの予約が取れました" },
    body: {
      en: "{kind} at {gym} on {when} came free, and {booth} is now booked for you. If you can't come, please cancel it.",
      ja: "{gym}の{kind}（{when}）に空きが出たため、{booth}を予約しました。ご都合が悪い場合はキャンセルしてください。",
    },
  },
  booking_new_booth: {
    title: { en: "Your booth has changed", ja: "ブースが変わりました" },
    body: {
      en: "Your booth ({kind}) at {gym} is out of service on {when}, so please use {booth}. The time is the same.",
      ja: "{gym}の{kind}（{when}）は予定のブースが使えないため、{booth}をご利用ください。時間は変わりません。",
    },
  },
  booking_retimed: {
    urgent: true,
    title: {
      en: "Please check your booking's time",
      ja: "予約の時刻をご確認ください",
    },
    body: {
      en: "We corrected the time zone of {gym}. Your booking ({kind}, {booth}) is on {when} by the gym's clock. If it is in your calendar, please update it.",
      ja: "{gym}のタイムゾーンを修正しました。{kind}（{booth}）の予約は、店舗の時刻で{when}です。カレンダーに登録済みの場合は更新してください。",
    },
  },
  booking_closure: {
    urgent: true,
    title: CANCELLED,
    body: {
      en: "Sorry: {gym} will be closed on {when}, so your booking ({kind}) is cancelled.",
      ja: "申し訳ありません。{gym}は{when}に営業しないため、{kind}の予約をキャンセルしました。",
    },
  },
  booking_out_of_order: {
    urgent: true,
    title: CANCELLED,
    body: {
      en: "Sorry: your booth ({kind}) at {gym} is out of service on {when}, so the booking is cancelled.",
      ja: "申し訳ありません。{gym}の{kind}は{when}にご利用いただけないため、予約をキャンセルしました。",
    },
  },
  booking_time_zone: {
    urgent: true,
    title: CANCELLED,
    body: {
      en: "Sorry: we corrected the time zone of {gym}, and could not keep your booking ({kind}) on {when}.",
      ja: "申し訳ありません。{gym}のタイムゾーンを修正したため、{kind}（{when}）の予約をキャンセルしました。",
    },
  },
  booking_booth_taken: {
    urgent: true,
    title: CANCELLED,
    body: {
      en: "Sorry: the door at {gym} told us late that you had come, so your booth ({kind}) on {when} went to someone else. It does not count as missed, and you can book again.",
      ja: "申し訳ありません。{gym}の入館記録が遅れて届いたため、{kind}（{when}）のブースをほかの方にご案内しました。来店なしの扱いにはならず、改めて予約できます。",
    },
  },
  booking_at_risk: {
    urgent: true,
    title: {
      en: "Pay to keep your booking",
      ja: "予約の維持にはお支払いが必要です",
    },
    body: {
      en: "Your membership is suspended. Your booking ({kind}) at {gym} on {when} will be released 2 hours before it starts, unless you have paid by then.",
      ja: "会員資格を停止しています。開始の2時間前までにお支払いがない場合、{gym}の{kind}（{when}）の予約は取り消されます。",
    },
  },
  booking_released: {
    urgent: true,
    title: CANCELLED,
    body: {
      en: "Your payment is overdue, so your booking ({kind}) at {gym} on {when} was released. Update your card to book again.",
      ja: "お支払いが確認できないため、{gym}の{kind}（{when}）の予約を取り消しました。カードを更新すると再び予約できます。",
    },
  },
  wait_passed_over: {
    title: {
      en: "Your slot came free, but we couldn't book it",
      ja: "空きが出ましたが予約できませんでした",
    },
    body: {
      en: "{kind} at {gym} on {when} came free. {reason} You keep your place: if that changes while the slot is free, we will book it for you.",
      ja: "{gym}の{kind}（{when}）に空きが出ました。{reason}順番はそのままです。空いている間に予約できるようになれば、自動で予約します。",
    },
  },
  wait_lapsed: {
    title: WAIT_ENDED,
    body: {
      en: "Your wait for {kind} at {gym} on {when} has run out, and nothing was booked.",
      ja: "{gym}の{kind}（{when}）のキャンセル待ちは期限を迎えました。予約は入っていません。",
    },
  },
  wait_released: {
    title: WAIT_ENDED,
    body: {
      en: "Your membership does not cover {when}, so your wait for {kind} at {gym} has ended.",
      ja: "{when}は会員期間外のため、{gym}の{kind}のキャンセル待ちを終了しました。",
    },
  },
  wait_ended: {
    title: WAIT_ENDED,
    body: {
      en: "The slot you were waiting for ({kind}) at {gym} on {when} is no longer offered.",
      ja: "キャンセル待ちをしていた{gym}の{kind}（{when}）の枠はなくなりました。",
    },
  },
} satisfies Record<string, Message>;

export type MessageKind = keyof typeof MESSAGES;
