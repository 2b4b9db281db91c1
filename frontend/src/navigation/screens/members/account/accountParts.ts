import type { ComponentType } from "react";
import type { IconName } from "@/components";
import type { TextKey } from "@/i18n";
import { MembershipSection } from "../membership/MembershipSection";

/** Groups at the top of Account, shown to members only. */
export const ACCOUNT_SECTIONS: Record<string, ComponentType> = {
  MembershipSection,
};

/** Rows that lead from Account to other features' screens, shown to members only. */
export const ACCOUNT_LINKS: { label: TextKey; icon: IconName; path: string }[] =
  [
    {
      label: "entry.history.title",
      icon: "footsteps-outline",
      path: "/visits",
    },
    { label: "account.reminders", icon: "alarm-outline", path: "/reminders" },
    { label: "referral.title", icon: "people-outline", path: "/referral" },
    { label: "help.title", icon: "help-buoy-outline", path: "/help" },
  ];
