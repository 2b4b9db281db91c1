import { defineScreen } from "@/navigation/defineScreen";
import { ReferralScreen } from "./ReferralScreen";

export const referralScreens = {
  Referral: defineScreen("members", "referral", () => ReferralScreen),
};
