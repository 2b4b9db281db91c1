import { defineScreen } from "../../defineScreen";
import { SignUpScreen } from "./SignUpScreen";
import { WelcomeScreen } from "./WelcomeScreen";

// These two come first: the stack falls back on the first screen that its user may see.
export const joiningScreens = {
  Welcome: defineScreen("guests", "welcome", () => WelcomeScreen),
  SignUp: defineScreen("prospects", "join", () => SignUpScreen),
};
