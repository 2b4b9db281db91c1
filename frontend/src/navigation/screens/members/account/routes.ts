import { defineScreen } from "@/navigation/defineScreen";
import { AccountScreen } from "./AccountScreen";
import { EmailScreen, PhoneScreen, VerifyEmailScreen } from "./ContactScreens";
import { DeleteAccountScreen } from "./DeleteAccountScreen";
import { DevicesScreen } from "./DevicesScreen";
import { HomeGymScreen } from "./HomeGymScreen";
import { NameScreen } from "./NameScreen";
import { PasswordScreen } from "./PasswordScreen";

// Someone who has not paid yet can still correct, export or delete their account.
export const accountScreens = {
  Account: defineScreen("signedIn", "account", () => AccountScreen),
  AccountName: defineScreen("signedIn", "account/name", () => NameScreen),
  AccountHomeGym: defineScreen(
    "signedIn",
    "account/home-gym",
    () => HomeGymScreen,
  ),
  AccountEmail: defineScreen("signedIn", "account/email", () => EmailScreen),
  VerifyEmail: defineScreen(
    "signedIn",
    "account/verify-email",
    () => VerifyEmailScreen,
  ),
  AccountPhone: defineScreen("signedIn", "account/phone", () => PhoneScreen),
  AccountPassword: defineScreen(
    "signedIn",
    "account/password",
    () => PasswordScreen,
  ),
  AccountDevices: defineScreen(
    "signedIn",
    "account/devices",
    () => DevicesScreen,
  ),
  DeleteAccount: defineScreen(
    "signedIn",
    "account/delete",
    () => DeleteAccountScreen,
  ),
};
