import { ARRIVAL_GRACE } from "@gym/contract/booking/limits";
import type { NearSlot } from "@gym/contract/booking/slots";
import { WHAT_TO_BRING } from "@gym/contract/booking/whatToBring";
import { FACILITY_NAMES } from "@gym/contract/gyms/facilityNames";
import type { BookableType } from "@gym/contract/gyms/location";
import { MINUTE } from "@gym/contract/platform/durations";
import {
  phrase,
  type Language,
  type Wording,
} from "@gym/contract/platform/language";
import { FixedOffsetZone } from "luxon";
import type { NewNotice } from "#members";
import { dateTimeInWords } from "#platform/time/wording";
import { MESSAGES, type MessageKind } from "./messages";

const ARRIVE = {
  en: "Arrive within {minutes} minutes of the start, or the booth goes to someone else.",
  ja: "開始から{minutes}分以内に入館してください。過ぎるとほかの方が利用できるようになります。",
};
const CAUTIONS = { en: "Before you use it:", ja: "ご利用前の注意：" };
const ALTERNATIVES = {
  en: "The nearest free slots:",
  ja: "近い時間・場所の空き：",
};
const NEARBY = {
  en: "The app can find you a slot at a gym nearby.",
  ja: "アプリで近くの店舗の空きも探せます。",
};

/** A booking or a wait. */
export interface Subject {
  memberId: string;
  locationId: string;
  locationName: string;
  timeZone: string;
  type: BookableType;
  start: number;
  facilityName?: string;
}

export interface Extras {
  /** With these, even none, the notice leads to "Find me a slot". */
  alternatives?: NearSlot[];
  reason?: Wording;
  /** Adds how to prepare, and the safety notes if the member has yet to read them. */
  preparation?: { cautions?: Wording };
}

export const howToPrepare = (type: BookableType, language: Language) =>
  `${WHAT_TO_BRING[language][type]}\n${phrase(ARRIVE, language, { minutes: ARRIVAL_GRACE / MINUTE })}`;

function alternativeLines(slots: NearSlot[], language: Language): string[] {
  const lines = slots.map(({ startAt, utcOffsetMinutes, locationName }) => {
    const zone = FixedOffsetZone.instance(utcOffsetMinutes).name;
    return `${dateTimeInWords(new Date(startAt), zone, language)} · ${locationName}`;
  });
  return lines.length > 0
    ? [ALTERNATIVES[language], ...lines]
    : [NEARBY[language]];
}

export function noticeAbout(
  kind: MessageKind,
  subject: Subject,
  at: Date,
  { alternatives, reason, preparation }: Extras = {},
): NewNotice {
  const { memberId, locationId, timeZone, type } = subject;
  const message = MESSAGES[kind];
  function text(language: Language) {
    const lines = [
      phrase(message.body, language, {
        kind: FACILITY_NAMES[language][type],
        gym: subject.locationName,
        booth: subject.facilityName ?? "",
        when: dateTimeInWords(new Date(subject.start), timeZone, language),
        reason: reason?.[language] ?? "",
      }),
    ];
    if (preparation) lines.push(howToPrepare(type, language));
    if (preparation?.cautions)
      lines.push("", CAUTIONS[language], preparation.cautions[language]);
    if (alternatives) lines.push(...alternativeLines(alternatives, language));
    return { title: message.title[language], body: lines.join("\n") };
  }
  const link = alternatives
    ? `/find-slot?type=${type}&locationId=${locationId}`
    : "/bookings";
  return { memberId, kind, at, text, link, urgent: "urgent" in message };
}
