import { FACILITY_NAMES } from "@gym/contract/gyms/facilityNames";
import type { Weekday } from "@gym/contract/gyms/openHours";
import { moneyInWords } from "@gym/contract/members/membership/money";
import type { CancelReason } from "@gym/contract/members/membership/membership";
import type { StaffRole } from "@gym/contract/office/signIn";
import { language, t } from "./language/text";

export const FACILITY_WORDS = FACILITY_NAMES[language];

export const WEEKDAY_WORDS: Record<Weekday, string> = {
  mon: t("Monday", "月曜日"),
  tue: t("Tuesday", "火曜日"),
  wed: t("Wednesday", "水曜日"),
  thu: t("Thursday", "木曜日"),
  fri: t("Friday", "金曜日"),
  sat: t("Saturday", "土曜日"),
  sun: t("Sunday", "日曜日"),
};

export const REASON_WORDS: Record<CancelReason, string> = {
  no_time: t("No time", "時間がない"),
  too_expensive: t("Too expensive", "料金が高い"),
  moving: t("Moving away", "引っ越し"),
  too_crowded: t("Too crowded", "混雑している"),
  health: t("Health", "健康上の理由"),
  other: t("Other", "その他"),
};

export const ROLE_WORDS: Record<StaffRole, string> = {
  admin: t("Admin", "管理者"),
  operator: t("Operator", "オペレーター"),
};

/** "Mon", or "月". */
export const shortWeekday = (day: Weekday): string =>
  t(WEEKDAY_WORDS[day].slice(0, 3), WEEKDAY_WORDS[day].slice(0, 1));

export const listed = (words: string[]): string => words.join(t(", ", "、"));

/** `amount` is in the currency's minor unit. */
export const money = (amount: number, currency: string): string =>
  moneyInWords(amount, currency, language);

export const figure = (count: number): string => count.toLocaleString(language);

/** For the English half of a text: "1 booking", "2 bookings". */
export const counted = (count: number, noun: string): string =>
  `${figure(count)} ${noun}${count === 1 ? "" : "s"}`;

/** The `choices` of a react-admin input. */
export const choicesOf = <Id extends string | number>(
  ids: readonly Id[],
  nameOf: (id: Id) => string,
) => ids.map((id) => ({ id, name: nameOf(id) }));
