import { account } from "./account";
import { body } from "./body";
import { booking } from "./booking";
import { chain } from "./chain";
import { common } from "./common";
import { crowding } from "./crowding";
import { entry } from "./entry";
import { gyms } from "./gyms";
import { help } from "./help";
import { home } from "./home";
import { inbox } from "./inbox";
import { joining } from "./joining";
import { logs } from "./logs";
import { meals } from "./meals";
import { membership } from "./membership";
import { referral } from "./referral";
import { reminders } from "./reminders";
import { rewards } from "./rewards";
import { workouts } from "./workouts";

export const strings = {
  account,
  body,
  booking,
  chain,
  common,
  crowding,
  entry,
  gyms,
  help,
  home,
  inbox,
  joining,
  logs,
  meals,
  membership,
  referral,
  reminders,
  rewards,
  workouts,
};
