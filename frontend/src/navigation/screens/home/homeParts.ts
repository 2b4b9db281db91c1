import type { ComponentType } from "react";
import { AccountButton } from "../account/AccountButton";
import { VerifyEmailCard } from "../account/VerifyEmailCard";
import { NextBookingCard } from "../booking/NextBookingCard";
import { CurrentVisitCard } from "../entry/CurrentVisitCard";
import { EntryButton } from "../entry/EntryButton";
import { MembershipAlert } from "../billing/MembershipNotice";
import { HomeGymCard } from "../gyms/HomeGymCard";
import { StepsAndWeight } from "../body/BodyTiles";
import { InboxButton } from "../inbox/InboxButton";
import { DailyChallengeCard } from "../rewards/DailyChallengeCard";
import { UnfinishedWorkouts } from "../training/components/UnfinishedWorkouts";

/** Home's round buttons, left to right. */
export const HOME_BUTTONS: Record<string, ComponentType> = {
  InboxButton,
  AccountButton,
};

/** Home's cards, top to bottom. One with nothing to show returns null. */
export const HOME_CARDS: Record<string, ComponentType> = {
  MembershipAlert,
  EntryButton,
  CurrentVisitCard,
  HomeGymCard,
  NextBookingCard,
  StepsAndWeight,
  UnfinishedWorkouts,
  DailyChallengeCard,
  VerifyEmailCard,
};
