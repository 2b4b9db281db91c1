import { account } from "./account";
import { membership } from "./membership";
import { body } from "./body";
import { booking } from "./booking";
import { common } from "./common";
import { crowding } from "./crowding";
import { entry } from "./entry";
import { gyms } from "./gyms";
import { home } from "./home";
import { inbox } from "./inbox";
import { joining } from "./joining";
import { meals } from "./meals";
import { referral } from "./referral";
import { reminders } from "./reminders";
import { rewards } from "./rewards";
import { sync } from "./sync";
import { workouts } from "./workouts";

export const strings = {
  account,
  membership,
  body,
  booking,
  common,
  crowding,
  entry,
  gyms,
  home,
  inbox,
  joining,
  meals,
  referral,
  reminders,
  rewards,
  sync,
  workouts,
};
