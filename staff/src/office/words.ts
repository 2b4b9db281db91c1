import { FACILITY_NAMES } from "@gym/contract/gyms/facilityNames";
import type { Weekday } from "@gym/contract/gyms/openHours";
import type { CancelReason } from "@gym/contract/members/membership/membership";

export const FACILITY_WORDS = FACILITY_NAMES.en;

export const WEEKDAY_WORDS: Record<Weekday, string> = {
  mon: "Monday",
  tue: "Tuesday",
  wed: "Wednesday",
  thu: "Thursday",
  fri: "Friday",
  sat: "Saturday",
  sun: "Sunday",
};

export const REASON_WORDS: Record<CancelReason, string> = {
  no_time: "No time",
  too_expensive: "Too expensive",
  moving: "Moving away",
  too_crowded: "Too crowded",
  health: "Health",
  other: "Other",
};

/** `fat_burn` becomes "Fat burn". */
export const inWords = (code: string): string =>
  code.charAt(0).toUpperCase() + code.slice(1).replaceAll("_", " ");

export const figure = (count: number): string => count.toLocaleString("en");

export const counted = (count: number, noun: string): string =>
  `${figure(count)} ${noun}${count === 1 ? "" : "s"}`;

/** The `choices` of a react-admin input. */
export const choicesOf = <Id extends string | number>(
  ids: readonly Id[],
  nameOf: (id: Id) => string,
) => ids.map((id) => ({ id, name: nameOf(id) }));
