import { defineScreen } from "@/navigation/defineScreen";
import { CancelMembershipScreen } from "./CancelMembershipScreen";
import { MembershipScreen } from "./MembershipScreen";
import { PauseScreen } from "./PauseScreen";
import { PaymentsScreen } from "./PaymentsScreen";
import { ReceiptScreen } from "./ReceiptScreen";
import { EndPauseScreen, UpdateCardScreen } from "./UpdateCardScreen";

export const membershipScreens = {
  Membership: defineScreen("members", "membership", () => MembershipScreen),
  UpdateCard: defineScreen(
    "members",
    "membership/card",
    () => UpdateCardScreen,
  ),
  PauseMembership: defineScreen(
    "members",
    "membership/pause",
    () => PauseScreen,
  ),
  EndPause: defineScreen("members", "membership/resume", () => EndPauseScreen),
  CancelMembership: defineScreen(
    "everyone",
    "membership/cancel",
    () => CancelMembershipScreen,
  ),
  Payments: defineScreen("members", "payments", () => PaymentsScreen),
  Receipt: defineScreen("members", "payments/:id", () => ReceiptScreen),
};
