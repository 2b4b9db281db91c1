import { defineScreen } from "@/navigation/defineScreen";
import { ResetPasswordScreen, SetUpSignInScreen } from "./ResetPasswordScreen";
import { SignInScreen } from "./SignInScreen";
import { SignUpScreen } from "./SignUpScreen";
import { WelcomeScreen } from "./WelcomeScreen";

// The first two come first: the stack falls back on the first screen that its user may see.
export const joiningScreens = {
  Welcome: defineScreen("guests", "welcome", () => WelcomeScreen),
  SignUp: defineScreen("prospects", "join", () => SignUpScreen),
  SignIn: defineScreen("guests", "sign-in", () => SignInScreen),
  SetUpSignIn: defineScreen("guests", "set-up", () => SetUpSignInScreen),
  ResetPassword: defineScreen(
    "guests",
    "reset-password",
    () => ResetPasswordScreen,
  ),
};
