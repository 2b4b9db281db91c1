import { DAY } from "@gym/contract/platform/durations";

/** The chain's calendar day, `YYYY-MM-DD`, some days before `now`. */
export const dayInTokyo = (daysAgo: number, now = Date.now()) =>
  new Date(now - daysAgo * DAY).toLocaleDateString("sv", {
    timeZone: "Asia/Tokyo",
  });
