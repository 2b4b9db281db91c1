import type { SlotTime } from "@gym/contract/booking/slots";
import { phrase, type Language } from "@gym/contract/platform/language";
import { FACILITY_NAMES } from "@gym/contract/gyms/facilityNames";
import type { BookableType } from "@gym/contract/gyms/location";
import type { NewNotice } from "#members";
import { dateTimeInWords } from "#platform/time/wording";

const CANCELLED = {
  en: "Your booking was cancelled",
  ja: "予約がキャンセルされました",
};

const MESSAGES = {
  slot_won: {
    title: { en: "You got your slot", ja: "キャンセル待ちの予約が取れました" },
    body: {
      en: "{kind} at {gym} on {when} came free and is now booked for you. If you can't come, please cancel it.",
      ja: "{gym}の{kind}（{when}）に空きが出たため、予約しました。ご都合が悪い場合はキャンセルしてください。",
    },
  },
  booking_closure: {
    title: CANCELLED,
    body: {
      en: "Sorry: {gym} will be closed on {when}, so your booking ({kind}) is cancelled.",
      ja: "申し訳ありません。{gym}は{when}に営業しないため、{kind}の予約をキャンセルしました。",
    },
  },
  booking_out_of_order: {
    title: CANCELLED,
    body: {
      en: "Sorry: your booth ({kind}) at {gym} is out of service on {when}, so the booking is cancelled.",
      ja: "申し訳ありません。{gym}の{kind}は{when}にご利用いただけないため、予約をキャンセルしました。",
    },
  },
  booking_released: {
    title: CANCELLED,
    body: {
      en: "Your payment is overdue, so your booking ({kind}) at {gym} on {when} was released. Update your card to book again.",
      ja: "お支払いが確認できないため、{gym}の{kind}（{when}）の予約を取り消しました。カードを更新すると再び予約できます。",
    },
  },
  wait_ended: {
    title: { en: "Your wait has ended", ja: "キャンセル待ちを終了しました" },
    body: {
      en: "The slot you were waiting for ({kind}) at {gym} on {when} is no longer offered.",
      ja: "キャンセル待ちをしていた{gym}の{kind}（{when}）の枠はなくなりました。",
    },
  },
};

const ALTERNATIVES = {
  en: "Free at the same gym: {times}.",
  ja: "同じ店舗の空き：{times}。",
};
const NEARBY = {
  en: "The app can find you a slot at a gym nearby.",
  ja: "アプリで近くの店舗の空きも探せます。",
};

interface Subject {
  memberId: string;
  locationId: string;
  locationName: string;
  timeZone: string;
  type: BookableType;
  start: number;
}

/** With `alternatives`, even none, the notice leads to "Find me a slot". */
export function noticeAbout(
  kind: keyof typeof MESSAGES,
  subject: Subject,
  at: Date,
  alternatives?: SlotTime[],
): NewNotice {
  const { memberId, locationId, timeZone, type } = subject;
  function text(language: Language) {
    const inWords = (instant: string | number) =>
      dateTimeInWords(new Date(instant), timeZone, language);
    const values = {
      kind: FACILITY_NAMES[language][type],
      gym: subject.locationName,
      when: inWords(subject.start),
      times: (alternatives ?? [])
        .map(({ startAt }) => inWords(startAt))
        .join(language === "ja" ? "、" : ", "),
    };
    const sentences = [
      MESSAGES[kind].body,
      ...(alternatives?.length ? [ALTERNATIVES] : []),
      ...(alternatives ? [NEARBY] : []),
    ];
    return {
      title: MESSAGES[kind].title[language],
      body: sentences.map((each) => phrase(each, language, values)).join("\n"),
    };
  }
  const link = alternatives
    ? `/find-slot?type=${type}&locationId=${locationId}`
    : "/bookings";
  return { memberId, kind, at, text, link, urgent: kind !== "wait_ended" };
}
