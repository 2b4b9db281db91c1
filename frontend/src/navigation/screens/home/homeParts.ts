import type { ComponentType } from "react";
import { AccountButton } from "../members/account/AccountButton";
import { VerifyEmailCard } from "../members/account/VerifyEmailCard";
import { FreeNowCard } from "../booking/FreeNowCard";
import { NextBookingCard } from "../booking/NextBookingCard";
import { CurrentVisitCard } from "../door/CurrentVisitCard";
import { GuideCard } from "../door/help/GuideScreen";
import { EntryButton } from "../door/EntryButton";
import { MembershipAlert } from "../members/membership/MembershipNotice";
import { HomeGymCard } from "../gyms/HomeGymCard";
import { StepsAndWeight } from "../habits/body/BodyTiles";
import { InboxButton } from "../members/inbox/InboxButton";
import { DailyChallengeCard } from "../habits/rewards/DailyChallengeCard";
import { ThisWeek } from "../habits/workouts/components/ThisWeek";
import { UnfinishedWorkouts } from "../habits/workouts/components/UnfinishedWorkouts";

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
  FreeNowCard,
  HomeGymCard,
  VerifyEmailCard,
  GuideCard,
  NextBookingCard,
  ThisWeek,
  StepsAndWeight,
  UnfinishedWorkouts,
  DailyChallengeCard,
};
